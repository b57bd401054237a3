import type {Locale} from '@sillage/domain/users/locale';
import {createI18n} from '@/i18n/createI18n';
import {createDateFormatter} from './createDateFormatter';

const MONDAY_NOON_IN_PARIS = new Date('2027-01-11T11:00Z');

function createFormatter(locale: Locale) {
  const {t} = createI18n(locale);
  return createDateFormatter({
    t,
    locale,
    deviceTimeZone: 'Europe/Paris',
    getNow: () => MONDAY_NOON_IN_PARIS,
  });
}

describe('formatDateTime', () => {
  test.each<[Locale, string, string]>([
    ['en', '2027-01-10T08:00Z', 'Yesterday 09:00'],
    ['en', '2027-01-11T22:59Z', 'Today 23:59'],
    ['en', '2027-01-11T23:00Z', 'Tomorrow 00:00'],
    ['en', '2027-01-16T08:00Z', 'Sat 09:00'],
    ['en', '2027-01-18T08:00Z', 'Mon 18 Jan 09:00'],
    ['en', '2027-01-08T08:00Z', 'Fri 8 Jan 09:00'],
    ['en', '2027-03-28T07:00Z', 'Sun 28 Mar 09:00'],
    ['en', '2028-01-02T08:00Z', 'Sun 2 Jan 2028 09:00'],
    ['fr', '2027-01-12T06:00Z', 'Demain 07:00'],
    ['fr', '2027-01-16T08:00Z', 'Sam. 09:00'],
  ])('in %s, formats %s as %s', (locale, isoDate, expected) => {
    expect(createFormatter(locale).formatDateTime(new Date(isoDate))).toBe(expected);
  });

  test.each<[Locale, string]>([
    ['en', 'Tomorrow 06:30 (La Réunion time)'],
    ['fr', 'Demain 06:30 (heure de La Réunion)'],
  ])('in %s, names a time zone that differs from the device’s', (locale, expected) => {
    const startAt = new Date('2027-01-12T02:30Z');

    expect(createFormatter(locale).formatDateTime(startAt, 'Indian/Reunion')).toBe(expected);
  });

  test('does not name a time zone with the device’s offset', () => {
    const startAt = new Date('2027-01-12T06:00Z');

    expect(createFormatter('en').formatDateTime(startAt, 'Europe/Zurich')).toBe('Tomorrow 07:00');
  });
});

test.each<[Locale, string, string]>([
  ['en', '2027-01-12T08:00Z', 'Tomorrow'],
  ['en', '2027-01-16T08:00Z', 'Saturday 16 January'],
  ['fr', '2027-01-16T08:00Z', 'Samedi 16 janvier'],
  ['fr', '2027-03-01T08:00Z', 'Lundi 1er mars'],
])('formatDayHeading in %s formats %s as %s', (locale, isoDate, expected) => {
  expect(createFormatter(locale).formatDayHeading(new Date(isoDate))).toBe(expected);
});

test.each([
  ['2027-01-12T07:10Z', 'Tomorrow, 07:00 – 08:10'],
  ['2027-01-13T01:00Z', 'Tomorrow, 07:00 – Wed 02:00'],
])('formatTimeRange formats a range that ends at %s as %s', (isoEndAt, expected) => {
  const startAt = new Date('2027-01-12T06:00Z');

  expect(createFormatter('en').formatTimeRange(startAt, new Date(isoEndAt))).toBe(expected);
});

test.each([
  ['2027-01-11T11:02Z', 'Just now'],
  ['2027-01-11T10:59:30Z', 'Just now'],
  ['2027-01-11T10:48Z', '12 min ago'],
  ['2027-01-11T08:30Z', '2 h ago'],
  ['2027-01-10T10:00Z', '1 day ago'],
  ['2027-01-08T10:00Z', '3 days ago'],
  ['2026-12-24T10:00Z', '24 Dec 2026'],
])('formatRelativeTime formats %s as %s', (isoDate, expected) => {
  expect(createFormatter('en').formatRelativeTime(new Date(isoDate))).toBe(expected);
});
