import type {QueryKey} from '@tanstack/react-query';
import {useState} from 'react';
import type {Observer, Unsubscribe} from '@/types/Observer';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';

export const LIVE_PAGE_SIZE = 20;

interface PagedLiveQueryOptions<Item> {
  getQueryKey: (maxCount: number) => QueryKey;
  subscribe: (maxCount: number, observer: Observer<Item[]>) => Unsubscribe;
}

export interface PagedLiveQuery<Item> extends LiveQuery<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** A live list whose limit grows on demand. The loaded items stay while the next ones load. */
export function usePagedLiveQuery<Item>({
  getQueryKey,
  subscribe,
}: PagedLiveQueryOptions<Item>): PagedLiveQuery<Item> {
  const [maxCount, setMaxCount] = useState(LIVE_PAGE_SIZE);
  const [previousData, setPreviousData] = useState<Item[]>();
  const query = useLiveQuery<Item[]>({
    queryKey: getQueryKey(maxCount),
    subscribe: (observer) => subscribe(maxCount, observer),
  });
  const isLoadingMore = query.data === undefined && previousData !== undefined;
  const hasMore = isLoadingMore || query.data?.length === maxCount;

  function loadMore(): void {
    if (hasMore && !isLoadingMore) {
      setPreviousData(query.data);
      // A new listener reads its rows again; doubling keeps the total proportional to the rows.
      setMaxCount(maxCount * 2);
    }
  }

  return {...query, data: query.data ?? previousData, hasMore, isLoadingMore, loadMore};
}
