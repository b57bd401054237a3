import {hasStarted} from '@sillage/domain/activities/schedule';

import {applyCancellation} from '../activities/applyCancellation';
import {getActivity} from '../activities/readActivity';
import {readPages} from '../firestore/paging';
import {getActivitiesRef} from '../firestore/references';
import {runTransaction} from '../firestore/transactions';

function detachOuting(activityId: string, now: Date): Promise<void> {
  return runTransaction(async (transaction) => {
    const outing = await getActivity(transaction, activityId);

    if (outing.visibility === 'members' && !hasStarted(outing, now)) {
      await applyCancellation(transaction, outing, now);
    }
    // Clients choose group ids, so a remaining `groupId` would open the outing to a later group.
    transaction.update(getActivitiesRef().doc(activityId), {groupId: null, groupName: null});
  });
}

/**
 * For a deleted group. Upcoming members-only outings are cancelled, since nobody could join them
 * any more. No outing changes its `visibility`.
 */
export async function detachOutings(groupId: string, now: Date): Promise<void> {
  for await (const page of readPages(getActivitiesRef().where('groupId', '==', groupId))) {
    for (const {id} of page) {
      await detachOuting(id, now);
    }
  }
}
