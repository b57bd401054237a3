import {splitWords} from '@sillage/domain/addresses/splitWords';
import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {groupBy, median, minBy, round} from 'es-toolkit';

/** Equal for two spellings of a name. Sources disagree on the leading article. */
export function getNameKey(name: string): string {
  return splitWords(name)
    .join(' ')
    .replace(/^(le|la|les|l) /, '');
}

export function getMedianPoint(points: Point[]): Point {
  return {lat: median(points.map(({lat}) => lat)), lon: median(points.map(({lon}) => lon))};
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
