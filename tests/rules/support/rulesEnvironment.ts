import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';

import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {
  doc,
  type DocumentData,
  type Firestore,
  type FirestoreError,
  setLogLevel,
  writeBatch,
} from 'firebase/firestore';

process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';

export const ALLOWED = 'allowed';
export const DENIED = 'permission-denied';

/** Keyed by document path. */
export type Documents = Record<string, DocumentData>;

let environment: RulesTestEnvironment;

/** The test library returns compat instances, which the modular functions accept. */
function toModular(compatFirestore: unknown): Firestore {
  return compatFirestore as Firestore;
}

export function storeDocuments(documents: Documents): Promise<void> {
  return environment.withSecurityRulesDisabled((context) => {
    const firestore = toModular(context.firestore());
    const batch = writeBatch(firestore);
    for (const [path, data] of Object.entries(documents)) {
      batch.set(doc(firestore, path), data);
    }
    return batch.commit();
  });
}

/** Loads firestore.rules into an emulator project that only the calling test file uses. */
export function setUpRules(documents: Documents = {}): void {
  beforeAll(async () => {
    setLogLevel('silent');
    environment = await initializeTestEnvironment({
      projectId: `demo-${randomUUID()}`,
      firestore: {rules: readFileSync('firestore.rules', 'utf8')},
    });
    await storeDocuments(documents);
  });
  afterAll(() => environment.cleanup());
}

export function connectSignedIn(
  uid: string,
  provider: 'custom' | 'password' = 'custom',
): Firestore {
  const context = environment.authenticatedContext(uid, {firebase: {sign_in_provider: provider}});
  return toModular(context.firestore());
}

export function connectSignedOut(): Firestore {
  return toModular(environment.unauthenticatedContext().firestore());
}

/** `ALLOWED`, or the error's code. */
export function getOutcome(request: Promise<unknown>): Promise<string> {
  return request.then(
    () => ALLOWED,
    (error: FirestoreError) => error.code,
  );
}
