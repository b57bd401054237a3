import {finishAccountDeletions} from './account/finishAccountDeletions';
import {checkMinimumParticipants} from './activities/checkMinimumParticipants';
import {eraseExpiredContacts} from './activities/eraseExpiredContacts';
import {markPastActivities} from './activities/markPastActivities';
import {sendActivityReminders} from './activities/sendActivityReminders';
import {redeliverNotifications} from './notifications/redeliverNotifications';
import {refreshSubscriptions} from './premium/refreshSubscriptions';
import type {Job} from './runtime/FunctionFactory';

export const SCHEDULED_JOBS: Record<string, {schedule: string; job: Job}> = {
  checkMinimumParticipants: {schedule: 'every 10 minutes', job: checkMinimumParticipants},
  sendActivityReminders: {schedule: 'every 5 minutes', job: sendActivityReminders},
  markPastActivities: {schedule: 'every 10 minutes', job: markPastActivities},
  eraseExpiredContacts: {schedule: 'every 60 minutes', job: eraseExpiredContacts},
  redeliverNotifications: {schedule: 'every 5 minutes', job: redeliverNotifications},
  refreshSubscriptions: {schedule: 'every 15 minutes', job: refreshSubscriptions},
  finishAccountDeletions: {schedule: 'every 15 minutes', job: finishAccountDeletions},
};
