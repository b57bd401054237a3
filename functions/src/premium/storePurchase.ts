import {type Subscription, subscriptionSchema} from '@sillage/domain/premium/subscription';
import {addDays, addMinutes, clamp, min, subDays} from 'date-fns';
import type {Transaction} from 'firebase-admin/firestore';

import {getUsersRef} from '../firestore/references';
import {getPurchasesRef, getSubscriptionsRef, type Purchase} from './purchases';

/**
 * How long after its expiry a purchase can become active again. Both stores retry a failed payment
 * for 60 days, and on Google Play a pause of up to 3 months can precede that.
 */
const REACTIVATION_DAYS = {apple: 60, google: 92 + 60};

type PurchaseStatus = Pick<Subscription, 'state' | 'expiresAt'>;

/** A refunded purchase keeps its future `expiresAt` at the store; here it ends now. */
export function getEffectiveStatus({state, expiresAt}: PurchaseStatus, now: Date): PurchaseStatus {
  return state === 'expired' || expiresAt <= now
    ? {state: 'expired', expiresAt: min([expiresAt, now])}
    : {state, expiresAt};
}

/** Daily, to detect a refund, and on every run from a day before the expiry to a day after it. */
function getRefreshAt({store, expiresAt}: Subscription, now: Date): Date | null {
  if (now > addDays(expiresAt, REACTIVATION_DAYS[store])) {
    return null;
  }
  if (now > addDays(expiresAt, 1)) {
    return addDays(now, 1);
  }
  return clamp(subDays(expiresAt, 1), {start: addMinutes(now, 1), end: addDays(now, 1)});
}

/** Writes `purchase`, then the entitlement from the member's purchase that runs longest. */
export function storePurchase(
  transaction: Transaction,
  purchase: Omit<Purchase, 'refreshAt'>,
  storedPurchases: Purchase[],
  now: Date,
): void {
  const longestPurchase = storedPurchases
    .filter(({id}) => id !== purchase.id)
    .reduce((longest, other) => (other.expiresAt > longest.expiresAt ? other : longest), purchase);

  transaction.set(getPurchasesRef().doc(purchase.id), {
    ...purchase,
    refreshAt: getRefreshAt(purchase, now),
  });
  transaction.set(
    getSubscriptionsRef().doc(purchase.userId),
    subscriptionSchema.parse(longestPurchase),
  );
  transaction.update(getUsersRef().doc(purchase.userId), {premiumUntil: longestPurchase.expiresAt});
}
