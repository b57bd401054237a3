import {act, screen, userEvent, waitFor} from '@testing-library/react-native';
import {writeDocument} from '@tests/support/app/emulatorData';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';

test('opens on Discover for a member with a profile', async () => {
  renderApp(await createMember());

  expect(await screen.findByRole('tab', {name: 'Discover', selected: true})).toBeOnTheScreen();
});

test('opens the screen of the push that launched the app', async () => {
  renderApp(await createMember(), {path: 'my-activities'});

  expect(await screen.findByRole('tab', {name: 'My activities', selected: true})).toBeOnTheScreen();
});

test('closes an open sheet when a tapped push opens another screen', async () => {
  const device = renderApp(await createMember());
  await userEvent.press(await screen.findByRole('button', {name: /^Filters/}));

  await act(async () => device.push.tapPush('inbox'));

  await waitFor(() => expect(screen.queryByLabelText('Filters')).toBeNull());
});

test('shows an error, without crashing, for a document that fails its schema', async () => {
  const member = await createMember();
  await writeDocument(`groups/${member.uid}`, {kind: 'unknownKind'});

  renderApp(member, {path: `groups/${member.uid}`});

  expect(await screen.findByRole('button', {name: 'Retry'})).toBeOnTheScreen();
});

test('refuses to open Create while offline, with a toast', async () => {
  const device = createFakeDevice();
  renderApp(await createMember(), {device});
  await screen.findByRole('tab', {name: 'Discover'});
  await act(async () => device.network.setConnected(false));

  await userEvent.press(screen.getAllByRole('button', {name: 'Propose an activity'}).at(-1));

  expect(
    await screen.findByText('You’re offline. Try again once you’re connected.'),
  ).toBeOnTheScreen();
});

test('reconnects to Firestore after the root was unmounted while offline', async () => {
  const member = await createMember();
  const device = renderApp(member);
  await screen.findByRole('tab', {name: 'Discover'});
  await act(async () => device.network.setConnected(false));
  screen.unmount();
  await writeDocument(`users/${member.uid}`, {alias: 'Renamed'});

  renderApp(member, {path: 'profile'});

  expect(await screen.findByText('Renamed')).toBeOnTheScreen();
});

test('erases the shared exports when the Auth session ends', async () => {
  const member = await createMember();
  const {shareSheet} = renderApp(member);
  await screen.findByRole('tab', {name: 'Discover'});
  shareSheet.eraseSharedFiles.mockClear();

  await member.firebase.auth.signOut();

  await waitFor(() => expect(shareSheet.eraseSharedFiles).toHaveBeenCalledTimes(1));
});
