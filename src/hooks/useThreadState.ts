import type {ThreadState} from '@sillage/domain/chat/message';
import {useDependencies} from './useDependencies';
import {useLiveQuery} from './useLiveQuery';
import {useUserId} from './useUserId';

/** When the member last read the thread and whether they muted it; undefined while it loads. */
export function useThreadState(threadId: string): ThreadState | undefined {
  const {chatService} = useDependencies();
  const userId = useUserId();
  return useLiveQuery<ThreadState>({
    queryKey: ['threadState', threadId],
    subscribe: (observer) => chatService.watchThreadState(userId, threadId, observer),
  }).data;
}
