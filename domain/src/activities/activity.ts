import {z} from 'zod';

import {precisionSchema} from '../addresses/address';
import {levelSchema} from '../sports/level';
import {locomotionSchema} from '../sports/sports';
import {storedDateSchema} from '../validation/storedDate';
import {trainingPlanSchema} from './trainingPlan';

export const ACTIVITY_TYPES = ['outing', 'training', 'race'] as const;
export const activityTypeSchema = z.enum(ACTIVITY_TYPES);
export type ActivityType = z.infer<typeof activityTypeSchema>;

export const visibilitySchema = z.enum(['public', 'members']);

/** `activities/{id}`. Visitors read it, so it holds no user id and no exact point. */
export const activitySchema = z.object({
  id: z.string(),
  type: activityTypeSchema,
  sport: z.string(),
  locomotion: locomotionSchema,
  title: z.string(),
  notes: z.string().nullable(),
  interests: z.array(z.string()),
  startAt: storedDateSchema,
  endAt: storedDateSchema,
  timeZone: z.string(),
  areaLat: z.number(),
  areaLon: z.number(),
  areaLabel: z.string(),
  areaKeys: z.array(z.string()),
  distanceKm: z.number(),
  durationMin: z.number(),
  level: levelSchema,
  minParticipants: z.number().nullable(),
  maxParticipants: z.number().nullable(),
  /** Includes the organiser. */
  acceptedCount: z.number(),
  raceName: z.string().nullable(),
  raceInfo: z.string().nullable(),
  trainingPlan: trainingPlanSchema.nullable(),
  groupId: z.string().nullable(),
  groupName: z.string().nullable(),
  visibility: visibilitySchema,
  /** Public and not cancelled. */
  isListed: z.boolean(),
  status: z.enum(['open', 'full', 'cancelled', 'past']),
  createdAt: storedDateSchema,
  updatedAt: storedDateSchema,
});
export type Activity = z.infer<typeof activitySchema>;
export type ActivityStatus = Activity['status'];

/** `activities/{id}/private/details`, for the organiser and accepted members. */
export const activityDetailsSchema = z.object({
  /** Null once the organiser has deleted their account, like `organiserAlias`. */
  organiserId: z.string().nullable(),
  organiserAlias: z.string().nullable(),
  organiserPhone: z.string().nullable(),
  organiserContactEmail: z.string().nullable(),
  meetLat: z.number(),
  meetLon: z.number(),
  meetLabel: z.string(),
  meetPrecision: precisionSchema,
  lastMessageAt: storedDateSchema.nullable(),
});
export type ActivityDetails = z.infer<typeof activityDetailsSchema>;
