import {useIsFocused} from '@react-navigation/native';
import {focusManager} from '@tanstack/react-query';
import {attemptAsync} from 'es-toolkit';
import {useEffect, useSyncExternalStore} from 'react';
import {useDependencies} from '@/hooks/useDependencies';
import {useHasUnreadMessages} from '@/hooks/useHasUnreadMessages';
import {useIsOnline} from '@/hooks/useIsOnline';
import {useUserId} from '@/hooks/useUserId';

/** Advances `lastReadAt` while the thread is on screen and the app is in the foreground. */
export function useMarkThreadRead(threadId: string, lastMessageAt: Date | null): void {
  const {chatService} = useDependencies();
  const userId = useUserId();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  const isUnread = useHasUnreadMessages(threadId, lastMessageAt);
  const shouldMarkRead = isUnread && isOnline && isScreenFocused && isAppActive;
  const lastMessageTimeMs = lastMessageAt?.getTime();

  useEffect(() => {
    if (shouldMarkRead) {
      // After a failure, the next message or visit tries again.
      void attemptAsync(() => chatService.markThreadRead(userId, threadId));
    }
  }, [chatService, lastMessageTimeMs, shouldMarkRead, threadId, userId]);
}
