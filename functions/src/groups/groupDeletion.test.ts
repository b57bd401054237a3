import {dependencies, listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {buildGroupMember} from '@tests/support/documentFactories';
import {
  getStoredGroup,
  getStoredMembership,
  getStoredOuting,
  storeClub,
  storeGroupWithAdmin,
  storeMembership,
  storeOuting,
} from '@tests/support/groupFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {subDays} from 'date-fns';
import {range} from 'es-toolkit';
import {getFirestore} from 'firebase-admin/firestore';

import {getGroupMembersRef, getGroupsRef, getMessagesRef} from '../firestore/references';
import {deleteGroup} from './deleteGroup';
import {releaseMembership} from './releaseMembership';

setUpBackend();

describe('deleteGroup', () => {
  test('deletes the group with its memberships and messages', async () => {
    const {groupId, admin} = await storeClub();
    await getMessagesRef({threadType: 'group', threadId: groupId}).add({
      id: 'first',
      senderId: admin.uid,
      senderAlias: 'Nora',
      body: 'Hello',
      sentAt: TEST_NOW,
    });

    await deleteGroup(dependencies, admin, {groupId});

    expect(await getStoredGroup(groupId)).toBeUndefined();
    expect(await getGroupsRef().doc(groupId).listCollections()).toEqual([]);
  });

  test('notifies every other member once, in pages', async () => {
    const userIds = range(450)
      .map((index) => `member${index}`)
      .sort();
    const {groupId, admin} = await storeGroupWithAdmin({memberCount: userIds.length + 1});
    const batch = getFirestore().batch();
    userIds.forEach((userId) =>
      batch.set(getGroupMembersRef(groupId).doc(userId), buildGroupMember({groupId, userId})),
    );
    await batch.commit();

    await deleteGroup(dependencies, admin, {groupId});

    expect(await listNotificationEvents()).toMatchObject(
      [userIds.slice(0, 200), userIds.slice(200, 400), userIds.slice(400)].map((page) => ({
        audience: {userIds: page},
        content: {kind: 'groupDeleted'},
      })),
    );
  });

  test.each([
    [
      'cancels an upcoming members-only outing',
      {},
      {status: 'cancelled', visibility: 'members', isListed: false},
    ],
    [
      'keeps a started members-only outing unlisted',
      {startAt: TEST_NOW},
      {status: 'open', visibility: 'members', isListed: false},
    ],
    [
      'keeps a public outing open',
      {visibility: 'public', isListed: true},
      {status: 'open', visibility: 'public', isListed: true},
    ],
  ] as const)('%s, without its group', async (_description, overrides, expectedFields) => {
    const {groupId, admin} = await storeClub();
    const outing = await storeOuting(groupId, overrides);

    await deleteGroup(dependencies, admin, {groupId});

    expect(await getStoredOuting(outing)).toMatchObject({
      ...expectedFields,
      groupId: null,
      groupName: null,
    });
  });

  test('notifies nobody again on a retry', async () => {
    const {groupId, admin} = await storeClub();
    await deleteGroup(dependencies, admin, {groupId});

    await deleteGroup(dependencies, admin, {groupId});

    expect(await listNotificationEvents()).toHaveLength(1);
  });

  test('completes a deletion that failed after the memberships', async () => {
    const {groupId, admin} = await storeClub();
    const failingClock = {
      getNow: () => {
        throw new Error('Interrupted');
      },
    };
    await expect(
      deleteGroup({...dependencies, clock: failingClock}, admin, {groupId}),
    ).rejects.toThrow('Interrupted');

    await deleteGroup(dependencies, admin, {groupId});

    expect(await getStoredGroup(groupId)).toBeUndefined();
  });

  test('rejects with not_allowed when the caller is not the admin', async () => {
    const {groupId, member} = await storeClub();

    const result = deleteGroup(dependencies, member, {groupId});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });
});

describe('releaseMembership', () => {
  test('removes a member once, even when repeated', async () => {
    const {groupId, member} = await storeClub();

    await releaseMembership(dependencies, groupId, member.uid);
    await releaseMembership(dependencies, groupId, member.uid);

    expect(await getStoredGroup(groupId)).toMatchObject({memberCount: 1});
  });

  test('passes the admin role to the longest-standing active member', async () => {
    const {groupId, admin} = await storeClub({memberCount: 3});
    await storeMembership(groupId, {status: 'pending', joinedAt: subDays(TEST_NOW, 2)});
    const successor = await storeMembership(groupId, {joinedAt: subDays(TEST_NOW, 1)});

    await releaseMembership(dependencies, groupId, admin.uid);

    expect(await getStoredGroup(groupId)).toMatchObject({adminId: successor.uid, memberCount: 2});
    expect(await getStoredMembership(groupId, successor)).toMatchObject({role: 'admin'});
  });

  test('deletes a group whose only active member is its admin', async () => {
    const {groupId, admin} = await storeGroupWithAdmin();
    await storeMembership(groupId, {status: 'pending'});

    await releaseMembership(dependencies, groupId, admin.uid);

    expect(await getStoredGroup(groupId)).toBeUndefined();
  });
});
