import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import type {ViewerActions} from '@sillage/domain/participations/viewerActions';

/** An activity as one member sees it. */
export interface ActivityView {
  activity: Activity;
  participation: Participation | null;
  details: ActivityDetails | null;
  actions: ViewerActions;
  now: Date;
}
