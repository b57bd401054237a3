import {ActivityIndex, compareByStart} from '@tests/support/ActivityIndex';
import {buildActivityAt, buildSearch, readAllIds} from '@tests/support/discoverFixtures';
import {buildActivity} from '@tests/support/documentFactories';
import {pointArbitrary} from '@tests/support/pointArbitrary';
import {TEST_NOW} from '@tests/support/TestClock';
import {addHours, subMinutes} from 'date-fns';
import {range} from 'es-toolkit';
import fc from 'fast-check';

import type {Activity} from '../activities/activity';
import {RADII_KM} from '../geo/areaKeys';
import {getDistanceKm, KM_PER_LATITUDE_DEGREE, type Point} from '../geo/point';
import {type ActivitySearch, getAreaCentre} from './activitySearch';
import {isPageCapped, LIST_PAGING, MAP_PAGING, readActivityPage} from './paging';

const meridianArbitrary = fc.record({
  lat: fc.integer({min: 4300, max: 4950}).map((value) => value / 100),
  lon: fc.integer({min: -50, max: 50}).map((value) => value / 1000),
});

/** `north` and `east` are in thousandths of the radius. Few distinct hours give many ties. */
const offsetArbitrary = fc.record({
  north: fc.integer({min: -1200, max: 1200}),
  east: fc.integer({min: -1800, max: 1800}),
  hourCount: fc.integer({min: 1, max: 10}),
});

function buildActivities(count: number, overrides: Partial<Activity> = {}) {
  return range(count).map((index) =>
    buildActivity({startAt: addHours(TEST_NOW, index + 1), ...overrides}),
  );
}

function readFirstPage(index: ActivityIndex, search: ActivitySearch, policy = LIST_PAGING) {
  return readActivityPage(index.readBatch, {search, now: TEST_NOW, cursor: null, policy});
}

test.each<[string, fc.Arbitrary<Point>]>([
  ['on the mainland and overseas', pointArbitrary],
  ['across longitude 0', meridianArbitrary],
])('the pages equal a brute-force haversine scan %s', async (_name, centreArbitrary) => {
  const property = fc.asyncProperty(
    centreArbitrary,
    fc.constantFrom(...RADII_KM),
    fc.array(offsetArbitrary, {maxLength: 200, size: 'max'}),
    async (centre, radiusKm, offsets) => {
      const step = radiusKm / KM_PER_LATITUDE_DEGREE / 1000;
      const activities = offsets.map(({north, east, hourCount}) =>
        buildActivityAt(
          {lat: centre.lat + north * step, lon: centre.lon + east * step},
          {startAt: addHours(TEST_NOW, hourCount)},
        ),
      );
      const expected = activities
        .filter((activity) => getDistanceKm(centre, getAreaCentre(activity)) <= radiusKm)
        .sort(compareByStart);
      const search = buildSearch({area: {kind: 'circle', centre, radiusKm}});

      const ids = await readAllIds(new ActivityIndex(activities).readBatch, search, TEST_NOW);

      expect(ids).toEqual(expected.map(({id}) => id));
    },
  );

  await fc.assert(property, {seed: 2027, numRuns: 100});
});

test('leaves out an activity that has started', async () => {
  const index = new ActivityIndex([buildActivity({startAt: subMinutes(TEST_NOW, 1)})]);

  expect(await readFirstPage(index, buildSearch())).toEqual({items: [], nextCursor: null});
});

test.each<[Partial<ActivitySearch>, number]>([
  [{maxDistanceKm: 10}, 1],
  [{maxDistanceKm: 9.9}, 0],
  [{maxDurationMin: 70}, 1],
  [{maxDurationMin: 69}, 0],
])('%j matches %i activity of 10 km and 70 min', async (filters, expectedCount) => {
  const page = await readFirstPage(new ActivityIndex(buildActivities(1)), buildSearch(filters));

  expect(page.items).toHaveLength(expectedCount);
});

test('reads one batch when it holds enough matches', async () => {
  const index = new ActivityIndex(buildActivities(500));

  await readFirstPage(index, buildSearch());

  expect(index.readCount).toBe(LIST_PAGING.maxBatchSize);
});

test('reads a smaller batch when few matches are missing', async () => {
  const activities = buildActivities(500).map((activity, index) => ({
    ...activity,
    distanceKm: index % 5 < 2 ? 5 : 10,
  }));
  const index = new ActivityIndex(activities);

  await readFirstPage(index, buildSearch({maxDistanceKm: 5}));

  expect(index.readCount).toBe(50);
});

test('caps a page at maxReadCount when the device rejects every result', async () => {
  const index = new ActivityIndex(buildActivities(500));

  const page = await readFirstPage(index, buildSearch({maxDistanceKm: 5}));

  expect(index.readCount).toBe(LIST_PAGING.maxReadCount);
  expect(isPageCapped(page)).toBe(true);
});

test.each([
  [200, false],
  [201, true],
])('the map holds the 200 soonest of %i activities; hasMore is %s', async (count, hasMore) => {
  const activities = buildActivities(count);

  const page = await readFirstPage(new ActivityIndex(activities), buildSearch(), MAP_PAGING);

  expect(page.items).toEqual(activities.slice(0, 200));
  expect(page.nextCursor !== null).toBe(hasMore);
});
