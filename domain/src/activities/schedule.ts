import {tz} from '@date-fns/tz';
import {addHours, addMinutes, addWeeks, subHours} from 'date-fns';

import {LIMITS} from '../limits';
import type {ValidationCode} from '../validation/validationCode';
import type {Activity, ActivityStatus} from './activity';

const HOURS_PER_DAY = 24;
const REMINDER_LEAD_HOURS = 2;

export function getStartAtError(startAt: Date, now: Date): ValidationCode | null {
  if (startAt < addMinutes(now, LIMITS.startMinLeadMinutes)) {
    return 'start_too_soon';
  }
  return startAt > addHours(now, LIMITS.startMaxLeadDays * HOURS_PER_DAY) ? 'start_too_late' : null;
}

/** Keeps the local time in `timeZone` across a daylight-saving change. */
export function getWeeklyStartAt(firstStartAt: Date, weekIndex: number, timeZone: string): Date {
  return new Date(addWeeks(firstStartAt, weekIndex, {in: tz(timeZone)}).getTime());
}

/** Derives `past` from `endAt`, so that a late scheduled job shows nothing wrong. */
export function getCurrentStatus(
  activity: Pick<Activity, 'status' | 'endAt'>,
  now: Date,
): ActivityStatus {
  return activity.status !== 'cancelled' && activity.endAt <= now ? 'past' : activity.status;
}

export function hasStarted(activity: Pick<Activity, 'startAt'>, now: Date): boolean {
  return activity.startAt <= now;
}

export function getChatReadOnlyAt(activity: Pick<Activity, 'endAt'>): Date {
  return addHours(activity.endAt, LIMITS.chatWritableDays * HOURS_PER_DAY);
}

export function isChatWritable(activity: Pick<Activity, 'endAt'>, now: Date): boolean {
  return now < getChatReadOnlyAt(activity);
}

export function getReminderAt(activity: Pick<Activity, 'startAt'>): Date {
  return subHours(activity.startAt, REMINDER_LEAD_HOURS);
}

export function getMinimumCheckAt(activity: Pick<Activity, 'startAt'>): Date {
  return subHours(activity.startAt, LIMITS.minimumNoticeHours);
}

export function isMinimumNoticeDue(activity: Activity, now: Date): boolean {
  return (
    activity.status === 'open' &&
    activity.acceptedCount < (activity.minParticipants ?? 0) &&
    now >= getMinimumCheckAt(activity) &&
    !hasStarted(activity, now)
  );
}
