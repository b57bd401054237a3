import {randomUUID} from 'node:crypto';

import {FakeMailer} from '@dev/fakes/FakeMailer';
import {FakePushSender} from '@dev/fakes/FakePushSender';
import {FakeReceiptVerifier} from '@dev/fakes/FakeReceiptVerifier';
import type {AddressDirectory} from '@functions/addresses/AddressDirectory';
import {getNotificationEventsRef} from '@functions/notifications/enqueueNotification';
import {deleteApp, getApp, initializeApp} from 'firebase-admin/app';

import {TestClock} from './TestClock';

process.env.FIRESTORE_EMULATOR_HOST ??= '127.0.0.1:8080';
process.env.FIREBASE_AUTH_EMULATOR_HOST ??= '127.0.0.1:9099';
process.env.METADATA_SERVER_DETECTION = 'none';

const annecyDirectory: AddressDirectory = {
  search: async () => [],
  findNearestCommune: async () => ({name: 'Annecy', regionCode: '84', lat: 45.899, lon: 6.129}),
};

function createTestDependencies() {
  return {
    clock: new TestClock(),
    mailer: new FakeMailer(),
    pushSender: new FakePushSender(),
    receiptVerifier: new FakeReceiptVerifier(),
    addressDirectory: annecyDirectory,
    hashKey: 'test-hash-key',
  };
}

/** Fresh for each test of a file that calls `setUpBackend`. */
export const dependencies = createTestDependencies();

async function clearProject(projectId: string) {
  const projectPath = `emulator/v1/projects/${projectId}`;
  const urls = [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ];
  for (const url of urls) {
    const response = await fetch(url, {method: 'DELETE', headers: {connection: 'close'}});
    if (!response.ok) {
      throw new Error(`DELETE ${url} returned ${response.status}: ${await response.text()}`);
    }
  }
}

/** Gives the file an emulator project of its own, emptied for each test. No trigger fires in it. */
export function setUpBackend() {
  const projectId = `demo-${randomUUID()}`;
  beforeAll(() => void initializeApp({projectId}));
  beforeEach(() => void Object.assign(dependencies, createTestDependencies()));
  afterEach(() => clearProject(projectId));
  afterAll(() => deleteApp(getApp()));
}

export async function listNotificationEvents() {
  const {docs} = await getNotificationEventsRef().orderBy('createdAt').get();
  return docs.map((snapshot) => snapshot.data());
}
