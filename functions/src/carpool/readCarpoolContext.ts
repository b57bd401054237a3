import type {Activity} from '@sillage/domain/activities/activity';
import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import type {Carpool} from '@sillage/domain/carpool/carpoolRules';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {Transaction} from 'firebase-admin/firestore';

import {getActivity} from '../activities/readActivity';
import {getCarpoolOffersRef} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {findParticipation} from '../participations/readParticipation';
import {createRefusal} from '../runtime/refusals';
import {readMemberCarpool} from './readCarpool';

interface CarpoolContext {
  activity: Activity;
  /** What concerns the rider that the input names, or else the caller. */
  carpool: Carpool;
  callerAlias: string;
  /** The offer that the input names, whatever its status. */
  offer: CarpoolOffer | null;
}

/** The read phase of every carpool callable. Refuses a caller who is not accepted. */
export async function readCarpoolContext(
  transaction: Transaction,
  callerId: string,
  {activityId, offerId, userId = callerId}: {activityId: string; offerId: string; userId?: string},
): Promise<CarpoolContext> {
  const [activity, participation, offer] = await Promise.all([
    getActivity(transaction, activityId),
    findParticipation(transaction, activityId, callerId),
    findDocument(transaction, getCarpoolOffersRef(activityId).doc(offerId)),
  ]);
  if (!participation || !isAccepted(participation)) {
    throw createRefusal('not_allowed', `The caller is not accepted in activities/${activityId}`);
  }
  const carpool = await readMemberCarpool(transaction, activityId, userId);
  return {activity, carpool, offer, callerAlias: participation.alias};
}

export function findActiveSeat(
  {seats}: Carpool,
  offerId: string,
  userId: string,
): CarpoolSeat | null {
  return seats.find((seat) => seat.offerId === offerId && seat.userId === userId) ?? null;
}
