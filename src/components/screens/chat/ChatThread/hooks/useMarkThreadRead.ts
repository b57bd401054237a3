import {useIsFocused} from '@react-navigation/native';
import {hasUnreadMessages} from '@sillage/domain/chat/message';
import {focusManager} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import {useEffect, useSyncExternalStore} from 'react';
import {useDependencies} from '@/hooks/useDependencies';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useThreadState} from '@/hooks/useThreadState';
import {useUserId} from '@/hooks/useUserId';

/** Advances `lastReadAt` while the thread is on screen and the app is in the foreground. */
export function useMarkThreadRead(threadId: string, lastMessageAt: Date | null): void {
  const {chatService} = useDependencies();
  const userId = useUserId();
  const state = useThreadState(threadId);
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  const isUnread = state !== undefined && hasUnreadMessages(lastMessageAt, state.lastReadAt);
  const shouldMarkRead = isUnread && isOnline && isScreenFocused && isAppActive;
  const lastMessageTimeMs = lastMessageAt?.getTime();

  useEffect(() => {
    if (shouldMarkRead) {
      // After a failure, the next message or visit tries again.
      void attemptAsync(() => chatService.markThreadRead(userId, threadId));
    }
  }, [chatService, lastMessageTimeMs, shouldMarkRead, threadId, userId]);
}
