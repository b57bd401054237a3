import {tz} from '@date-fns/tz';
import {addDays, endOfISOWeek, formatISO, parseISO, subDays} from 'date-fns';
import {z} from 'zod';

/** Calendar days as `yyyy-MM-dd`, both included. They sort as text. */
const dayRangeSchema = z.object({firstDay: z.iso.date(), lastDay: z.iso.date()});
export type DayRange = z.infer<typeof dayRangeSchema>;

export const DATE_PRESETS = ['today', 'weekend'] as const;

/** A preset is stored by name, so that it follows the calendar. */
export const dateFilterSchema = z.union([z.enum(DATE_PRESETS), dayRangeSchema]);
export type DateFilter = z.infer<typeof dateFilterSchema>;

export function formatIsoDay(date: Date, timeZone: string): string {
  return formatISO(date, {representation: 'date', in: tz(timeZone)});
}

export function getDayStart(day: string, timeZone: string): Date {
  return new Date(parseISO(day, {in: tz(timeZone)}).getTime());
}

export function getNextDayStart(day: string, timeZone: string): Date {
  return new Date(addDays(getDayStart(day, timeZone), 1, {in: tz(timeZone)}).getTime());
}

/** Null for a range that is over, which no longer filters anything. */
export function resolveDays(dates: DateFilter, now: Date, timeZone: string): DayRange | null {
  const today = formatIsoDay(now, timeZone);
  if (dates === 'today') {
    return {firstDay: today, lastDay: today};
  }
  if (dates === 'weekend') {
    const sunday = endOfISOWeek(now, {in: tz(timeZone)});
    return {
      firstDay: formatIsoDay(subDays(sunday, 1), timeZone),
      lastDay: formatIsoDay(sunday, timeZone),
    };
  }
  return dates.lastDay < today ? null : dates;
}

/** Sets one end of `range`, and moves the other end when they would cross. */
export function setRangeDay(range: DayRange, end: keyof DayRange, day: string): DayRange {
  const next = {...range, [end]: day};
  return next.firstDay <= next.lastDay ? next : {firstDay: day, lastDay: day};
}
