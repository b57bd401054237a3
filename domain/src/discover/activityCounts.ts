import {orderBy, sum, sumBy} from 'es-toolkit';

import {getRegionAreaKey} from '../geo/areaKeys';
import {type Region, REGIONS} from '../geo/regions';
import {SPORT_IDS} from '../sports/sports';
import type {ActivityQuery} from './activitySearch';

/** By `region:<code>` and by `sport:<sport>`. */
export type ActivityCounts = Record<string, number>;

export interface SportCount {
  /** Null stands for all the free-text sports together. */
  sport: string | null;
  count: number;
}

function getSportKey(sport: string): string {
  return `sport:${sport}`;
}

/** Runs one aggregation per region and per sport, concurrently. `query` covers all of France. */
export async function readActivityCounts(
  readCount: (query: ActivityQuery) => Promise<number>,
  query: ActivityQuery,
): Promise<ActivityCounts> {
  async function readEntry(key: string, overrides: Partial<ActivityQuery>) {
    return [key, await readCount({...query, ...overrides})] as const;
  }

  const regionKeys = REGIONS.map(({code}) => getRegionAreaKey(code));
  const sports = query.sport === null ? SPORT_IDS : [];
  const entries = await Promise.all([
    ...regionKeys.map((key) => readEntry(key, {areaKeys: [key]})),
    ...sports.map((sport) => readEntry(getSportKey(sport), {sport})),
  ]);
  const counts = Object.fromEntries(entries);
  return query.sport === null
    ? counts
    : {...counts, [getSportKey(query.sport)]: sum(Object.values(counts))};
}

export function countInRegions(counts: ActivityCounts, regions: Region[]): number {
  return sumBy(regions, ({code}) => counts[getRegionAreaKey(code)] ?? 0);
}

/** The sports that have an activity, largest count first, and the free-text remainder last. */
export function listSportCounts(counts: ActivityCounts): SportCount[] {
  const prefix = getSportKey('');
  const sportCounts = Object.entries(counts)
    .filter(([key]) => key.startsWith(prefix))
    .map(([key, count]) => ({sport: key.slice(prefix.length), count}));
  const otherCount = countInRegions(counts, REGIONS) - sumBy(sportCounts, ({count}) => count);
  return [...orderBy(sportCounts, ['count'], ['desc']), {sport: null, count: otherCount}].filter(
    ({count}) => count > 0,
  );
}
