import type {Transaction} from 'firebase-admin/firestore';

import {getBlockedUsersRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';

export async function hasBlocked(
  transaction: Transaction,
  blockerId: string,
  blockedUserId: string,
): Promise<boolean> {
  const block = await findDocument(transaction, getBlockedUsersRef(blockerId).doc(blockedUserId));
  return block !== null;
}
