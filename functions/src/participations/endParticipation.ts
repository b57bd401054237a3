import type {Activity} from '@sillage/domain/activities/activity';
import {isActive} from '@sillage/domain/activities/activityRules';
import {getCapacityStatus} from '@sillage/domain/activities/capacity';
import type {Transaction} from 'firebase-admin/firestore';

import {findOrganiserId} from '../activities/readActivity';
import {releaseMemberCarpool} from '../carpool/carpoolEffects';
import {readMemberCarpool} from '../carpool/readCarpool';
import {getActivitiesRef, getParticipationsRef} from '../firestore/references';
import {enqueueNotification, toUsers} from '../notifications/enqueueNotification';

interface ParticipationEnd {
  activity: Activity;
  /** An accepted participant, never the organiser. */
  userId: string;
  status: 'left' | 'removed';
  now: Date;
}

/**
 * Ends an accepted participation without checking the caller. It reads and then writes, so call it
 * after the transaction's other reads and before its other writes.
 */
export async function endParticipation(
  transaction: Transaction,
  {activity, userId, status, now}: ParticipationEnd,
): Promise<void> {
  const {id: activityId, title, maxParticipants} = activity;
  const [organiserId, carpool] = await Promise.all([
    findOrganiserId(transaction, activityId),
    readMemberCarpool(transaction, activityId, userId),
  ]);

  const acceptedCount = activity.acceptedCount - 1;
  transaction.update(getActivitiesRef().doc(activityId), {
    acceptedCount,
    status:
      activity.status === 'full'
        ? getCapacityStatus({acceptedCount, maxParticipants})
        : activity.status,
    updatedAt: now,
  });
  transaction.update(getParticipationsRef(activityId).doc(userId), {
    status,
    previousRejection: status === 'removed' ? 'removed' : null,
    phone: null,
    contactEmail: null,
    decidedAt: now,
  });
  releaseMemberCarpool(transaction, carpool, activity, userId);

  if (status === 'removed') {
    enqueueNotification(transaction, toUsers(userId), {
      kind: 'participantRemoved',
      activityId,
      title,
    });
  } else if (organiserId !== null && isActive(activity, now)) {
    enqueueNotification(transaction, toUsers(organiserId), {
      kind: 'participantLeft',
      activityId,
      title,
    });
  }
}
