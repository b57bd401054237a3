import {buildSearch} from '@tests/support/discoverFixtures';

import {buildActivityQuery} from './activitySearch';
import {type DateFilter, resolveDays, setRangeDay} from './dateFilter';

const PARIS = 'Europe/Paris';
const TRIP = {firstDay: '2027-03-10', lastDay: '2027-03-12'};

test.each<[DateFilter, string, string, string]>([
  ['today', '2027-03-01T22:59:00Z', '2027-03-01', '2027-03-01'],
  ['today', '2027-03-01T23:00:00Z', '2027-03-02', '2027-03-02'],
  ['weekend', '2027-03-01T08:00:00Z', '2027-03-06', '2027-03-07'],
  ['weekend', '2027-03-07T22:00:00Z', '2027-03-06', '2027-03-07'],
  ['weekend', '2027-03-07T23:00:00Z', '2027-03-13', '2027-03-14'],
  [TRIP, '2027-03-12T22:00:00Z', '2027-03-10', '2027-03-12'],
])('%j at %s runs from %s to %s in Paris', (dates, now, firstDay, lastDay) => {
  expect(resolveDays(dates, new Date(now), PARIS)).toEqual({firstDay, lastDay});
});

test('a range that is over no longer filters', () => {
  expect(resolveDays(TRIP, new Date('2027-03-12T23:00:00Z'), PARIS)).toBeNull();
});

test.each([
  ['firstDay', '2027-03-11', '2027-03-11', '2027-03-12'],
  ['firstDay', '2027-03-20', '2027-03-20', '2027-03-20'],
  ['lastDay', '2027-03-05', '2027-03-05', '2027-03-05'],
] as const)('setting %s to %s gives %s to %s', (end, day, firstDay, lastDay) => {
  expect(setRangeDay(TRIP, end, day)).toEqual({firstDay, lastDay});
});

describe('buildActivityQuery', () => {
  const now = new Date('2027-03-01T08:00:00Z');

  test('bounds the days in the time zone of the area', () => {
    const area = {kind: 'circle', centre: {lat: -20.88, lon: 55.45}, radiusKm: 10} as const;

    expect(buildActivityQuery(buildSearch({area, days: TRIP}), now)).toMatchObject({
      minStartAt: new Date('2027-03-09T20:00:00Z'),
      maxStartAt: new Date('2027-03-12T20:00:00Z'),
    });
  });

  test('ends at midnight on the day of a daylight-saving change', () => {
    const days = {firstDay: '2027-03-28', lastDay: '2027-03-28'};

    expect(buildActivityQuery(buildSearch({days}), now).maxStartAt).toEqual(
      new Date('2027-03-28T22:00:00Z'),
    );
  });

  test('starts now when the first day has begun', () => {
    const days = {firstDay: '2027-03-01', lastDay: '2027-03-01'};

    expect(buildActivityQuery(buildSearch({days}), now).minStartAt).toEqual(now);
  });
});
