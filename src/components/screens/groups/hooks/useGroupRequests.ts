import type {GroupMember} from '@sillage/domain/groups/group';
import {useDependencies} from '@/hooks/useDependencies';
import {type PagedLiveQuery, usePagedLiveQuery} from '@/hooks/usePagedLiveQuery';
import {useUnblockedRequests} from '@/hooks/useUnblockedRequests';
import {GROUP_PAGE_SIZE} from '@/services/GroupService/GroupService';

interface GroupRequests extends PagedLiveQuery<GroupMember> {
  count: number;
}

/** The oldest requests that await the admin, without those of members whom they have blocked. */
export function useGroupRequests(groupId: string, isAdmin: boolean): GroupRequests {
  const {groupService} = useDependencies();
  const query = usePagedLiveQuery<GroupMember>({
    getQueryKey: (maxCount) => ['groupRequests', groupId, maxCount],
    subscribe: (maxCount, observer) => groupService.watchRequests(groupId, maxCount, observer),
    pageSize: GROUP_PAGE_SIZE,
    isEnabled: isAdmin,
  });
  const requests = useUnblockedRequests(query);

  return {...requests, count: requests.data?.length ?? 0};
}
