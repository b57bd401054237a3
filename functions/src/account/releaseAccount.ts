import {isActive} from '@sillage/domain/activities/activityRules';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import {getFirestore} from 'firebase-admin/firestore';

import {applyCancellation} from '../activities/applyCancellation';
import {getActivity} from '../activities/readActivity';
import type {Dependencies} from '../Dependencies';
import {readPages, writePages} from '../firestore/paging';
import {getActivityDetailsRef, getParticipationsRef} from '../firestore/references';
import {findDocument, runTransaction} from '../firestore/transactions';
import {
  queryUserMemberships,
  queryUserOffers,
  queryUserParticipations,
  queryUserSeats,
} from '../firestore/userQueries';
import {releaseMembership} from '../groups/releaseMembership';
import {endParticipation} from '../participations/endParticipation';

const NO_ORGANISER = {
  organiserId: null,
  organiserAlias: null,
  organiserPhone: null,
  organiserContactEmail: null,
};

/** An activity that has ended keeps its status and its `acceptedCount`. */
async function releaseParticipation(activityId: string, userId: string, now: Date): Promise<void> {
  const reference = getParticipationsRef(activityId).doc(userId);
  await runTransaction(async (transaction) => {
    const [activity, participation] = await Promise.all([
      getActivity(transaction, activityId),
      findDocument(transaction, reference),
    ]);

    if (participation?.role === 'organiser') {
      if (isActive(activity, now)) {
        await applyCancellation(transaction, activity, now);
      }
      transaction.update(getActivityDetailsRef(activityId), NO_ORGANISER);
    } else if (isAccepted(participation) && isActive(activity, now)) {
      await endParticipation(transaction, {activity, userId, status: 'left', now});
    }
    transaction.delete(reference);
  });
}

async function eraseCarpool(userId: string): Promise<void> {
  await writePages(queryUserSeats(userId), (batch, {ref}) => batch.delete(ref));
  for await (const page of readPages(queryUserOffers(userId))) {
    for (const {ref} of page) {
      await getFirestore().recursiveDelete(ref);
    }
  }
}

/** Removes the member from every activity, carpool and group. Safe to repeat. */
export async function releaseAccount(
  dependencies: Pick<Dependencies, 'clock'>,
  userId: string,
): Promise<void> {
  const now = dependencies.clock.getNow();
  for await (const page of readPages(queryUserParticipations(userId))) {
    for (const snapshot of page) {
      await releaseParticipation(snapshot.data().activityId, userId, now);
    }
  }
  await eraseCarpool(userId);
  for await (const page of readPages(queryUserMemberships(userId))) {
    for (const snapshot of page) {
      await releaseMembership(dependencies, snapshot.data().groupId, userId);
    }
  }
}
