import type {Group, GroupMember} from '@sillage/domain/groups/group';
import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {getGroupMembersKey, getMessagesKey, getOwnMembershipKey} from '@/cache/queryKeys';
import {useDependencies} from './useDependencies';
import {useGroup} from './useGroup';
import {type LiveQuery, useLiveQuery} from './useLiveQuery';
import {useUserId} from './useUserId';

interface GroupAccess {
  /** Its data is null for a group that does not exist. */
  groupQuery: LiveQuery<Group | null>;
  /** Its data is null for a member who has neither joined nor asked. */
  membershipQuery: LiveQuery<GroupMember | null>;
}

/** A group as this member may see it, live. Their own membership decides what opens. */
export function useGroupAccess(groupId: string): GroupAccess {
  const {groupService} = useDependencies();
  const queryClient = useQueryClient();
  const userId = useUserId();

  const groupQuery = useGroup(groupId);
  const membershipQuery = useLiveQuery<GroupMember | null>({
    queryKey: getOwnMembershipKey(groupId),
    subscribe: (observer) => groupService.watchMembership(groupId, userId, observer),
  });

  const membership = membershipQuery.data;
  const isLockedOut = membership !== undefined && membership?.status !== 'active';
  useEffect(() => {
    if (isLockedOut) {
      void queryClient.resetQueries({queryKey: getMessagesKey(groupId)});
      void queryClient.resetQueries({queryKey: getGroupMembersKey(groupId)});
    }
  }, [groupId, isLockedOut, queryClient]);

  return {groupQuery, membershipQuery};
}
