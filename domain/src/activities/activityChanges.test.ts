import {getChangedFields, requiresCarpoolCheck} from './activityChanges';

const PREVIOUS = {
  startAt: new Date('2027-03-04T06:00:00Z'),
  distanceKm: 10,
  meetLat: 45.8992,
  meetLon: 6.1294,
  meetLabel: 'Basilica car park',
};

test.each([
  [{startAt: new Date('2027-03-04T06:00:00Z')}, []],
  [{startAt: new Date('2027-03-04T06:01:00Z')}, ['date']],
  [{meetLat: 45.8993}, ['meetingPoint']],
  [{meetLon: 6.1295}, ['meetingPoint']],
  [{meetLabel: 'By the water fountain'}, ['meetingPoint']],
  [{distanceKm: 12}, []],
  [{distanceKm: 12.1}, ['distance']],
  [{distanceKm: 8}, []],
  [{distanceKm: 7.9}, ['distance']],
])('the edit %j changes %j', (fields, expectedFields) => {
  expect(getChangedFields(PREVIOUS, {...PREVIOUS, ...fields})).toEqual(expectedFields);
});

test('a change of exactly 20 % is silent despite floating-point error', () => {
  expect(getChangedFields({...PREVIOUS, distanceKm: 7}, {...PREVIOUS, distanceKm: 8.4})).toEqual(
    [],
  );
});

test.each([
  ['date', true],
  ['meetingPoint', true],
  ['distance', false],
] as const)('requiresCarpoolCheck for %s is %s', (changedField, expectedResult) => {
  expect(requiresCarpoolCheck([changedField])).toBe(expectedResult);
});
