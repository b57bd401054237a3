import type {Group} from '@sillage/domain/groups/group';
import {getGroupKey} from '@/cache/queryKeys';
import {useDependencies} from './useDependencies';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';

/** Its data is null for a group that does not exist. */
export function useGroup(groupId: string): LiveQuery<Group | null> {
  const {groupService} = useDependencies();
  return useLiveQuery<Group | null>({
    queryKey: getGroupKey(groupId),
    subscribe: (observer) => groupService.watchGroup(groupId, observer),
  });
}
