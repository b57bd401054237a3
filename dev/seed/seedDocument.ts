import {TZDate} from '@date-fns/tz';
import {getThreadPath, type Message, type Thread} from '@sillage/domain/chat/message';
import type {User} from '@sillage/domain/users/user';
import {addDays, set, subMinutes} from 'date-fns';

export interface SeedDocument {
  path: string;
  data: object;
}

export type MessageSeed = [sender: User, minutesAgo: number, body: string];

export type LocalTime = [dayOffset: number, hours: number, minutes: number];

export function getLocalDate(now: Date, localTime: LocalTime, timeZone: string): Date {
  const [dayOffset, hours, minutes] = localTime;
  const day = addDays(new TZDate(now, timeZone), dayOffset);
  return new Date(set(day, {hours, minutes, seconds: 0, milliseconds: 0}).getTime());
}

export function getLastMessageAt(messages: MessageSeed[], now: Date): Date | null {
  const lastMessage = messages.at(-1);
  return lastMessage ? subMinutes(now, lastMessage[1]) : null;
}

export function buildMessageDocuments(
  thread: Thread,
  messages: MessageSeed[],
  now: Date,
): SeedDocument[] {
  return messages.map(([sender, minutesAgo, body], index) => ({
    path: `${getThreadPath(thread)}/messages/message-${index}`,
    data: {
      senderId: sender.id,
      senderAlias: sender.alias,
      body,
      sentAt: subMinutes(now, minutesAgo),
    } satisfies Omit<Message, 'id'>,
  }));
}

/** Repeats `text` up to exactly `length` characters. */
export function fillText(text: string, length: number): string {
  return `${''.padEnd(length - 1, `${text} `)}!`;
}
