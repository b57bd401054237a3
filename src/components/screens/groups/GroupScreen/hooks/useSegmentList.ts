import type {Activity} from '@sillage/domain/activities/activity';
import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {useInfiniteQuery, type UseInfiniteQueryResult} from '@tanstack/react-query';
import {getGroupMembersKey} from '@/cache/queryKeys';
import {useDependencies} from '@/hooks/useDependencies';
import {listPageItems, PAGING_OPTIONS} from '@/utils/paging';
import type {GroupSegment} from '../groupSegment';

export type GroupListItem = Activity | GroupMember;

/** The list of the open segment, or null if it is locked. No other segment is read. */
export function useSegmentList(
  {id: groupId}: Group,
  membership: GroupMember | null | undefined,
  segment: GroupSegment,
): UseInfiniteQueryResult<GroupListItem[]> | null {
  const {clock, groupService} = useDependencies();
  const isMember = membership?.status === 'active';
  const areMembersShown = segment === 'members' && isMember;

  const outings = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ['groupOutings', groupId, isMember],
    queryFn: ({pageParam: cursor}) =>
      groupService.fetchOutings({groupId, isMember, from: clock.getNow()}, cursor),
    select: listPageItems<Activity>,
    staleTime: 0,
    enabled: segment === 'outings' && membership !== undefined,
  });
  const members = useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: getGroupMembersKey(groupId),
    queryFn: ({pageParam: cursor}) => groupService.fetchMembers(groupId, cursor),
    select: listPageItems<GroupMember>,
    staleTime: 0,
    enabled: areMembersShown,
  });

  if (segment === 'outings') {
    return outings;
  }
  return areMembersShown ? members : null;
}
