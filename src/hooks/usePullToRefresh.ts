import {onlineManager} from '@tanstack/react-query';
import {useState} from 'react';
import {useOnlineGuard} from './useOnlineGuard';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh: () => void;
}

/** A list's pull-to-refresh props. The spinner shows for a pull, not for a background refetch. */
export function usePullToRefresh(refetch: () => Promise<unknown>): PullToRefresh {
  const checkOnline = useOnlineGuard();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    if (checkOnline()) {
      setIsRefreshing(true);
      void refetch().finally(() => setIsRefreshing(false));
    }
  }

  // A refetch is paused, not ended, when the connection drops.
  return {refreshing: isRefreshing && onlineManager.isOnline(), onRefresh: handleRefresh};
}
