import {randomUUID} from 'node:crypto';
import {getSignInCode} from '@dev/backend/backendClient';
import {screen, userEvent} from '@testing-library/react-native';
import {readDocument} from '@tests/support/app/emulatorData';
import {pressButton} from '@tests/support/app/pressButton';
import {renderApp} from '@tests/support/app/renderApp';
import {createSignedOutClient, signInWithoutProfile} from '@tests/support/app/testMembers';

async function enterText(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

async function submitEmail(email: string) {
  await pressButton('Sign in with e-mail');
  await enterText('E-mail address', email);
  await pressButton('Send me a code');
}

async function openCodeScreen() {
  const email = `${randomUUID()}@example.org`;
  renderApp({firebase: createSignedOutClient()});
  await submitEmail(` ${email.toUpperCase()} `);
  await screen.findByLabelText('Sign-in code');
  return getSignInCode(email);
}

test('signs in as soon as a code is pasted with a space', async () => {
  const code = await openCodeScreen();

  await enterText('Sign-in code', `${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await screen.findByText('Set up your profile')).toBeOnTheScreen();
});

test('refuses a wrong code inline', async () => {
  const code = await openCodeScreen();

  await enterText('Sign-in code', String((Number(code) + 1) % 1e6).padStart(6, '0'));

  expect(await screen.findByText('That code is wrong or has expired.')).toBeOnTheScreen();
});

test('retries a slow call while the first one is pending', async () => {
  const firebase = createSignedOutClient();
  jest.spyOn(firebase, 'callFunction').mockReturnValueOnce(new Promise(() => {}));
  renderApp({firebase});
  await submitEmail(`${randomUUID()}@example.org`);

  await pressButton('Retry');

  expect(await screen.findByText('Check your inbox')).toBeOnTheScreen();
});

test('shows an unreachable server inline', async () => {
  const firebase = createSignedOutClient();
  jest.spyOn(firebase, 'callFunction').mockRejectedValue({code: 'functions/unavailable'});
  renderApp({firebase});

  await submitEmail('nora@example.org');

  expect(await screen.findByText(/Sillage can’t be reached/)).toBeOnTheScreen();
});

test('stores the profile in normalised form, then opens Discover', async () => {
  const member = await signInWithoutProfile();
  renderApp(member);
  await enterText('Alias', ' Nora ');
  await userEvent.press(screen.getByRole('radio', {name: 'Advanced'}));
  await pressButton('Another sport');
  await enterText('Name of the sport', 'hiking ');
  await pressButton('Add');
  await enterText('Phone (optional)', '06.39.98.12.34');

  await pressButton('Save');

  await screen.findByRole('tab', {name: 'Discover', selected: true});
  expect(await readDocument(`users/${member.uid}`)).toMatchObject({
    alias: 'Nora',
    level: 'advanced',
    sports: ['hiking'],
    phone: '+33639981234',
    contactEmail: null,
  });
});

test('returns to Welcome on signing out of the setup', async () => {
  renderApp(await signInWithoutProfile());

  await pressButton('Sign out');

  expect(await screen.findByRole('button', {name: 'Sign in with e-mail'})).toBeOnTheScreen();
});
