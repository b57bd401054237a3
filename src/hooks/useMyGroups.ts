import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {useQueries} from '@tanstack/react-query';
import {getGroupKey} from '@/cache/queryKeys';
import {useDependencies} from './useDependencies';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useUserId} from './useUserId';

export interface MyGroup {
  group: Group;
  membership: GroupMember;
}

function compareMyGroups(first: MyGroup, second: MyGroup): number {
  return (
    first.membership.status.localeCompare(second.membership.status) ||
    first.group.name.localeCompare(second.group.name)
  );
}

/** The member's groups by name, active memberships before pending ones. */
export function useMyGroups(): LiveQuery<MyGroup[]> {
  const {groupService} = useDependencies();
  const userId = useUserId();
  const membershipsQuery = useLiveQuery<GroupMember[]>({
    queryKey: ['ownMemberships'],
    subscribe: (observer) => groupService.watchOwnMemberships(userId, observer),
  });
  const memberships = membershipsQuery.data ?? [];
  const groupQueries = useQueries({
    queries: memberships.map(({groupId}) => ({
      queryKey: getGroupKey(groupId),
      queryFn: () => groupService.fetchGroup(groupId),
    })),
  });

  const myGroups = memberships.flatMap((membership, index) => {
    const group = groupQueries[index]?.data;
    return group ? [{group, membership}] : [];
  });
  const isIncomplete = groupQueries.some(({data}) => data === undefined);
  const hasData = membershipsQuery.data !== undefined && (myGroups.length > 0 || !isIncomplete);

  return {
    data: hasData ? myGroups.sort(compareMyGroups) : undefined,
    dataUpdatedAt: membershipsQuery.dataUpdatedAt,
    error: membershipsQuery.error ?? groupQueries.find(({error}) => error)?.error ?? null,
    refetch() {
      membershipsQuery.refetch();
      groupQueries.forEach(({refetch}) => void refetch());
    },
  };
}
