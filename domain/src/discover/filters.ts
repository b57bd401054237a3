import {z} from 'zod';

import {levelSchema} from '../sports/level';
import {dateFilterSchema} from './dateFilter';

export const filtersSchema = z.object({
  sport: z.string().nullable(),
  level: levelSchema.nullable(),
  dates: dateFilterSchema.nullable(),
  maxDistanceKm: z.number().positive().nullable(),
  maxDurationMin: z.number().positive().nullable(),
});
export type Filters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: Filters = {
  sport: null,
  level: null,
  dates: null,
  maxDistanceKm: null,
  maxDurationMin: null,
};

export function countActiveFilters(filters: Filters): number {
  return Object.values(filters).filter((value) => value !== null).length;
}
