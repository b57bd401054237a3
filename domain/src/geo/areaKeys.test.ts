import {pointArbitrary} from '@tests/support/pointArbitrary';
import {intersection} from 'es-toolkit';
import fc from 'fast-check';

import {getAreaKeys, getCircleAreaKeys, RADII_KM} from './areaKeys';
import {KM_PER_LATITUDE_DEGREE, type Point, toRadians} from './point';

const PARAMETERS = {seed: 1, numRuns: 3000};

/** The end of a great-circle arc that starts at `origin`. */
function getDestination(origin: Point, distanceKm: number, bearingDegrees: number): Point {
  const arc = toRadians(distanceKm / KM_PER_LATITUDE_DEGREE);
  const bearing = toRadians(bearingDegrees);
  const originLat = toRadians(origin.lat);
  const lat = Math.asin(
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing),
  );
  const lonOffset = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * Math.sin(lat),
  );
  return {lat: (lat * 180) / Math.PI, lon: origin.lon + (lonOffset * 180) / Math.PI};
}

test('a document has the key of France, of its region, and of one cell per radius', () => {
  expect(getAreaKeys({lat: 45.9, lon: 6.13}, '84')).toEqual([
    'france',
    'region:84',
    ...RADII_KM.map((radiusKm) => expect.stringMatching(`^${radiusKm}:`)),
  ]);
});

describe.each(RADII_KM)('a circle of %i km', (radiusKm) => {
  test('has at most 16 keys', () => {
    fc.assert(
      fc.property(pointArbitrary, (centre) => {
        expect(getCircleAreaKeys(centre, radiusKm).length).toBeLessThanOrEqual(16);
      }),
      PARAMETERS,
    );
  });

  test('shares one key with every point inside it or on its edge', () => {
    const percentArbitrary = fc.oneof(fc.constant(100), fc.integer({min: 0, max: 100}));
    const bearingArbitrary = fc.integer({min: 0, max: 359});

    fc.assert(
      fc.property(
        pointArbitrary,
        percentArbitrary,
        bearingArbitrary,
        (centre, percent, bearing) => {
          const point = getDestination(centre, (radiusKm * percent) / 100, bearing);

          expect(
            intersection(getCircleAreaKeys(centre, radiusKm), getAreaKeys(point, '84')),
          ).toHaveLength(1);
        },
      ),
      PARAMETERS,
    );
  });
});
