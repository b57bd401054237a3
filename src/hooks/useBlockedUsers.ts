import type {BlockedUser} from '@sillage/domain/safety/blockedUser';
import {useMemo} from 'react';
import {BLOCKED_USERS_KEY} from '@/cache/queryKeys';
import {useDependencies} from './useDependencies';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useUserId} from './useUserId';

export function useBlockedUsers(): LiveQuery<BlockedUser[]> {
  const {safetyService} = useDependencies();
  const userId = useUserId();
  return useLiveQuery<BlockedUser[]>({
    queryKey: BLOCKED_USERS_KEY,
    subscribe: (observer) => safetyService.watchBlockedUsers(userId, observer),
  });
}

export function useBlockedUserIds(): ReadonlySet<string> {
  const {data} = useBlockedUsers();
  return useMemo(() => new Set(data?.map(({blockedUserId}) => blockedUserId)), [data]);
}
