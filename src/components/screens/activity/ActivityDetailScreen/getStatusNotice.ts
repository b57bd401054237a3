import {getCurrentStatus, hasStarted} from '@sillage/domain/activities/schedule';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import type {ActivityView} from './ActivityView';

export type StatusNotice =
  | 'cancelled'
  | 'past'
  | 'started'
  | 'inProgress'
  | 'pending'
  | 'pendingFull'
  | 'refused'
  | 'removed'
  | 'full';

/** The one fact that most affects this member, or null if there is nothing to say. */
export function getStatusNotice({
  activity,
  participation,
  now,
}: Pick<ActivityView, 'activity' | 'participation' | 'now'>): StatusNotice | null {
  const status = getCurrentStatus(activity, now);
  if (status === 'cancelled' || status === 'past') {
    return status;
  }
  if (participation?.status === 'refused' || participation?.status === 'removed') {
    return participation.status;
  }
  if (hasStarted(activity, now)) {
    return isAccepted(participation) ? 'inProgress' : 'started';
  }
  if (participation?.status === 'pending') {
    return status === 'full' ? 'pendingFull' : 'pending';
  }
  return status === 'full' && !isAccepted(participation) ? 'full' : null;
}
