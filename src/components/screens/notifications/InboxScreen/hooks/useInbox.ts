import type {InboxEntry} from '@sillage/domain/notifications/notification';
import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import {useDependencies} from '@/hooks/useDependencies';
import {useUserId} from '@/hooks/useUserId';
import {listPageItems, PAGING_OPTIONS} from '@/utils/paging';

/** Marks each page read as it loads. The page itself keeps its unread marks for this visit. */
export function useInbox(): UseInfiniteQueryResult<InboxEntry[]> {
  const {notificationService} = useDependencies();
  const userId = useUserId();

  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ['inbox'],
    staleTime: 0,
    async queryFn({pageParam}) {
      const page = await notificationService.fetchInboxPage(userId, pageParam);
      const unreadIds = page.items.filter(({readAt}) => readAt === null).map(({id}) => id);
      // After a failure the entries stay unread, and the next visit marks them.
      void attemptAsync(() => notificationService.markEntriesRead(userId, unreadIds));
      return page;
    },
    select: listPageItems<InboxEntry>,
  });
}
