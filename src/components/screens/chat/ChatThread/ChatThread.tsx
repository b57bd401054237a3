import type {FlashListRef} from '@shopify/flash-list';
import type {Thread} from '@sillage/domain/chat/message';
import {type ReactElement, type ReactNode, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '@/components/blocks/Banner/Banner';
import {BottomBar} from '@/components/blocks/BottomBar/BottomBar';
import {EmptyState} from '@/components/blocks/EmptyState/EmptyState';
import {OfflineBanner} from '@/components/screens/common/OfflineBanner/OfflineBanner';
import {QueryPlaceholder} from '@/components/screens/common/QueryPlaceholder/QueryPlaceholder';
import {useBlockedUserIds} from '@/hooks/useBlockedUsers';
import {useUserId} from '@/hooks/useUserId';
import {ChatSkeleton} from '../ChatSkeleton/ChatSkeleton';
import {buildMessageRows, type MessageRowData, type ThreadMessage} from './buildMessageRows';
import {Composer} from './components/Composer';
import {KeyboardSpacer} from './components/KeyboardSpacer';
import {MessageList} from './components/MessageList';
import {MessageMenu} from './components/MessageMenu';
import {useMarkThreadRead} from './hooks/useMarkThreadRead';
import {useMessageHistory} from './hooks/useMessageHistory';
import {useOutbox} from './hooks/useOutbox';
import {usePushSuppression} from './hooks/usePushSuppression';

interface ChatThreadProps {
  /** Give the component a `key` if the thread can change while it is mounted. */
  thread: Thread;
  isReadOnly?: boolean;
  /** Pinned above the messages. */
  header?: ReactNode;
}

/** The messages and the composer, for a member with access. It must reach the screen's bottom. */
export function ChatThread({thread, isReadOnly = false, header}: ChatThreadProps): ReactElement {
  const {t} = useTranslation();
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const history = useMessageHistory(thread);
  const storedMessages = history.messages ?? [];
  const outbox = useOutbox(thread, storedMessages, history.addSentMessage);
  const listRef = useRef<FlashListRef<MessageRowData>>(null);
  const [selectedMessage, setSelectedMessage] = useState<ThreadMessage | null>(null);

  const lastReceivedMessage = storedMessages.findLast(({senderId}) => senderId !== userId);
  useMarkThreadRead(thread.threadId, lastReceivedMessage?.sentAt ?? null);
  usePushSuppression(thread);

  const messages = [...storedMessages, ...outbox.unsentMessages];
  const rows = buildMessageRows(messages, userId, blockedUserIds);

  function handleSend(body: string): void {
    outbox.sendMessage(body);
    listRef.current?.scrollToEnd();
  }

  function renderMessages(): ReactElement {
    if (!history.messages) {
      return <QueryPlaceholder query={history.latestQuery} skeleton={<ChatSkeleton />} />;
    }
    if (rows.length === 0 && !history.hasEarlierMessages) {
      return (
        <EmptyState
          icon="chat-outline"
          title={t('chat.empty.title')}
          message={isReadOnly ? undefined : t(`chat.empty.${thread.threadType}`)}
        />
      );
    }
    return (
      <MessageList
        ref={listRef}
        rows={rows}
        hasEarlierMessages={history.hasEarlierMessages}
        isLoadingEarlier={history.isLoadingEarlier}
        onLoadEarlier={history.loadEarlier}
        onOpenMenu={setSelectedMessage}
      />
    );
  }

  return (
    <View className="flex-1">
      {header}
      <OfflineBanner updatedAt={history.latestQuery.dataUpdatedAt} className="mx-4 mb-2" />
      <View className="flex-1">{renderMessages()}</View>
      {isReadOnly ? (
        <BottomBar>
          <Banner icon="lock-clock" message={t('chat.readOnly')} />
        </BottomBar>
      ) : (
        <Composer threadId={thread.threadId} onSend={handleSend} />
      )}
      <KeyboardSpacer />
      <MessageMenu
        thread={thread}
        message={selectedMessage}
        onClose={() => setSelectedMessage(null)}
        onRetry={outbox.retryMessage}
        onDiscard={outbox.discardMessage}
      />
    </View>
  );
}
