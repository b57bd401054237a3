import type {Transaction} from 'firebase-admin/firestore';

import {getGroupMembersRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';

/** False for an activity without a group, whose `groupId` is null. */
export async function isActiveGroupMember(
  transaction: Transaction,
  groupId: string | null,
  userId: string,
): Promise<boolean> {
  if (groupId === null) {
    return false;
  }
  const member = await findDocument(transaction, getGroupMembersRef(groupId).doc(userId));
  return member?.status === 'active';
}
