import type {Activity} from '@sillage/domain/activities/activity';
import {type ActivityInput, activityInputSchema} from '@sillage/domain/activities/activityInput';
import {getRemainingCapacity} from '@sillage/domain/activities/capacity';
import {getStartAtError} from '@sillage/domain/activities/schedule';
import type {Clock} from '@sillage/domain/clock';
import {omit} from 'es-toolkit';
import {z} from 'zod';
import type {ActivityFormValues, TrainingPlanValues} from './ActivityFormValues';
import {appendInterests, type Labels, resolveSport} from './freeText';

interface FormSchemaOptions {
  clock: Clock;
  labels: Labels;
  /** Null when creating. */
  editedActivity: Pick<Activity, 'startAt' | 'acceptedCount'> | null;
}

/** An empty warm-up, recovery or cool-down means that there is none. */
export function fillTrainingPlan(plan: TrainingPlanValues): TrainingPlanValues {
  return {
    warmUpMin: plan.warmUpMin ?? 0,
    sets: plan.sets.map((set) => ({...set, recoverySec: set.recoverySec ?? 0})),
    coolDownMin: plan.coolDownMin ?? 0,
  };
}

/** Drops the fields that the form hides, so that an invisible error cannot block saving. */
function toPayload(values: ActivityFormValues, labels: Labels): unknown {
  const {type, isRepeating, occurrenceCount} = values;
  const hasTrainingPlan = type === 'training' && values.hasTrainingPlan;
  const repeatCount = isRepeating && occurrenceCount ? occurrenceCount - 1 : 0;
  return {
    ...omit(values, [
      'meetCommune',
      'timeZone',
      'hasTrainingPlan',
      'interestText',
      'groupName',
      'isRepeating',
      'occurrenceCount',
    ]),
    sport: resolveSport(values.sport, labels),
    raceName: type === 'race' ? values.raceName : null,
    raceInfo: type === 'race' ? values.raceInfo : null,
    trainingPlan: hasTrainingPlan ? fillTrainingPlan(values.trainingPlan) : null,
    interests: appendInterests(values.interests, values.interestText, labels),
    visibility: values.groupId === null ? null : values.visibility,
    repeatActivityIds: values.repeatActivityIds.slice(0, repeatCount),
  };
}

/** The callables' schema, plus the rules that depend on the time and on the edited activity. */
export function createFormSchema({
  clock,
  labels,
  editedActivity,
}: FormSchemaOptions): z.ZodType<ActivityInput, ActivityFormValues> {
  const acceptedCount = editedActivity?.acceptedCount ?? 1;
  const inputSchema = activityInputSchema.safeExtend({
    startAt: activityInputSchema.shape.startAt.superRefine((startAt, context) => {
      const code = getStartAtError(new Date(startAt), clock.getNow());
      if (code && startAt !== editedActivity?.startAt.toISOString()) {
        context.addIssue({code: 'custom', message: code});
      }
    }),
    maxParticipants: activityInputSchema.shape.maxParticipants.refine(
      (maxParticipants) => getRemainingCapacity({acceptedCount, maxParticipants}) >= 0,
      'maximum_below_accepted',
    ),
  });
  return z
    .custom<ActivityFormValues>()
    .transform((values) => toPayload(values, labels))
    .pipe(inputSchema);
}
