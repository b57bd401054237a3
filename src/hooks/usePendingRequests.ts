import type {Participation} from '@sillage/domain/participations/participation';
import {useMemo} from 'react';
import {useBlockedUserIds} from './useBlockedUsers';
import type {PagedLiveQuery} from './usePagedLiveQuery';
import {useParticipations} from './useParticipations';

/** The requests that await the organiser, without those of members whom they have blocked. */
export function usePendingRequests(activityId: string): PagedLiveQuery<Participation> {
  const blockedUserIds = useBlockedUserIds();
  const query = useParticipations(activityId, 'pending');
  const data = useMemo(
    () => query.data?.filter(({userId}) => !blockedUserIds.has(userId)),
    [blockedUserIds, query.data],
  );
  return {...query, data};
}
