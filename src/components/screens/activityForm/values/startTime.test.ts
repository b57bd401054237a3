import {getDefaultStartAt, getNextWeeklyStartAt, moveToTimeZone} from './startTime';

const PARIS = 'Europe/Paris';
const REUNION = 'Indian/Reunion';

test('defaults to 09:00 on the next day of the time zone', () => {
  const startAt = getDefaultStartAt(new Date('2027-01-10T21:00:00Z'), REUNION);

  expect(startAt).toEqual(new Date('2027-01-12T05:00:00Z'));
});

test('keeps 06:30 when the meeting point moves from Paris to La Réunion', () => {
  const startAt = moveToTimeZone(new Date('2027-01-12T05:30:00Z'), PARIS, REUNION);

  expect(startAt).toEqual(new Date('2027-01-12T02:30:00Z'));
});

test.each([
  ['a past activity', '2026-11-03T17:30:00Z', '2027-01-10T12:00:00Z', '2027-01-12T17:30:00Z'],
  ['an upcoming activity', '2027-01-12T17:30:00Z', '2027-01-10T12:00:00Z', '2027-01-19T17:30:00Z'],
  ['a start in 10 minutes', '2027-01-05T17:30:00Z', '2027-01-12T17:20:00Z', '2027-01-19T17:30:00Z'],
  [
    'a change to summer time',
    '2027-03-21T08:00:00Z',
    '2027-03-22T12:00:00Z',
    '2027-03-28T07:00:00Z',
  ],
])('finds the next weekly start after %s', (_case, previousStartAt, now, expectedStartAt) => {
  const startAt = getNextWeeklyStartAt(new Date(previousStartAt), new Date(now), PARIS);

  expect(startAt).toEqual(new Date(expectedStartAt));
});
