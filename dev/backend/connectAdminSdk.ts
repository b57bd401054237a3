import {getApps, initializeApp} from 'firebase-admin/app';

import {EMULATOR_ENVIRONMENT, PROJECT_ID} from './endpoints';

/** Points the Admin SDK's default app at the emulators' project. Idempotent. */
export function connectAdminSdk(): void {
  if (getApps().length === 0) {
    Object.assign(process.env, EMULATOR_ENVIRONMENT);
    initializeApp({projectId: PROJECT_ID});
  }
}
