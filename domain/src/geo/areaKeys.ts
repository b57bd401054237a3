import {clamp, range} from 'es-toolkit';

import {getDistanceKm, KM_PER_LATITUDE_DEGREE, type Point, toRadians} from './point';

export const RADII_KM = [5, 10, 25, 50] as const;
export type RadiusKm = (typeof RADII_KM)[number];

export const FRANCE_AREA_KEY = 'france';

// With these two values a circle touches at most 4 × 4 cells, below Firestore's 30 disjunctions.
const CELL_SIZE_PER_RADIUS = 0.7;
const NORTHERN_LIMIT_LATITUDE = 51.6;

/** Covers the error of treating a cell as a flat rectangle. */
const RADIUS_MARGIN = 1.01;

/** The degrees of latitude and longitude that `distanceKm` spans at the northern limit. */
function getSpan(distanceKm: number): Point {
  const lat = distanceKm / KM_PER_LATITUDE_DEGREE;
  return {lat, lon: lat / Math.cos(toRadians(NORTHERN_LIMIT_LATITUDE))};
}

function formatCellKey(radiusKm: RadiusKm, row: number, column: number): string {
  return `${radiusKm}:${row}:${column}`;
}

function listCellIndexes(centre: number, span: number, cellSize: number): number[] {
  return range(Math.floor((centre - span) / cellSize), Math.floor((centre + span) / cellSize) + 1);
}

export function getRegionAreaKey(regionCode: string): string {
  return `region:${regionCode}`;
}

/** The keys stored on a document: France, its region, and its grid cell at each radius. */
export function getAreaKeys(point: Point, regionCode: string): string[] {
  const cellKeys = RADII_KM.map((radiusKm) => {
    const cell = getSpan(radiusKm * CELL_SIZE_PER_RADIUS);
    return formatCellKey(
      radiusKm,
      Math.floor(point.lat / cell.lat),
      Math.floor(point.lon / cell.lon),
    );
  });
  return [FRANCE_AREA_KEY, getRegionAreaKey(regionCode), ...cellKeys];
}

/** The keys to query: every grid cell that the circle touches. */
export function getCircleAreaKeys(centre: Point, radiusKm: RadiusKm): string[] {
  const cell = getSpan(radiusKm * CELL_SIZE_PER_RADIUS);
  const searchRadiusKm = radiusKm * RADIUS_MARGIN;
  const span = getSpan(searchRadiusKm);

  function isCellInCircle(row: number, column: number): boolean {
    const nearestPoint = {
      lat: clamp(centre.lat, row * cell.lat, (row + 1) * cell.lat),
      lon: clamp(centre.lon, column * cell.lon, (column + 1) * cell.lon),
    };
    return getDistanceKm(centre, nearestPoint) <= searchRadiusKm;
  }

  return listCellIndexes(centre.lat, span.lat, cell.lat).flatMap((row) =>
    listCellIndexes(centre.lon, span.lon, cell.lon)
      .filter((column) => isCellInCircle(row, column))
      .map((column) => formatCellKey(radiusKm, row, column)),
  );
}
