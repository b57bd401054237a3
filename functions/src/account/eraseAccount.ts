import {FirebaseAuthError, getAuth} from 'firebase-admin/auth';
import {getFirestore} from 'firebase-admin/firestore';

import {eraseSignInState} from '../auth/signInAccount';
import type {Dependencies} from '../Dependencies';
import {writePages} from '../firestore/paging';
import {getUsersRef} from '../firestore/references';
import {queryBlocksOfUser, queryUserMessages} from '../firestore/userQueries';
import {getSubscriptionsRef, queryUserPurchases} from '../premium/purchases';
import {eraseRateLimits} from '../runtime/rateLimits';
import {getReportsRef} from '../safety/reports';
import {releaseAccount} from './releaseAccount';

function anonymiseMessages(userId: string, shouldEraseMessages: boolean): Promise<void> {
  const fields = {senderId: null, senderAlias: null, ...(shouldEraseMessages && {body: null})};
  return writePages(queryUserMessages(userId), (batch, {ref}) => batch.update(ref, fields));
}

/** A report about content stays, since the content may too. A comment may name either member. */
async function anonymiseReports(userId: string): Promise<void> {
  await writePages(getReportsRef().where('authorId', '==', userId), (batch, snapshot) => {
    if (snapshot.data().target.type === 'member') {
      batch.delete(snapshot.ref);
    } else {
      batch.update(snapshot.ref, {authorId: null, reportedText: null, comment: null});
    }
  });
  await writePages(getReportsRef().where('reporterId', '==', userId), (batch, {ref}) =>
    batch.update(ref, {reporterId: null, comment: null}),
  );
}

async function eraseSubscription(userId: string): Promise<void> {
  await writePages(queryUserPurchases(userId), (batch, {ref}) => batch.delete(ref));
  await getSubscriptionsRef().doc(userId).delete();
}

/** Safe to repeat. So is `deleteUsers`, but Auth limits that to one request a second. */
async function deleteAuthUser(userId: string): Promise<void> {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) {
      throw error;
    }
  }
}

/**
 * Each step selects only what remains, so a repeat completes an interrupted run. The Auth user
 * goes last, so that the app can refresh its ID token for a retry.
 */
export async function eraseAccount(
  dependencies: Pick<Dependencies, 'clock'>,
  userId: string,
  shouldEraseMessages: boolean,
): Promise<void> {
  await releaseAccount(dependencies, userId);
  await anonymiseMessages(userId, shouldEraseMessages);
  await writePages(queryBlocksOfUser(userId), (batch, {ref}) => batch.delete(ref));
  await anonymiseReports(userId);
  await eraseSubscription(userId);
  await eraseRateLimits(userId);
  await getFirestore().recursiveDelete(getUsersRef().doc(userId));
  await eraseSignInState(userId);
  await deleteAuthUser(userId);
}
