import type {Participation} from '@sillage/domain/participations/participation';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {Transaction} from 'firebase-admin/firestore';

import {getParticipationsRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {createRefusal} from '../runtime/refusals';

export function findParticipation(
  transaction: Transaction,
  activityId: string,
  userId: string,
): Promise<Participation | null> {
  return findDocument(transaction, getParticipationsRef(activityId).doc(userId));
}

export function assertPending(participation: Participation | null): void {
  if (participation?.status !== 'pending') {
    throw createRefusal('request_not_pending', 'The participation is missing or not pending');
  }
}

export function assertAcceptedParticipant(participation: Participation | null): void {
  if (participation?.role === 'organiser') {
    throw createRefusal('organiser_cannot_leave', 'The organiser can only cancel the activity');
  }
  if (!isAccepted(participation)) {
    throw createRefusal('not_allowed', 'The participation is missing or not accepted');
  }
}
