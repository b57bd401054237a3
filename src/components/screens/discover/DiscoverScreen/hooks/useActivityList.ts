import type {Activity} from '@sillage/domain/activities/activity';
import {hasStarted} from '@sillage/domain/activities/schedule';
import type {ActivitySearch} from '@sillage/domain/discover/activitySearch';
import {type ActivityPage, isPageCapped, LIST_PAGING} from '@sillage/domain/discover/paging';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import {uniqBy} from 'es-toolkit';
import {useMemo} from 'react';
import {useDependencies} from '@/hooks/useDependencies';
import {PAGING_OPTIONS} from '@/utils/paging';
import {useSearchKey} from './useSearchKey';

export type ActivityPages = InfiniteData<ActivityPage>;

export interface ActivityList {
  query: UseInfiniteQueryResult<ActivityPages>;
  activities: Activity[];
  /** False after a capped page: the member then asks for the next one. */
  isPagingAutomatic: boolean;
  refreshList: () => Promise<unknown>;
}

/** An activity that was rescheduled between two reads can be in two pages. */
export function listUpcomingActivities(pages: ActivityPage[], now: Date): Activity[] {
  const activities = pages.flatMap(({items}) => items);
  return uniqBy(activities, ({id}) => id).filter((activity) => !hasStarted(activity, now));
}

export function useActivityList(search: ActivitySearch, now: Date): ActivityList {
  const {discoverService, clock} = useDependencies();
  const queryClient = useQueryClient();
  const queryKey = useSearchKey('discoverList', search);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam: cursor}) =>
      discoverService.fetchPage({search, now: clock.getNow(), cursor, policy: LIST_PAGING}),
    ...PAGING_OPTIONS,
  });

  const pages = query.data?.pages;
  const lastPage = pages?.at(-1);
  const activities = useMemo(() => listUpcomingActivities(pages ?? [], now), [pages, now]);

  function refreshList(): Promise<unknown> {
    // A refetch reads every loaded page again, and only the first is in view.
    queryClient.setQueryData<ActivityPages>(
      queryKey,
      (data) => data && {pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1)},
      {updatedAt: query.dataUpdatedAt},
    );
    void queryClient.invalidateQueries({queryKey: ['discoverCounts']});
    return query.refetch();
  }

  return {
    query,
    activities,
    isPagingAutomatic: lastPage !== undefined && !isPageCapped(lastPage),
    refreshList,
  };
}
