import {
  type NotificationContent,
  notificationContentSchema,
} from '@sillage/domain/notifications/notification';
import {storedDateSchema} from '@sillage/domain/validation/storedDate';
import {type CollectionReference, FieldValue, type Transaction} from 'firebase-admin/firestore';
import {z} from 'zod';

import {getCollection} from '../firestore/references';

/** `participants` and `groupMembers` refer to the content's `activityId` and `groupId`. */
const audienceSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('users'), userIds: z.array(z.string())}),
  z.object({
    type: z.literal('participants'),
    statuses: z.array(z.enum(['pending', 'accepted'])),
    excludedUserId: z.string().nullable(),
  }),
  z.object({type: z.literal('groupMembers'), excludedUserId: z.string().nullable()}),
]);
export type Audience = z.infer<typeof audienceSchema>;

/** `notificationEvents/{id}`: the outbox. */
const notificationEventSchema = z.object({
  audience: audienceSchema,
  content: notificationContentSchema,
  createdAt: storedDateSchema,
});
export type NotificationEvent = z.infer<typeof notificationEventSchema>;

export function getNotificationEventsRef(): CollectionReference<NotificationEvent> {
  return getCollection('notificationEvents', notificationEventSchema);
}

/** Commits with the action; a trigger delivers it afterwards, so a failed push blocks nothing. */
export function enqueueNotification(
  transaction: Transaction,
  audience: Audience,
  content: NotificationContent,
): void {
  transaction.create(getNotificationEventsRef().doc(), {
    audience,
    content,
    createdAt: FieldValue.serverTimestamp(),
  });
}

export function toUsers(...userIds: string[]): Audience {
  return {type: 'users', userIds};
}
