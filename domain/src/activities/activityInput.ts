import {uniq} from 'es-toolkit';
import {z} from 'zod';

import {precisionSchema} from '../addresses/address';
import {LIMITS} from '../limits';
import {levelSchema} from '../sports/level';
import {locomotionSchema, sportSchema} from '../sports/sports';
import {
  createIntegerSchema,
  createOptionalSchema,
  createTextSchema,
  idSchema,
  isoDateSchema,
  labelSchema,
  latitudeSchema,
  longitudeSchema,
} from '../validation/fieldSchemas';
import {activityTypeSchema, visibilitySchema} from './activity';
import {trainingPlanSchema} from './trainingPlan';

/** Reads a distance as people type it: `21,1`, ` 21.1 `, `21,1 km`. */
function parseDistance(value: number | string): number | string {
  if (typeof value !== 'string') {
    return value;
  }
  const text = value.trim();
  const digits = /^(\d+(?:[.,]\d*)?|[.,]\d+)\s*(?:kms?)?$/i.exec(text)?.[1];
  return digits ? Number(digits.replace(',', '.')) : text;
}

export const distanceKmSchema = z.preprocess(
  parseDistance,
  z
    .number({error: ({input}) => (input === '' ? 'required' : 'number_invalid')})
    .min(LIMITS.distanceMinKm, 'distance_out_of_range')
    .max(LIMITS.distanceMaxKm, 'distance_out_of_range'),
);

const titleSchema = createTextSchema(LIMITS.titleMaxLength, 'title_too_long');

const participantLimitsSchema = z.object({
  minParticipants: createOptionalSchema(
    createIntegerSchema(1, LIMITS.participantMaxCount, 'minimum_out_of_range'),
  ),
  maxParticipants: createOptionalSchema(
    createIntegerSchema(2, LIMITS.participantMaxCount, 'maximum_out_of_range'),
  ),
});

const raceSchema = z.object({
  type: activityTypeSchema,
  raceName: createOptionalSchema(titleSchema),
});

/** The form and the callables share it. Rules that depend on the time are in `schedule.ts`. */
export const activityInputSchema = z
  .strictObject({
    activityId: idSchema,
    sport: sportSchema,
    locomotion: createOptionalSchema(locomotionSchema),
    title: titleSchema,
    startAt: isoDateSchema,
    meetLat: latitudeSchema,
    meetLon: longitudeSchema,
    meetLabel: labelSchema,
    meetPrecision: createOptionalSchema(precisionSchema),
    distanceKm: distanceKmSchema,
    durationMin: createIntegerSchema(
      LIMITS.durationMinMinutes,
      LIMITS.durationMaxMinutes,
      'duration_out_of_range',
    ),
    level: levelSchema,
    interests: z
      .array(createTextSchema(LIMITS.interestMaxLength, 'interest_too_long'))
      .max(LIMITS.interestMaxCount, 'too_many_interests')
      .transform(uniq),
    notes: createOptionalSchema(createTextSchema(LIMITS.notesMaxLength, 'notes_too_long')),
    raceInfo: createOptionalSchema(labelSchema),
    trainingPlan: createOptionalSchema(trainingPlanSchema),
    groupId: createOptionalSchema(idSchema),
    /** Applies to a group outing, which is members-only by default. */
    visibility: createOptionalSchema(visibilitySchema),
    /** `createActivity` only: one id per further weekly occurrence. */
    repeatActivityIds: createOptionalSchema(
      z.array(idSchema).max(LIMITS.occurrenceMaxCount - 1, 'too_many_occurrences'),
    ),
    ...raceSchema.shape,
    ...participantLimitsSchema.shape,
  })
  // `when` reports each cross-field error even while unrelated fields are invalid.
  .refine(
    ({minParticipants, maxParticipants}) =>
      !minParticipants || !maxParticipants || minParticipants <= maxParticipants,
    {
      path: ['minParticipants'],
      error: 'minimum_above_maximum',
      when: ({value}) => participantLimitsSchema.safeParse(value).success,
    },
  )
  .refine(({type, raceName}) => type !== 'race' || raceName !== null, {
    path: ['raceName'],
    error: 'required',
    when: ({value}) => raceSchema.safeParse(value).success,
  });
export type ActivityInput = z.output<typeof activityInputSchema>;
