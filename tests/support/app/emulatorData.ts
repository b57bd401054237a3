import {BACKEND_PORTS, HOST, PROJECT_ID} from '@dev/backend/endpoints';
import {cleanup} from '@testing-library/react-native';
import {attemptAsync} from 'es-toolkit';
import {deleteApp, initializeApp} from 'firebase/app';
import {
  connectFirestoreEmulator,
  deleteDoc,
  doc,
  type Firestore,
  getDocFromServer,
  initializeFirestore,
  memoryEagerGarbageCollector,
  memoryLocalCache,
  setDoc,
  terminate,
} from 'firebase/firestore';
import {stopBackgroundWork} from './nodeNetworking';

const ownerFirestore = initializeFirestore(initializeApp({projectId: PROJECT_ID}, 'owner'), {
  // During a write, the emulator can date a document's absence later than its creation. A cached
  // absence would then hide the document from every later read.
  localCache: memoryLocalCache({garbageCollector: memoryEagerGarbageCollector()}),
});
// The emulator lets this token bypass the security rules.
connectFirestoreEmulator(ownerFirestore, HOST, BACKEND_PORTS.firestore, {mockUserToken: 'owner'});

const openClients: Firestore[] = [];

async function closeClient(firestore: Firestore) {
  // The emulator keeps a closed client's queries and runs them again on every write. A read
  // shares their stream, so once it is answered or refused, their removal has arrived.
  await attemptAsync(() => getDocFromServer(doc(firestore, 'activities/none')));
  await terminate(firestore);
  await deleteApp(firestore.app);
}

afterEach(async () => {
  cleanup();
  await Promise.all(openClients.splice(0).map(closeClient));
});
afterAll(async () => {
  await closeClient(ownerFirestore);
  stopBackgroundWork();
});

export function closeAfterTest(firestore: Firestore) {
  openClients.push(firestore);
}

/** Merges `data` as the server would, whatever the rules say. */
export function writeDocument(path: string, data: object) {
  return setDoc(doc(ownerFirestore, path), data, {merge: true});
}

export async function readDocument(path: string) {
  const snapshot = await getDocFromServer(doc(ownerFirestore, path));
  return snapshot.data();
}

export function deleteDocument(path: string) {
  return deleteDoc(doc(ownerFirestore, path));
}
