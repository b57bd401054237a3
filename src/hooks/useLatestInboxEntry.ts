import type {InboxEntry} from '@sillage/domain/notifications/notification';
import {useDependencies} from './useDependencies';
import {useLiveQuery} from './useLiveQuery';
import {useUserId} from './useUserId';

/** Null for an empty inbox, and undefined while it loads. */
export function useLatestInboxEntry(): InboxEntry | null | undefined {
  const {notificationService} = useDependencies();
  const userId = useUserId();
  return useLiveQuery<InboxEntry | null>({
    queryKey: ['latestInboxEntry'],
    subscribe: (observer) => notificationService.watchLatestEntry(userId, observer),
  }).data;
}
