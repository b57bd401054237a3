import type {Message} from './message';

export const MESSAGE_PAGE_SIZE = 30;

/** Consecutive messages that end with the thread's newest, oldest first. */
export interface MessageHistory {
  messages: Message[];
  hasEarlierMessages: boolean;
}

export const EMPTY_HISTORY: MessageHistory = {messages: [], hasEarlierMessages: false};

/** Keeps the loaded messages only if `page` overlaps them, since there may otherwise be a gap. */
export function mergeLatestPage(history: MessageHistory, page: Message[]): MessageHistory {
  const overlapIndex = history.messages.findIndex(({id}) => id === page[0]?.id);
  if (overlapIndex === -1) {
    return {messages: page, hasEarlierMessages: page.length === MESSAGE_PAGE_SIZE};
  }
  return {...history, messages: [...history.messages.slice(0, overlapIndex), ...page]};
}

/** Ignores `page` if the history no longer starts at `cursorId`, the message that follows it. */
export function mergeEarlierPage(
  history: MessageHistory,
  cursorId: string,
  page: Message[],
): MessageHistory {
  if (history.messages[0]?.id !== cursorId) {
    return history;
  }
  return {
    messages: [...page, ...history.messages],
    hasEarlierMessages: page.length === MESSAGE_PAGE_SIZE,
  };
}

/** For a message whose write is acknowledged before the listener reports it. */
export function appendMessage(history: MessageHistory, message: Message): MessageHistory {
  return history.messages.some(({id}) => id === message.id)
    ? history
    : {...history, messages: [...history.messages, message]};
}
