import type {ActivitySearch} from '@sillage/domain/discover/activitySearch';
import {hashKey, type QueryKey, useQueryClient} from '@tanstack/react-query';
import {sortBy} from 'es-toolkit';
import {useEffect} from 'react';

const MAX_INACTIVE_QUERY_COUNT = 3;

/**
 * The query key of `search`. Persisted queries are never garbage-collected, so this also evicts
 * the oldest searches, which would otherwise fill the offline cache.
 */
export function useSearchKey(
  queryName: 'discoverList' | 'discoverMap' | 'discoverCounts',
  search: ActivitySearch,
): QueryKey {
  const queryCache = useQueryClient().getQueryCache();
  const queryKey = [queryName, search];
  const currentHash = hashKey(queryKey);

  useEffect(() => {
    const otherQueries = queryCache.findAll({
      queryKey: [queryName],
      predicate: ({queryHash}) => queryHash !== currentHash,
    });
    const newestFirst = sortBy(otherQueries, [({state}) => -state.dataUpdatedAt]);
    for (const query of newestFirst.slice(MAX_INACTIVE_QUERY_COUNT)) {
      queryCache.remove(query);
    }
  }, [queryCache, queryName, currentHash]);

  return queryKey;
}
