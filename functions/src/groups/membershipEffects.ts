import type {Group, GroupMember} from '@sillage/domain/groups/group';
import type {NotificationKind} from '@sillage/domain/notifications/notification';
import type {Transaction} from 'firebase-admin/firestore';

import {getGroupMembersRef, getGroupsRef} from '../firestore/references';
import {enqueueNotification, toUsers} from '../notifications/enqueueNotification';

export function enqueueGroupNotification(
  transaction: Transaction,
  {id, name}: Group,
  kind: NotificationKind,
  userIds: string[],
): void {
  enqueueNotification(transaction, toUsers(...userIds), {kind, groupId: id, title: name});
}

/** `memberCount` counts active members only. */
export function deleteMemberships(
  transaction: Transaction,
  group: Group,
  memberships: GroupMember[],
): void {
  for (const {userId} of memberships) {
    transaction.delete(getGroupMembersRef(group.id).doc(userId));
  }
  const activeCount = memberships.filter(({status}) => status === 'active').length;
  transaction.update(getGroupsRef().doc(group.id), {memberCount: group.memberCount - activeCount});
}

/** The caller demotes or deletes the previous admin's membership. */
export function promoteToAdmin(transaction: Transaction, group: Group, userId: string): void {
  transaction.update(getGroupsRef().doc(group.id), {adminId: userId});
  transaction.update(getGroupMembersRef(group.id).doc(userId), {role: 'admin'});
  enqueueGroupNotification(transaction, group, 'groupAdminTransferred', [userId]);
}
