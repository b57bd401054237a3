import {randomUUID} from 'node:crypto';

import type {Caller} from '@functions/Dependencies';
import {getActivitiesRef, getGroupMembersRef, getGroupsRef} from '@functions/firestore/references';
import type {Activity} from '@sillage/domain/activities/activity';
import type {Group, GroupMember} from '@sillage/domain/groups/group';

import {buildGroup, buildGroupMember} from './documentFactories';
import {storeActivity} from './storedFixtures';

/** Leaves the group's `memberCount` unchanged. */
export async function storeMembership(
  groupId: string,
  overrides: Partial<GroupMember> = {},
): Promise<Caller> {
  const membership = buildGroupMember({groupId, ...overrides});
  await getGroupMembersRef(groupId).doc(membership.userId).set(membership);
  return {uid: membership.userId};
}

export async function storeGroupWithAdmin(overrides: Partial<Group> = {}) {
  const group = buildGroup(overrides);
  const [admin] = await Promise.all([
    storeMembership(group.id, {userId: group.adminId, role: 'admin'}),
    getGroupsRef().doc(group.id).set(group),
  ]);
  return {groupId: group.id, admin};
}

/** A group with its admin, one active member and one pending requester. */
export async function storeClub(overrides: Partial<Group> = {}) {
  const {groupId, admin} = await storeGroupWithAdmin({memberCount: 2, ...overrides});
  const [member, requester] = await Promise.all([
    storeMembership(groupId),
    storeMembership(groupId, {status: 'pending'}),
  ]);
  return {groupId, admin, member, requester};
}

/** Members-only unless overridden. */
export function storeOuting(groupId: string, overrides: Partial<Activity> = {}) {
  return storeActivity(
    {uid: randomUUID()},
    {groupId, groupName: buildGroup().name, visibility: 'members', isListed: false, ...overrides},
  );
}

export async function getStoredGroup(groupId: string) {
  const snapshot = await getGroupsRef().doc(groupId).get();
  return snapshot.data();
}

export async function getStoredMembership(groupId: string, {uid}: Caller) {
  const snapshot = await getGroupMembersRef(groupId).doc(uid).get();
  return snapshot.data();
}

export async function getStoredOuting({id}: Activity) {
  const snapshot = await getActivitiesRef().doc(id).get();
  return snapshot.data();
}
