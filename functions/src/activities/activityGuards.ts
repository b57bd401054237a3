import type {Activity} from '@sillage/domain/activities/activity';
import {getChangeRefusal} from '@sillage/domain/activities/activityRules';
import {getStartAtError} from '@sillage/domain/activities/schedule';

import {createInputRefusal, createRefusal} from '../runtime/refusals';

export function assertValidStart({startAt}: Pick<Activity, 'startAt'>, now: Date): void {
  const validationCode = getStartAtError(startAt, now);
  if (validationCode) {
    throw createInputRefusal({startAt: validationCode});
  }
}

export function assertChangeable(activity: Activity, now: Date): void {
  const reason = getChangeRefusal(activity, now);
  if (reason) {
    throw createRefusal(reason, `activities/${activity.id} is cancelled or has ended`);
  }
}
