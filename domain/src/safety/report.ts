import {z} from 'zod';

import {threadSchema} from '../chat/message';
import {LIMITS} from '../limits';
import {createOptionalSchema, createTextSchema, idSchema} from '../validation/fieldSchemas';

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'dangerous',
  'other',
] as const;
export const reportReasonSchema = z.enum(REPORT_REASONS, 'required');
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const reportTargetSchema = z.discriminatedUnion('type', [
  z.strictObject({type: z.literal('activity'), activityId: idSchema}),
  z.strictObject({type: z.literal('group'), groupId: idSchema}),
  z.strictObject({type: z.literal('message'), messageId: idSchema, ...threadSchema.shape}),
  z.strictObject({type: z.literal('member'), userId: idSchema}),
]);
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportInputSchema = z.strictObject({
  reportId: idSchema,
  target: reportTargetSchema,
  reason: reportReasonSchema,
  comment: createOptionalSchema(createTextSchema(LIMITS.notesMaxLength, 'notes_too_long')),
});
