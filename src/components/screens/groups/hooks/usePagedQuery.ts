import {type QueryKey, useInfiniteQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {GROUP_PAGE_SIZE} from '@/services/GroupService/GroupService';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (lastItem: Item | null) => Promise<Item[]>;
  isEnabled?: boolean;
}

export interface PagedQuery<Item> {
  /** Undefined until the first page arrives. */
  items: Item[] | undefined;
  error: Error | null;
  hasMore: boolean;
  isFetching: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}

/** A list that is read a page at a time, and read again each time that it is shown. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  isEnabled = true,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const initialPageParam: {lastItem: Item | null} = {lastItem: null};
  const {data, error, hasNextPage, isFetching, fetchNextPage, refetch} = useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam.lastItem),
    initialPageParam,
    getNextPageParam: (page: Item[]) =>
      page.length === GROUP_PAGE_SIZE ? {lastItem: page.at(-1) ?? null} : null,
    enabled: isEnabled,
    staleTime: 0,
  });

  return {
    items: useMemo(() => data?.pages.flat(), [data]),
    error,
    hasMore: hasNextPage,
    isFetching,
    loadMore() {
      if (hasNextPage && !isFetching) {
        void fetchNextPage();
      }
    },
    refetch,
  };
}
