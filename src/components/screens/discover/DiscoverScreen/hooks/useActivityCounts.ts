import type {ActivityCounts} from '@sillage/domain/discover/activityCounts';
import {type ActivitySearch, buildActivityQuery} from '@sillage/domain/discover/activitySearch';
import {useQuery, type UseQueryResult} from '@tanstack/react-query';
import {milliseconds} from 'date-fns';
import {useDependencies} from '@/hooks/useDependencies';
import {useSearchKey} from './useSearchKey';

const STALE_TIME_MS = milliseconds({minutes: 5});

/** Runs only for all of France. An aggregation cannot apply the filters that the device evaluates. */
export function useActivityCounts(search: ActivitySearch): UseQueryResult<ActivityCounts> {
  const {discoverService, clock} = useDependencies();
  const franceSearch: ActivitySearch = {
    ...search,
    area: {kind: 'france'},
    maxDistanceKm: null,
    maxDurationMin: null,
  };

  return useQuery({
    queryKey: useSearchKey('discoverCounts', franceSearch),
    queryFn: () => discoverService.fetchCounts(buildActivityQuery(franceSearch, clock.getNow())),
    enabled: search.area.kind === 'france',
    staleTime: STALE_TIME_MS,
  });
}
