import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator} from 'firebase/firestore';
import {connectFunctionsEmulator} from 'firebase/functions';
import {FirebaseClient} from '@/services/FirebaseClient/FirebaseClient';
import {BACKEND_PORTS, HOST, PROJECT_ID} from './backend/endpoints';

export const DEV_SUPPORT_EMAIL = 'support@example.org';

/** `appName` lets one process hold several members' clients. */
export function connectToEmulators(persistence: Persistence, appName?: string): FirebaseClient {
  const app = initializeApp({projectId: PROJECT_ID, apiKey: 'demo-key'}, appName);
  const firebase = new FirebaseClient(app, persistence);
  connectAuthEmulator(firebase.auth, `http://${HOST}:${BACKEND_PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, HOST, BACKEND_PORTS.firestore);
  connectFunctionsEmulator(firebase.functions, HOST, BACKEND_PORTS.functions);
  return firebase;
}
