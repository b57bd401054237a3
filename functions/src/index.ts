import path from 'node:path';

import {FUNCTIONS_REGION} from '@sillage/domain/callables/callables';
import {systemClock} from '@sillage/domain/clock';
import {initializeApp} from 'firebase-admin/app';
import {onInit} from 'firebase-functions/core';
import {setGlobalOptions} from 'firebase-functions/options';
import {defineSecret, defineString} from 'firebase-functions/params';

import {GatewayPushSender} from './adapters/GatewayPushSender';
import {SmtpMailer} from './adapters/SmtpMailer';
import {createStoreReceiptVerifier} from './adapters/StoreReceiptVerifier';
import {BundledAddressDirectory} from './addresses/BundledAddressDirectory';
import {createFunctions} from './createFunctions';
import type {Dependencies} from './Dependencies';
import {readSettings} from './readSettings';

const secrets = ['HASH_KEY', 'PUSH_GATEWAY_URL', 'SMTP_URL', 'STORE_CREDENTIALS'].map((name) =>
  defineSecret(name),
);

const parameters = [
  defineString('MAIL_FROM', {description: 'Sender of the sign-in codes: Name <address>'}),
  defineString('IOS_BUNDLE_ID', {description: 'APNs topic', default: 'fr.sillage.app'}),
];

function createDependencies(): Dependencies {
  const settings = readSettings(
    Object.fromEntries(
      [...secrets, ...parameters].map((setting) => [setting.name, setting.value()]),
    ),
  );
  return {
    clock: systemClock,
    mailer: new SmtpMailer({smtpUrl: settings.SMTP_URL, from: settings.MAIL_FROM}),
    pushSender: new GatewayPushSender({
      gatewayUrl: settings.PUSH_GATEWAY_URL,
      iosTopic: settings.IOS_BUNDLE_ID,
    }),
    receiptVerifier: createStoreReceiptVerifier(settings.STORE_CREDENTIALS, systemClock),
    // `__dirname` is that of the bundle, functions/lib.
    addressDirectory: new BundledAddressDirectory(path.join(__dirname, '../data')),
    hashKey: settings.HASH_KEY,
  };
}

let dependencies: Dependencies;

initializeApp();
// The address index needs 512 MiB. `maxInstances` bounds the bill of each function.
setGlobalOptions({region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 20, secrets});
// Runs before an instance's first invocation. The settings are not readable during deployment.
onInit(() => {
  dependencies = createDependencies();
});

export = createFunctions(() => dependencies);
