import type {QueryKey} from '@tanstack/react-query';

// The keys that several areas read or write. Each member has a QueryClient of their own.

export const PROFILE_KEY = ['profile'];
export const BLOCKED_USERS_KEY = ['blockedUsers'];

export function getActivityKey(activityId: string): QueryKey {
  return ['activity', activityId];
}

export function getActivityDetailsKey(activityId: string): QueryKey {
  return ['activityDetails', activityId];
}

export function getOwnParticipationKey(activityId: string): QueryKey {
  return ['ownParticipation', activityId];
}

export function getParticipantsKey(activityId: string): QueryKey {
  return ['participants', activityId];
}

export function getMessagesKey(threadId: string): QueryKey {
  return ['messages', threadId];
}

export function getGroupKey(groupId: string): QueryKey {
  return ['group', groupId];
}

export function getOwnMembershipKey(groupId: string): QueryKey {
  return ['ownMembership', groupId];
}

export function getGroupMembersKey(groupId: string): QueryKey {
  return ['groupMembers', groupId];
}
