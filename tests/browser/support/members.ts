import {randomUUID} from 'node:crypto';

import {connectAdminSdk} from '@dev/backend/connectAdminSdk';
import {DEV_HASH_KEY} from '@dev/functions/hashKey';
import {findOrCreateUserId} from '@functions/auth/signInAccount';
import type {User} from '@sillage/domain/users/user';
import {buildUser} from '@tests/support/documentFactories';
import {getFirestore} from 'firebase-admin/firestore';

export interface Account {
  uid: string;
  email: string;
}

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 8)}@example.org`;
}

/** An account that has no profile yet. */
export async function createAccount(): Promise<Account> {
  connectAdminSdk();
  const email = createUniqueEmail();
  return {email, uid: await findOrCreateUserId(DEV_HASH_KEY, email)};
}

/** A new member in Annecy. Tests that write use these, so that the demo data stays as seeded. */
export async function createMember(overrides: Partial<User> = {}): Promise<Account> {
  const account = await createAccount();
  const {id, ...profile} = buildUser({createdAt: new Date(), ...overrides, id: account.uid});
  await getFirestore().doc(`users/${id}`).set(profile);
  return account;
}
