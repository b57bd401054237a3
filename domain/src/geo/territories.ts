import type {Point} from './point';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface Territory {
  timeZone: string;
  bounds: Bounds;
}

export const MAINLAND: Territory = {
  timeZone: 'Europe/Paris',
  bounds: {west: -5.3, south: 41.3, east: 9.7, north: 51.2},
};

export const TERRITORIES: Territory[] = [
  MAINLAND,
  {timeZone: 'America/Guadeloupe', bounds: {west: -61.9, south: 15.8, east: -60.9, north: 16.6}},
  {timeZone: 'America/Martinique', bounds: {west: -61.3, south: 14.3, east: -60.7, north: 15}},
  {timeZone: 'America/Cayenne', bounds: {west: -54.7, south: 2, east: -51.5, north: 5.9}},
  {timeZone: 'Indian/Reunion', bounds: {west: 55.1, south: -21.5, east: 55.9, north: -20.8}},
  {timeZone: 'Indian/Mayotte', bounds: {west: 44.9, south: -13.1, east: 45.4, north: -12.5}},
];

/** The part of France whose bounding box holds `point`, or null outside the coverage. */
export function findTerritory({lat, lon}: Point): Territory | null {
  const territory = TERRITORIES.find(
    ({bounds}) =>
      lat >= bounds.south && lat <= bounds.north && lon >= bounds.west && lon <= bounds.east,
  );
  return territory ?? null;
}

/** The mainland's zone stands in for a missing point, and for one outside the coverage. */
export function getTimeZone(point: Point | null): string {
  return ((point && findTerritory(point)) ?? MAINLAND).timeZone;
}
