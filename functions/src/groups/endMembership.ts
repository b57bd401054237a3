import type {Group, GroupMember} from '@sillage/domain/groups/group';
import type {Transaction} from 'firebase-admin/firestore';

import {applyWithdrawal} from '../participations/requestDecisions';
import {deleteMemberships} from './membershipEffects';
import {readOutingRequests} from './readOutingRequests';

/**
 * Also withdraws the member's pending requests on members-only outings. It reads and then writes,
 * so call it after the transaction's other reads and before its other writes.
 */
export async function endMembership(
  transaction: Transaction,
  group: Group,
  membership: GroupMember,
  now: Date,
): Promise<void> {
  const outingRequests = await readOutingRequests(transaction, membership);

  deleteMemberships(transaction, group, [membership]);
  for (const request of outingRequests) {
    applyWithdrawal(transaction, request, now);
  }
}
