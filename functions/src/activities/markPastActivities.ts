import {getCurrentStatus} from '@sillage/domain/activities/schedule';

import type {Dependencies} from '../Dependencies';
import {processDocuments} from '../firestore/paging';
import {getActivitiesRef} from '../firestore/references';
import {runTransaction} from '../firestore/transactions';
import {getOpenActivitiesRef} from './freeLimit';
import {findOrganiserId, getActivity} from './readActivity';

export async function markPastActivities({clock}: Dependencies): Promise<void> {
  const now = clock.getNow();
  const endedActivities = getActivitiesRef()
    .where('status', 'in', ['open', 'full'])
    .where('endAt', '<=', now)
    .orderBy('endAt');

  await processDocuments(endedActivities, ({id, ref}) =>
    runTransaction(async (transaction) => {
      const [activity, organiserId] = await Promise.all([
        getActivity(transaction, id),
        findOrganiserId(transaction, id),
      ]);
      // An edit or a cancellation may have committed since the query.
      if (getCurrentStatus(activity, now) !== 'past') {
        return;
      }

      transaction.update(ref, {status: 'past'});
      if (organiserId !== null) {
        transaction.delete(getOpenActivitiesRef(organiserId).doc(id));
      }
    }),
  );
}
