import {LIMITS} from '@sillage/domain/limits';
import {dependencies, listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {
  getStoredGroup,
  getStoredMembership,
  storeClub,
  storeMembership,
  storeOuting,
} from '@tests/support/groupFixtures';
import {storeMember, storeParticipation} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';

import type {Caller} from '../Dependencies';
import {getBlockedUsersRef, getParticipationsRef} from '../firestore/references';
import {acceptGroupMember} from './acceptGroupMember';
import {leaveGroup} from './leaveGroup';
import {refuseGroupMember} from './refuseGroupMember';
import {removeGroupMember} from './removeGroupMember';
import {requestGroupMembership} from './requestGroupMembership';
import {transferGroupAdmin} from './transferGroupAdmin';
import {withdrawGroupRequest} from './withdrawGroupRequest';

setUpBackend();

describe('requestGroupMembership', () => {
  test('stores a pending membership', async () => {
    const [{groupId}, visitor] = await Promise.all([storeClub(), storeMember({alias: 'Sam'})]);

    await requestGroupMembership(dependencies, visitor, {groupId});

    expect(await getStoredMembership(groupId, visitor)).toMatchObject({
      status: 'pending',
      role: 'member',
      alias: 'Sam',
    });
  });

  test('notifies the admin', async () => {
    const {groupId, admin} = await storeClub();

    await requestGroupMembership(dependencies, await storeMember(), {groupId});

    expect(await listNotificationEvents()).toMatchObject([
      {audience: {userIds: [admin.uid]}, content: {kind: 'groupRequestReceived'}},
    ]);
  });

  test('does not notify an admin who has blocked the caller', async () => {
    const [{groupId, admin}, visitor] = await Promise.all([storeClub(), storeMember()]);
    await getBlockedUsersRef(admin.uid)
      .doc(visitor.uid)
      .set({blockedUserId: visitor.uid, alias: 'Nora', createdAt: TEST_NOW});

    await requestGroupMembership(dependencies, visitor, {groupId});

    expect(await listNotificationEvents()).toEqual([]);
  });

  test.each(['pending', 'active'] as const)(
    'rejects with already_requested when the membership is %s',
    async (status) => {
      const [{groupId}, caller] = await Promise.all([storeClub(), storeMember()]);
      await storeMembership(groupId, {userId: caller.uid, status});

      const result = requestGroupMembership(dependencies, caller, {groupId});

      await expect(result).rejects.toMatchObject({details: {reason: 'already_requested'}});
    },
  );

  test('rejects with group_full at the member limit', async () => {
    const {groupId} = await storeClub({memberCount: LIMITS.groupMemberMaxCount});

    const result = requestGroupMembership(dependencies, await storeMember(), {groupId});

    await expect(result).rejects.toMatchObject({details: {reason: 'group_full'}});
  });

  test('rejects with not_found for an unknown groupId', async () => {
    const result = requestGroupMembership(dependencies, await storeMember(), {groupId: 'unknown'});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_found'}});
  });
});

describe('withdrawGroupRequest', () => {
  test('deletes the request and keeps memberCount', async () => {
    const {groupId, requester} = await storeClub();

    await withdrawGroupRequest(dependencies, requester, {groupId});

    expect(await getStoredMembership(groupId, requester)).toBeUndefined();
    expect(await getStoredGroup(groupId)).toMatchObject({memberCount: 2});
  });

  test('rejects with request_not_pending for an active member', async () => {
    const {groupId, member} = await storeClub();

    const result = withdrawGroupRequest(dependencies, member, {groupId});

    await expect(result).rejects.toMatchObject({details: {reason: 'request_not_pending'}});
  });
});

describe('acceptGroupMember', () => {
  test('activates the membership and counts it', async () => {
    const {groupId, admin, requester} = await storeClub();

    await acceptGroupMember(dependencies, admin, {groupId, userId: requester.uid});

    expect(await getStoredMembership(groupId, requester)).toMatchObject({status: 'active'});
    expect(await getStoredGroup(groupId)).toMatchObject({memberCount: 3});
  });

  test('accepts one of two concurrent requests one below the member limit', async () => {
    const {groupId, admin, requester} = await storeClub({
      memberCount: LIMITS.groupMemberMaxCount - 1,
    });
    const requesters = [requester, await storeMembership(groupId, {status: 'pending'})];

    const results = await Promise.allSettled(
      requesters.map(({uid}) => acceptGroupMember(dependencies, admin, {groupId, userId: uid})),
    );

    expect(results.filter(({status}) => status === 'rejected')).toMatchObject([
      {reason: {details: {reason: 'group_full'}}},
    ]);
  });
});

test('refuseGroupMember deletes the request', async () => {
  const {groupId, admin, requester} = await storeClub();

  await refuseGroupMember(dependencies, admin, {groupId, userId: requester.uid});

  expect(await getStoredMembership(groupId, requester)).toBeUndefined();
});

describe('transferGroupAdmin', () => {
  test('swaps the roles and sets adminId', async () => {
    const {groupId, admin, member} = await storeClub();

    await transferGroupAdmin(dependencies, admin, {groupId, userId: member.uid});

    expect(await getStoredGroup(groupId)).toMatchObject({adminId: member.uid});
    expect(await getStoredMembership(groupId, member)).toMatchObject({role: 'admin'});
    expect(await getStoredMembership(groupId, admin)).toMatchObject({role: 'member'});
  });

  test('keeps the role when userId is the caller', async () => {
    const {groupId, admin} = await storeClub();

    await transferGroupAdmin(dependencies, admin, {groupId, userId: admin.uid});

    expect(await getStoredMembership(groupId, admin)).toMatchObject({role: 'admin'});
  });
});

describe.each([
  {
    handler: acceptGroupMember,
    target: 'requester',
    invalidTarget: 'member',
    kind: 'groupRequestAccepted',
    reason: 'request_not_pending',
  },
  {
    handler: refuseGroupMember,
    target: 'requester',
    invalidTarget: 'member',
    kind: 'groupRequestRefused',
    reason: 'request_not_pending',
  },
  {
    handler: removeGroupMember,
    target: 'member',
    invalidTarget: 'requester',
    kind: 'groupMemberRemoved',
    reason: 'not_found',
  },
  {
    handler: transferGroupAdmin,
    target: 'member',
    invalidTarget: 'requester',
    kind: 'groupAdminTransferred',
    reason: 'not_found',
  },
] as const)('$handler.name', ({handler, target, invalidTarget, kind, reason}) => {
  test(`notifies the ${target}`, async () => {
    const {groupId, admin, ...users} = await storeClub();

    await handler(dependencies, admin, {groupId, userId: users[target].uid});

    expect(await listNotificationEvents()).toMatchObject([
      {audience: {userIds: [users[target].uid]}, content: {kind, groupId}},
    ]);
  });

  test('rejects with not_allowed when the caller is not the admin', async () => {
    const {groupId, ...users} = await storeClub();

    const result = handler(dependencies, users.member, {groupId, userId: users[target].uid});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });

  test(`rejects with ${reason} for a ${invalidTarget}`, async () => {
    const {groupId, admin, ...users} = await storeClub();

    const result = handler(dependencies, admin, {groupId, userId: users[invalidTarget].uid});

    await expect(result).rejects.toMatchObject({details: {reason}});
  });
});

describe.each<[string, (groupId: string, admin: Caller, member: Caller) => Promise<void>]>([
  ['leaveGroup', (groupId, _admin, member) => leaveGroup(dependencies, member, {groupId})],
  [
    'removeGroupMember',
    (groupId, admin, {uid}) => removeGroupMember(dependencies, admin, {groupId, userId: uid}),
  ],
])('%s', (_name, endMembership) => {
  test('deletes the membership and lowers memberCount', async () => {
    const {groupId, admin, member} = await storeClub();

    await endMembership(groupId, admin, member);

    expect(await getStoredMembership(groupId, member)).toBeUndefined();
    expect(await getStoredGroup(groupId)).toMatchObject({memberCount: 1});
  });

  test.each([
    ['pending', {}, 'withdrawn'],
    ['accepted', {}, 'accepted'],
    ['pending', {visibility: 'public'}, 'pending'],
    ['pending', {groupId: 'otherGroup'}, 'pending'],
  ] as const)(
    'leaves a participation that was %s, on an outing with %j, %s',
    async (status, overrides, expectedStatus) => {
      const {groupId, admin, member} = await storeClub();
      const outing = await storeOuting(groupId, overrides);
      await storeParticipation(outing, member, {status});

      await endMembership(groupId, admin, member);

      const snapshot = await getParticipationsRef(outing.id).doc(member.uid).get();
      expect(snapshot.data()?.status).toBe(expectedStatus);
    },
  );

  test('rejects with admin_cannot_leave for the admin', async () => {
    const {groupId, admin} = await storeClub();

    const result = endMembership(groupId, admin, admin);

    await expect(result).rejects.toMatchObject({details: {reason: 'admin_cannot_leave'}});
  });
});
