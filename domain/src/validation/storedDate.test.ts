import {storedDateSchema} from './storedDate';

const DATE = new Date('2027-03-04T06:00:00Z');

test.each([
  ['a Timestamp', {toDate: () => DATE}],
  ['a Date', DATE],
  ['an ISO 8601 string', DATE.toISOString()],
])('reads %s', (_format, value) => {
  expect(storedDateSchema.parse(value)).toEqual(DATE);
});

test.each([null, 'tomorrow', {}])('rejects %j', (value) => {
  expect(storedDateSchema.safeParse(value).success).toBe(false);
});
