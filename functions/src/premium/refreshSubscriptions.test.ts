import type {Receipt} from '@sillage/domain/premium/subscription';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {buildReceipt, getEntitlement, PURCHASE_EXPIRES_AT} from '@tests/support/premiumFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {addDays, addHours, subHours} from 'date-fns';

import type {ReceiptVerifier, VerifiedPurchase} from '../adapters/ReceiptVerifier';
import {refreshSubscriptions} from './refreshSubscriptions';
import {verifyReceipt} from './verifyReceipt';

setUpBackend();

const BEFORE_EXPIRY = subHours(PURCHASE_EXPIRES_AT, 1);
const AFTER_EXPIRY = addHours(PURCHASE_EXPIRES_AT, 1);
const RENEWED_UNTIL = addDays(PURCHASE_EXPIRES_AT, 30);

async function storeSubscriber(store: Receipt['store'] = 'apple') {
  const member = await storeMember();
  await verifyReceipt(dependencies, member, {...buildReceipt(), store});
  return member;
}

function replyWith(purchase: Partial<VerifiedPurchase>) {
  return () => dependencies.receiptVerifier.verifyReceipt(buildReceipt(purchase));
}

function refreshAt(now: Date, getStoreReply: ReceiptVerifier['verifyReceipt']) {
  dependencies.clock.setNow(now);
  return refreshSubscriptions({...dependencies, receiptVerifier: {verifyReceipt: getStoreReply}});
}

test.each([
  ['a renewal', 'active', RENEWED_UNTIL],
  ['a grace period', 'grace', addDays(PURCHASE_EXPIRES_AT, 16)],
  ['an expiry', 'expired', PURCHASE_EXPIRES_AT],
] as const)('applies %s', async (_name, state, expiresAt) => {
  const member = await storeSubscriber();

  await refreshAt(AFTER_EXPIRY, replyWith({state, expiresAt}));

  expect(await getEntitlement(member)).toEqual({state, premiumUntil: expiresAt});
});

test('ends the entitlement within a day of a refund', async () => {
  const member = await storeSubscriber();
  const nextDay = addDays(TEST_NOW, 1);

  await refreshAt(nextDay, replyWith({state: 'expired'}));

  expect(await getEntitlement(member)).toEqual({state: 'expired', premiumUntil: nextDay});
});

test('keeps the time of a refund on later runs', async () => {
  const member = await storeSubscriber();
  const refundedAt = addDays(TEST_NOW, 1);
  await refreshAt(refundedAt, replyWith({state: 'expired'}));

  await refreshAt(addDays(refundedAt, 2), replyWith({state: 'expired'}));

  expect(await getEntitlement(member)).toEqual({state: 'expired', premiumUntil: refundedAt});
});

test('restores the entitlement after a 3-month pause on Google Play', async () => {
  const member = await storeSubscriber('google');
  const expiresAt = addDays(PURCHASE_EXPIRES_AT, 122);
  await refreshAt(addDays(PURCHASE_EXPIRES_AT, 90), replyWith({state: 'expired'}));

  await refreshAt(addDays(PURCHASE_EXPIRES_AT, 92), replyWith({expiresAt}));

  expect(await getEntitlement(member)).toEqual({state: 'active', premiumUntil: expiresAt});
});

test('restores the entitlement when a failed payment is recovered', async () => {
  const member = await storeSubscriber();
  await refreshAt(AFTER_EXPIRY, replyWith({state: 'expired'}));

  await refreshAt(addDays(AFTER_EXPIRY, 5), replyWith({expiresAt: RENEWED_UNTIL}));

  expect(await getEntitlement(member)).toEqual({state: 'active', premiumUntil: RENEWED_UNTIL});
});

test.each([
  ['fails', () => Promise.reject(new Error('HTTP 503'))],
  ['does not know the receipt', () => Promise.resolve(null)],
])('keeps the entitlement when the store %s', async (_name, getStoreReply) => {
  const member = await storeSubscriber();

  await refreshAt(BEFORE_EXPIRY, getStoreReply);

  expect(await getEntitlement(member)).toEqual({
    state: 'active',
    premiumUntil: PURCHASE_EXPIRES_AT,
  });
});

test('keeps a renewal that was verified during the store request', async () => {
  const member = await storeSubscriber();

  await refreshAt(AFTER_EXPIRY, async () => {
    await verifyReceipt(dependencies, member, buildReceipt({expiresAt: RENEWED_UNTIL}));
    return replyWith({state: 'expired'})();
  });

  expect(await getEntitlement(member)).toMatchObject({premiumUntil: RENEWED_UNTIL});
});

test('does not call the store for a purchase verified in the last day', async () => {
  await storeSubscriber();
  const getStoreReply = jest.fn(replyWith({}));

  await refreshAt(addHours(TEST_NOW, 23), getStoreReply);

  expect(getStoreReply).not.toHaveBeenCalled();
});

test.each([
  ['apple', 60],
  ['google', 152],
] as const)('stops calling store %s %i days after the expiry', async (store, dayCount) => {
  await storeSubscriber(store);
  await refreshAt(addDays(PURCHASE_EXPIRES_AT, dayCount + 1), replyWith({state: 'expired'}));
  const getStoreReply = jest.fn(replyWith({}));

  await refreshAt(addDays(PURCHASE_EXPIRES_AT, dayCount + 30), getStoreReply);

  expect(getStoreReply).not.toHaveBeenCalled();
});
