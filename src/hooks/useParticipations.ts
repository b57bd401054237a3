import type {Participation} from '@sillage/domain/participations/participation';
import {getParticipantsKey} from '@/cache/queryKeys';
import type {ParticipationFilter} from '@/services/ParticipationService/ParticipationService';
import {useDependencies} from './useDependencies';
import {LIVE_PAGE_SIZE, type PagedLiveQuery, usePagedLiveQuery} from './usePagedLiveQuery';

/** An activity's participations of one status, oldest first. */
export function useParticipations(
  activityId: string,
  status: ParticipationFilter['status'],
): PagedLiveQuery<Participation> {
  const {participationService} = useDependencies();

  return usePagedLiveQuery<Participation>({
    // Only the first page of accepted members goes into the offline cache.
    getQueryKey: (maxCount) =>
      status === 'accepted' && maxCount === LIVE_PAGE_SIZE
        ? getParticipantsKey(activityId)
        : ['participations', activityId, status, maxCount],
    subscribe: (maxCount, observer) =>
      participationService.watchParticipations({activityId, status, maxCount}, observer),
  });
}
