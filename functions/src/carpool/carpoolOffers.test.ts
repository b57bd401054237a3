import {randomUUID} from 'node:crypto';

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
import {storeParticipation} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';

import {cancelCarpoolOffer} from './cancelCarpoolOffer';
import {createCarpoolOffer} from './createCarpoolOffer';
import {updateCarpoolOffer} from './updateCarpoolOffer';

setUpBackend();

describe('createCarpoolOffer', () => {
  function buildInput(activityId: string, overrides = {}) {
    return {activityId, offerId: randomUUID(), ...DEPARTURE, ...overrides};
  }

  test('stores an active offer with the caller as driver', async () => {
    const {activity, rider} = await storeCarpool();
    const input = buildInput(activity.id);

    await createCarpoolOffer(dependencies, rider, input);

    expect(await getStoredOffer(input)).toMatchObject({
      driverId: rider.uid,
      driverAlias: 'Nora',
      departAt: new Date(DEPARTURE.departAt),
      seats: 2,
      confirmedCount: 0,
      status: 'active',
    });
  });

  test('leaves the offer unchanged on a retry', async () => {
    const {driver, offerKey} = await storeCarpool({confirmedCount: 1});

    await createCarpoolOffer(dependencies, driver, {...offerKey, ...DEPARTURE});

    expect(await getStoredOffer(offerKey)).toMatchObject({confirmedCount: 1});
  });

  test("cancels the new driver's seat requests", async () => {
    const {activity, rider, offerKey} = await storeCarpool();
    await storeSeat(offerKey, rider, 'requested');

    await createCarpoolOffer(dependencies, rider, buildInput(activity.id));

    expect(await getSeatStatus(offerKey, rider)).toBe('cancelled');
  });

  test('accepts a new offer from a driver whose previous offer is cancelled', async () => {
    const {activity, driver} = await storeCarpool({status: 'cancelled'});
    const input = buildInput(activity.id);

    await createCarpoolOffer(dependencies, driver, input);

    expect(await getStoredOffer(input)).toMatchObject({status: 'active'});
  });

  test("rejects with not_allowed for another driver's offerId", async () => {
    const {rider, offerKey} = await storeCarpool();

    const result = createCarpoolOffer(dependencies, rider, {...offerKey, ...DEPARTURE});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });

  test.each(['pending', 'left', 'removed'] as const)(
    'rejects with not_allowed when the participation is %s',
    async (status) => {
      const {activity, rider} = await storeCarpool();
      await storeParticipation(activity, rider, {status});

      const result = createCarpoolOffer(dependencies, rider, buildInput(activity.id));

      await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
    },
  );

  test('rejects with not_found for an unknown activityId', async () => {
    const result = createCarpoolOffer(dependencies, {uid: 'driver'}, buildInput('unknown'));

    await expect(result).rejects.toMatchObject({details: {reason: 'not_found'}});
  });

  test('rejects with already_driving for a second offer', async () => {
    const {activity, driver} = await storeCarpool();

    const result = createCarpoolOffer(dependencies, driver, buildInput(activity.id));

    await expect(result).rejects.toMatchObject({details: {reason: 'already_driving'}});
  });

  test('rejects with already_seated when the caller has a confirmed seat', async () => {
    const {activity, rider, offerKey} = await storeCarpool({confirmedCount: 1});
    await storeSeat(offerKey, rider, 'confirmed');

    const result = createCarpoolOffer(dependencies, rider, buildInput(activity.id));

    await expect(result).rejects.toMatchObject({details: {reason: 'already_seated'}});
  });

  test('rejects with activity_cancelled for a cancelled activity', async () => {
    const {activity, rider} = await storeCarpool({}, {status: 'cancelled'});

    const result = createCarpoolOffer(dependencies, rider, buildInput(activity.id));

    await expect(result).rejects.toMatchObject({details: {reason: 'activity_cancelled'}});
  });

  test.each([
    ['departure_after_start', '2027-03-04T06:00:00Z'],
    ['departure_in_past', TEST_NOW.toISOString()],
  ])('rejects with %s when departAt is %s', async (expectedCode, departAt) => {
    const {activity, rider} = await storeCarpool();

    const result = createCarpoolOffer(dependencies, rider, buildInput(activity.id, {departAt}));

    await expect(result).rejects.toMatchObject({details: {fieldErrors: {departAt: expectedCode}}});
  });
});

describe('updateCarpoolOffer', () => {
  test('changes the departure and keeps confirmedCount', async () => {
    const {driver, offerKey} = await storeCarpool({confirmedCount: 1});

    await updateCarpoolOffer(dependencies, driver, {
      ...offerKey,
      ...DEPARTURE,
      fromLabel: 'Seynod',
      seats: 1,
    });

    expect(await getStoredOffer(offerKey)).toMatchObject({
      fromLabel: 'Seynod',
      seats: 1,
      confirmedCount: 1,
    });
  });

  test.each([{departAt: '2027-03-04T05:15:00Z'}, {fromLabel: 'Seynod'}, {fromLat: 45.88}])(
    'notifies the riders of this offer only after the change %j',
    async (change) => {
      const {activity, driver, rider, offerKey} = await storeCarpool({confirmedCount: 1});
      const otherOffer = await storeOffer(activity);
      await storeSeat(offerKey, rider, 'confirmed');
      await storeSeat(otherOffer.offerKey, await storeParticipant(activity), 'requested');

      await updateCarpoolOffer(dependencies, driver, {...offerKey, ...DEPARTURE, ...change});

      expect(await listNotificationEvents()).toMatchObject([
        {audience: {userIds: [rider.uid]}, content: {kind: 'offerEdited'}},
      ]);
    },
  );

  test('notifies nobody when only the number of seats changes', async () => {
    const {driver, rider, offerKey} = await storeCarpool({confirmedCount: 1});
    await storeSeat(offerKey, rider, 'confirmed');

    await updateCarpoolOffer(dependencies, driver, {...offerKey, ...DEPARTURE, seats: 4});

    expect(await listNotificationEvents()).toEqual([]);
  });

  test('rejects seats below confirmedCount', async () => {
    const {driver, offerKey} = await storeCarpool({confirmedCount: 2});

    const result = updateCarpoolOffer(dependencies, driver, {...offerKey, ...DEPARTURE, seats: 1});

    await expect(result).rejects.toMatchObject({
      details: {fieldErrors: {seats: 'seats_below_confirmed'}},
    });
  });

  test('rejects with offer_cancelled for a cancelled offer', async () => {
    const {driver, offerKey} = await storeCarpool({status: 'cancelled'});

    const result = updateCarpoolOffer(dependencies, driver, {...offerKey, ...DEPARTURE});

    await expect(result).rejects.toMatchObject({details: {reason: 'offer_cancelled'}});
  });

  test('rejects with not_allowed when the caller is not the driver', async () => {
    const {rider, offerKey} = await storeCarpool();

    const result = updateCarpoolOffer(dependencies, rider, {...offerKey, ...DEPARTURE});

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });
});

describe('cancelCarpoolOffer', () => {
  test('cancels the offer with its seats', async () => {
    const {driver, rider, offerKey} = await storeCarpool({confirmedCount: 1});
    await storeSeat(offerKey, rider, 'confirmed');

    await cancelCarpoolOffer(dependencies, driver, offerKey);

    expect(await getStoredOffer(offerKey)).toMatchObject({status: 'cancelled', confirmedCount: 0});
    expect(await getSeatStatus(offerKey, rider)).toBe('cancelled');
  });

  test('notifies the riders with a confirmed or a requested seat, but not a declined one', async () => {
    const {activity, driver, rider, offerKey} = await storeCarpool({confirmedCount: 1});
    const requester = await storeParticipant(activity);
    await storeSeat(offerKey, rider, 'confirmed');
    await storeSeat(offerKey, requester, 'requested');
    await storeSeat(offerKey, await storeParticipant(activity), 'declined');

    await cancelCarpoolOffer(dependencies, driver, offerKey);

    expect(await listNotificationEvents()).toMatchObject([
      {audience: {userIds: [rider.uid, requester.uid].sort()}, content: {kind: 'offerCancelled'}},
    ]);
  });

  test('notifies nobody again on a retry', async () => {
    const {driver, rider, offerKey} = await storeCarpool();
    await storeSeat(offerKey, rider, 'requested');
    await cancelCarpoolOffer(dependencies, driver, offerKey);

    await cancelCarpoolOffer(dependencies, driver, offerKey);

    expect(await listNotificationEvents()).toHaveLength(1);
  });

  test('rejects with not_allowed when the caller is not the driver', async () => {
    const {rider, offerKey} = await storeCarpool();

    const result = cancelCarpoolOffer(dependencies, rider, offerKey);

    await expect(result).rejects.toMatchObject({details: {reason: 'not_allowed'}});
  });
});
