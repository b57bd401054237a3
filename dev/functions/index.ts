import path from 'node:path';

import {SMTP_URL} from '@dev/backend/endpoints';
import {FakePushSender} from '@dev/fakes/FakePushSender';
import {FakeReceiptVerifier} from '@dev/fakes/FakeReceiptVerifier';
import {SmtpMailer} from '@functions/adapters/SmtpMailer';
import {BundledAddressDirectory} from '@functions/addresses/BundledAddressDirectory';
import {createFunctions} from '@functions/createFunctions';
import type {Dependencies} from '@functions/Dependencies';
import {SCHEDULED_JOBS} from '@functions/scheduledJobs';
import {FUNCTIONS_REGION} from '@sillage/domain/callables/callables';
import {systemClock} from '@sillage/domain/clock';
import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {onCall, onRequest} from 'firebase-functions/https';
import {setGlobalOptions} from 'firebase-functions/options';

import {DEV_HASH_KEY} from './hashKey';

initializeApp();
setGlobalOptions({region: FUNCTIONS_REGION});

const pushSender = new FakePushSender();

const dependencies: Dependencies = {
  clock: systemClock,
  mailer: new SmtpMailer({smtpUrl: SMTP_URL, from: 'Sillage <sillage@example.org>'}),
  pushSender,
  receiptVerifier: new FakeReceiptVerifier(),
  // `__dirname` is that of the bundle, dev/functions/lib.
  addressDirectory: new BundledAddressDirectory(path.join(__dirname, '../../../functions/data')),
  hashKey: DEV_HASH_KEY,
};

export = {
  ...createFunctions(() => dependencies),

  checkHealth: onRequest((_request, response) => {
    response.sendStatus(200);
  }),

  // The baseline of benchmarks/server/callables.benchmark.ts.
  runEmptyTransaction: onCall(() =>
    getFirestore().runTransaction(async (transaction) => {
      const {ref} = await transaction.get(getFirestore().doc('benchmarks/baseline'));
      transaction.set(ref, {updatedAt: new Date()});
    }),
  ),

  listSentPushes: onRequest((request, response) => {
    response.json(pushSender.sentPushes.filter(({userId}) => userId === request.query.userId));
  }),

  // The emulator never fires `onSchedule`.
  runScheduledJobs: onRequest(async (_request, response) => {
    for (const {job} of Object.values(SCHEDULED_JOBS)) {
      await job(dependencies);
    }
    response.sendStatus(200);
  }),
};
