import type {Transaction} from 'firebase-admin/firestore';

import {getBlockedUsersRef} from '../firestore/references';

export async function hasBlocked(
  transaction: Transaction,
  blockerId: string,
  blockedUserId: string,
): Promise<boolean> {
  const snapshot = await transaction.get(getBlockedUsersRef(blockerId).doc(blockedUserId));
  return snapshot.exists;
}
