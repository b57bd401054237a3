import {ANNECY} from '@tests/support/documentFactories';
import {getViewportRadius} from './mapCamera';

test.each([
  [13, 5],
  [10, 10],
  [9, 25],
  [8, 50],
  [4, 50],
])('zoom %i on a 390-point map gives a radius of %i km', (zoom, expectedRadiusKm) => {
  expect(getViewportRadius({centre: ANNECY, zoom}, 390)).toBe(expectedRadiusKm);
});
