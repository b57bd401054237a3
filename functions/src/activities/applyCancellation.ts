import type {Activity} from '@sillage/domain/activities/activity';
import type {Transaction} from 'firebase-admin/firestore';

import {cancelAllOffers} from '../carpool/carpoolEffects';
import {readCarpool} from '../carpool/readCarpool';
import {getActivitiesRef} from '../firestore/references';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {getOpenActivitiesRef} from './freeLimit';
import {findOrganiserId} from './readActivity';

/**
 * Cancels without checking the caller; does nothing if `activity` is already cancelled. It reads
 * and then writes, so call it after the transaction's other reads and before its other writes.
 */
export async function applyCancellation(
  transaction: Transaction,
  activity: Activity,
  now: Date,
): Promise<void> {
  if (activity.status === 'cancelled') {
    return;
  }
  const {id: activityId, title} = activity;
  const [organiserId, carpool] = await Promise.all([
    findOrganiserId(transaction, activityId),
    readCarpool(transaction, activityId),
  ]);

  transaction.update(getActivitiesRef().doc(activityId), {
    status: 'cancelled',
    isListed: false,
    updatedAt: now,
  });
  if (organiserId !== null) {
    transaction.delete(getOpenActivitiesRef(organiserId).doc(activityId));
  }
  cancelAllOffers(transaction, carpool);
  enqueueNotification(
    transaction,
    {type: 'participants', statuses: ['pending', 'accepted'], excludedUserId: organiserId},
    {kind: 'activityCancelled', activityId, title},
  );
}
