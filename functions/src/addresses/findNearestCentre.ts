import {type Point, toRadians} from '@sillage/domain/geo/point';
import {minBy} from 'es-toolkit';

/** A city extends further from its centre than a village: 10 times the people, 1.4 times as far. */
const POPULATION_EXPONENT = 0.15;
const MIN_POPULATION = 1000;

/** The settlement that most likely contains `point`, by distance weighted with population. */
export function findNearestCentre<Centre extends Point & {population: number}>(
  centres: Centre[],
  point: Point,
): Centre | undefined {
  const longitudeScale = Math.cos(toRadians(point.lat));
  return minBy(centres, ({lat, lon, population}) => {
    const distance = Math.hypot(lat - point.lat, (lon - point.lon) * longitudeScale);
    return distance / Math.max(population, MIN_POPULATION) ** POPULATION_EXPONENT;
  });
}
