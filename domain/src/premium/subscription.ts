import {z} from 'zod';

import type {User} from '../users/user';
import {storedDateSchema} from '../validation/storedDate';

/** The same in App Store Connect and in the Play Console. */
export const PREMIUM_PRODUCT_ID = 'sillage.premium.monthly';

const storeSchema = z.enum(['apple', 'google']);

/** `subscriptions/{uid}` */
export const subscriptionSchema = z.object({
  userId: z.string(),
  productId: z.string(),
  store: storeSchema,
  expiresAt: storedDateSchema,
  state: z.enum(['active', 'grace', 'expired']),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const receiptSchema = z.strictObject({
  store: storeSchema,
  /** The App Store's transaction id, or Google Play's purchase token. */
  receipt: z.string().regex(/^[\w-][\w.-]{0,1023}$/),
});
export type Receipt = z.infer<typeof receiptSchema>;

export function isPremium({premiumUntil}: Pick<User, 'premiumUntil'>, now: Date): boolean {
  return premiumUntil !== null && premiumUntil > now;
}
