import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import {GROUP_PAGE_SIZE} from '@/services/GroupService/GroupService';

interface GroupPagesOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (lastItem: Item | null) => Promise<Item[]>;
  isEnabled?: boolean;
}

function flattenPages<Item>({pages}: InfiniteData<Item[]>): Item[] {
  return pages.flat();
}

/** One of GroupService's paged lists, read again each time that it is shown. */
export function useGroupPages<Item>({
  queryKey,
  fetchPage,
  isEnabled = true,
}: GroupPagesOptions<Item>): UseInfiniteQueryResult<Item[]> {
  const initialPageParam: {lastItem: Item | null} = {lastItem: null};
  return useInfiniteQuery({
    queryKey,
    queryFn: ({pageParam}) => fetchPage(pageParam.lastItem),
    initialPageParam,
    getNextPageParam: (page: Item[]) =>
      page.length === GROUP_PAGE_SIZE ? {lastItem: page.at(-1) ?? null} : null,
    select: flattenPages<Item>,
    enabled: isEnabled,
    staleTime: 0,
  });
}
