import type {RefusalReason} from '../callables/refusal';
import type {Activity} from './activity';
import {getCurrentStatus} from './schedule';

/** Why the organiser can no longer edit or cancel the activity, or null if they can. */
export function getChangeRefusal(
  activity: Pick<Activity, 'status' | 'endAt'>,
  now: Date,
): RefusalReason | null {
  const status = getCurrentStatus(activity, now);
  if (status === 'cancelled') {
    return 'activity_cancelled';
  }
  return status === 'past' ? 'activity_ended' : null;
}

/** Open or full, which includes an activity in progress. */
export function isActive(activity: Pick<Activity, 'status' | 'endAt'>, now: Date): boolean {
  return getChangeRefusal(activity, now) === null;
}
