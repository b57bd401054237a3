import {randomUUID} from 'node:crypto';

import {connectAdminSdk} from '@dev/backend/connectAdminSdk';
import {PREVIEW_URL} from '@dev/backend/endpoints';
import {connectToEmulators} from '@dev/connectToEmulators';
import type {BrowserContextOptions} from '@playwright/test';
import {getAuth} from 'firebase-admin/auth';
import {deleteApp} from 'firebase/app';
import {inMemoryPersistence, signInWithCustomToken} from 'firebase/auth';

/** The browser storage that a finished sign-in leaves, without the e-mailed code. */
export async function createSessionState(
  uid: string,
): Promise<BrowserContextOptions['storageState']> {
  connectAdminSdk();
  const {auth} = connectToEmulators(inMemoryPersistence, randomUUID());
  const {user} = await signInWithCustomToken(auth, await getAuth().createCustomToken(uid));
  const localStorage = [
    {
      name: `firebase:authUser:${auth.config.apiKey}:[DEFAULT]`,
      value: JSON.stringify({...user.toJSON(), appName: '[DEFAULT]'}),
    },
    {name: 'sillage.settings', value: JSON.stringify({'device.userId': uid})},
  ];
  await deleteApp(auth.app);
  return {cookies: [], origins: [{origin: PREVIEW_URL, localStorage}]};
}
