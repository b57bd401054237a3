import type {InfiniteData} from '@tanstack/react-query';
import type {Cursor, Page} from '@/types/Page';

/** The `useInfiniteQuery` options for a service that returns Pages. */
export const PAGING_OPTIONS = {
  initialPageParam: null as Cursor | null,
  getNextPageParam: ({nextCursor}: {nextCursor: Cursor | null}): Cursor | null => nextCursor,
};

export function listPageItems<Item>({pages}: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap(({items}) => items);
}
