import {createSandboxReceipt} from '@dev/fakes/sandboxReceipt';
import type {VerifiedPurchase} from '@functions/adapters/ReceiptVerifier';
import type {Caller} from '@functions/Dependencies';
import {getUsersRef} from '@functions/firestore/references';
import {getSubscriptionsRef} from '@functions/premium/purchases';
import type {Receipt} from '@sillage/domain/premium/subscription';

export const PURCHASE_EXPIRES_AT = new Date('2027-04-01T09:00:00Z');

export function buildReceipt(overrides: Partial<VerifiedPurchase> = {}): Receipt {
  const purchase = {purchaseId: 'first', state: 'active', expiresAt: PURCHASE_EXPIRES_AT} as const;
  return {store: 'apple', receipt: createSandboxReceipt({...purchase, ...overrides})};
}

export async function getEntitlement({uid}: Caller) {
  const [user, subscription] = await Promise.all([
    getUsersRef().doc(uid).get(),
    getSubscriptionsRef().doc(uid).get(),
  ]);
  return {premiumUntil: user.data()?.premiumUntil, state: subscription.data()?.state ?? null};
}
