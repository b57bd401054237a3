import {z} from 'zod';

import {levelSchema} from '../sports/level';
import {storedDateSchema} from '../validation/storedDate';

/** `activities/{id}/participations/{uid}`. The organiser has one too, always accepted. */
export const participationSchema = z.object({
  activityId: z.string(),
  userId: z.string(),
  role: z.enum(['organiser', 'participant']),
  status: z.enum(['pending', 'accepted', 'refused', 'withdrawn', 'left', 'removed']),
  /** The organiser's last rejection of this member; cleared on acceptance. */
  previousRejection: z.enum(['refused', 'removed']).nullable(),
  alias: z.string(),
  level: levelSchema,
  /** Set while pending. */
  note: z.string().nullable(),
  /** Set while accepted, like `contactEmail`. */
  phone: z.string().nullable(),
  contactEmail: z.string().nullable(),
  /** Whether the member was in the outing's group when they asked. */
  isGroupMember: z.boolean(),
  startAt: storedDateSchema,
  endAt: storedDateSchema,
  createdAt: storedDateSchema,
  decidedAt: storedDateSchema.nullable(),
});
export type Participation = z.infer<typeof participationSchema>;
export type ParticipationStatus = Participation['status'];
