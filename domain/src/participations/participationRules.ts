import type {Activity} from '../activities/activity';
import {getRemainingCapacity} from '../activities/capacity';
import {hasStarted} from '../activities/schedule';
import type {RefusalReason} from '../callables/refusal';
import type {Participation} from './participation';

/** Acceptance opens the exact point, contacts, chat and carpool. */
export function isAccepted(participation: Pick<Participation, 'status'> | null): boolean {
  return participation?.status === 'accepted';
}

/** Why the activity takes no further member, or null if it does. */
export function getAdmissionRefusal(activity: Activity, now: Date): RefusalReason | null {
  if (activity.status === 'cancelled') {
    return 'activity_cancelled';
  }
  if (hasStarted(activity, now)) {
    return 'activity_started';
  }
  return getRemainingCapacity(activity) > 0 ? null : 'activity_full';
}

/** Why the member with this participation cannot ask to join, or null if they can. */
export function getRequestRefusal(
  activity: Activity,
  participation: Participation | null,
  now: Date,
): RefusalReason | null {
  if (participation?.role === 'organiser') {
    return 'own_activity';
  }
  if (participation?.status === 'pending' || isAccepted(participation)) {
    return 'already_requested';
  }
  return getAdmissionRefusal(activity, now);
}
