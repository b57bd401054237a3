import {isAccepted} from '@sillage/domain/participations/participationRules';
import {useInfiniteQuery, type UseInfiniteQueryResult, useQueryClient} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import {setUnwatchedData} from '@/cache/activityCache';
import {getActivityDetailsKey, getActivityKey, getOwnParticipationKey} from '@/cache/queryKeys';
import type {
  MyActivitiesSection,
  MyActivity,
  Period,
} from '@/services/MyActivitiesService/MyActivitiesService';
import {listPageItems, PAGING_OPTIONS} from '@/utils/paging';
import {useDependencies} from './useDependencies';
import {useUserId} from './useUserId';

/** Also copies each activity, and each upcoming meeting point, into the offline cache. */
export function useMyActivities(
  section: MyActivitiesSection,
  period: Period,
  isEnabled = true,
): UseInfiniteQueryResult<MyActivity[]> {
  const {activityService, clock, myActivitiesService} = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();

  async function cacheActivity({activity, participation}: MyActivity): Promise<void> {
    setUnwatchedData(queryClient, getActivityKey(activity.id), activity);
    setUnwatchedData(queryClient, getOwnParticipationKey(activity.id), participation);
    if (period === 'upcoming' && isAccepted(participation)) {
      const details = await activityService.fetchDetails(activity.id);
      setUnwatchedData(queryClient, getActivityDetailsKey(activity.id), details);
    }
  }

  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ['myActivities', section, period],
    enabled: isEnabled,
    async queryFn({pageParam: cursor}) {
      const page = await myActivitiesService.fetchPage({
        userId,
        section,
        period,
        now: clock.getNow(),
        cursor,
      });
      // The list does not wait for the copies; the next refresh retries a failed one.
      page.items.forEach((item) => void attemptAsync(() => cacheActivity(item)));
      return page;
    },
    select: listPageItems<MyActivity>,
  });
}
