import type {Message, Thread} from '@sillage/domain/chat/message';
import {
  appendMessage,
  EMPTY_HISTORY,
  mergeEarlierPage,
  mergeLatestPage,
  type MessageHistory,
} from '@sillage/domain/chat/messageHistory';
import {useState} from 'react';
import {getMessagesKey} from '@/cache/queryKeys';
import {useAction} from '@/hooks/useAction';
import {useDependencies} from '@/hooks/useDependencies';
import {type LiveQuery, useLiveQuery} from '@/hooks/useLiveQuery';

interface LoadedMessages {
  /** The newest page, which is also the thread's offline copy. */
  latestQuery: LiveQuery<Message[]>;
  messages: Message[] | undefined;
  hasEarlierMessages: boolean;
  isLoadingEarlier: boolean;
  loadEarlier: () => void;
  addSentMessage: (message: Message) => void;
}

export function useMessageHistory(thread: Thread): LoadedMessages {
  const {chatService} = useDependencies();
  // Null until the server answers: a cached message may have been erased since.
  const [history, setHistory] = useState<MessageHistory | null>(null);

  const latestQuery = useLiveQuery<Message[]>({
    queryKey: getMessagesKey(thread.threadId),
    subscribe: (observer) =>
      chatService.watchLatestMessages(thread, {
        next(page) {
          setHistory((current) => mergeLatestPage(current ?? EMPTY_HISTORY, page));
          observer.next(page);
        },
        error: observer.error,
      }),
  });

  const loading = useAction({
    perform: (cursorId: string) => chatService.fetchMessagesBefore(thread, cursorId),
    onSuccess: (page, cursorId) =>
      setHistory((current) => current && mergeEarlierPage(current, cursorId, page)),
  });

  function loadEarlier(): void {
    const oldestMessage = history?.messages[0];
    if (oldestMessage && history.hasEarlierMessages) {
      loading.run(oldestMessage.id);
    }
  }

  return {
    latestQuery,
    messages: history?.messages ?? latestQuery.data,
    hasEarlierMessages: history?.hasEarlierMessages ?? false,
    isLoadingEarlier: loading.isPending,
    loadEarlier,
    addSentMessage: (message) =>
      setHistory((current) => current && appendMessage(current, message)),
  };
}
