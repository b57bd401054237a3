import type {Activity} from '@sillage/domain/activities/activity';
import type {ActivitySearch} from '@sillage/domain/discover/activitySearch';
import {LIST_PAGING, readActivityPage, type ReadBatch} from '@sillage/domain/discover/paging';
import {getAreaKeys} from '@sillage/domain/geo/areaKeys';
import type {Point} from '@sillage/domain/geo/point';
import type {Cursor} from '@sillage/domain/page';

import {ANNECY, buildActivity} from './documentFactories';

export function buildSearch(overrides: Partial<ActivitySearch> = {}): ActivitySearch {
  return {
    area: {kind: 'circle', centre: ANNECY, radiusKm: 10},
    sport: null,
    level: null,
    days: null,
    maxDistanceKm: null,
    maxDurationMin: null,
    ...overrides,
  };
}

export function buildActivityAt(
  {regionCode = '84', ...point}: Point & {regionCode?: string},
  overrides: Partial<Activity> = {},
): Activity {
  const areaKeys = getAreaKeys(point, regionCode);
  return buildActivity({areaLat: point.lat, areaLon: point.lon, areaKeys, ...overrides});
}

/** The ids that the list shows once it is scrolled to its end. */
export async function readAllIds(readBatch: ReadBatch, search: ActivitySearch, now: Date) {
  const ids: string[] = [];
  let cursor: Cursor | null = null;
  do {
    const page = await readActivityPage(readBatch, {search, now, cursor, policy: LIST_PAGING});
    ids.push(...page.items.map(({id}) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}
