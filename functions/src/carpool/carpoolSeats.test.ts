import {dependencies, listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {
  DEPARTURE,
  getSeatStatus,
  getStoredOffer,
  storeCarpool,
  storeOffer,
  storeParticipant,
  storeSeat,
} from '@tests/support/carpoolFixtures';
import {range} from 'es-toolkit';

import {cancelCarpoolSeat} from './cancelCarpoolSeat';
import {confirmCarpoolSeat} from './confirmCarpoolSeat';
import {createCarpoolOffer} from './createCarpoolOffer';
import {declineCarpoolSeat} from './declineCarpoolSeat';
import {requestCarpoolSeat} from './requestCarpoolSeat';

setUpBackend();

async function storeSeatRequest() {
  const carpool = await storeCarpool();
  await storeSeat(carpool.offerKey, carpool.rider, 'requested');
  return {...carpool, input: {...carpool.offerKey, userId: carpool.rider.uid}};
}

async function listRefusalReasons(calls: Promise<void>[]) {
  const results = await Promise.allSettled(calls);
  return results
    .filter((result) => result.status === 'rejected')
    .map(({reason}) => reason.details?.reason);
}

describe('requestCarpoolSeat', () => {
  test('stores a requested seat', async () => {
    const {rider, offerKey} = await storeCarpool();

    await requestCarpoolSeat(dependencies, rider, offerKey);

    expect(await getSeatStatus(offerKey, rider)).toBe('requested');
  });

  test('notifies the driver', async () => {
    const {driver, rider, offerKey} = await storeCarpool();

    await requestCarpoolSeat(dependencies, rider, offerKey);

    expect(await listNotificationEvents()).toMatchObject([
      {audience: {userIds: [driver.uid]}, content: {kind: 'seatRequested'}},
    ]);
  });

  test.each(['declined', 'cancelled'] as const)('replaces a %s seat', async (status) => {
    const {rider, offerKey} = await storeCarpool();
    await storeSeat(offerKey, rider, status);

    await requestCarpoolSeat(dependencies, rider, offerKey);

    expect(await getSeatStatus(offerKey, rider)).toBe('requested');
  });

  test.each([
    ['no_seats_left', {confirmedCount: 2}],
    ['offer_cancelled', {status: 'cancelled'}],
  ] as const)('rejects with %s when the offer has %j', async (expectedReason, overrides) => {
    const {rider, offerKey} = await storeCarpool(overrides);

    const result = requestCarpoolSeat(dependencies, rider, offerKey);

    await expect(result).rejects.toMatchObject({details: {reason: expectedReason}});
  });

  test.each([
    ['already_requested', 'requested'],
    ['already_seated', 'confirmed'],
  ] as const)('rejects with %s when the seat is %s', async (expectedReason, status) => {
    const {rider, offerKey} = await storeCarpool();
    await storeSeat(offerKey, rider, status);

    const result = requestCarpoolSeat(dependencies, rider, offerKey);

    await expect(result).rejects.toMatchObject({details: {reason: expectedReason}});
  });

  test('rejects with already_driving when the caller is a driver', async () => {
    const {driver, offerKey} = await storeCarpool();

    const result = requestCarpoolSeat(dependencies, driver, offerKey);

    await expect(result).rejects.toMatchObject({details: {reason: 'already_driving'}});
  });

  test('rejects with activity_started at startAt', async () => {
    const {activity, rider, offerKey} = await storeCarpool();
    dependencies.clock.setNow(activity.startAt);

    const result = requestCarpoolSeat(dependencies, rider, offerKey);

    await expect(result).rejects.toMatchObject({details: {reason: 'activity_started'}});
  });

  test('rejects with not_found for an unknown offerId', async () => {
    const {rider, offerKey} = await storeCarpool();

    const result = requestCarpoolSeat(dependencies, rider, {...offerKey, offerId: 'unknown'});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_found'}});
  });

  test('rejects with not_allowed when the caller has no participation', async () => {
    const {offerKey} = await storeCarpool();

    const result = requestCarpoolSeat(dependencies, {uid: 'visitor'}, offerKey);

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });
});

describe('confirmCarpoolSeat', () => {
  test('confirms the seat and counts it', async () => {
    const {driver, rider, offerKey, input} = await storeSeatRequest();

    await confirmCarpoolSeat(dependencies, driver, input);

    expect(await getSeatStatus(offerKey, rider)).toBe('confirmed');
    expect(await getStoredOffer(offerKey)).toMatchObject({confirmedCount: 1});
  });

  test("cancels the rider's requests on other offers", async () => {
    const {activity, driver, rider, input} = await storeSeatRequest();
    const other = await storeOffer(activity);
    await storeSeat(other.offerKey, rider, 'requested');

    await confirmCarpoolSeat(dependencies, driver, input);

    expect(await getSeatStatus(other.offerKey, rider)).toBe('cancelled');
  });

  test('confirms exactly 2 of 10 concurrent confirmations on 2 seats', async () => {
    const {activity, driver, offerKey} = await storeCarpool({seats: 2});
    const riders = await Promise.all(range(10).map(() => storeParticipant(activity)));
    await Promise.all(riders.map((rider) => storeSeat(offerKey, rider, 'requested')));

    const reasons = await listRefusalReasons(
      riders.map(({uid}) => confirmCarpoolSeat(dependencies, driver, {...offerKey, userId: uid})),
    );

    expect(reasons).toEqual(Array(8).fill('no_seats_left'));
    expect(await getStoredOffer(offerKey)).toMatchObject({confirmedCount: 2});
  });

  test('gives one seat when two drivers confirm one rider concurrently', async () => {
    const {activity, driver, rider, offerKey, input} = await storeSeatRequest();
    const other = await storeOffer(activity);
    await storeSeat(other.offerKey, rider, 'requested');

    const reasons = await listRefusalReasons([
      confirmCarpoolSeat(dependencies, driver, input),
      confirmCarpoolSeat(dependencies, other.driver, {...other.offerKey, userId: rider.uid}),
    ]);

    const statuses = await Promise.all(
      [offerKey, other.offerKey].map((key) => getSeatStatus(key, rider)),
    );
    expect(reasons).toEqual(['already_seated']);
    expect(statuses.sort()).toEqual(['cancelled', 'confirmed']);
  });

  test('refuses one of a confirmation and a concurrent offer by its rider', async () => {
    const {activity, driver, rider, input} = await storeSeatRequest();

    const reasons = await listRefusalReasons([
      confirmCarpoolSeat(dependencies, driver, input),
      createCarpoolOffer(dependencies, rider, {
        ...DEPARTURE,
        activityId: activity.id,
        offerId: 'own',
      }),
    ]);

    expect(reasons).toEqual([expect.stringMatching(/^already_(driving|seated)$/)]);
  });
});

test('declineCarpoolSeat sets the status to declined', async () => {
  const {driver, rider, offerKey, input} = await storeSeatRequest();

  await declineCarpoolSeat(dependencies, driver, input);

  expect(await getSeatStatus(offerKey, rider)).toBe('declined');
});

describe.each([
  ['confirmCarpoolSeat', confirmCarpoolSeat, 'seatConfirmed'],
  ['declineCarpoolSeat', declineCarpoolSeat, 'seatDeclined'],
])('%s', (_name, decideRequest, expectedKind) => {
  test('notifies the rider', async () => {
    const {driver, rider, input} = await storeSeatRequest();

    await decideRequest(dependencies, driver, input);

    expect(await listNotificationEvents()).toMatchObject([
      {audience: {userIds: [rider.uid]}, content: {kind: expectedKind}},
    ]);
  });

  test('rejects with not_allowed when the caller is not the driver', async () => {
    const {rider, input} = await storeSeatRequest();

    const result = decideRequest(dependencies, rider, input);

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });

  test('rejects with request_not_pending when the rider has cancelled the request', async () => {
    const {driver, rider, offerKey, input} = await storeSeatRequest();
    await cancelCarpoolSeat(dependencies, rider, offerKey);

    const result = decideRequest(dependencies, driver, input);

    await expect(result).rejects.toMatchObject({details: {reason: 'request_not_pending'}});
  });
});

describe('cancelCarpoolSeat', () => {
  test('frees a confirmed seat once, even when retried', async () => {
    const {rider, offerKey} = await storeCarpool({confirmedCount: 2});
    await storeSeat(offerKey, rider, 'confirmed');

    await cancelCarpoolSeat(dependencies, rider, offerKey);
    await cancelCarpoolSeat(dependencies, rider, offerKey);

    expect(await getStoredOffer(offerKey)).toMatchObject({confirmedCount: 1});
  });

  test('notifies the driver of a confirmed seat', async () => {
    const {driver, rider, offerKey} = await storeCarpool({confirmedCount: 1});
    await storeSeat(offerKey, rider, 'confirmed');

    await cancelCarpoolSeat(dependencies, rider, offerKey);

    expect(await listNotificationEvents()).toMatchObject([
      {audience: {userIds: [driver.uid]}, content: {kind: 'seatCancelled'}},
    ]);
  });

  test('leaves confirmedCount unchanged for a requested seat', async () => {
    const {rider, offerKey} = await storeSeatRequest();

    await cancelCarpoolSeat(dependencies, rider, offerKey);

    expect(await getStoredOffer(offerKey)).toMatchObject({confirmedCount: 0});
  });
});
