import {randomUUID} from 'node:crypto';

import type {Caller} from '@functions/Dependencies';
import {getCarpoolOffersRef, getCarpoolSeatsRef} from '@functions/firestore/references';
import type {Activity} from '@sillage/domain/activities/activity';
import type {CarpoolOffer, CarpoolSeat} from '@sillage/domain/carpool/carpool';

import {storeActivity, storeParticipation} from './storedFixtures';
import {TEST_NOW} from './TestClock';

interface OfferKey {
  activityId: string;
  offerId: string;
}

export const DEPARTURE = {
  fromLabel: 'Annecy station',
  fromLat: 45.902,
  fromLon: 6.121,
  departAt: '2027-03-04T05:30:00Z',
  seats: 2,
};

export async function storeParticipant(activity: Activity): Promise<Caller> {
  const participant = {uid: randomUUID()};
  await storeParticipation(activity, participant, {status: 'accepted'});
  return participant;
}

export async function storeOffer(activity: Activity, overrides: Partial<CarpoolOffer> = {}) {
  const driver = await storeParticipant(activity);
  const offerKey: OfferKey = {activityId: activity.id, offerId: randomUUID()};
  await getCarpoolOffersRef(activity.id)
    .doc(offerKey.offerId)
    .set({
      ...DEPARTURE,
      id: offerKey.offerId,
      activityId: activity.id,
      driverId: driver.uid,
      driverAlias: 'Nora',
      departAt: new Date(DEPARTURE.departAt),
      confirmedCount: 0,
      status: 'active',
      ...overrides,
    });
  return {driver, offerKey};
}

/** Leaves the offer's `confirmedCount` unchanged. */
export async function storeSeat(offerKey: OfferKey, {uid}: Caller, status: CarpoolSeat['status']) {
  await getCarpoolSeatsRef(offerKey.activityId, offerKey.offerId)
    .doc(uid)
    .set({...offerKey, userId: uid, alias: 'Sam', status, createdAt: TEST_NOW});
}

/** An activity with one offer, and an accepted member who has no seat yet. */
export async function storeCarpool(
  offerOverrides: Partial<CarpoolOffer> = {},
  activityOverrides: Partial<Activity> = {},
) {
  const activity = await storeActivity({uid: randomUUID()}, activityOverrides);
  const [offer, rider] = await Promise.all([
    storeOffer(activity, offerOverrides),
    storeParticipant(activity),
  ]);
  return {activity, rider, ...offer};
}

export async function getStoredOffer({activityId, offerId}: OfferKey) {
  const snapshot = await getCarpoolOffersRef(activityId).doc(offerId).get();
  return snapshot.data();
}

export async function getSeatStatus({activityId, offerId}: OfferKey, {uid}: Caller) {
  const snapshot = await getCarpoolSeatsRef(activityId, offerId).doc(uid).get();
  return snapshot.data()?.status;
}
