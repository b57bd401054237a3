import {splitWords} from '@sillage/domain/addresses/splitWords';
import {getDistanceKm, KM_PER_LATITUDE_DEGREE, type Point} from '@sillage/domain/geo/point';
import {groupBy, median, minBy, round} from 'es-toolkit';

/** Equal for two spellings of a name. Sources disagree on the leading article. */
export function getNameKey(name: string): string {
  return splitWords(name)
    .join(' ')
    .replace(/^(le|la|les|l) /, '');
}

/** Finds items by name, ignoring spaces too: "Loc-Maria" is "Locmaria". */
export function createNamesakeLister<Item>(
  items: Item[],
  getName: (item: Item) => string,
): (name: string) => Item[] {
  const getCompactKey = (name: string) => getNameKey(name).replaceAll(' ', '');
  const itemsByKey = groupIntoMap(items, (item) => getCompactKey(getName(item)));
  return (name) => itemsByKey.get(getCompactKey(name)) ?? [];
}

export function getMedianPoint(points: Point[]): Point {
  return {lat: median(points.map(({lat}) => lat)), lon: median(points.map(({lon}) => lon))};
}

/** Indexes `candidates` by grid cell, and lists those within `maxDistanceKm` of an origin. */
export function createNearbyLister<Candidate extends Point>(
  candidates: Candidate[],
  maxDistanceKm: number,
): (origin: Point) => Candidate[] {
  // In France, a degree of longitude is never shorter than half a degree of latitude.
  const cellDegrees = (2 * maxDistanceKm) / KM_PER_LATITUDE_DEGREE;
  const getCellKey = ({lat, lon}: Point, rowOffset = 0, columnOffset = 0) =>
    `${Math.floor(lat / cellDegrees) + rowOffset} ${Math.floor(lon / cellDegrees) + columnOffset}`;
  const cells = groupIntoMap(candidates, (candidate) => getCellKey(candidate));
  const offsets = [-1, 0, 1];

  return (origin) =>
    offsets
      .flatMap((row) =>
        offsets.flatMap((column) => cells.get(getCellKey(origin, row, column)) ?? []),
      )
      .filter((candidate) => getDistanceKm(origin, candidate) <= maxDistanceKm);
}

export function findNearest<Candidate extends Point>(
  candidates: Candidate[],
  origin: Point,
  maxDistanceKm: number,
): Candidate | undefined {
  const nearest = minBy(candidates, (candidate) => getDistanceKm(origin, candidate));
  return nearest && getDistanceKm(origin, nearest) <= maxDistanceKm ? nearest : undefined;
}

/** Four decimals are about 10 m. */
export function toCoordinates({lat, lon}: Point): [lat: number, lon: number] {
  return [round(lat, 4), round(lon, 4)];
}

export function groupIntoMap<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  return new Map(Object.entries(groupBy(items, getKey)));
}
