import {hasStarted} from '@sillage/domain/activities/schedule';

import type {Dependencies} from '../Dependencies';
import {enqueueNotification} from '../notifications/enqueueNotification';
import {processDueTimers} from './processDueTimers';

export async function sendActivityReminders({clock}: Dependencies): Promise<void> {
  const now = clock.getNow();
  await processDueTimers('reminderAt', now, async (transaction, activity) => {
    if (activity.status !== 'cancelled' && !hasStarted(activity, now)) {
      enqueueNotification(
        transaction,
        {type: 'participants', statuses: ['accepted'], excludedUserId: null},
        {kind: 'activityReminder', activityId: activity.id, title: activity.title},
      );
    }
    return 'done';
  });
}
