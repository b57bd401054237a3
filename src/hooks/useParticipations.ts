import type {Participation} from '@sillage/domain/participations/participation';
import type {QueryKey} from '@tanstack/react-query';
import {useState} from 'react';
import {getParticipantsKey} from '@/cache/queryKeys';
import type {ParticipationFilter} from '@/services/ParticipationService/ParticipationService';
import {useDependencies} from './useDependencies';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';

const PAGE_SIZE = 20;

export interface ParticipationsQuery extends LiveQuery<Participation[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** Only the first page of accepted members goes into the offline cache. */
function getQueryKey({activityId, status, maxCount}: ParticipationFilter): QueryKey {
  return status === 'accepted' && maxCount === PAGE_SIZE
    ? getParticipantsKey(activityId)
    : ['participations', activityId, status, maxCount];
}

/** An activity's participations of one status, oldest first, live and paged. */
export function useParticipations(
  activityId: string,
  status: ParticipationFilter['status'],
  isEnabled: boolean,
): ParticipationsQuery {
  const {participationService} = useDependencies();
  const [maxCount, setMaxCount] = useState(PAGE_SIZE);
  const [previousData, setPreviousData] = useState<Participation[]>();
  const filter = {activityId, status, maxCount};
  const query = useLiveQuery<Participation[]>({
    queryKey: getQueryKey(filter),
    subscribe: (observer) => participationService.watchParticipations(filter, observer),
    isEnabled,
  });
  const isLoadingMore = isEnabled && query.data === undefined && previousData !== undefined;
  const hasMore = isLoadingMore || query.data?.length === maxCount;

  function loadMore(): void {
    if (hasMore && !isLoadingMore) {
      setPreviousData(query.data);
      // A new listener reads its rows again; doubling keeps the total proportional to the rows.
      setMaxCount(maxCount * 2);
    }
  }

  return {
    ...query,
    data: isLoadingMore ? previousData : query.data,
    hasMore,
    isLoadingMore,
    loadMore,
  };
}
