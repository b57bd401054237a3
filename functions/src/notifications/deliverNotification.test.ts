import {randomUUID} from 'node:crypto';

import type {NotificationContent} from '@sillage/domain/notifications/notification';
import {dependencies, listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {storeAcceptedAudience, storeGroupAudience} from '@tests/support/storedAudiences';
import {
  storeActivity,
  storeMember,
  storeParticipation,
  storeTombstone,
} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {addMinutes} from 'date-fns';
import {getFirestore} from 'firebase-admin/firestore';

import {getInboxRef} from '../firestore/references';
import {deliverNotification} from './deliverNotification';
import {type Audience, getNotificationEventsRef, toUsers} from './enqueueNotification';
import {redeliverNotifications} from './redeliverNotifications';

setUpBackend();

const CONTENT: NotificationContent = {kind: 'activityCancelled', title: 'Semnoz', activityId: 'a1'};
const PARTICIPANTS: Audience = {
  type: 'participants',
  statuses: ['pending', 'accepted'],
  excludedUserId: null,
};
const GROUP_MEMBERS: Audience = {type: 'groupMembers', excludedUserId: null};

async function storeEvent(audience: Audience, overrides = {}, eventId: string = randomUUID()) {
  const content = {...CONTENT, ...overrides};
  await getNotificationEventsRef().doc(eventId).set({audience, content, createdAt: TEST_NOW});
  return eventId;
}

async function notify(audience: Audience, overrides: Partial<NotificationContent> = {}) {
  const eventId = await storeEvent(audience, overrides);
  await deliverNotification(dependencies, eventId);
  return eventId;
}

/** Leaves the delivery hanging in its first push, like an instance that was shut down. */
function interruptDelivery(eventId: string): Promise<void> {
  return new Promise((resolve) => {
    const pushSender = {
      registerToken: dependencies.pushSender.registerToken,
      sendToUsers: (...push: Parameters<typeof dependencies.pushSender.sendToUsers>) => {
        resolve(dependencies.pushSender.sendToUsers(...push));
        return new Promise<void>(() => undefined);
      },
    };
    void deliverNotification({...dependencies, pushSender}, eventId);
  });
}

async function listInboxOwnerIds() {
  const {docs} = await getFirestore().collectionGroup('notifications').get();
  return docs.map(({ref}) => ref.parent.parent?.id).sort();
}

function listPushedUserIds() {
  return dependencies.pushSender.sentPushes.map(({userId}) => userId).sort();
}

async function expectNotifiedOnce(userIds: string[]) {
  expect(await listInboxOwnerIds()).toEqual(userIds);
  expect(listPushedUserIds()).toEqual(userIds);
}

test('creates an unread inbox entry under the event id', async () => {
  const {uid} = await storeMember();

  const id = await notify(toUsers(uid));

  const entry = await getInboxRef(uid).doc(id).get();
  expect(entry.data()).toEqual({...CONTENT, id, createdAt: TEST_NOW, readAt: null});
});

test.each([
  ['fr', 'Cette activité est annulée.'],
  ['en', 'This activity is cancelled.'],
] as const)('pushes in the recipient’s locale %s', async (locale, body) => {
  const {uid} = await storeMember({locale});

  await notify(toUsers(uid));

  expect(dependencies.pushSender.sentPushes).toEqual([
    {userId: uid, title: 'Semnoz', body, path: 'activities/a1'},
  ]);
});

test('deletes the event once delivered', async () => {
  await notify(toUsers((await storeMember()).uid));

  expect(await listNotificationEvents()).toEqual([]);
});

test('creates the entry without a push when the category is muted', async () => {
  const {uid} = await storeMember({mutedCategories: ['changes']});

  await notify(toUsers(uid));

  expect(await listInboxOwnerIds()).toEqual([uid]);
  expect(listPushedUserIds()).toEqual([]);
});

test('pushes when only another category is muted', async () => {
  const {uid} = await storeMember({mutedCategories: ['carpool']});

  await notify(toUsers(uid));

  await expectNotifiedOnce([uid]);
});

test('notifies a user listed twice once', async () => {
  const {uid} = await storeMember();

  await notify(toUsers(uid, uid));

  await expectNotifiedOnce([uid]);
});

test('skips a deleted account and a user without a profile', async () => {
  const {uid} = await storeMember();
  await storeTombstone(uid);

  await notify(toUsers(uid, 'unknown-user'));

  await expectNotifiedOnce([]);
});

test('completes the delivery when the gateway is down', async () => {
  const {uid} = await storeMember();
  jest.spyOn(dependencies.pushSender, 'sendToUsers').mockRejectedValue(new Error('ECONNREFUSED'));

  await notify(toUsers(uid));

  expect(await listInboxOwnerIds()).toEqual([uid]);
  expect(await listNotificationEvents()).toEqual([]);
});

test('notifies only participants in the given statuses, except the excluded user', async () => {
  const [organiser, requester, formerMember] = await Promise.all([
    storeMember(),
    storeMember(),
    storeMember(),
  ]);
  const activity = await storeActivity(organiser);
  await storeParticipation(activity, requester);
  await storeParticipation(activity, formerMember, {status: 'left'});

  await notify({...PARTICIPANTS, excludedUserId: organiser.uid}, {activityId: activity.id});

  await expectNotifiedOnce([requester.uid]);
});

test('notifies 500 participants once when the trigger runs twice concurrently', async () => {
  const userIds = await storeAcceptedAudience('a1', 500);
  const eventId = await storeEvent(PARTICIPANTS);

  await Promise.all([1, 2].map(() => deliverNotification(dependencies, eventId)));

  await expectNotifiedOnce(userIds);
});

test('notifies nobody again when the trigger repeats after completion', async () => {
  const {uid} = await storeMember();
  const eventId = await notify(toUsers(uid));

  await deliverNotification(dependencies, eventId);

  await expectNotifiedOnce([uid]);
});

test('notifies a group in pages', async () => {
  const {group, userIds} = await storeGroupAudience(201);
  const sendToUsers = jest.spyOn(dependencies.pushSender, 'sendToUsers');

  await notify(GROUP_MEMBERS, {groupId: group.id});

  expect(sendToUsers.mock.calls.map(([page]) => page.length)).toEqual([200, 1]);
  await expectNotifiedOnce(userIds);
});

test('does not notify a pending group member', async () => {
  const {group} = await storeGroupAudience(1, {status: 'pending'});

  await notify(GROUP_MEMBERS, {groupId: group.id});

  await expectNotifiedOnce([]);
});

describe('redeliverNotifications', () => {
  test('notifies 500 participants once after an interrupted trigger', async () => {
    const userIds = await storeAcceptedAudience('a1', 500);
    await interruptDelivery(await storeEvent(PARTICIPANTS));
    dependencies.clock.setNow(addMinutes(TEST_NOW, 2));

    await redeliverNotifications(dependencies);

    await expectNotifiedOnce(userIds);
  });

  test('leaves an event younger than 2 minutes to its trigger', async () => {
    await storeEvent(toUsers((await storeMember()).uid));
    dependencies.clock.setNow(addMinutes(TEST_NOW, 1));

    await redeliverNotifications(dependencies);

    await expectNotifiedOnce([]);
  });

  test('continues after an event that fails', async () => {
    const {uid} = await storeMember();
    await storeEvent(GROUP_MEMBERS, {}, 'event1-without-group-id');
    await storeEvent(toUsers(uid), {}, 'event2');
    dependencies.clock.setNow(addMinutes(TEST_NOW, 2));

    await redeliverNotifications(dependencies);

    await expectNotifiedOnce([uid]);
  });
});
