import {getFirestore} from 'firebase-admin/firestore';

import type {Dependencies} from '../Dependencies';
import {PAGE_SIZE} from '../firestore/paging';
import {getGroupMembersRef, getGroupsRef, getMessagesRef} from '../firestore/references';
import {runTransaction} from '../firestore/transactions';
import {detachOutings} from './detachOutings';
import {deleteMemberships, enqueueGroupNotification} from './membershipEffects';
import {findGroup} from './readGroup';

/**
 * Deletes one page of memberships other than the admin's, and resolves to whether more may remain.
 * The event lists its recipients, because their memberships are gone when it is delivered.
 */
function deleteMemberPage(groupId: string): Promise<boolean> {
  return runTransaction(async (transaction) => {
    const [group, page] = await Promise.all([
      findGroup(transaction, groupId),
      transaction.get(getGroupMembersRef(groupId).where('role', '==', 'member').limit(PAGE_SIZE)),
    ]);
    if (!group || page.empty) {
      return false;
    }

    deleteMemberships(
      transaction,
      group,
      page.docs.map((snapshot) => snapshot.data()),
    );
    enqueueGroupNotification(
      transaction,
      group,
      'groupDeleted',
      page.docs.map(({id}) => id),
    );
    return page.size === PAGE_SIZE;
  });
}

/** Also deletes the admin's membership, and any request that arrived during the deletion. */
function deleteGroupDocument(groupId: string): Promise<void> {
  return runTransaction(async (transaction) => {
    const memberships = await transaction.get(getGroupMembersRef(groupId));

    for (const {ref} of memberships.docs) {
      transaction.delete(ref);
    }
    transaction.delete(getGroupsRef().doc(groupId));
  });
}

/**
 * Checks no caller. The members go first, so that they post nothing more, and the group goes last,
 * so that its admin can repeat an interrupted deletion.
 */
export async function eraseGroup(
  {clock}: Pick<Dependencies, 'clock'>,
  groupId: string,
): Promise<void> {
  let hasMoreMembers = true;
  while (hasMoreMembers) {
    hasMoreMembers = await deleteMemberPage(groupId);
  }
  await detachOutings(groupId, clock.getNow());
  await getFirestore().recursiveDelete(getMessagesRef({threadType: 'group', threadId: groupId}));
  await deleteGroupDocument(groupId);
}
