import {z} from 'zod';

import {LIMITS} from '../limits';
import {createIntegerSchema} from '../validation/fieldSchemas';

const RANGE_CODE = 'training_value_out_of_range';

/** 8 × 400 m with 90 s recovery is `{repeatCount: 8, effort: 400, effortUnit: 'm', recoverySec: 90}`. */
const trainingSetSchema = z.strictObject({
  repeatCount: createIntegerSchema(1, 50, RANGE_CODE),
  effort: createIntegerSchema(1, 50_000, RANGE_CODE),
  effortUnit: z.enum(['m', 's', 'min']),
  recoverySec: createIntegerSchema(0, 1800, RANGE_CODE),
});

export const trainingPlanSchema = z.strictObject({
  warmUpMin: createIntegerSchema(0, 120, RANGE_CODE),
  sets: z.array(trainingSetSchema).min(1, 'required').max(LIMITS.trainingSetMaxCount),
  coolDownMin: createIntegerSchema(0, 120, RANGE_CODE),
});
export type TrainingPlan = z.infer<typeof trainingPlanSchema>;
