import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import {addHours, subHours} from 'date-fns';
import {getFirestore, type Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getCollection} from '../firestore/references';
import {findDocument} from '../firestore/transactions';
import {createRefusal} from './refusals';

const RATE_LIMITS = {
  codesPerAddressHour: {maxCount: 5, windowHours: 1},
  codesPerAddressDay: {maxCount: 20, windowHours: 24},
  codesPerIpAddress: {maxCount: 100, windowHours: 1},
  participationRequests: {maxCount: 50, windowHours: 24},
  createdActivities: {maxCount: 100, windowHours: 24},
  reports: {maxCount: 20, windowHours: 24},
  receipts: {maxCount: 30, windowHours: 1},
};

/** `rateLimits/{name}:{subject}`, a sliding window. A TTL policy deletes it at `expiresAt`. */
const usageSchema = z.object({usedAt: z.array(storedDateSchema), expiresAt: storedDateSchema});

interface RateLimitUse {
  name: keyof typeof RATE_LIMITS;
  subject: string;
  now: Date;
  useCount?: number;
}

function getUsageRef(name: string, subject: string) {
  return getCollection('rateLimits', usageSchema).doc(`${name}:${subject}`);
}

export async function eraseRateLimits(subject: string): Promise<void> {
  const batch = getFirestore().batch();
  for (const name of Object.keys(RATE_LIMITS)) {
    batch.delete(getUsageRef(name, subject));
  }
  await batch.commit();
}

/**
 * Refuses past the limit. Otherwise returns the function that records the use, for the
 * transaction's write phase.
 */
export async function checkRateLimit(
  transaction: Transaction,
  {name, subject, now, useCount = 1}: RateLimitUse,
): Promise<() => void> {
  const {maxCount, windowHours} = RATE_LIMITS[name];
  const reference = getUsageRef(name, subject);
  const usage = await findDocument(transaction, reference);
  const windowStart = subHours(now, windowHours);
  const usedAt = [
    ...(usage?.usedAt.filter((date) => date > windowStart) ?? []),
    ...Array<Date>(useCount).fill(now),
  ];
  if (usedAt.length > maxCount) {
    throw createRefusal('rate_limited', `${name} exceeds ${maxCount} in ${windowHours} h`);
  }
  return () => transaction.set(reference, {usedAt, expiresAt: addHours(now, windowHours)});
}
