import {randomUUID} from 'node:crypto';

import type {Message, Thread} from '@sillage/domain/chat/message';
import type {User} from '@sillage/domain/users/user';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {storeGroupAudience} from '@tests/support/storedAudiences';
import {
  storeActivity,
  storeMember,
  storeParticipation,
  storeTombstone,
} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {subMinutes} from 'date-fns';

import {
  getActivityDetailsRef,
  getBlockedUsersRef,
  getGroupsRef,
  getMessagesRef,
  getParticipationsRef,
  getThreadStatesRef,
} from '../firestore/references';
import {deliverMessage} from './deliverMessage';

setUpBackend();

async function storeChat(recipientOverrides: Partial<User> = {}) {
  const [sender, recipient] = await Promise.all([storeMember(), storeMember(recipientOverrides)]);
  const activity = await storeActivity(sender);
  await storeParticipation(activity, recipient, {status: 'accepted'});
  const thread: Thread = {threadType: 'activity', threadId: activity.id};
  return {thread, senderId: sender.uid, recipientId: recipient.uid};
}

async function sendMessage(thread: Thread, overrides: Partial<Message>) {
  const id = randomUUID();
  const defaults = {id, senderId: null, senderAlias: 'Camille', body: 'Ready?', sentAt: TEST_NOW};
  await getMessagesRef(thread)
    .doc(id)
    .set({...defaults, ...overrides});
  await deliverMessage(dependencies, thread, id);
  return id;
}

async function readThreadState(userId: string, {threadId}: Thread) {
  const snapshot = await getThreadStatesRef(userId).doc(threadId).get();
  return snapshot.data();
}

test('pushes the message to the other accepted member only', async () => {
  const {thread, senderId, recipientId} = await storeChat();

  await sendMessage(thread, {senderId});

  expect(dependencies.pushSender.sentPushes).toEqual([
    {
      userId: recipientId,
      title: 'Sunrise on the Semnoz',
      body: 'Camille: Ready?',
      path: `activities/${thread.threadId}/chat`,
    },
  ]);
});

test('pushes once when the trigger runs twice', async () => {
  const {thread, senderId} = await storeChat();
  const messageId = await sendMessage(thread, {senderId});

  await deliverMessage(dependencies, thread, messageId);

  expect(dependencies.pushSender.sentPushes).toHaveLength(1);
});

test.each(['left', 'removed', 'pending'] as const)(
  'does not push to a member whose status is %s',
  async (status) => {
    const {thread, senderId, recipientId} = await storeChat();
    await getParticipationsRef(thread.threadId).doc(recipientId).update({status});

    await sendMessage(thread, {senderId});

    expect(dependencies.pushSender.sentPushes).toEqual([]);
  },
);

test('does not push to a member who muted the thread', async () => {
  const {thread, senderId, recipientId} = await storeChat();
  await getThreadStatesRef(recipientId).doc(thread.threadId).set({isMuted: true, lastReadAt: null});

  await sendMessage(thread, {senderId});

  expect(dependencies.pushSender.sentPushes).toEqual([]);
});

test('does not push to a member who muted the messages category', async () => {
  const {thread, senderId} = await storeChat({mutedCategories: ['messages']});

  await sendMessage(thread, {senderId});

  expect(dependencies.pushSender.sentPushes).toEqual([]);
});

test('does not push to a member who blocked the sender', async () => {
  const {thread, senderId, recipientId} = await storeChat();
  await getBlockedUsersRef(recipientId)
    .doc(senderId)
    .set({blockedUserId: senderId, alias: 'Camille', createdAt: TEST_NOW});

  await sendMessage(thread, {senderId});

  expect(dependencies.pushSender.sentPushes).toEqual([]);
});

test('does not push a message that was erased before its trigger ran', async () => {
  const {thread, senderId} = await storeChat();

  await sendMessage(thread, {senderId, body: null});

  expect(dependencies.pushSender.sentPushes).toEqual([]);
});

test('keeps the latest lastMessageAt when triggers arrive out of order', async () => {
  const {thread, senderId} = await storeChat();

  await sendMessage(thread, {senderId});
  await sendMessage(thread, {senderId, sentAt: subMinutes(TEST_NOW, 1)});

  const details = await getActivityDetailsRef(thread.threadId).get();
  expect(details.data()?.lastMessageAt).toEqual(TEST_NOW);
});

test('keeps the sender’s latest lastReadAt when triggers arrive out of order', async () => {
  const {thread, senderId} = await storeChat();

  await sendMessage(thread, {senderId});
  await sendMessage(thread, {senderId, sentAt: subMinutes(TEST_NOW, 1)});

  expect(await readThreadState(senderId, thread)).toMatchObject({lastReadAt: TEST_NOW});
});

test('keeps the thread muted for the sender', async () => {
  const {thread, senderId} = await storeChat();
  await getThreadStatesRef(senderId).doc(thread.threadId).set({isMuted: true, lastReadAt: null});

  await sendMessage(thread, {senderId});

  expect(await readThreadState(senderId, thread)).toMatchObject({isMuted: true});
});

test('writes no thread state for a sender whose account is deleted', async () => {
  const {thread, senderId} = await storeChat();
  await storeTombstone(senderId);

  await sendMessage(thread, {senderId});

  expect(await readThreadState(senderId, thread)).toBeUndefined();
});

test('sets lastMessageAt on a group', async () => {
  const {group, userIds} = await storeGroupAudience(1);

  await sendMessage({threadType: 'group', threadId: group.id}, {senderId: userIds[0]});

  const snapshot = await getGroupsRef().doc(group.id).get();
  expect(snapshot.data()?.lastMessageAt).toEqual(TEST_NOW);
});

test('pushes to every other member of a group larger than a page', async () => {
  const {group, userIds} = await storeGroupAudience(210);

  await sendMessage({threadType: 'group', threadId: group.id}, {senderId: userIds[0]});

  const pushedUserIds = dependencies.pushSender.sentPushes.map(({userId}) => userId);
  expect(pushedUserIds.sort()).toEqual(userIds.slice(1));
});
