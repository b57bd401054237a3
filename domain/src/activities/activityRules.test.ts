import {getChangeRefusal} from './activityRules';

test.each([
  ['open', '2027-03-04T07:09:59.999Z', null],
  ['full', '2027-03-04T07:09:59.999Z', null],
  ['open', '2027-03-04T07:10:00Z', 'activity_ended'],
  ['cancelled', '2027-03-01T09:00:00Z', 'activity_cancelled'],
] as const)('getChangeRefusal for status %s at %s is %s', (status, now, expectedReason) => {
  const activity = {status, endAt: new Date('2027-03-04T07:10:00Z')};

  expect(getChangeRefusal(activity, new Date(now))).toBe(expectedReason);
});
