import {act, fireEvent, screen, userEvent, waitFor} from '@testing-library/react-native';
import {createActivityScenario, joinActivity} from '@tests/support/app/activityActions';
import {deleteDocument, readDocument, writeDocument} from '@tests/support/app/emulatorData';
import {pressButton} from '@tests/support/app/pressButton';
import {renderApp} from '@tests/support/app/renderApp';
import {createMember, type TestMember} from '@tests/support/app/testMembers';
import {buildGroup, buildGroupMember} from '@tests/support/documentFactories';
import {subDays} from 'date-fns';
import {ChatService} from '@/services/ChatService/ChatService';

/** Camille organises an activity in which Nora is accepted. */
async function createChatScenario() {
  const {organiser, member, activityId} = await createActivityScenario();
  await joinActivity(member, organiser, activityId);
  const thread = {threadType: 'activity', threadId: activityId} as const;
  const organiserChat = new ChatService(organiser.firebase);
  const postAsOrganiser = (body: string, id = 'first') =>
    organiserChat.sendMessage(thread, {id, body, senderId: organiser.uid, senderAlias: 'Camille'});
  return {organiser, member, activityId, postAsOrganiser};
}

function openChat(member: TestMember, activityId: string) {
  return renderApp(member, {path: `activities/${activityId}/chat`});
}

async function sendMessage(body: string) {
  fireEvent.changeText(await screen.findByLabelText('Message'), body);
  await pressButton('Send');
}

/** Performs the action that a screen reader lists under `actionLabel` for a message. */
async function performMessageAction(messageLabel: RegExp, actionLabel: string) {
  const bubble = await screen.findByLabelText(messageLabel);
  const actions: {name: string; label: string}[] = bubble.props.accessibilityActions;
  const actionName = actions.find(({label}) => label === actionLabel)?.name;
  fireEvent(bubble, 'accessibilityAction', {nativeEvent: {actionName}});
}

/** Nora has the chat open, with one message from Camille. */
async function openChatWithMessage(body: string) {
  const {member, activityId, postAsOrganiser} = await createChatScenario();
  await postAsOrganiser(body);
  return openChat(member, activityId);
}

test('shows a group member’s own message once it is stored', async () => {
  const member = await createMember({alias: 'Nora'});
  const group = buildGroup({adminId: member.uid});
  await writeDocument(`groups/${group.id}`, group);
  await writeDocument(
    `groups/${group.id}/members/${member.uid}`,
    buildGroupMember({groupId: group.id, userId: member.uid, role: 'admin'}),
  );
  renderApp(member, {path: `groups/${group.id}/chat`});

  await sendMessage('  Hello all ');

  expect(await screen.findAllByLabelText(/^You: Hello all, \d\d:\d\d$/)).toHaveLength(1);
});

test('marks the thread read when a message arrives', async () => {
  const {member, activityId, postAsOrganiser} = await createChatScenario();
  openChat(member, activityId);
  await screen.findByText('No messages yet');

  await act(() => postAsOrganiser('Bring gloves'));

  await screen.findByText('Bring gloves');
  await waitFor(async () =>
    expect(await readDocument(`users/${member.uid}/threadStates/${activityId}`)).toHaveProperty(
      'lastReadAt',
    ),
  );
});

test('suppresses the pushes of the open thread', async () => {
  const {member, activityId} = await createChatScenario();

  const device = openChat(member, activityId);

  await screen.findByText('No messages yet');
  expect([...device.push.suppressedPaths]).toEqual([`activities/${activityId}/chat`]);
});

test('refuses a message of non-breaking spaces inline', async () => {
  const {member, activityId} = await createChatScenario();
  openChat(member, activityId);

  await sendMessage(' \u00A0 ');

  expect(screen.getByText('Write a message first.')).toBeOnTheScreen();
});

test('sends a failed message again on Retry', async () => {
  const {member, activityId} = await createChatScenario();
  // The rules deny every write while this tombstone exists.
  await writeDocument(`deletedAccounts/${member.uid}`, {});
  openChat(member, activityId);
  await sendMessage('On my way');
  await pressButton('Not sent. Tap to retry.');
  await deleteDocument(`deletedAccounts/${member.uid}`);

  await pressButton('Retry');

  await waitFor(() =>
    expect(screen.queryByText(/^(Not sent|Sending)/, {includeHiddenElements: true})).toBeNull(),
  );
  expect(screen.getAllByText('On my way')).toHaveLength(1);
});

test('sendMessage resolves for an id that is already stored, and keeps the first body', async () => {
  const {activityId, postAsOrganiser} = await createChatScenario();
  await postAsOrganiser('First attempt');

  await postAsOrganiser('Second attempt');

  expect(await readDocument(`activities/${activityId}/messages/first`)).toMatchObject({
    body: 'First attempt',
  });
});

test('hides the messages of a member blocked through the screen reader action', async () => {
  await openChatWithMessage('Bring gloves');

  await performMessageAction(/^Camille: Bring gloves/, 'Message options');
  await pressButton('Block Camille');
  await pressButton('Block');

  await screen.findByText('You blocked Camille.');
  expect(await screen.findByText('No messages yet')).toBeOnTheScreen();
});

test('opens a pressed link', async () => {
  const {externalApps} = await openChatWithMessage('Route: example.org/trace.');

  await userEvent.press(await screen.findByRole('link'));

  expect(externalApps.openUrl.mock.calls).toEqual([['https://example.org/trace']]);
});

test('shows a toast when no app can open a link', async () => {
  const {externalApps} = await openChatWithMessage('https://example.org');
  externalApps.openUrl.mockRejectedValueOnce(new Error('No handler for the URL'));

  await userEvent.press(await screen.findByRole('link'));

  expect(await screen.findByText('This link couldn’t be opened.')).toBeOnTheScreen();
});

test('opens the link that a screen reader action names', async () => {
  const {externalApps} = await openChatWithMessage('example.org/short or example.org/long');

  await performMessageAction(/^Camille: /, 'Open https://example.org/long');

  expect(externalApps.openUrl.mock.calls).toEqual([['https://example.org/long']]);
});

test('opens the message menu on a long press of a link', async () => {
  await openChatWithMessage('https://example.org/prize');

  await userEvent.longPress(await screen.findByRole('link'));

  expect(await screen.findByRole('button', {name: 'Report this message'})).toBeOnTheScreen();
});

test('stores isMuted from the header button', async () => {
  const {member, activityId} = await createChatScenario();
  openChat(member, activityId);

  await pressButton('Mute this chat');

  expect(await screen.findByRole('button', {name: 'Unmute this chat'})).toBeOnTheScreen();
});

test('replaces the composer 7 days after the activity', async () => {
  const {member, activityId} = await createChatScenario();
  await writeDocument(`activities/${activityId}`, {endAt: subDays(new Date(), 8)});

  openChat(member, activityId);

  expect(await screen.findByText(/This chat closed/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('locks the chat when the member is removed', async () => {
  const {organiser, member, activityId, postAsOrganiser} = await createChatScenario();
  await postAsOrganiser('Bring gloves');
  openChat(member, activityId);
  await screen.findByText('Bring gloves');

  await act(() =>
    organiser.firebase.callFunction('removeParticipant', {activityId, userId: member.uid}),
  );

  expect(await screen.findByText('This chat is private')).toBeOnTheScreen();
});
