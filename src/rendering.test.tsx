import {randomUUID} from 'node:crypto';
import {act, fireEvent, isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import {
  createActivityScenario,
  joinActivity,
  proposeActivity,
} from '@tests/support/app/activityActions';
import {openCreateForm, typeText} from '@tests/support/app/activityFormActions';
import {createClub} from '@tests/support/app/groupActions';
import {pressButton} from '@tests/support/app/pressButton';
import {createFakeDevice, renderApp} from '@tests/support/app/renderApp';
import {createMember, signInWithoutProfile} from '@tests/support/app/testMembers';
import {uniq} from 'es-toolkit';
import {ChatService} from '@/services/ChatService/ChatService';

/**
 * Returns a function that lists which texts and inputs of the focused screen have rendered since.
 * React keeps an element's props object until the component that creates it renders again.
 */
function trackRenders(): () => string[] {
  const listElements = () =>
    screen.root
      .findAll(({type}) => ['Text', 'TextInput'].includes(String(type)))
      .filter((element) => !isHiddenFromAccessibility(element));
  const previousProps = new Map(listElements().map((element) => [element, element.props]));

  return () =>
    uniq(
      listElements()
        .filter(
          (element) => previousProps.has(element) && previousProps.get(element) !== element.props,
        )
        .map(({props}) => String(props['aria-label'] ?? props.children)),
    );
}

/** Registering a push token would change the profile, and so render its readers, at any time. */
function createDeviceWithoutPush() {
  const device = createFakeDevice();
  device.push.permission = 'denied';
  return device;
}

/** Nora has the chat open, with one message from Camille. */
async function renderChat() {
  const {organiser, member, activityId} = await createActivityScenario();
  await joinActivity(member, organiser, activityId);
  const postAsOrganiser = (id: string, body: string) =>
    new ChatService(organiser.firebase).sendMessage(
      {threadType: 'activity', threadId: activityId},
      {id, body, senderId: organiser.uid, senderAlias: 'Camille'},
    );
  await postAsOrganiser('first', 'Bring gloves');
  renderApp(member, {path: `activities/${activityId}/chat`});
  await screen.findByText('Bring gloves');
  return {postAsOrganiser};
}

describe('the activity form', () => {
  const PACE_TEXTS = ['–', 'Pace'];

  /** Opens the form with the inputs of a free-text sport and of a training plan shown. */
  async function renderExpandedForm() {
    renderApp(await createMember(), {device: createDeviceWithoutPush()});
    await openCreateForm();
    fireEvent.press(screen.getByRole('radio', {name: 'Other sport'}));
    fireEvent.press(screen.getByRole('radio', {name: 'Training'}));
    await act(async () => fireEvent.press(screen.getByRole('switch', {name: /Session plan/})));
  }

  test('the first keystroke renders only its field and the header', async () => {
    renderApp(await createMember());
    await openCreateForm();
    const listRenders = trackRenders();

    typeText('Title', 'S');

    // Enabling the discard guard makes React Navigation render its own views.
    expect(listRenders()).toEqual(['Title', 'Propose an activity']);
  });

  test.each([
    {label: 'Name of the sport', expected: ['Name of the sport', ...PACE_TEXTS]},
    {label: 'Title', expected: ['Title']},
    {label: 'Distance', expected: ['Distance', 'km', ...PACE_TEXTS]},
    {label: 'Effort, Set 1', expected: ['Effort', 'Effort, Set 1', 'm']},
    // The minimum is validated against the maximum.
    {label: 'Maximum people', expected: ['Minimum people', 'Maximum people']},
    {label: 'Another interest', expected: ['Another interest']},
    {
      label: 'Notes (optional)',
      expected: ['Notes (optional)', expect.stringMatching(/are public/)],
    },
  ])('typing in $label renders only what depends on it', async ({label, expected}) => {
    await renderExpandedForm();
    const listRenders = trackRenders();

    await act(async () => typeText(label, '12'));

    expect(listRenders()).toEqual(expected);
  });
});

test('the first keystroke in the group form renders only its field and the header', async () => {
  renderApp(await createMember(), {path: 'groups', device: createDeviceWithoutPush()});
  fireEvent.press((await screen.findAllByRole('button', {name: 'Create a group'}))[0]);
  await screen.findByLabelText('Name');
  const listRenders = trackRenders();

  typeText('Name', 'L');

  expect(listRenders()).toEqual(['Name', 'New group']);
});

test('the first keystroke in Edit profile renders only its field and the header', async () => {
  renderApp(await createMember(), {path: 'profile', device: createDeviceWithoutPush()});
  await pressButton('Edit profile');
  await screen.findByLabelText('Phone (optional)');
  const listRenders = trackRenders();

  typeText('Phone (optional)', '0');

  expect(listRenders()).toEqual(['Phone (optional)', 'Edit profile']);
});

test('the first keystroke in the profile setup renders only its field and Sign out', async () => {
  renderApp(await signInWithoutProfile());
  await screen.findByLabelText('Phone (optional)');
  const listRenders = trackRenders();

  typeText('Phone (optional)', '0');

  expect(listRenders()).toEqual(['Sign out', 'Phone (optional)']);
});

test('the first change in the offer form renders no other field', async () => {
  const {organiser, activityId} = await createActivityScenario();
  const path = `activities/${activityId}/carpool`;
  renderApp(organiser, {path, device: createDeviceWithoutPush()});
  await pressButton('Offer a ride');
  const increaseButton = await screen.findByRole('button', {name: /^Increase/});
  const listRenders = trackRenders();

  await act(async () => fireEvent.press(increaseButton));

  expect(listRenders()).toContain('Seats');
  expect(listRenders()).not.toContain('Departure time');
});

test('typing in the composer renders no message', async () => {
  await renderChat();
  const listRenders = trackRenders();

  typeText('Message', 'Hello');

  expect(listRenders()).toEqual(['Message']);
});

test('a new message renders no other message', async () => {
  const {postAsOrganiser} = await renderChat();
  const listRenders = trackRenders();

  await act(() => postAsOrganiser('second', 'And a headlamp'));

  await screen.findByText('And a headlamp');
  expect(listRenders()).not.toContain('Bring gloves');
});

test('the first frame of the detail screen has the content of its card', async () => {
  const {admin, member, groupId, path} = await createClub('active');
  await proposeActivity(admin, {groupId, title: 'Lake loop', notes: 'Bring water'});
  renderApp(member, {path});
  const card = await screen.findByRole('button', {name: /Lake loop/});

  fireEvent.press(card);

  expect(screen.getByRole('heading', {name: 'Lake loop'})).toBeOnTheScreen();
  expect(screen.getByText('Bring water')).toBeOnTheScreen();
});

test('the first frame of the group screen has the content of its card', async () => {
  const name = `Club ${randomUUID().slice(0, 8)}`;
  const {member} = await createClub(null, {name});
  renderApp(member, {path: 'groups'});
  fireEvent.changeText(await screen.findByRole('searchbox'), name);
  const card = await screen.findByRole('button', {name: new RegExp(name)});

  fireEvent.press(card);

  expect(screen.getByRole('heading', {name})).toBeOnTheScreen();
});
