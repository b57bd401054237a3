import {
  FRANCE_AREA_KEY,
  getCircleAreaKeys,
  getRegionAreaKey,
  RADII_KM,
  type RadiusKm,
} from '../geo/areaKeys';
import {getDistanceKm, type Point} from '../geo/point';
import type {Region} from '../geo/regions';
import {getTimeZone, MAINLAND} from '../geo/territories';

export type SearchArea =
  | {kind: 'circle'; centre: Point; radiusKm: RadiusKm}
  | {kind: 'region'; region: Region}
  | {kind: 'france'};

/** Above the drift of a coarse fix, and a tenth of the smallest radius. */
const MIN_MOVE_KM = 0.5;

export function listAreaKeys(area: SearchArea): string[] {
  switch (area.kind) {
    case 'circle':
      return getCircleAreaKeys(area.centre, area.radiusKm);
    case 'region':
      return [getRegionAreaKey(area.region.code)];
    case 'france':
      return [FRANCE_AREA_KEY];
  }
}

/** The zone in which the area's days begin and end. */
export function getAreaTimeZone(area: SearchArea): string {
  if (area.kind === 'france') {
    return MAINLAND.timeZone;
  }
  return getTimeZone(area.kind === 'circle' ? area.centre : area.region.centre);
}

/** The smallest radius that reaches `distanceKm`, or null when none does. */
export function findCoveringRadius(distanceKm: number): RadiusKm | null {
  return RADII_KM.find((radiusKm) => radiusKm >= distanceKm) ?? null;
}

export function hasMoved(centre: Point | null, position: Point): boolean {
  return centre === null || getDistanceKm(centre, position) >= MIN_MOVE_KM;
}
