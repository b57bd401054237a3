import type {Activity} from '@sillage/domain/activities/activity';
import {hasStartChanged} from '@sillage/domain/activities/activityChanges';
import {
  getChatReadOnlyAt,
  getMinimumCheckAt,
  getReminderAt,
} from '@sillage/domain/activities/schedule';
import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import type {CollectionReference} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getCollection} from '../firestore/references';

const dueDateSchema = storedDateSchema.nullable().default(null);

/**
 * `activityTimers/{activityId}`, which no client reads: when each scheduled job is due. A job sets
 * its field to null once done, so its query never returns finished work.
 */
const activityTimersSchema = z.object({
  minimumCheckAt: dueDateSchema,
  reminderAt: dueDateSchema,
  contactErasureAt: dueDateSchema,
});
export type ActivityTimers = z.infer<typeof activityTimersSchema>;

export function getActivityTimersRef(): CollectionReference<ActivityTimers> {
  return getCollection('activityTimers', activityTimersSchema);
}

/** A start that was announced after its reminder time needs no reminder. */
export function buildActivityTimers(activity: Activity): ActivityTimers {
  const reminderAt = getReminderAt(activity);
  return {
    minimumCheckAt: activity.minParticipants === null ? null : getMinimumCheckAt(activity),
    reminderAt: reminderAt > activity.updatedAt ? reminderAt : null,
    contactErasureAt: getChatReadOnlyAt(activity),
  };
}

/** The timers that an edit resets. A notice is repeated only for a new start or a new minimum. */
export function buildEditedTimers(previous: Activity, next: Activity): Partial<ActivityTimers> {
  const timers = buildActivityTimers(next);
  if (hasStartChanged(previous, next)) {
    return timers;
  }
  const {minimumCheckAt, contactErasureAt} = timers;
  return previous.minParticipants === null
    ? {minimumCheckAt, contactErasureAt}
    : {contactErasureAt};
}
