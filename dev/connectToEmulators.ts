import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {FirebaseClient} from '@/services/FirebaseClient/FirebaseClient';

export const DEV_SUPPORT_EMAIL = 'support@example.org';

/** `appName` lets one process hold several members' clients. */
export function connectToEmulators(persistence: Persistence, appName?: string): FirebaseClient {
  const app = initializeApp({projectId: 'demo-sillage', apiKey: 'demo-key'}, appName);
  const firebase = new FirebaseClient(app, persistence);
  connectAuthEmulator(firebase.auth, 'http://127.0.0.1:9099', {disableWarnings: true});
  connectFirestoreEmulator(firebase.firestore, '127.0.0.1', 8080);
  connectFunctionsEmulator(firebase.functions, '127.0.0.1', 5001);
  return firebase;
}
