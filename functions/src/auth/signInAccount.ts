import {randomUUID} from 'node:crypto';

import {getAuth} from 'firebase-admin/auth';
import {z} from 'zod';

import {getCollection} from '../firestore/references';
import {findDocument, runTransaction} from '../firestore/transactions';
import {eraseRateLimits} from '../runtime/rateLimits';
import {computeKeyedHash} from './computeKeyedHash';
import {getSignInCodeRef} from './signInCode';

/**
 * `userIdsByEmail/{emailHash}`, the only copy of the sign-in address. The Auth user has none:
 * a client can change its own Auth `email`, and so could reserve another person's address.
 */
const signInAccountSchema = z.object({userId: z.string(), email: z.string()});

function getSignInAccountsRef() {
  return getCollection('userIdsByEmail', signInAccountSchema);
}

async function findSignInAccount(userId: string) {
  const {docs} = await getSignInAccountsRef().where('userId', '==', userId).limit(1).get();
  return docs[0];
}

/** `email` is already normalised by `emailSchema`. A new account gets the uid `newUserId`. */
export async function findOrCreateUserId(
  hashKey: string,
  email: string,
  newUserId: string = randomUUID(),
): Promise<string> {
  const reference = getSignInAccountsRef().doc(computeKeyedHash(hashKey, email));
  const existingAccount = await runTransaction(async (transaction) => {
    const account = await findDocument(transaction, reference);
    if (!account) {
      transaction.create(reference, {userId: newUserId, email});
    }
    return account;
  });
  if (existingAccount) {
    return existingAccount.userId;
  }
  await getAuth().createUser({uid: newUserId});
  return newUserId;
}

export async function findSignInEmail(userId: string): Promise<string | null> {
  const account = await findSignInAccount(userId);
  return account?.data().email ?? null;
}

/** Erases the address's mapping, code and rate limits, so that it can sign up afresh. */
export async function eraseSignInState(userId: string): Promise<void> {
  const account = await findSignInAccount(userId);
  if (!account) {
    return;
  }
  await Promise.all([eraseRateLimits(account.id), getSignInCodeRef(account.id).delete()]);
  // Deleted last: a rerun after an interruption finds the other documents through it.
  await account.ref.delete();
}
