import {hashKey, type QueryKey} from '@tanstack/react-query';
import {useState} from 'react';
import type {Observer, Unsubscribe} from '@/types/Observer';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';

export const LIVE_PAGE_SIZE = 20;

interface PagedLiveQueryOptions<Item> {
  getQueryKey: (maxCount: number) => QueryKey;
  subscribe: (maxCount: number, observer: Observer<Item[]>) => Unsubscribe;
  /** The first `maxCount`. */
  pageSize?: number;
  isEnabled?: boolean;
}

export interface PagedLiveQuery<Item> extends LiveQuery<Item[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

interface Paging<Item> {
  /** Identifies the list, which changes when a row is recycled. */
  firstPageHash: string;
  maxCount: number;
  previousData?: Item[];
}

/** A live list whose limit grows on demand. The loaded items stay while the next ones load. */
export function usePagedLiveQuery<Item>({
  getQueryKey,
  subscribe,
  pageSize = LIVE_PAGE_SIZE,
  isEnabled = true,
}: PagedLiveQueryOptions<Item>): PagedLiveQuery<Item> {
  const firstPageHash = hashKey(getQueryKey(pageSize));
  const firstPage: Paging<Item> = {firstPageHash, maxCount: pageSize};
  const [paging, setPaging] = useState(firstPage);
  const {maxCount, previousData} =
    isEnabled && paging.firstPageHash === firstPageHash ? paging : firstPage;
  const query = useLiveQuery<Item[]>({
    queryKey: getQueryKey(maxCount),
    subscribe: (observer) => subscribe(maxCount, observer),
    isEnabled,
  });
  const isLoadingMore = query.data === undefined && previousData !== undefined;
  const hasMore = isLoadingMore || query.data?.length === maxCount;

  function loadMore(): void {
    if (hasMore && !isLoadingMore) {
      // A new listener reads its rows again; doubling keeps the total proportional to the rows.
      setPaging({firstPageHash, maxCount: maxCount * 2, previousData: query.data});
    }
  }

  return {...query, data: query.data ?? previousData, hasMore, isLoadingMore, loadMore};
}
