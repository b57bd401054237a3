import type {Activity} from '@sillage/domain/activities/activity';
import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import {type Carpool, findDriverOffer} from '@sillage/domain/carpool/carpoolRules';
import type {NotificationKind} from '@sillage/domain/notifications/notification';
import {FieldValue, type Transaction} from 'firebase-admin/firestore';

import {getCarpoolOffersRef, getCarpoolSeatsRef} from '../firestore/references';
import {enqueueNotification, toUsers} from '../notifications/enqueueNotification';

type ActivitySummary = Pick<Activity, 'id' | 'title'>;

export function enqueueCarpoolNotification(
  transaction: Transaction,
  {id, title}: ActivitySummary,
  kind: NotificationKind,
  userIds: string[],
): void {
  if (userIds.length > 0) {
    enqueueNotification(transaction, toUsers(...userIds), {kind, activityId: id, title});
  }
}

export function setSeatStatus(
  transaction: Transaction,
  {activityId, offerId, userId}: CarpoolSeat,
  status: CarpoolSeat['status'],
): void {
  transaction.update(getCarpoolSeatsRef(activityId, offerId).doc(userId), {status});
}

export function incrementConfirmedCount(
  transaction: Transaction,
  {activityId, id}: CarpoolOffer,
  increment: 1 | -1,
): void {
  transaction.update(getCarpoolOffersRef(activityId).doc(id), {
    confirmedCount: FieldValue.increment(increment),
  });
}

/** Returns the uids of the riders whose seat or request it cancelled. */
function writeOfferCancellation(
  transaction: Transaction,
  carpool: Carpool,
  offer: CarpoolOffer,
): string[] {
  const seats = carpool.seats.filter(({offerId}) => offerId === offer.id);
  transaction.update(getCarpoolOffersRef(offer.activityId).doc(offer.id), {
    status: 'cancelled',
    confirmedCount: 0,
  });
  for (const seat of seats) {
    setSeatStatus(transaction, seat, 'cancelled');
  }
  return seats.map(({userId}) => userId);
}

export function cancelOffer(
  transaction: Transaction,
  carpool: Carpool,
  activity: ActivitySummary,
  offer: CarpoolOffer,
): void {
  const riderIds = writeOfferCancellation(transaction, carpool, offer);
  enqueueCarpoolNotification(transaction, activity, 'offerCancelled', riderIds);
}

/** Notifies the driver only when a confirmed seat becomes free. */
export function cancelSeat(
  transaction: Transaction,
  carpool: Carpool,
  activity: ActivitySummary,
  seat: CarpoolSeat,
): void {
  const offer = carpool.offers.find(({id}) => id === seat.offerId);
  setSeatStatus(transaction, seat, 'cancelled');
  if (offer && seat.status === 'confirmed') {
    incrementConfirmedCount(transaction, offer, -1);
    enqueueCarpoolNotification(transaction, activity, 'seatCancelled', [offer.driverId]);
  }
}

/** For a member who now has a ride, so that other drivers no longer see their requests. */
export function cancelOtherSeatRequests(
  transaction: Transaction,
  carpool: Carpool,
  userId: string,
  excludedOfferId: string,
): void {
  for (const seat of carpool.seats) {
    if (seat.userId === userId && seat.offerId !== excludedOfferId) {
      setSeatStatus(transaction, seat, 'cancelled');
    }
  }
}

/** For a cancelled activity. Notifies nobody: `activityCancelled` reaches the same members. */
export function cancelAllOffers(transaction: Transaction, carpool: Carpool): void {
  for (const offer of carpool.offers) {
    writeOfferCancellation(transaction, carpool, offer);
  }
}

/** For a member who left, was removed or deleted their account. */
export function releaseMemberCarpool(
  transaction: Transaction,
  carpool: Carpool,
  activity: ActivitySummary,
  userId: string,
): void {
  const offer = findDriverOffer(carpool, userId);
  if (offer) {
    cancelOffer(transaction, carpool, activity, offer);
  }
  for (const seat of carpool.seats) {
    if (seat.userId === userId) {
      cancelSeat(transaction, carpool, activity, seat);
    }
  }
}

/** For a change of the activity's start time or meeting point. */
export function requestOfferChecks(
  transaction: Transaction,
  offers: CarpoolOffer[],
  activity: ActivitySummary,
): void {
  const driverIds = offers.map(({driverId}) => driverId);
  enqueueCarpoolNotification(transaction, activity, 'offerNeedsCheck', driverIds);
}
