import type {Message, Thread} from '@sillage/domain/chat/message';
import {useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useAtomValue, useSetAtom} from 'jotai';
import {useEffect} from 'react';
import {useDependencies} from '@/hooks/useDependencies';
import {useOnlineGuard} from '@/hooks/useOnlineGuard';
import {useProfile} from '@/hooks/useProfile';
import {useShowError} from '@/hooks/useShowError';
import type {ThreadMessage} from '../buildMessageRows';
import {
  outboxAtom,
  type OutgoingMessage,
  removeFromOutboxAtom,
  sendingIdsAtom,
  startSendingAtom,
  stopSendingAtom,
} from '../outboxAtoms';

interface Outbox {
  unsentMessages: ThreadMessage[];
  sendMessage: (body: string) => void;
  retryMessage: (messageId: string) => void;
  discardMessage: (messageId: string) => void;
}

/** Keeps each message on the device until the server has it. A retry reuses the message's id. */
export function useOutbox(
  thread: Thread,
  storedMessages: Message[],
  onSent: (message: Message) => void,
): Outbox {
  const {chatService, clock} = useDependencies();
  const profile = useProfile();
  const showError = useShowError();
  const checkOnline = useOnlineGuard();
  const outbox = useAtomValue(outboxAtom).filter(({threadId}) => threadId === thread.threadId);
  const sendingIds = useAtomValue(sendingIdsAtom);
  const startSending = useSetAtom(startSendingAtom);
  const stopSending = useSetAtom(stopSendingAtom);
  const removeFromOutbox = useSetAtom(removeFromOutboxAtom);
  const sender = {senderId: profile.id, senderAlias: profile.alias};

  function toMessage({id, body, createdAt}: OutgoingMessage): Message {
    return {id, body, sentAt: createdAt, ...sender};
  }

  function isStored(message: OutgoingMessage): boolean {
    return storedMessages.some(({id}) => id === message.id);
  }

  const {mutate} = useMutation({
    // One write at a time, so that messages arrive in order.
    scope: {id: thread.threadId},
    mutationFn: ({id, body}: OutgoingMessage) =>
      chatService.sendMessage(thread, {id, body, ...sender}),
    onSuccess(_result, message) {
      onSent(toMessage(message));
      removeFromOutbox(message.id);
    },
    onError: showError,
    onSettled: (_result, _error, {id}) => stopSending(id),
  });

  // The listener can report a message whose acknowledgement was lost.
  const deliveredId = outbox.find(isStored)?.id;
  useEffect(() => {
    if (deliveredId !== undefined) {
      removeFromOutbox(deliveredId);
    }
  }, [deliveredId, removeFromOutbox]);

  function submitMessage(message: OutgoingMessage): void {
    startSending(message);
    mutate(message);
  }

  return {
    unsentMessages: outbox
      .filter((message) => !isStored(message))
      .map((message) => ({
        ...toMessage(message),
        status: sendingIds.includes(message.id) ? 'sending' : 'failed',
      })),
    sendMessage: (body) =>
      submitMessage({id: randomUUID(), threadId: thread.threadId, body, createdAt: clock.getNow()}),
    retryMessage(messageId) {
      const message = outbox.find(({id}) => id === messageId);
      if (message && checkOnline()) {
        submitMessage(message);
      }
    },
    discardMessage: removeFromOutbox,
  };
}
