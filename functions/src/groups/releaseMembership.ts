import type {Group} from '@sillage/domain/groups/group';
import type {Transaction} from 'firebase-admin/firestore';

import type {Dependencies} from '../Dependencies';
import {getGroupMembersRef} from '../firestore/references';
import {runTransaction} from '../firestore/transactions';
import {eraseGroup} from './eraseGroup';
import {deleteMemberships, promoteToAdmin} from './membershipEffects';
import {findGroup, findMembership} from './readGroup';

/** The longest-standing active member other than the admin. */
async function findSuccessorId(
  transaction: Transaction,
  {id, adminId}: Group,
): Promise<string | null> {
  const {docs} = await transaction.get(
    getGroupMembersRef(id).where('status', '==', 'active').orderBy('joinedAt').limit(2),
  );
  return docs.find((snapshot) => snapshot.id !== adminId)?.id ?? null;
}

/**
 * For a deleted account; checks no caller and can be repeated. An admin's role passes to the
 * longest-standing member, and a group with no other member is deleted.
 */
export async function releaseMembership(
  dependencies: Pick<Dependencies, 'clock'>,
  groupId: string,
  userId: string,
): Promise<void> {
  const isLastMember = await runTransaction(async (transaction) => {
    const [group, membership] = await Promise.all([
      findGroup(transaction, groupId),
      findMembership(transaction, groupId, userId),
    ]);
    if (!group || !membership) {
      return false;
    }
    if (membership.role === 'admin') {
      const successorId = await findSuccessorId(transaction, group);
      if (!successorId) {
        return true;
      }
      promoteToAdmin(transaction, group, successorId);
    }
    deleteMemberships(transaction, group, [membership]);
    return false;
  });
  if (isLastMember) {
    await eraseGroup(dependencies, groupId);
  }
}
