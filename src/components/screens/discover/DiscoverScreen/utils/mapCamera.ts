import {findCoveringRadius, type SearchArea} from '@sillage/domain/discover/searchArea';
import type {RadiusKm} from '@sillage/domain/geo/areaKeys';
import {KM_PER_LATITUDE_DEGREE, toRadians} from '@sillage/domain/geo/point';
import {type Bounds, MAINLAND} from '@sillage/domain/geo/territories';
import {getCircleBounds} from '@/adapters/map/geometry';
import type {MapViewport} from '@/adapters/map/MapView';

const WORLD_WIDTH_AT_ZOOM_0 = 512;
const MAX_RADIUS_KM = 50;

/** A framed circle leaves a margin, so a pan without a zoom must keep its radius. */
const COVERED_WIDTH_RATIO = 0.75;

export function getAreaBounds(area: SearchArea): Bounds {
  switch (area.kind) {
    case 'circle':
      return getCircleBounds(area.centre, area.radiusKm);
    case 'region':
      return area.region.bounds;
    case 'france':
      return MAINLAND.bounds;
  }
}

/** The radius that best fits a map whose shorter visible side is `sideLength` points. */
export function getViewportRadius({centre, zoom}: MapViewport, sideLength: number): RadiusKm {
  const degrees = (360 * sideLength) / (WORLD_WIDTH_AT_ZOOM_0 * 2 ** zoom);
  const widthKm = degrees * KM_PER_LATITUDE_DEGREE * Math.cos(toRadians(centre.lat));
  return findCoveringRadius((widthKm * COVERED_WIDTH_RATIO) / 2) ?? MAX_RADIUS_KM;
}
