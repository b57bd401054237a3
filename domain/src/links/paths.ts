import {getThreadPath, type Thread} from '../chat/message';

export const LINK_PREFIX = 'sillage://';

export const INBOX_PATH = 'inbox';

export function getActivityPath(activityId: string): string {
  return getThreadPath({threadType: 'activity', threadId: activityId});
}

export function getGroupPath(groupId: string): string {
  return getThreadPath({threadType: 'group', threadId: groupId});
}

export function getActivityLink(activityId: string): string {
  return LINK_PREFIX + getActivityPath(activityId);
}

export function getGroupLink(groupId: string): string {
  return LINK_PREFIX + getGroupPath(groupId);
}

export function getChatPath(thread: Thread): string {
  return `${getThreadPath(thread)}/chat`;
}
