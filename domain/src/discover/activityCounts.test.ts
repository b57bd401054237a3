import {ActivityIndex} from '@tests/support/ActivityIndex';
import {buildActivityAt, buildSearch} from '@tests/support/discoverFixtures';
import {ANNECY} from '@tests/support/documentFactories';
import {TEST_NOW} from '@tests/support/TestClock';

import {MAINLAND_REGIONS, OVERSEAS_REGIONS} from '../geo/regions';
import {countInRegions, listSportCounts, readActivityCounts} from './activityCounts';
import {type ActivitySearch, buildActivityQuery} from './activitySearch';

const REUNION = {lat: -20.88, lon: 55.45, regionCode: '04'};
const index = new ActivityIndex([
  buildActivityAt(ANNECY, {sport: 'running', level: 'expert'}),
  buildActivityAt(ANNECY, {sport: 'trail'}),
  buildActivityAt(ANNECY, {sport: 'Kayak'}),
  buildActivityAt(REUNION, {sport: 'trail'}),
]);

function readCounts(filters: Partial<ActivitySearch> = {}) {
  const search = buildSearch({area: {kind: 'france'}, ...filters});
  return readActivityCounts(index.countActivities, buildActivityQuery(search, TEST_NOW));
}

test('counts the mainland and the overseas regions apart', async () => {
  const counts = await readCounts();

  expect(countInRegions(counts, MAINLAND_REGIONS)).toBe(3);
  expect(countInRegions(counts, OVERSEAS_REGIONS)).toBe(1);
});

test('lists sports by count, with free-text sports last', async () => {
  expect(listSportCounts(await readCounts())).toEqual([
    {sport: 'trail', count: 2},
    {sport: 'running', count: 1},
    {sport: null, count: 1},
  ]);
});

test.each<[Partial<ActivitySearch>, string]>([
  [{sport: 'Kayak'}, 'Kayak'],
  [{level: 'expert'}, 'running'],
])('with %j, counts only the %s activity', async (filters, sport) => {
  expect(listSportCounts(await readCounts(filters))).toEqual([{sport, count: 1}]);
});
