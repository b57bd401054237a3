import type {CallableRequest} from 'firebase-functions/https';

import {getTombstonesRef} from '../account/tombstones';
import type {Caller} from '../Dependencies';
import {createRefusal} from './refusals';

export function getSignedInCaller(auth: CallableRequest['auth']): Caller {
  if (auth?.token.firebase.sign_in_provider !== 'custom') {
    throw createRefusal('unauthenticated', 'The ID token is missing or its provider is not custom');
  }
  return {uid: auth.uid};
}

/** An ID token stays valid for up to an hour after its account is deleted or disabled. */
export async function assertAccountActive({uid}: Caller): Promise<void> {
  const tombstone = await getTombstonesRef().doc(uid).get();
  if (tombstone.exists) {
    throw createRefusal('account_disabled', `Account ${uid} is deleted or disabled`);
  }
}
