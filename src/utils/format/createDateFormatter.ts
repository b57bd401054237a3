import {tz, tzOffset} from '@date-fns/tz';
import type {Locale} from '@sillage/domain/users/locale';
import {
  differenceInCalendarDays,
  differenceInHours,
  differenceInMinutes,
  format,
  isSameYear,
} from 'date-fns';
import {enGB} from 'date-fns/locale/en-GB';
import {fr} from 'date-fns/locale/fr';
import {upperFirst} from 'es-toolkit';
import type {TFunction} from 'i18next';

const DAYS_PER_WEEK = 7;
const DATE_LOCALES = {en: enGB, fr};
const RELATIVE_DAYS = {[-1]: 'yesterday', 0: 'today', 1: 'tomorrow'} as const;
const TIME_ZONE_LOCATIONS: Record<string, string> = {
  'Indian/Reunion': 'La Réunion',
  'America/Cayenne': 'Guyane',
};

/** `timeZone` is an IANA name, and defaults to the device's. */
type FormatDate = (date: Date, timeZone?: string) => string;

export interface DateFormatter {
  /** `07:00` */
  formatTime: FormatDate;
  /** `07:00`, naming the zone when its offset differs from the device's */
  formatZonedTime: FormatDate;
  /** `Tomorrow`, `Sat` within a week, then `Sat 23 Jan` */
  formatDay: FormatDate;
  /** `Tomorrow`, or `Saturday 16 January` */
  formatDayHeading: FormatDate;
  /** `Saturday 16 January`, with the year when it is not the current one */
  formatFullDate: FormatDate;
  /** `Tomorrow 07:00`, naming the zone when its offset differs from the device's */
  formatDateTime: FormatDate;
  /** `Tomorrow, 07:00 – 08:10`, naming the zone in the same way */
  formatTimeRange: (startAt: Date, endAt: Date, timeZone?: string) => string;
  /** `12 min ago` */
  formatRelativeTime: (date: Date) => string;
  /** Any date-fns pattern, in the current language. */
  formatDatePattern: (date: Date, pattern: string, timeZone?: string) => string;
}

export interface DateFormatterOptions {
  t: TFunction;
  locale: Locale;
  deviceTimeZone: string;
  getNow: () => Date;
}

export function createDateFormatter({
  t,
  locale,
  deviceTimeZone,
  getNow,
}: DateFormatterOptions): DateFormatter {
  function formatDatePattern(date: Date, pattern: string, timeZone = deviceTimeZone): string {
    return upperFirst(format(date, pattern, {locale: DATE_LOCALES[locale], in: tz(timeZone)}));
  }

  function getDayOffset(date: Date, origin: Date, timeZone = deviceTimeZone): number {
    return differenceInCalendarDays(date, origin, {in: tz(timeZone)});
  }

  function getRelativeDay(dayOffset: number): string | undefined {
    return dayOffset === -1 || dayOffset === 0 || dayOffset === 1
      ? t(`common.dates.${RELATIVE_DAYS[dayOffset]}`)
      : undefined;
  }

  function formatCalendarDate(date: Date, pattern: string, timeZone = deviceTimeZone): string {
    const yearPattern = isSameYear(date, getNow(), {in: tz(timeZone)}) ? '' : ' yyyy';
    // French writes the first of the month as an ordinal: « 1er mars ».
    const isOrdinal = locale === 'fr' && formatDatePattern(date, 'd', timeZone) === '1';
    const dayPattern = isOrdinal ? pattern.replace('d', 'do') : pattern;
    return formatDatePattern(date, dayPattern + yearPattern, timeZone);
  }

  function appendTimeZone(time: string, date: Date, timeZone = deviceTimeZone): string {
    if (tzOffset(timeZone, date) === tzOffset(deviceTimeZone, date)) {
      return time;
    }
    const location = TIME_ZONE_LOCATIONS[timeZone] ?? timeZone.replace(/.*\//, '');
    return t('common.dates.inTimeZone', {time, location});
  }

  function formatTime(date: Date, timeZone?: string): string {
    return formatDatePattern(date, 'HH:mm', timeZone);
  }

  function formatDay(date: Date, timeZone?: string): string {
    const dayOffset = getDayOffset(date, getNow(), timeZone);
    const isWithinWeek = dayOffset > 0 && dayOffset < DAYS_PER_WEEK;
    return (
      getRelativeDay(dayOffset) ??
      (isWithinWeek
        ? formatDatePattern(date, 'EEE', timeZone)
        : formatCalendarDate(date, 'EEE d MMM', timeZone))
    );
  }

  function formatFullDate(date: Date, timeZone?: string): string {
    return formatCalendarDate(date, 'EEEE d MMMM', timeZone);
  }

  function formatDayHeading(date: Date, timeZone?: string): string {
    return getRelativeDay(getDayOffset(date, getNow(), timeZone)) ?? formatFullDate(date, timeZone);
  }

  function formatDateTime(date: Date, timeZone?: string): string {
    const text = `${formatDay(date, timeZone)} ${formatTime(date, timeZone)}`;
    return appendTimeZone(text, date, timeZone);
  }

  function formatTimeRange(startAt: Date, endAt: Date, timeZone?: string): string {
    const start = `${formatDay(startAt, timeZone)}, ${formatTime(startAt, timeZone)}`;
    const isSameDay = getDayOffset(endAt, startAt, timeZone) === 0;
    const end = formatDatePattern(endAt, isSameDay ? 'HH:mm' : 'EEE HH:mm', timeZone);
    return appendTimeZone(`${start} – ${end}`, startAt, timeZone);
  }

  function formatRelativeTime(date: Date): string {
    const now = getNow();
    const minutes = differenceInMinutes(now, date);
    const hours = differenceInHours(now, date);
    if (minutes < 1) {
      return t('common.dates.justNow');
    }
    if (hours < 1) {
      return t('common.dates.minutesAgo', {minutes});
    }
    if (hours < 24) {
      return t('common.dates.hoursAgo', {hours});
    }
    const dayCount = Math.max(1, getDayOffset(now, date));
    return dayCount < DAYS_PER_WEEK
      ? t('common.dates.daysAgo', {count: dayCount})
      : formatCalendarDate(date, 'd MMM');
  }

  return {
    formatTime,
    formatZonedTime: (date, timeZone) => appendTimeZone(formatTime(date, timeZone), date, timeZone),
    formatDay,
    formatDayHeading,
    formatFullDate,
    formatDateTime,
    formatTimeRange,
    formatRelativeTime,
    formatDatePattern,
  };
}
