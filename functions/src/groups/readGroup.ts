import type {Group, GroupMember} from '@sillage/domain/groups/group';
import type {Transaction} from 'firebase-admin/firestore';

import {getGroupMembersRef, getGroupsRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {createRefusal} from '../runtime/refusals';

export function findGroup(transaction: Transaction, groupId: string): Promise<Group | null> {
  return findDocument(transaction, getGroupsRef().doc(groupId));
}

export function findMembership(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<GroupMember | null> {
  return findDocument(transaction, getGroupMembersRef(groupId).doc(userId));
}

export async function getGroup(transaction: Transaction, groupId: string): Promise<Group> {
  const group = await findGroup(transaction, groupId);
  if (!group) {
    throw createRefusal('not_found', `groups/${groupId} does not exist`);
  }
  return group;
}

export function readGroupAndMembership(
  transaction: Transaction,
  groupId: string,
  userId: string,
): Promise<[Group, GroupMember | null]> {
  return Promise.all([
    getGroup(transaction, groupId),
    findMembership(transaction, groupId, userId),
  ]);
}

/** False for an activity without a group, whose `groupId` is null. */
export async function isActiveGroupMember(
  transaction: Transaction,
  groupId: string | null,
  userId: string,
): Promise<boolean> {
  if (groupId === null) {
    return false;
  }
  const member = await findMembership(transaction, groupId, userId);
  return member?.status === 'active';
}
