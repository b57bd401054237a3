import {getDistanceKm} from './point';

const PARIS = {lat: 48.8566, lon: 2.3522};

test.each([
  ['itself', PARIS, 0],
  ['Lyon', {lat: 45.764, lon: 4.8357}, 391],
  ['London', {lat: 51.5074, lon: -0.1278}, 344],
])('measures the great-circle distance from Paris to %s', (_name, point, expectedKm) => {
  expect(getDistanceKm(PARIS, point)).toBeCloseTo(expectedKm, 0);
});
