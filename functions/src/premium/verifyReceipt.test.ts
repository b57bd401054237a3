import {PREMIUM_PRODUCT_ID} from '@sillage/domain/premium/subscription';
import {dependencies, setUpBackend} from '@tests/support/backend';
import {buildReceipt, getEntitlement, PURCHASE_EXPIRES_AT} from '@tests/support/premiumFixtures';
import {storeMember} from '@tests/support/storedFixtures';
import {TEST_NOW} from '@tests/support/TestClock';
import {addDays, subDays} from 'date-fns';

import {getSubscriptionsRef} from './purchases';
import {verifyReceipt} from './verifyReceipt';

setUpBackend();

const NO_ENTITLEMENT = {premiumUntil: null, state: null};
const FORGED_RECEIPT = {store: 'apple', receipt: 'forged'} as const;

test('writes the subscription', async () => {
  const member = await storeMember();

  await verifyReceipt(dependencies, member, buildReceipt());

  expect((await getSubscriptionsRef().doc(member.uid).get()).data()).toEqual({
    userId: member.uid,
    productId: PREMIUM_PRODUCT_ID,
    store: 'apple',
    state: 'active',
    expiresAt: PURCHASE_EXPIRES_AT,
  });
});

test.each(['active', 'grace'] as const)('sets premiumUntil in state %s', async (state) => {
  const member = await storeMember();

  await verifyReceipt(dependencies, member, buildReceipt({state}));

  expect(await getEntitlement(member)).toEqual({premiumUntil: PURCHASE_EXPIRES_AT, state});
});

test('extends premiumUntil when a renewed purchase is restored', async () => {
  const member = await storeMember();
  const expiresAt = addDays(PURCHASE_EXPIRES_AT, 30);
  await verifyReceipt(dependencies, member, buildReceipt());

  await verifyReceipt(dependencies, member, buildReceipt({expiresAt}));

  expect(await getEntitlement(member)).toMatchObject({premiumUntil: expiresAt});
});

test.each([
  ['forged', 'receipt_invalid', FORGED_RECEIPT],
  ['expired', 'receipt_expired', buildReceipt({expiresAt: TEST_NOW})],
  ['refunded', 'receipt_expired', buildReceipt({state: 'expired'})],
])('grants nothing for a receipt that is %s', async (_name, reason, receipt) => {
  const member = await storeMember();

  const result = verifyReceipt(dependencies, member, receipt);

  await expect(result).rejects.toMatchObject({details: {reason}});
  expect(await getEntitlement(member)).toEqual(NO_ENTITLEMENT);
});

test('grants nothing for a purchase bound to another account', async () => {
  const [buyer, otherMember] = await Promise.all([storeMember(), storeMember()]);
  await verifyReceipt(dependencies, buyer, buildReceipt());

  const result = verifyReceipt(dependencies, otherMember, buildReceipt());

  await expect(result).rejects.toMatchObject({details: {reason: 'receipt_already_used'}});
  expect(await getEntitlement(otherMember)).toEqual(NO_ENTITLEMENT);
});

test('binds a receipt to exactly one of three accounts that send it concurrently', async () => {
  const members = await Promise.all([storeMember(), storeMember(), storeMember()]);

  await Promise.allSettled(
    members.map((member) => verifyReceipt(dependencies, member, buildReceipt())),
  );

  expect((await getSubscriptionsRef().get()).size).toBe(1);
});

test.each(['first', 'second'])(
  'keeps premiumUntil when an older receipt of purchase %s arrives',
  async (purchaseId) => {
    const member = await storeMember();
    const expiresAt = subDays(PURCHASE_EXPIRES_AT, 10);
    await verifyReceipt(dependencies, member, buildReceipt({purchaseId: 'first'}));

    await verifyReceipt(dependencies, member, buildReceipt({purchaseId, expiresAt}));

    expect(await getEntitlement(member)).toMatchObject({premiumUntil: PURCHASE_EXPIRES_AT});
  },
);

test('keeps the entitlement and rejects with store_unavailable when the store fails', async () => {
  const member = await storeMember();
  await verifyReceipt(dependencies, member, buildReceipt());
  const receiptVerifier = {verifyReceipt: () => Promise.reject(new Error('HTTP 503'))};

  const result = verifyReceipt({...dependencies, receiptVerifier}, member, buildReceipt());

  await expect(result).rejects.toMatchObject({details: {reason: 'store_unavailable'}});
  expect(await getEntitlement(member)).toMatchObject({premiumUntil: PURCHASE_EXPIRES_AT});
});

test('rejects with profile_required when the caller has no profile', async () => {
  const result = verifyReceipt(dependencies, {uid: 'unknown'}, buildReceipt());

  await expect(result).rejects.toMatchObject({details: {reason: 'profile_required'}});
});

test('rejects with rate_limited after 30 refused receipts in an hour', async () => {
  const member = await storeMember();
  for (let index = 0; index < 30; index += 1) {
    await Promise.allSettled([verifyReceipt(dependencies, member, FORGED_RECEIPT)]);
  }

  const result = verifyReceipt(dependencies, member, buildReceipt());

  await expect(result).rejects.toMatchObject({details: {reason: 'rate_limited'}});
});
