import {runWithoutTriggers} from '@dev/backend/backendClient';
import {connectAdminSdk} from '@dev/backend/connectAdminSdk';
import {DEV_HASH_KEY} from '@dev/functions/hashKey';
import {findOrCreateUserId} from '@functions/auth/signInAccount';
import {chunk} from 'es-toolkit';
import {getFirestore} from 'firebase-admin/firestore';

import {buildDemoDocuments} from './buildDemoDocuments';
import type {SeedDocument} from './seedDocument';
import {TEST_LOGINS} from './testLogins';

const BATCH_SIZE = 400;

async function writeDocuments(documents: SeedDocument[]): Promise<void> {
  const firestore = getFirestore();
  for (const batchDocuments of chunk(documents, BATCH_SIZE)) {
    const batch = firestore.batch();
    batchDocuments.forEach(({path, data}) => batch.set(firestore.doc(path), data));
    await batch.commit();
  }
}

/** Writes the demo community and the test logins to the running emulators. */
export async function seedDemoData(): Promise<void> {
  connectAdminSdk();
  await runWithoutTriggers(async () => {
    await writeDocuments(buildDemoDocuments(new Date()));
    for (const {email, uid} of Object.values(TEST_LOGINS)) {
      await findOrCreateUserId(DEV_HASH_KEY, email, uid);
    }
  });
}
