import {getDepartAtError, getRemainingSeatCount} from './carpoolRules';

const NOW = new Date('2027-03-01T09:00:00Z');
const START_AT = new Date('2027-03-01T12:00:00Z');

test('getRemainingSeatCount subtracts confirmedCount from seats', () => {
  expect(getRemainingSeatCount({seats: 3, confirmedCount: 1})).toBe(2);
});

test.each([
  ['09:00', 'departure_in_past'],
  ['09:01', null],
  ['11:59', null],
  ['12:00', 'departure_after_start'],
])('getDepartAtError for %s, between 09:00 and a start at 12:00, is %s', (time, expectedCode) => {
  expect(getDepartAtError(new Date(`2027-03-01T${time}:00Z`), START_AT, NOW)).toBe(expectedCode);
});
