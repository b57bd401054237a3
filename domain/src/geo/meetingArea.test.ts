import {pointArbitrary} from '@tests/support/pointArbitrary';
import fc from 'fast-check';

import {getMeetingAreaCentre, MEETING_AREA_RADIUS_KM} from './meetingArea';
import {getDistanceKm} from './point';
import {findTerritory} from './territories';

const PARAMETERS = {seed: 1, numRuns: 2000};

test.each([
  {lat: 45.8976, lon: 6.1276},
  {lat: 45.9024, lon: 6.1324},
])('snaps %j to the centre of its grid cell', (meetingPoint) => {
  expect(getMeetingAreaCentre(meetingPoint)).toEqual({lat: 45.9, lon: 6.13});
});

test('the circle contains the meeting point', () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      expect(getDistanceKm(point, getMeetingAreaCentre(point))).toBeLessThan(
        MEETING_AREA_RADIUS_KM,
      );
    }),
    PARAMETERS,
  );
});

test("the centre is in the meeting point's territory", () => {
  fc.assert(
    fc.property(pointArbitrary, (point) => {
      expect(findTerritory(getMeetingAreaCentre(point))).toBe(findTerritory(point));
    }),
    PARAMETERS,
  );
});
