import {hasUnreadMessages} from '@sillage/domain/chat/message';
import type {Group} from '@sillage/domain/groups/group';
import {useThreadState} from '@/hooks/useThreadState';

export function useHasUnreadChat({id, lastMessageAt}: Group): boolean {
  const threadState = useThreadState(id);
  return threadState !== undefined && hasUnreadMessages(lastMessageAt, threadState.lastReadAt);
}
