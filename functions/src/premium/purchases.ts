import {createHash} from 'node:crypto';

import {
  type Receipt,
  receiptSchema,
  type Subscription,
  subscriptionSchema,
} from '@sillage/domain/premium/subscription';
import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import type {CollectionReference, Query} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getCollection} from '../firestore/references';

/** `purchases/{id}`: binds one store purchase to one account. Server only. */
const purchaseSchema = subscriptionSchema.extend({
  id: z.string(),
  receipt: receiptSchema.shape.receipt,
  /** Null once the store can no longer reactivate the purchase. */
  refreshAt: storedDateSchema.nullable(),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export function getPurchasesRef(): CollectionReference<Purchase> {
  return getCollection('purchases', purchaseSchema);
}

export function getSubscriptionsRef(): CollectionReference<Subscription> {
  return getCollection('subscriptions', subscriptionSchema);
}

export function queryUserPurchases(userId: string): Query<Purchase> {
  return getPurchasesRef().where('userId', '==', userId);
}

/** Hashed, because a Google Play purchase token has no documented maximum length. */
export function getPurchaseDocumentId(store: Receipt['store'], purchaseId: string): string {
  return createHash('sha256').update(`${store}:${purchaseId}`).digest('hex');
}
