import {getDistanceKm} from '@sillage/domain/geo/point';

import {getCircleBounds, getCircleRing} from './geometry';

const ANNECY = {lat: 45.9, lon: 6.13};

test.each([
  ['Dunkerque', {lat: 51.03, lon: 2.38}],
  ['Saint-Denis de La Réunion', {lat: -20.88, lon: 55.45}],
])('keeps a 50 km ring around %s within 0.5 percent of its radius', (_name, centre) => {
  const errorsKm = getCircleRing(centre, 50).map((point) =>
    Math.abs(getDistanceKm(centre, point) - 50),
  );

  expect(Math.max(...errorsKm)).toBeLessThan(0.25);
});

test('closes the ring on its first point', () => {
  const ring = getCircleRing(ANNECY, 0.5);

  expect(ring.at(-1)).toEqual(ring[0]);
});

test('puts the edges of the bounds one radius from the centre', () => {
  const {north, west} = getCircleBounds(ANNECY, 10);

  expect(getDistanceKm(ANNECY, {...ANNECY, lat: north})).toBeCloseTo(10);
  expect(getDistanceKm(ANNECY, {...ANNECY, lon: west})).toBeCloseTo(10);
});
