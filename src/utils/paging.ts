import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';
import type {Cursor, Page} from '@/types/Page';

/** The `useInfiniteQuery` options for a service that returns Pages. */
export const PAGING_OPTIONS = {
  initialPageParam: null as Cursor | null,
  getNextPageParam: ({nextCursor}: {nextCursor: Cursor | null}): Cursor | null => nextCursor,
};

export function listPageItems<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({items}) => items);
}

/** For `onEndReached`. After a failure it does nothing: the footer then offers the retry. */
export function loadNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage && !query.isError) {
    void query.fetchNextPage({cancelRefetch: false});
  }
}
