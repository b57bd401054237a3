import {randomInt, timingSafeEqual} from 'node:crypto';

import {LIMITS} from '@sillage/domain/limits';
import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import {addMinutes} from 'date-fns';
import type {DocumentReference} from 'firebase-admin/firestore';
import {z} from 'zod';

import type {Dependencies} from '../Dependencies';
import {getCollection} from '../firestore/references';
import {findDocument, runTransaction} from '../firestore/transactions';
import {computeKeyedHash} from './computeKeyedHash';

/** `signInCodes/{emailHash}`. A TTL policy deletes it at `expiresAt`. */
const signInCodeSchema = z.object({
  codeHash: z.string(),
  failedAttemptCount: z.number(),
  expiresAt: storedDateSchema,
});

export function getSignInCodeRef(
  emailHash: string,
): DocumentReference<z.infer<typeof signInCodeSchema>> {
  return getCollection('signInCodes', signInCodeSchema).doc(emailHash);
}

function computeCodeHash(hashKey: string, email: string, code: string): string {
  return computeKeyedHash(hashKey, `${email}:${code}`);
}

export function generateSignInCode(): string {
  return String(randomInt(10 ** LIMITS.signInCodeLength)).padStart(LIMITS.signInCodeLength, '0');
}

/** Replaces the address's previous code. */
export async function storeSignInCode(
  {clock, hashKey}: Dependencies,
  email: string,
  code: string,
): Promise<void> {
  await getSignInCodeRef(computeKeyedHash(hashKey, email)).set({
    codeHash: computeCodeHash(hashKey, email, code),
    failedAttemptCount: 0,
    expiresAt: addMinutes(clock.getNow(), LIMITS.signInCodeLifetimeMinutes),
  });
}

/** Resolves to whether `code` was valid. Throwing would roll the failed attempt's count back. */
export function redeemSignInCode(
  {clock, hashKey}: Dependencies,
  email: string,
  code: string,
): Promise<boolean> {
  const reference = getSignInCodeRef(computeKeyedHash(hashKey, email));
  const codeHash = Buffer.from(computeCodeHash(hashKey, email, code));
  return runTransaction(async (transaction) => {
    const storedCode = await findDocument(transaction, reference);
    if (!storedCode || storedCode.expiresAt <= clock.getNow()) {
      return false;
    }
    const isMatch = timingSafeEqual(codeHash, Buffer.from(storedCode.codeHash));
    const failedAttemptCount = storedCode.failedAttemptCount + 1;
    if (isMatch || failedAttemptCount >= LIMITS.signInCodeMaxAttempts) {
      transaction.delete(reference);
    } else {
      transaction.update(reference, {failedAttemptCount});
    }
    return isMatch;
  });
}
