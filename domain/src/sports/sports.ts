import {z} from 'zod';

import {LIMITS} from '../limits';
import {createTextSchema} from '../validation/fieldSchemas';

export const SPORT_IDS = [
  'running',
  'trail',
  'hiking',
  'cycling',
  'walking',
  'jogging',
  'mountainBiking',
  'raceWalking',
  'extremeTrail',
  'rollerSkating',
] as const;
export type SportId = (typeof SPORT_IDS)[number];

/** A SportId, or the member's own text. */
export const sportSchema = createTextSchema(LIMITS.sportMaxLength, 'sport_too_long');

export const locomotionSchema = z.enum(['foot', 'wheels']);
export type Locomotion = z.infer<typeof locomotionSchema>;

const WHEELED_SPORT_IDS: SportId[] = ['cycling', 'mountainBiking', 'rollerSkating'];

export function isSportId(sport: string): sport is SportId {
  return SPORT_IDS.some((sportId) => sportId === sport);
}

/** `chosenLocomotion` applies only to a free-text sport. */
export function getLocomotion(sport: string, chosenLocomotion: Locomotion | null): Locomotion {
  if (!isSportId(sport)) {
    return chosenLocomotion ?? 'foot';
  }
  return WHEELED_SPORT_IDS.includes(sport) ? 'wheels' : 'foot';
}
