import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import type {CollectionReference} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {Caller} from '../Dependencies';
import {getCollection} from '../firestore/references';
import {createRefusal} from '../runtime/refusals';

/** `deletedAccounts/{uid}`. While it exists, the rules and the callables refuse the uid. */
const tombstoneSchema = z.object({
  state: z.enum(['deleted', 'disabled']),
  shouldEraseMessages: z.boolean(),
  /** When `finishAccountDeletions` repeats the erasure; null once it has. */
  retryAt: storedDateSchema.nullable(),
  createdAt: storedDateSchema,
});

export function getTombstonesRef(): CollectionReference<z.infer<typeof tombstoneSchema>> {
  return getCollection('deletedAccounts', tombstoneSchema);
}

/** Lets a deletion be repeated, but not free a disabled account's address for a new sign-up. */
export async function assertNotDisabled({uid}: Caller): Promise<void> {
  const tombstone = await getTombstonesRef().doc(uid).get();
  if (tombstone.data()?.state === 'disabled') {
    throw createRefusal('account_disabled', `Account ${uid} is disabled`);
  }
}
