import type {ActivityInput} from '@sillage/domain/activities/activityInput';
import {getWeeklyStartAt} from '@sillage/domain/activities/schedule';
import {getTimeZone} from '@sillage/domain/geo/territories';
import type {ActivityService} from '@/services/ActivityService/ActivityService';

/**
 * `createActivity` ignores the values of an id that already exists. An attempt that got no answer
 * may have been saved, so a retry also writes the current values to every occurrence.
 */
export async function publishActivity(
  activityService: Pick<ActivityService, 'createActivity' | 'updateActivity'>,
  input: ActivityInput,
  isRetry: boolean,
): Promise<void> {
  await activityService.createActivity(input);
  if (!isRetry) {
    return;
  }
  const timeZone = getTimeZone({lat: input.meetLat, lon: input.meetLon});
  const activityIds = [input.activityId, ...(input.repeatActivityIds ?? [])];
  await Promise.all(
    activityIds.map((activityId, weekIndex) =>
      activityService.updateActivity({
        ...input,
        activityId,
        startAt: getWeeklyStartAt(new Date(input.startAt), weekIndex, timeZone).toISOString(),
        repeatActivityIds: null,
      }),
    ),
  );
}
