import {z} from 'zod';

import {validationCodeSchema} from '../validation/validationCode';

const REFUSAL_REASONS = [
  'invalid_input',
  'unauthenticated',
  'account_disabled',
  'profile_required',
  'rate_limited',
  'not_found',
  'not_allowed',
  'code_rejected',
  'mail_unavailable',
  'free_limit_reached',
  'premium_required',
  'activity_full',
  'activity_cancelled',
  'activity_started',
  'activity_ended',
  'own_activity',
  'already_requested',
  'request_not_pending',
  'organiser_cannot_leave',
  'no_seats_left',
  'already_driving',
  'already_seated',
  'offer_cancelled',
  'group_full',
  'group_members_only',
  'admin_cannot_leave',
  'receipt_invalid',
  'receipt_expired',
  'receipt_already_used',
  'store_unavailable',
] as const;
export type RefusalReason = (typeof REFUSAL_REASONS)[number];

/** The `details` of the HttpsError with which a callable refuses. */
export const refusalSchema = z.object({
  reason: z.enum(REFUSAL_REASONS),
  fieldErrors: z.record(z.string(), validationCodeSchema).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** The refusals, plus the failures that the app detects without the server's answer. */
export type ErrorReason = RefusalReason | 'offline' | 'unreachable' | 'unknown';
