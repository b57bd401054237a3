import type {Activity} from '@sillage/domain/activities/activity';
import {getCapacityStatus} from '@sillage/domain/activities/capacity';
import type {Participation} from '@sillage/domain/participations/participation';
import {getAdmissionRefusal} from '@sillage/domain/participations/participationRules';
import type {User} from '@sillage/domain/users/user';
import type {Precondition, Transaction} from 'firebase-admin/firestore';

import {getActivitiesRef, getParticipationsRef, getUsersRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {enqueueNotification, toUsers} from '../notifications/enqueueNotification';
import {createRefusal} from '../runtime/refusals';
import {hasBlocked} from '../safety/hasBlocked';
import {buildAcceptance} from './participationDocuments';

export function assertAdmissionOpen(activity: Activity, now: Date): void {
  const reason = getAdmissionRefusal(activity, now);
  if (reason) {
    throw createRefusal(reason, `activities/${activity.id} takes no further member`);
  }
}

/** The requester's profile; null if it is deleted, or if either member has blocked the other. */
export async function findEligibleRequester(
  transaction: Transaction,
  organiserId: string,
  requesterId: string,
): Promise<User | null> {
  const [requester, isRequesterBlocked, isOrganiserBlocked] = await Promise.all([
    findDocument(transaction, getUsersRef().doc(requesterId)),
    hasBlocked(transaction, organiserId, requesterId),
    hasBlocked(transaction, requesterId, organiserId),
  ]);
  return isRequesterBlocked || isOrganiserBlocked ? null : requester;
}

export function applyAcceptances(
  transaction: Transaction,
  {id: activityId, title, acceptedCount: previousCount, maxParticipants}: Activity,
  requesters: User[],
  now: Date,
  precondition: Precondition = {exists: true},
): void {
  const acceptedCount = previousCount + requesters.length;
  transaction.update(
    getActivitiesRef().doc(activityId),
    {
      acceptedCount,
      status: getCapacityStatus({acceptedCount, maxParticipants}),
      updatedAt: now,
    },
    precondition,
  );
  for (const requester of requesters) {
    transaction.update(
      getParticipationsRef(activityId).doc(requester.id),
      buildAcceptance(requester, now),
    );
  }
  enqueueNotification(transaction, toUsers(...requesters.map(({id}) => id)), {
    kind: 'requestAccepted',
    activityId,
    title,
  });
}

export function applyRefusal(
  transaction: Transaction,
  {id: activityId, title}: Activity,
  requesterId: string,
  now: Date,
): void {
  transaction.update(getParticipationsRef(activityId).doc(requesterId), {
    status: 'refused',
    previousRejection: 'refused',
    note: null,
    decidedAt: now,
  });
  enqueueNotification(transaction, toUsers(requesterId), {
    kind: 'requestRefused',
    activityId,
    title,
  });
}

export function applyWithdrawal(
  transaction: Transaction,
  {activityId, userId}: Pick<Participation, 'activityId' | 'userId'>,
  now: Date,
): void {
  transaction.update(getParticipationsRef(activityId).doc(userId), {
    status: 'withdrawn',
    note: null,
    decidedAt: now,
  });
}
