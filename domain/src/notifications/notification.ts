import {z} from 'zod';

import {reportReasonSchema} from '../safety/report';
import {storedDateSchema} from '../validation/storedDate';

/** What a member can mute in Settings. Muting stops the push; the inbox keeps its entry. */
export const NOTIFICATION_CATEGORIES = [
  'requests',
  'changes',
  'reminders',
  'messages',
  'carpool',
  'groups',
] as const;
export const notificationCategorySchema = z.enum(NOTIFICATION_CATEGORIES);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

const notificationKindSchema = z.enum([
  'requestReceived',
  'requestAccepted',
  'requestRefused',
  'participantRemoved',
  'participantLeft',
  'activityEdited',
  'activityCancelled',
  'minimumNotReached',
  'activityReminder',
  'seatRequested',
  'seatConfirmed',
  'seatDeclined',
  'seatCancelled',
  'offerEdited',
  'offerCancelled',
  'offerNeedsCheck',
  'groupRequestReceived',
  'groupRequestAccepted',
  'groupRequestRefused',
  'groupMemberRemoved',
  'groupAdminTransferred',
  'groupOutingPosted',
  'groupDeleted',
  'activityHidden',
  'groupHidden',
  'messageHidden',
]);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const changedFieldSchema = z.enum(['date', 'meetingPoint', 'distance']);
export type ChangedField = z.infer<typeof changedFieldSchema>;

/** Names no member and no exact point, so that any recipient may read it. */
export const notificationContentSchema = z.object({
  kind: notificationKindSchema,
  /** The activity's title or the group's name. */
  title: z.string(),
  activityId: z.string().optional(),
  groupId: z.string().optional(),
  changedFields: z.array(changedFieldSchema).optional(),
  moderationReason: reportReasonSchema.optional(),
});
export type NotificationContent = z.infer<typeof notificationContentSchema>;

/** `users/{uid}/notifications/{id}` */
export const inboxEntrySchema = notificationContentSchema.extend({
  id: z.string(),
  createdAt: storedDateSchema,
  readAt: storedDateSchema.nullable(),
});
export type InboxEntry = z.infer<typeof inboxEntrySchema>;
