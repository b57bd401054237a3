import type {Activity} from '@sillage/domain/activities/activity';
import type {ActivitySearch} from '@sillage/domain/discover/activitySearch';
import {type ActivityPage, MAP_PAGING} from '@sillage/domain/discover/paging';
import {useQuery, useQueryClient, type UseQueryResult} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useDependencies} from '@/hooks/useDependencies';
import {type ActivityPages, listUpcomingActivities} from './useActivityList';
import {useSearchKey} from './useSearchKey';

export interface MapActivities {
  query: UseQueryResult<ActivityPage>;
  activities: Activity[];
  hasMore: boolean;
  /** 0 without data. */
  updatedAt: number;
}

/** The soonest activities of a circle or a region. The map of all France shows counts instead. */
export function useMapActivities(search: ActivitySearch, now: Date): MapActivities {
  const {discoverService, clock} = useDependencies();
  const isEnabled = search.area.kind !== 'france';
  const query = useQuery({
    queryKey: useSearchKey('discoverMap', search),
    queryFn: () =>
      discoverService.fetchPage({search, now: clock.getNow(), cursor: null, policy: MAP_PAGING}),
    enabled: isEnabled,
  });
  // The list's results give the map its first pins, and its only ones while offline.
  const listState = useQueryClient().getQueryState<ActivityPages>(['discoverList', search]);
  const listPages = isEnabled ? listState?.data?.pages : undefined;
  const pages = useMemo(
    () => (query.data ? [query.data] : (listPages ?? [])),
    [query.data, listPages],
  );

  return {
    query,
    activities: useMemo(() => listUpcomingActivities(pages, now), [pages, now]),
    hasMore: Boolean(pages.at(-1)?.nextCursor),
    updatedAt: query.dataUpdatedAt || (listState?.dataUpdatedAt ?? 0),
  };
}
