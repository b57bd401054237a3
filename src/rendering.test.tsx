import {act, fireEvent, screen} from '@testing-library/react-native';
import {
  createActivityScenario,
  joinActivity,
  proposeActivity,
} from '@tests/support/app/activityActions';
import {openCreateForm, typeText} from '@tests/support/app/activityFormActions';
import {createClub} from '@tests/support/app/groupActions';
import {renderApp} from '@tests/support/app/renderApp';
import {createMember} from '@tests/support/app/testMembers';
import {uniq} from 'es-toolkit';
import {ChatService} from '@/services/ChatService/ChatService';

/**
 * Returns a function that lists the texts and inputs on screen now that have rendered again since.
 * React keeps an element's props object until the component that creates it renders again.
 */
function trackRenders(): () => string[] {
  const listElements = () =>
    screen.root.findAll(({type}) => ['Text', 'TextInput'].includes(String(type)));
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

test('typing in the activity form renders no other field', async () => {
  renderApp(await createMember());
  await openCreateForm();
  // The first keystroke also enables the discard guard, which renders the navigator.
  typeText('Title', 'S');
  const listRenders = trackRenders();

  typeText('Title', 'Sunrise');

  expect(listRenders()).toEqual(['Title']);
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
