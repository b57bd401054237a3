import {useMemo} from 'react';
import {useBlockedUserIds} from './useBlockedUsers';
import {type ParticipationsQuery, useParticipations} from './useParticipations';

/** The requests that await the organiser, without those of members whom they have blocked. */
export function usePendingRequests(activityId: string, isEnabled: boolean): ParticipationsQuery {
  const blockedUserIds = useBlockedUserIds();
  const query = useParticipations(activityId, 'pending', isEnabled);
  const data = useMemo(
    () => query.data?.filter(({userId}) => !blockedUserIds.has(userId)),
    [blockedUserIds, query.data],
  );
  return {...query, data};
}
