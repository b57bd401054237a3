import type {Activity} from '@sillage/domain/activities/activity';
import type {Transaction} from 'firebase-admin/firestore';

import {processDocuments} from '../firestore/paging';
import {getActivitiesRef} from '../firestore/references';
import {findDocument, runTransaction} from '../firestore/transactions';
import {type ActivityTimers, getActivityTimersRef} from './activityTimers';

/** `waiting` leaves the timer due for the next run. */
export type TimerResult = 'done' | 'waiting';

/** Runs `processActivity` and clears the timer in one transaction, so that its effect happens once. */
export async function processDueTimers(
  timerName: keyof ActivityTimers,
  now: Date,
  processActivity: (transaction: Transaction, activity: Activity) => Promise<TimerResult>,
): Promise<void> {
  const dueTimers = getActivityTimersRef().where(timerName, '<=', now).orderBy(timerName);
  await processDocuments(dueTimers, ({id, ref}) =>
    runTransaction(async (transaction) => {
      const [timers, activity] = await Promise.all([
        findDocument(transaction, ref),
        findDocument(transaction, getActivitiesRef().doc(id)),
      ]);
      // An edit or an overlapping run may have changed the timer since the query.
      const dueAt = timers?.[timerName];
      if (!dueAt || dueAt > now) {
        return;
      }
      const result = activity ? await processActivity(transaction, activity) : 'done';
      if (result === 'done') {
        transaction.update(ref, {[timerName]: null});
      }
    }),
  );
}
