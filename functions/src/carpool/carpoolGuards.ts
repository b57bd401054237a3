import type {Activity} from '@sillage/domain/activities/activity';
import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';
import {
  type Carpool,
  getCarpoolRefusal,
  getDepartAtError,
  getSeatRefusal,
} from '@sillage/domain/carpool/carpoolRules';

import {createInputRefusal, createRefusal} from '../runtime/refusals';

export function assertCarpoolOpen(activity: Activity, now: Date): void {
  const reason = getCarpoolRefusal(activity, now);
  if (reason) {
    throw createRefusal(reason, `The carpool of activities/${activity.id} is closed`);
  }
}

export function assertValidDeparture(departAt: Date, {startAt}: Activity, now: Date): void {
  const error = getDepartAtError(departAt, startAt, now);
  if (error) {
    throw createInputRefusal({departAt: error});
  }
}

export function assertOfferExists(offer: CarpoolOffer | null): asserts offer is CarpoolOffer {
  if (!offer) {
    throw createRefusal('not_found', 'No carpool offer has this offerId');
  }
}

export function assertDriver(
  offer: CarpoolOffer | null,
  callerId: string,
): asserts offer is CarpoolOffer {
  assertOfferExists(offer);
  if (offer.driverId !== callerId) {
    throw createRefusal('not_allowed', `The caller is not the driver of offer ${offer.id}`);
  }
}

export function assertSeatAvailable(carpool: Carpool, offer: CarpoolOffer, userId: string): void {
  const reason = getSeatRefusal(carpool, offer, userId);
  if (reason) {
    throw createRefusal(reason, `Offer ${offer.id} has no seat for ${userId}`);
  }
}

export function assertSeatRequested(seat: CarpoolSeat | null): asserts seat is CarpoolSeat {
  if (seat?.status !== 'requested') {
    throw createRefusal('request_not_pending', 'The status of the seat is not requested');
  }
}
