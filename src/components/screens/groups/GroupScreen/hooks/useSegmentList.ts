import type {Activity} from '@sillage/domain/activities/activity';
import type {Group, GroupMember} from '@sillage/domain/groups/group';
import type {UseInfiniteQueryResult} from '@tanstack/react-query';
import {getGroupMembersKey} from '@/cache/queryKeys';
import {useDependencies} from '@/hooks/useDependencies';
import {useGroupPages} from '../../hooks/useGroupPages';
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

  const outings = useGroupPages<Activity>({
    queryKey: ['groupOutings', groupId, isMember],
    fetchPage: (lastOuting) =>
      groupService.fetchOutings({groupId, isMember, from: clock.getNow()}, lastOuting),
    isEnabled: segment === 'outings' && membership !== undefined,
  });
  const members = useGroupPages<GroupMember>({
    queryKey: getGroupMembersKey(groupId),
    fetchPage: (lastMember) => groupService.fetchMembers(groupId, lastMember),
    isEnabled: areMembersShown,
  });

  if (segment === 'outings') {
    return outings;
  }
  return areMembersShown ? members : null;
}
