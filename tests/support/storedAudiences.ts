import {
  getGroupMembersRef,
  getGroupsRef,
  getParticipationsRef,
  getUsersRef,
} from '@functions/firestore/references';
import type {GroupMember} from '@sillage/domain/groups/group';
import {range} from 'es-toolkit';
import {getFirestore, type WriteBatch} from 'firebase-admin/firestore';

import {buildGroup, buildGroupMember, buildParticipation, buildUser} from './documentFactories';

async function storeUsers(userCount: number, join: (batch: WriteBatch, userId: string) => void) {
  const users = range(userCount).map(() => buildUser());
  const batch = getFirestore().batch();
  for (const user of users) {
    batch.set(getUsersRef().doc(user.id), user);
    join(batch, user.id);
  }
  await batch.commit();
  return users.map(({id}) => id).sort();
}

/** Resolves to the sorted user ids. */
export function storeAcceptedAudience(activityId: string, userCount: number): Promise<string[]> {
  return storeUsers(userCount, (batch, userId) =>
    batch.set(
      getParticipationsRef(activityId).doc(userId),
      buildParticipation({activityId, userId, status: 'accepted'}),
    ),
  );
}

export async function storeGroupAudience(userCount: number, overrides: Partial<GroupMember> = {}) {
  const group = buildGroup();
  await getGroupsRef().doc(group.id).set(group);
  const userIds = await storeUsers(userCount, (batch, userId) =>
    batch.set(
      getGroupMembersRef(group.id).doc(userId),
      buildGroupMember({groupId: group.id, userId, ...overrides}),
    ),
  );
  return {group, userIds};
}
