import {messageBodySchema, type Thread} from '@sillage/domain/chat/message';
import {randomUUID} from 'expo-crypto';
import {useRef} from 'react';
import {type Action, useAction} from './useAction';
import {useDependencies} from './useDependencies';
import {useProfile} from './useProfile';

/** Posts a message from outside the chat screen. A retry after a failure posts it only once. */
export function useSendMessage(thread: Thread): Action<string> {
  const {chatService} = useDependencies();
  const profile = useProfile();
  const unacknowledgedId = useRef<string | null>(null);

  return useAction({
    async perform(body: string) {
      unacknowledgedId.current ??= randomUUID();
      await chatService.sendMessage(thread, {
        id: unacknowledgedId.current,
        senderId: profile.id,
        senderAlias: profile.alias,
        body: messageBodySchema.parse(body),
      });
      unacknowledgedId.current = null;
    },
  });
}
