import type {Activity} from '@sillage/domain/activities/activity';
import type {Carpool} from '@sillage/domain/carpool/carpoolRules';
import {listNotificationEvents, setUpBackend} from '@tests/support/backend';
import {
  getSeatStatus,
  getStoredOffer,
  storeCarpool,
  storeOffer,
  storeSeat,
} from '@tests/support/carpoolFixtures';
import type {Transaction} from 'firebase-admin/firestore';

import {runTransaction} from '../firestore/transactions';
import {cancelAllOffers, releaseMemberCarpool, requestOfferChecks} from './carpoolEffects';
import {readCarpool} from './readCarpool';

setUpBackend();

function applyEffect({id}: Activity, effect: (transaction: Transaction, carpool: Carpool) => void) {
  return runTransaction(async (transaction) =>
    effect(transaction, await readCarpool(transaction, id)),
  );
}

test('cancelAllOffers cancels the offers of that activity only', async () => {
  const [{activity, offerKey}, other] = await Promise.all([storeCarpool(), storeCarpool()]);

  await applyEffect(activity, cancelAllOffers);

  expect(await getStoredOffer(offerKey)).toMatchObject({status: 'cancelled'});
  expect(await getStoredOffer(other.offerKey)).toMatchObject({status: 'active'});
});

test("releaseMemberCarpool cancels a driver's offer and notifies its riders", async () => {
  const {activity, driver, rider, offerKey} = await storeCarpool();
  await storeSeat(offerKey, rider, 'requested');

  await applyEffect(activity, (transaction, carpool) =>
    releaseMemberCarpool(transaction, carpool, activity, driver.uid),
  );

  expect(await getStoredOffer(offerKey)).toMatchObject({status: 'cancelled'});
  expect(await listNotificationEvents()).toMatchObject([
    {audience: {userIds: [rider.uid]}, content: {kind: 'offerCancelled'}},
  ]);
});

test("releaseMemberCarpool frees a rider's confirmed seat", async () => {
  const {activity, rider, offerKey} = await storeCarpool({confirmedCount: 1});
  await storeSeat(offerKey, rider, 'confirmed');

  await applyEffect(activity, (transaction, carpool) =>
    releaseMemberCarpool(transaction, carpool, activity, rider.uid),
  );

  expect(await getSeatStatus(offerKey, rider)).toBe('cancelled');
  expect(await getStoredOffer(offerKey)).toMatchObject({status: 'active', confirmedCount: 0});
});

test('requestOfferChecks notifies the drivers of active offers only', async () => {
  const {activity, driver} = await storeCarpool();
  await storeOffer(activity, {status: 'cancelled'});

  await applyEffect(activity, (transaction, carpool) =>
    requestOfferChecks(transaction, carpool.offers, activity),
  );

  expect(await listNotificationEvents()).toMatchObject([
    {audience: {userIds: [driver.uid]}, content: {kind: 'offerNeedsCheck'}},
  ]);
});
