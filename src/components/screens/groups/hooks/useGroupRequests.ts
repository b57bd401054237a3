import type {GroupMember} from '@sillage/domain/groups/group';
import {useBlockedUserIds} from '@/hooks/useBlockedUsers';
import {useDependencies} from '@/hooks/useDependencies';
import {type LiveQuery, useLiveQuery} from '@/hooks/useLiveQuery';
import {GROUP_PAGE_SIZE} from '@/services/GroupService/GroupService';

interface GroupRequests extends LiveQuery<GroupMember[]> {
  count: number;
  /** The page is full, so later requests may exist. */
  hasMore: boolean;
}

/** The oldest requests that await the admin, without those of members whom they have blocked. */
export function useGroupRequests(groupId: string, isAdmin: boolean): GroupRequests {
  const {groupService} = useDependencies();
  const blockedUserIds = useBlockedUserIds();
  const query = useLiveQuery<GroupMember[]>({
    queryKey: ['groupRequests', groupId],
    subscribe: (observer) => groupService.watchRequests(groupId, observer),
    isEnabled: isAdmin,
  });
  const data = query.data?.filter(({userId}) => !blockedUserIds.has(userId));

  return {
    ...query,
    data,
    count: data?.length ?? 0,
    hasMore: query.data?.length === GROUP_PAGE_SIZE,
  };
}
