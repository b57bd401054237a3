import {hasUnreadMessages} from '@sillage/domain/chat/message';
import {useThreadState} from './useThreadState';

/** False while the member's state of the thread loads. */
export function useHasUnreadMessages(threadId: string, lastMessageAt: Date | null): boolean {
  const threadState = useThreadState(threadId);
  return threadState !== undefined && hasUnreadMessages(lastMessageAt, threadState.lastReadAt);
}
