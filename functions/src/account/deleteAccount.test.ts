import {
  bookSeat,
  createGroupAs,
  createMemberHistory,
  deliverOutbox,
  joinActivity,
  joinGroup,
  MEMBER_DATA,
  organiseActivity,
  postMessage,
  signIn,
  signUp,
} from '@tests/support/accountFixtures';
import {dependencies, listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {findPathsContaining} from '@tests/support/databaseScan';
import {buildReceipt, getEntitlement} from '@tests/support/premiumFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {addDays, addMinutes} from 'date-fns';
import {getFirestore} from 'firebase-admin/firestore';

import type {Caller} from '../Dependencies';
import {
  getActivitiesRef,
  getActivityDetailsRef,
  getCarpoolOffersRef,
  getGroupsRef,
  getMessagesRef,
} from '../firestore/references';
import {verifyReceipt} from '../premium/verifyReceipt';
import {assertAccountActive} from '../runtime/authenticateCaller';
import {deleteAccount} from './deleteAccount';
import {finishAccountDeletions} from './finishAccountDeletions';

setUpBackend();

const PERSONAL_VALUES = Object.values(MEMBER_DATA).map(String);
const THREAD = {threadType: 'group', threadId: 'club'} as const;

function deleteMember(member: Caller, shouldEraseMessages: boolean | null = null) {
  return deleteAccount(dependencies, member, {shouldEraseMessages});
}

async function createSharedActivity() {
  const [organiser, participant] = await Promise.all([storeMember(), storeMember()]);
  const activityId = await organiseActivity(organiser, {maxParticipants: 2});
  await joinActivity(activityId, organiser, participant);
  return {organiser, participant, activityId};
}

async function readActivity(activityId: string) {
  return (await getActivitiesRef().doc(activityId).get()).data();
}

/** Fails the erasure at its profile step, after the tombstone is written. */
async function interruptDeletion(member: Caller) {
  const spy = jest
    .spyOn(getFirestore(), 'recursiveDelete')
    .mockRejectedValue(new Error('UNAVAILABLE'));
  await expect(deleteMember(member, true)).rejects.toThrow('UNAVAILABLE');
  spy.mockRestore();
}

test.each([
  ['upcoming', TEST_NOW],
  ['past', addDays(TEST_NOW, 5)],
])('leaves only the tombstone in Firestore and Auth when activities are %s', async (_name, now) => {
  const {member} = await createMemberHistory();
  dependencies.clock.setNow(now);

  await deleteMember(member, true);
  await deliverOutbox();

  expect(await findPathsContaining(member.uid, ...PERSONAL_VALUES)).toEqual([
    `deletedAccounts/${member.uid}`,
  ]);
});

test('gives the same address a new uid', async () => {
  const member = await signUp(MEMBER_DATA.email);
  await deleteMember(member);

  expect((await signIn(MEMBER_DATA.email)).uid).not.toBe(member.uid);
});

test('makes callables refuse the deleted uid', async () => {
  const member = await storeMember();
  await deleteMember(member);

  await expect(assertAccountActive(member)).rejects.toMatchObject({
    details: {reason: 'account_disabled'},
  });
});

test('cancels an upcoming organised activity', async () => {
  const {organiser, activityId} = await createSharedActivity();

  await deleteMember(organiser);

  expect(await readActivity(activityId)).toMatchObject({status: 'cancelled', isListed: false});
});

test('does not cancel an activity that has ended', async () => {
  const {organiser, activityId} = await createSharedActivity();
  dependencies.clock.setNow(addDays(TEST_NOW, 5));

  await deleteMember(organiser);

  expect((await readActivity(activityId))?.status).not.toBe('cancelled');
});

test('keeps the details of an activity readable, without the organiser', async () => {
  const {organiser, activityId} = await createSharedActivity();

  await deleteMember(organiser);

  const details = (await getActivityDetailsRef(activityId).get()).data();
  expect(details).toMatchObject({organiserId: null, organiserAlias: null, organiserPhone: null});
});

test('reopens a full activity once, even when repeated', async () => {
  const {participant, activityId} = await createSharedActivity();

  await deleteMember(participant);
  await deleteMember(participant);

  expect(await readActivity(activityId)).toMatchObject({status: 'open', acceptedCount: 1});
});

test('frees a confirmed seat', async () => {
  const {organiser, participant, activityId} = await createSharedActivity();
  const offerId = await bookSeat(activityId, organiser, participant, 'Station');

  await deleteMember(participant);

  const offer = (await getCarpoolOffersRef(activityId).doc(offerId).get()).data();
  expect(offer).toMatchObject({status: 'active', confirmedCount: 0});
});

test('notifies the riders of a deleted driver', async () => {
  const {organiser, participant, activityId} = await createSharedActivity();
  await bookSeat(activityId, participant, organiser, 'Station');

  await deleteMember(participant);

  expect(await listNotificationEvents()).toContainEqual(
    expect.objectContaining({
      audience: {type: 'users', userIds: [organiser.uid]},
      content: expect.objectContaining({kind: 'offerCancelled'}),
    }),
  );
});

test('transfers the admin role of a group with other members', async () => {
  const [admin, successor] = await Promise.all([storeMember(), storeMember()]);
  const groupId = await createGroupAs(admin);
  await joinGroup(groupId, admin, successor);

  await deleteMember(admin);

  const group = (await getGroupsRef().doc(groupId).get()).data();
  expect(group).toMatchObject({adminId: successor.uid, memberCount: 1});
});

test.each([
  [null, 'See you there'],
  [true, null],
])('with shouldEraseMessages %s, leaves a message with body %s', async (shouldErase, body) => {
  const member = await signUp(MEMBER_DATA.email);
  const {messageId} = await postMessage(THREAD, member, 'See you there');

  await deleteMember(member, shouldErase);

  const message = (await getMessagesRef(THREAD).doc(messageId).get()).data();
  expect(message).toMatchObject({senderId: null, senderAlias: null, body});
});

test('anonymises more messages than one page holds', async () => {
  const member = await signUp(MEMBER_DATA.email);
  await Promise.all(Array.from({length: 201}, () => postMessage(THREAD, member, 'Hello')));

  await deleteMember(member);

  expect((await getMessagesRef(THREAD).where('senderId', '==', null).get()).size).toBe(201);
});

test('frees the purchase for another account', async () => {
  const [member, newMember] = await Promise.all([storeMember(), storeMember()]);
  await verifyReceipt(dependencies, member, buildReceipt());
  await deleteMember(member);

  await verifyReceipt(dependencies, newMember, buildReceipt());

  expect(await getEntitlement(newMember)).toMatchObject({state: 'active'});
});

test('completes an interrupted deletion when it is called again', async () => {
  const member = await signUp(MEMBER_DATA.email);
  await interruptDeletion(member);

  await deleteMember(member);

  expect(await findPathsContaining(member.uid)).toEqual([`deletedAccounts/${member.uid}`]);
});

test('finishAccountDeletions completes an interrupted deletion', async () => {
  const member = await signUp(MEMBER_DATA.email);
  await interruptDeletion(member);
  dependencies.clock.setNow(addMinutes(TEST_NOW, 10));

  await finishAccountDeletions(dependencies);

  expect(await findPathsContaining(member.uid)).toEqual([`deletedAccounts/${member.uid}`]);
});

test('finishAccountDeletions keeps a new account with the same address', async () => {
  await deleteMember(await signUp(MEMBER_DATA.email));
  const {uid} = await signUp(MEMBER_DATA.email);
  dependencies.clock.setNow(addMinutes(TEST_NOW, 10));

  await finishAccountDeletions(dependencies);

  expect(await signIn(MEMBER_DATA.email)).toEqual({uid});
});
