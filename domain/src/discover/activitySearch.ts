import {max} from 'date-fns';

import type {Activity} from '../activities/activity';
import {getDistanceKm, type Point} from '../geo/point';
import type {Level} from '../sports/level';
import {type DayRange, getDayStart, getNextDayStart} from './dateFilter';
import type {Filters} from './filters';
import {getAreaTimeZone, listAreaKeys, type SearchArea} from './searchArea';

/** It holds no instant, so that it identifies the same cached results after a restart. */
export interface ActivitySearch extends Omit<Filters, 'dates'> {
  area: SearchArea;
  days: DayRange | null;
}

/** The part of a search that the database evaluates, over listed activities. */
export interface ActivityQuery {
  areaKeys: string[];
  sport: string | null;
  level: Level | null;
  /** Included. */
  minStartAt: Date;
  /** Excluded. */
  maxStartAt: Date | null;
}

export function buildActivityQuery(
  {area, sport, level, days}: ActivitySearch,
  now: Date,
): ActivityQuery {
  const timeZone = getAreaTimeZone(area);
  return {
    areaKeys: listAreaKeys(area),
    sport,
    level,
    minStartAt: days ? max([now, getDayStart(days.firstDay, timeZone)]) : now,
    maxStartAt: days && getNextDayStart(days.lastDay, timeZone),
  };
}

export function getAreaCentre({areaLat, areaLon}: Activity): Point {
  return {lat: areaLat, lon: areaLon};
}

/** The part of a search that the device evaluates, on the results of its query. */
export function matchesSearch(activity: Activity, search: ActivitySearch): boolean {
  const {area, maxDistanceKm, maxDurationMin} = search;
  return (
    activity.distanceKm <= (maxDistanceKm ?? Infinity) &&
    activity.durationMin <= (maxDurationMin ?? Infinity) &&
    (area.kind !== 'circle' || getDistanceKm(area.centre, getAreaCentre(activity)) <= area.radiusKm)
  );
}
