import type {Activity} from '../activities/activity';
import {isActive} from '../activities/activityRules';
import {hasStarted} from '../activities/schedule';
import type {Participation} from './participation';
import {getRequestRefusal, isAccepted} from './participationRules';

export interface ViewerActions {
  canRequest: boolean;
  canWithdraw: boolean;
  canChat: boolean;
  canCarpool: boolean;
  canLeave: boolean;
  canManageRequests: boolean;
  canEdit: boolean;
  canCancel: boolean;
  /** Add it to a calendar, get directions, and share one's plan. */
  canPrepare: boolean;
  canProposeAgain: boolean;
  canProposeTraining: boolean;
  canReport: boolean;
}

export function isOrganiser(participation: Pick<Participation, 'role'> | null): boolean {
  return participation?.role === 'organiser';
}

/** What the member with this participation may do. Null is a member who never asked. */
export function getViewerActions(
  activity: Activity,
  participation: Participation | null,
  now: Date,
): ViewerActions {
  const hasAccess = isAccepted(participation);
  const isOwnActivity = isOrganiser(participation);
  const isActivityActive = isActive(activity, now);
  const isAttending = hasAccess && isActivityActive;
  const isManaging = isOwnActivity && isActivityActive;

  return {
    canRequest: getRequestRefusal(activity, participation, now) === null,
    canWithdraw: participation?.status === 'pending' && isActivityActive,
    canChat: hasAccess,
    canCarpool: isAttending,
    canLeave: hasAccess && !isOwnActivity,
    canManageRequests: isManaging,
    canEdit: isManaging,
    canCancel: isManaging,
    canPrepare: isAttending,
    canProposeAgain: hasAccess,
    canProposeTraining: isAttending && activity.type === 'race' && !hasStarted(activity, now),
    canReport: !isOwnActivity,
  };
}
