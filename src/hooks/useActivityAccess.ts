import type {Activity, ActivityDetails} from '@sillage/domain/activities/activity';
import type {Participation} from '@sillage/domain/participations/participation';
import {isAccepted} from '@sillage/domain/participations/participationRules';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {erasePrivateActivityData} from '@/cache/activityCache';
import {getActivityDetailsKey, getActivityKey, getOwnParticipationKey} from '@/cache/queryKeys';
import {useDependencies} from './useDependencies';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useUserId} from './useUserId';

export interface ActivityAccess {
  activityId: string;
  /** Its data is null for an activity that does not exist. */
  activityQuery: LiveQuery<Activity | null>;
  /** Its data is null for a member who never asked. */
  participationQuery: LiveQuery<Participation | null>;
  /** Null unless the member is accepted. */
  details: ActivityDetails | null;
}

/** An activity as this member may see it, live. Their own participation decides what opens. */
export function useActivityAccess(activityId: string): ActivityAccess {
  const {activityService, participationService} = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();

  const activityQuery = useLiveQuery<Activity | null>({
    queryKey: getActivityKey(activityId),
    subscribe: (observer) => activityService.watchActivity(activityId, observer),
  });
  const participationQuery = useLiveQuery<Participation | null>({
    queryKey: getOwnParticipationKey(activityId),
    subscribe: (observer) => participationService.watchParticipation(activityId, userId, observer),
  });
  const participation = participationQuery.data;
  const detailsQuery = useLiveQuery<ActivityDetails | null>({
    queryKey: getActivityDetailsKey(activityId),
    subscribe: (observer) => activityService.watchDetails(activityId, observer),
    isEnabled: isAccepted(participation ?? null),
  });

  const isLockedOut = participation !== undefined && !isAccepted(participation);
  useEffect(() => {
    if (isLockedOut) {
      erasePrivateActivityData(queryClient, activityId);
    }
  }, [activityId, isLockedOut, queryClient]);

  return {activityId, activityQuery, participationQuery, details: detailsQuery.data ?? null};
}
