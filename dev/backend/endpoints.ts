import {FUNCTIONS_REGION} from '@sillage/domain/callables/callables';

import {emulators} from '../../firebase.dev.json';

export const PROJECT_ID = 'demo-sillage';
export const HOST = '127.0.0.1';

export const BACKEND_PORTS = {
  auth: emulators.auth.port,
  firestore: emulators.firestore.port,
  functions: emulators.functions.port,
  emulatorHub: emulators.hub.port,
  inspector: 9229,
  smtp: 2525,
  inbox: 8025,
};
export const PHONE_PORT = 8081;
export const PREVIEW_PORT = 8082;

export const FUNCTIONS_URL = `http://${HOST}:${BACKEND_PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
export const EMULATOR_HUB_URL = `http://${HOST}:${BACKEND_PORTS.emulatorHub}`;
export const INBOX_URL = `http://${HOST}:${BACKEND_PORTS.inbox}`;
export const SMTP_URL = `smtp://${HOST}:${BACKEND_PORTS.smtp}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Points the Admin SDK at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  FIRESTORE_EMULATOR_HOST: `${HOST}:${BACKEND_PORTS.firestore}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${BACKEND_PORTS.auth}`,
  METADATA_SERVER_DETECTION: 'none',
};
