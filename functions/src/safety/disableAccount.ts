import type {ReportReason} from '@sillage/domain/safety/report';
import {DEFAULT_LOCALE} from '@sillage/domain/users/locale';
import {getAuth} from 'firebase-admin/auth';

import {releaseAccount} from '../account/releaseAccount';
import {getTombstonesRef} from '../account/tombstones';
import {findSignInEmail} from '../auth/signInAccount';
import type {Dependencies} from '../Dependencies';
import {getUsersRef} from '../firestore/references';
import {findDocument, runTransaction} from '../firestore/transactions';
import {buildDisabledAccountMail} from './buildDisabledAccountMail';

async function storeTombstone(userId: string, now: Date): Promise<void> {
  const reference = getTombstonesRef().doc(userId);
  await runTransaction(async (transaction) => {
    if (!(await findDocument(transaction, reference))) {
      const tombstone = {shouldEraseMessages: false, retryAt: null, createdAt: now};
      transaction.create(reference, {...tombstone, state: 'disabled'});
    }
  });
}

/**
 * The sign-in address stays mapped to the uid, so it cannot sign up again. The e-mail goes last:
 * if sending fails, the account is already disabled and a repeat sends it.
 */
export async function disableAccount(
  dependencies: Pick<Dependencies, 'clock' | 'mailer'>,
  userId: string,
  reason: ReportReason,
): Promise<void> {
  const [email, profile] = await Promise.all([
    findSignInEmail(userId),
    getUsersRef().doc(userId).get(),
  ]);
  if (email === null) {
    throw new Error(`No account has userId ${userId}`);
  }

  await storeTombstone(userId, dependencies.clock.getNow());
  await getAuth().updateUser(userId, {disabled: true});
  await getAuth().revokeRefreshTokens(userId);
  // The rules check the tombstone only on writes; this ends the ID token's read access.
  await releaseAccount(dependencies, userId);
  const locale = profile.data()?.locale ?? DEFAULT_LOCALE;
  await dependencies.mailer.sendMail(buildDisabledAccountMail({userId, email}, reason, locale));
}
