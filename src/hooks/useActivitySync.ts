import {useQueryClient} from '@tanstack/react-query';
import {useEffect, useRef} from 'react';
import {prunePrivateData} from '@/cache/activityCache';
import {useLatestInboxEntry} from './useLatestInboxEntry';
import {useMyActivities} from './useMyActivities';

/**
 * Keeps the member's upcoming activities in the offline cache, whichever screen is open, and
 * erases the private data of any other.
 */
export function useActivitySync(): void {
  const queryClient = useQueryClient();
  const organised = useMyActivities('organised', 'upcoming');
  const joined = useMyActivities('joined', 'upcoming');
  useMyActivities('pending', 'upcoming');
  const latestEntry = useLatestInboxEntry();
  const handledEntryId = useRef<string | null>(undefined);

  // Whatever another member changes for this one (acceptance, edit, removal) reaches the inbox.
  useEffect(() => {
    if (latestEntry === undefined) {
      return;
    }
    const entryId = latestEntry?.id ?? null;
    if (handledEntryId.current !== undefined && handledEntryId.current !== entryId) {
      void queryClient.invalidateQueries({queryKey: ['myActivities']});
      void queryClient.invalidateQueries({queryKey: ['inbox']});
    }
    handledEntryId.current = entryId;
  }, [latestEntry, queryClient]);

  const isRefreshing = organised.isFetching || joined.isFetching;
  useEffect(() => {
    if (organised.data && joined.data && !isRefreshing) {
      const activityIds = [...organised.data, ...joined.data].map(({activity}) => activity.id);
      prunePrivateData(queryClient, new Set(activityIds));
    }
  }, [isRefreshing, joined.data, organised.data, queryClient]);
}
