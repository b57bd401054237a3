import {tz, TZDate} from '@date-fns/tz';
import {getStartAtError, getWeeklyStartAt} from '@sillage/domain/activities/schedule';
import {addDays, differenceInWeeks, setHours, startOfDay, transpose} from 'date-fns';

const DEFAULT_START_HOUR = 9;

export function getDefaultStartAt(now: Date, timeZone: string): Date {
  const tomorrow = startOfDay(addDays(now, 1, {in: tz(timeZone)}));
  return new Date(setHours(tomorrow, DEFAULT_START_HOUR).getTime());
}

/** The first later start on the same weekday, at the same local time, that is not too soon. */
export function getNextWeeklyStartAt(previousStartAt: Date, now: Date, timeZone: string): Date {
  let weekIndex = Math.max(1, differenceInWeeks(now, previousStartAt));
  while (
    getStartAtError(getWeeklyStartAt(previousStartAt, weekIndex, timeZone), now) ===
    'start_too_soon'
  ) {
    weekIndex += 1;
  }
  return getWeeklyStartAt(previousStartAt, weekIndex, timeZone);
}

/** The instant whose wall-clock time in `nextTimeZone` is that of `date` in `previousTimeZone`. */
export function moveToTimeZone(date: Date, previousTimeZone: string, nextTimeZone: string): Date {
  return new Date(transpose(new TZDate(date, previousTimeZone), tz(nextTimeZone)).getTime());
}
