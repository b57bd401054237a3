import {randomUUID} from 'node:crypto';
import {connectToEmulators} from '@dev/connectToEmulators';
import type {User} from '@sillage/domain/users/user';
import {buildUser} from '@tests/support/documentFactories';
import {inMemoryPersistence, signInWithCustomToken} from 'firebase/auth';
import type {FirebaseClient} from '@/services/FirebaseClient/FirebaseClient';
import {closeAfterTest, writeDocument} from './emulatorData';

/** A member's phone without its screens: `firebase.callFunction` acts as them. */
export interface TestMember {
  uid: string;
  firebase: FirebaseClient;
}

/** No test proposes an activity here, so Discover renders no cards under the screen being tested. */
const QUIET_HOME = {homeLat: 48.4587, homeLon: -5.0951, homeLabel: 'Ouessant'};

export function createSignedOutClient(): FirebaseClient {
  const firebase = connectToEmulators(inMemoryPersistence, randomUUID());
  closeAfterTest(firebase.firestore);
  return firebase;
}

export async function signInWithoutProfile(): Promise<TestMember> {
  const uid = randomUUID();
  const firebase = createSignedOutClient();
  // The Auth emulator accepts an unsigned custom token.
  await signInWithCustomToken(firebase.auth, JSON.stringify({uid}));
  return {uid, firebase};
}

export async function createMember(overrides: Partial<User> = {}): Promise<TestMember> {
  const member = await signInWithoutProfile();
  await writeDocument(
    `users/${member.uid}`,
    buildUser({id: member.uid, ...QUIET_HOME, ...overrides}),
  );
  return member;
}
