import {useEffect, useMemo} from 'react';
import {useBlockedUserIds} from './useBlockedUsers';
import {LIVE_PAGE_SIZE, type PagedLiveQuery} from './usePagedLiveQuery';

/**
 * Drops the requests of blocked members. They are never answered, so they would fill the page:
 * the limit grows until LIVE_PAGE_SIZE other requests are loaded or the list ends.
 */
export function useUnblockedRequests<Request extends {userId: string}>(
  query: PagedLiveQuery<Request>,
): PagedLiveQuery<Request> {
  const {hasMore, loadMore} = query;
  const blockedUserIds = useBlockedUserIds();
  const requests = useMemo(
    () => query.data?.filter(({userId}) => !blockedUserIds.has(userId)),
    [blockedUserIds, query.data],
  );
  const requestCount = requests?.length ?? 0;

  useEffect(() => {
    if (hasMore && requestCount < LIVE_PAGE_SIZE) {
      loadMore();
    }
  }, [hasMore, loadMore, requestCount]);

  // A page of blocked members alone is still loading, not empty.
  return {...query, data: hasMore && requestCount === 0 ? undefined : requests};
}
