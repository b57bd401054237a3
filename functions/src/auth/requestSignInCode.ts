import type {CallableInput} from '@sillage/domain/callables/callables';
import {error as logError} from 'firebase-functions/logger';

import type {Mail, Mailer} from '../adapters/Mailer';
import type {AnonymousCaller, Dependencies} from '../Dependencies';
import {runTransaction} from '../firestore/transactions';
import {checkRateLimit} from '../runtime/rateLimits';
import {createRefusal} from '../runtime/refusals';
import {buildSignInMail} from './buildSignInMail';
import {computeKeyedHash} from './computeKeyedHash';
import {generateSignInCode, storeSignInCode} from './signInCode';

async function recordCodeRequest(emailHash: string, ipHash: string, now: Date): Promise<void> {
  await runTransaction(async (transaction) => {
    const recorders = await Promise.all([
      checkRateLimit(transaction, {name: 'codesPerAddressHour', subject: emailHash, now}),
      checkRateLimit(transaction, {name: 'codesPerAddressDay', subject: emailHash, now}),
      checkRateLimit(transaction, {name: 'codesPerIpAddress', subject: ipHash, now}),
    ]);
    recorders.forEach((recordUse) => recordUse());
  });
}

async function sendSignInMail(mailer: Mailer, mail: Mail): Promise<void> {
  try {
    await mailer.sendMail(mail);
  } catch (error) {
    // An SMTP reply can quote the recipient and the subject, which holds the code.
    const cause = String(error).replaceAll(mail.to, '<to>').replaceAll(mail.subject, '<subject>');
    logError(`Sending a sign-in code failed: ${cause}`);
    throw createRefusal('mail_unavailable', 'The SMTP server did not accept the message');
  }
}

/** Reads no account, so the answer is the same for known and unknown addresses. */
export async function requestSignInCode(
  dependencies: Dependencies,
  {ipAddress}: AnonymousCaller,
  {email, locale}: CallableInput<'requestSignInCode'>,
): Promise<void> {
  const {clock, hashKey, mailer} = dependencies;
  const emailHash = computeKeyedHash(hashKey, email);
  await recordCodeRequest(emailHash, computeKeyedHash(hashKey, ipAddress), clock.getNow());

  // Stored after the send, so that an SMTP failure leaves the previous code valid.
  const code = generateSignInCode();
  await sendSignInMail(mailer, buildSignInMail(email, code, locale));
  await storeSignInCode(dependencies, email, code);
}
