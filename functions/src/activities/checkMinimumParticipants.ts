import {hasStarted, isMinimumNoticeDue} from '@sillage/domain/activities/schedule';

import type {Dependencies} from '../Dependencies';
import {enqueueNotification, toUsers} from '../notifications/enqueueNotification';
import {processDueTimers} from './processDueTimers';
import {findOrganiserId} from './readActivity';

export async function checkMinimumParticipants({clock}: Dependencies): Promise<void> {
  const now = clock.getNow();
  await processDueTimers('minimumCheckAt', now, async (transaction, activity) => {
    if (activity.status === 'cancelled' || hasStarted(activity, now)) {
      return 'done';
    }
    // A member who leaves before the start can still take the count below the minimum.
    if (!isMinimumNoticeDue(activity, now)) {
      return 'waiting';
    }
    const organiserId = await findOrganiserId(transaction, activity.id);

    if (organiserId !== null) {
      enqueueNotification(transaction, toUsers(organiserId), {
        kind: 'minimumNotReached',
        activityId: activity.id,
        title: activity.title,
      });
    }
    return 'done';
  });
}
