import type {Participation} from '@sillage/domain/participations/participation';
import type {PagedLiveQuery} from './usePagedLiveQuery';
import {useParticipations} from './useParticipations';
import {useUnblockedRequests} from './useUnblockedRequests';

/** The requests that await the organiser, without those of members whom they have blocked. */
export function usePendingRequests(activityId: string): PagedLiveQuery<Participation> {
  return useUnblockedRequests(useParticipations(activityId, 'pending'));
}
