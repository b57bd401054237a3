import type {Activity} from '../activities/activity';
import {hasStarted} from '../activities/schedule';
import type {RefusalReason} from '../callables/refusal';
import type {ValidationCode} from '../validation/validationCode';
import type {CarpoolOffer, CarpoolSeat} from './carpool';

/** The offers of one activity, and the seats of those offers. */
export interface Carpool {
  offers: CarpoolOffer[];
  seats: CarpoolSeat[];
}

export const ACTIVE_SEAT_STATUSES: CarpoolSeat['status'][] = ['requested', 'confirmed'];

export function getRemainingSeatCount(
  offer: Pick<CarpoolOffer, 'seats' | 'confirmedCount'>,
): number {
  return offer.seats - offer.confirmedCount;
}

export function leavesBeforeStart(departAt: Date, startAt: Date): boolean {
  return departAt < startAt;
}

export function getDepartAtError(departAt: Date, startAt: Date, now: Date): ValidationCode | null {
  if (!leavesBeforeStart(departAt, startAt)) {
    return 'departure_after_start';
  }
  return departAt <= now ? 'departure_in_past' : null;
}

export function getSeatCountError(seats: number, confirmedCount: number): ValidationCode | null {
  return seats < confirmedCount ? 'seats_below_confirmed' : null;
}

type Departure = Pick<CarpoolOffer, 'departAt' | 'fromLabel' | 'fromLat' | 'fromLon'>;

export function hasDepartureChanged(before: Departure, after: Departure): boolean {
  return (
    before.departAt.getTime() !== after.departAt.getTime() ||
    before.fromLabel !== after.fromLabel ||
    before.fromLat !== after.fromLat ||
    before.fromLon !== after.fromLon
  );
}

export function findDriverOffer({offers}: Carpool, userId: string): CarpoolOffer | null {
  return offers.find(({driverId, status}) => driverId === userId && status === 'active') ?? null;
}

/** Why the activity takes no further offer, request or confirmation, or null if it does. */
export function getCarpoolRefusal(
  activity: Pick<Activity, 'status' | 'startAt'>,
  now: Date,
): RefusalReason | null {
  if (activity.status === 'cancelled') {
    return 'activity_cancelled';
  }
  return hasStarted(activity, now) ? 'activity_started' : null;
}

/** A member has at most one offer or one confirmed seat per activity. */
export function getRideConflict(carpool: Carpool, userId: string): RefusalReason | null {
  if (findDriverOffer(carpool, userId)) {
    return 'already_driving';
  }
  const isSeated = carpool.seats.some(
    (seat) => seat.userId === userId && seat.status === 'confirmed',
  );
  return isSeated ? 'already_seated' : null;
}

/** Why the member cannot request or be given a seat of `offer`, or null if they can. */
export function getSeatRefusal(
  carpool: Carpool,
  offer: CarpoolOffer,
  userId: string,
): RefusalReason | null {
  if (offer.status === 'cancelled') {
    return 'offer_cancelled';
  }
  const capacityRefusal = getRemainingSeatCount(offer) > 0 ? null : 'no_seats_left';
  return getRideConflict(carpool, userId) ?? capacityRefusal;
}
