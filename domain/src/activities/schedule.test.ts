import {buildActivity} from '@tests/support/documentFactories';
import {TEST_NOW} from '@tests/support/TestClock';

import {
  getCurrentStatus,
  getStartAtError,
  getWeeklyStartAt,
  hasStarted,
  isChatWritable,
  isMinimumNoticeDue,
} from './schedule';

test.each([
  ['2027-03-01T09:14:59.999Z', 'start_too_soon'],
  ['2027-03-01T09:15:00Z', null],
  ['2028-02-29T09:00:00Z', null],
  ['2028-02-29T09:00:00.001Z', 'start_too_late'],
])('getStartAtError for %s is %s', (startAt, expectedCode) => {
  expect(getStartAtError(new Date(startAt), TEST_NOW)).toBe(expectedCode);
});

test.each([
  ['Europe/Paris', '2027-03-21T08:00:00Z', '2027-03-28T07:00:00Z'],
  ['Europe/Paris', '2027-10-24T07:00:00Z', '2027-10-31T08:00:00Z'],
  ['Indian/Reunion', '2027-03-21T02:30:00Z', '2027-03-28T02:30:00Z'],
])('in %s, the week after %s starts at %s', (timeZone, firstStartAt, expectedStartAt) => {
  expect(getWeeklyStartAt(new Date(firstStartAt), 1, timeZone)).toEqual(new Date(expectedStartAt));
});

test.each(['2027-10-31T00:30:00Z', '2027-10-31T01:30:00Z'])(
  'the first occurrence keeps %s, in the hour that Paris repeats',
  (startAt) => {
    expect(getWeeklyStartAt(new Date(startAt), 0, 'Europe/Paris')).toEqual(new Date(startAt));
  },
);

test.each([
  ['open', '2027-03-04T07:09:59.999Z', 'open'],
  ['open', '2027-03-04T07:10:00Z', 'past'],
  ['full', '2027-03-04T07:10:00Z', 'past'],
  ['cancelled', '2027-03-04T07:10:00Z', 'cancelled'],
] as const)('the stored status %s at %s is %s', (status, now, expectedStatus) => {
  expect(getCurrentStatus(buildActivity({status}), new Date(now))).toBe(expectedStatus);
});

test.each([
  ['2027-03-04T05:59:59.999Z', false],
  ['2027-03-04T06:00:00Z', true],
])('hasStarted at %s is %s', (now, expectedResult) => {
  expect(hasStarted(buildActivity(), new Date(now))).toBe(expectedResult);
});

test.each([
  ['2027-03-11T07:09:59.999Z', true],
  ['2027-03-11T07:10:00Z', false],
])('isChatWritable at %s is %s', (now, expectedResult) => {
  expect(isChatWritable(buildActivity(), new Date(now))).toBe(expectedResult);
});

test.each([
  ['2027-03-03T05:59:59.999Z', {}, false],
  ['2027-03-03T06:00:00Z', {}, true],
  ['2027-03-04T05:59:59.999Z', {}, true],
  ['2027-03-04T06:00:00Z', {}, false],
  ['2027-03-03T06:00:00Z', {acceptedCount: 2}, false],
  ['2027-03-03T06:00:00Z', {minParticipants: null}, false],
  ['2027-03-03T06:00:00Z', {status: 'cancelled'}, false],
] as const)('isMinimumNoticeDue at %s with %j is %s', (now, overrides, expectedResult) => {
  const activity = buildActivity({minParticipants: 2, ...overrides});

  expect(isMinimumNoticeDue(activity, new Date(now))).toBe(expectedResult);
});
