import type {Participation} from '@sillage/domain/participations/participation';
import type {Transaction} from 'firebase-admin/firestore';

import {getParticipationsRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {createRefusal} from '../runtime/refusals';

export async function getPendingParticipation(
  transaction: Transaction,
  activityId: string,
  userId: string,
): Promise<Participation> {
  const participation = await findDocument(
    transaction,
    getParticipationsRef(activityId).doc(userId),
  );
  if (participation?.status !== 'pending') {
    throw createRefusal('request_not_pending', `The participation of ${userId} is not pending`);
  }
  return participation;
}
