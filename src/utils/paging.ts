import type {Cursor, Page} from '@sillage/domain/page';
import type {InfiniteData, UseInfiniteQueryResult} from '@tanstack/react-query';

/** The `useInfiniteQuery` options for a list ordered by date. */
export const PAGING_OPTIONS = {
  initialPageParam: null as Cursor | null,
  getNextPageParam: ({nextCursor}: Page<unknown>): Cursor | null => nextCursor,
};

export function listPageItems<Item, PageCursor = Cursor>({
  pages,
}: InfiniteData<Page<Item, PageCursor>>): Item[] {
  return pages.flatMap(({items}) => items);
}

/** For `onEndReached`. After a failure it does nothing: the footer then offers the retry. */
export function loadNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (query.hasNextPage && !query.isError) {
    void query.fetchNextPage({cancelRefetch: false});
  }
}
