import type {Point} from '@sillage/domain/geo/point';
import {TERRITORIES} from '@sillage/domain/geo/territories';
import fc from 'fast-check';

const STEPS_PER_DEGREE = 100_000;

/** Integers, because `fc.double` concentrates its values near zero. */
function createDegreeArbitrary(min: number, max: number) {
  return fc
    .integer({min: Math.ceil(min * STEPS_PER_DEGREE), max: Math.floor(max * STEPS_PER_DEGREE)})
    .map((stepCount) => stepCount / STEPS_PER_DEGREE);
}

/** A point in the mainland or an overseas department. */
export const pointArbitrary: fc.Arbitrary<Point> = fc.oneof(
  ...TERRITORIES.map(({bounds}) =>
    fc.record({
      lat: createDegreeArbitrary(bounds.south, bounds.north),
      lon: createDegreeArbitrary(bounds.west, bounds.east),
    }),
  ),
);
