import {z} from 'zod';

import {LIMITS} from '../limits';
import {createTextSchema, idSchema} from '../validation/fieldSchemas';
import {storedDateSchema} from '../validation/storedDate';

export const threadSchema = z.object({
  threadType: z.enum(['activity', 'group']),
  threadId: idSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const messageBodySchema = createTextSchema(LIMITS.messageMaxLength, 'message_too_long');

/** `activities/{id}/messages/{id}` and `groups/{id}/messages/{id}`; the path gives the thread. */
export const messageSchema = z.object({
  id: z.string(),
  /** Null once the sender has deleted their account, like `senderAlias`. */
  senderId: z.string().nullable(),
  senderAlias: z.string().nullable(),
  /** Null once the sender or a moderator has erased it. */
  body: z.string().nullable(),
  sentAt: storedDateSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** `users/{uid}/threadStates/{threadId}` */
export const threadStateSchema = z.object({
  lastReadAt: storedDateSchema.nullable().default(null),
  isMuted: z.boolean().default(false),
});
export type ThreadState = z.infer<typeof threadStateSchema>;

export function getThreadPath({threadType, threadId}: Thread): string {
  return `${threadType === 'activity' ? 'activities' : 'groups'}/${threadId}`;
}

export function hasUnreadMessages(lastMessageAt: Date | null, lastReadAt: Date | null): boolean {
  return lastMessageAt !== null && (lastReadAt === null || lastReadAt < lastMessageAt);
}
