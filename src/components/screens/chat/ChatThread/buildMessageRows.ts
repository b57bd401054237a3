import type {Message} from '@sillage/domain/chat/message';
import {differenceInMinutes, isSameDay} from 'date-fns';

const SEQUENCE_MAX_GAP_MINUTES = 10;

export interface ThreadMessage extends Message {
  /** Absent once the server has the message. */
  status?: 'sending' | 'failed';
}

export interface MessageRowData {
  message: ThreadMessage;
  isOwn: boolean;
  isFirstOfDay: boolean;
  /** Starts a sequence of close messages from one sender. */
  isFirstOfSequence: boolean;
}

function continuesSequence(previous: Message, message: Message): boolean {
  return (
    message.senderId !== null &&
    message.senderId === previous.senderId &&
    differenceInMinutes(message.sentAt, previous.sentAt) < SEQUENCE_MAX_GAP_MINUTES
  );
}

/** A row depends only on the message before it, so a new message changes no other row. */
export function buildMessageRows(
  messages: ThreadMessage[],
  userId: string,
  blockedUserIds: ReadonlySet<string>,
): MessageRowData[] {
  return messages
    .filter(({senderId}) => senderId === null || !blockedUserIds.has(senderId))
    .map((message, index, visibleMessages) => {
      const previous = visibleMessages[index - 1];
      const isFirstOfDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
      return {
        message,
        isOwn: message.senderId === userId,
        isFirstOfDay,
        isFirstOfSequence: isFirstOfDay || !continuesSequence(previous, message),
      };
    });
}
