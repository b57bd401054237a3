import {LIMITS} from '@sillage/domain/limits';
import {isPremium} from '@sillage/domain/premium/subscription';
import type {User} from '@sillage/domain/users/user';
import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import type {CollectionReference, Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getCollection} from '../firestore/references';
import {createRefusal} from '../runtime/refusals';

/**
 * `users/{uid}/openActivities/{activityId}`, which no client reads: one document per open or full
 * activity that the member organises. Their participations would also return cancelled ones.
 */
const openActivitySchema = z.object({endAt: storedDateSchema});

export function getOpenActivitiesRef(
  organiserId: string,
): CollectionReference<z.infer<typeof openActivitySchema>> {
  return getCollection(`users/${organiserId}/openActivities`, openActivitySchema);
}

/** Stops counting at the free limit. */
export async function countOpenActivities(
  transaction: Transaction,
  organiserId: string,
  now: Date,
): Promise<number> {
  const snapshot = await transaction.get(
    getOpenActivitiesRef(organiserId).where('endAt', '>', now).limit(LIMITS.freeOpenActivityCount),
  );
  return snapshot.size;
}

export function assertWithinFreeLimit(organiser: User, openCount: number, now: Date): void {
  if (openCount > LIMITS.freeOpenActivityCount && !isPremium(organiser, now)) {
    throw createRefusal(
      'free_limit_reached',
      `openCount (${openCount}) exceeds freeOpenActivityCount (${LIMITS.freeOpenActivityCount})`,
    );
  }
}
