import {
  type CarpoolOffer,
  type CarpoolSeat,
  carpoolSeatSchema,
} from '@sillage/domain/carpool/carpool';
import {ACTIVE_SEAT_STATUSES, type Carpool} from '@sillage/domain/carpool/carpoolRules';
import {compact} from 'es-toolkit';
import type {Query, Transaction} from 'firebase-admin/firestore';

import {getCarpoolOffersRef, getCarpoolSeatsRef, getCollectionGroup} from '../firestore/references';
import {findDocument, listDocuments} from '../firestore/transactions';

function queryActiveOffers(activityId: string): Query<CarpoolOffer> {
  return getCarpoolOffersRef(activityId).where('status', '==', 'active');
}

function queryActivitySeats(activityId: string): Query<CarpoolSeat> {
  return getCollectionGroup('seats', carpoolSeatSchema).where('activityId', '==', activityId);
}

function filterActiveSeats(seats: Query<CarpoolSeat>): Query<CarpoolSeat> {
  return seats.where('status', 'in', ACTIVE_SEAT_STATUSES);
}

export function readActiveOffers(
  transaction: Transaction,
  activityId: string,
): Promise<CarpoolOffer[]> {
  return listDocuments(transaction, queryActiveOffers(activityId));
}

/** Every active offer, with its requested and confirmed seats. */
export async function readCarpool(transaction: Transaction, activityId: string): Promise<Carpool> {
  const [offers, seats] = await Promise.all([
    readActiveOffers(transaction, activityId),
    listDocuments(transaction, filterActiveSeats(queryActivitySeats(activityId))),
  ]);
  return {offers, seats};
}

/**
 * The part of `readCarpool` that concerns one member: the offer that they drive with its seats, and
 * their own seats with the offers of those.
 */
export async function readMemberCarpool(
  transaction: Transaction,
  activityId: string,
  userId: string,
): Promise<Carpool> {
  const [[ownOffer], allOwnSeats] = await Promise.all([
    listDocuments(transaction, queryActiveOffers(activityId).where('driverId', '==', userId)),
    listDocuments(transaction, queryActivitySeats(activityId).where('userId', '==', userId)),
  ]);
  const ownSeats = allOwnSeats.filter(({status}) => ACTIVE_SEAT_STATUSES.includes(status));
  const [riderSeats, ...requestedOffers] = await Promise.all([
    ownOffer
      ? listDocuments(transaction, filterActiveSeats(getCarpoolSeatsRef(activityId, ownOffer.id)))
      : [],
    ...ownSeats.map(({offerId}) =>
      findDocument(transaction, getCarpoolOffersRef(activityId).doc(offerId)),
    ),
  ]);
  return {offers: compact([ownOffer, ...requestedOffers]), seats: [...ownSeats, ...riderSeats]};
}
