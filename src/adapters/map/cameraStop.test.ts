import {MAINLAND} from '@sillage/domain/geo/territories';

import {createCameraStop, getPanBounds} from './cameraStop';
import {getCircleBounds} from './geometry';
import {MAX_ZOOM} from './mapConstants';

const ANNECY = {lat: 45.9, lon: 6.13};

test('orders bounds as west, south, east, north', () => {
  const stop = createCameraStop({bounds: {north: 4, east: 3, south: 2, west: 1}});

  expect(stop).toMatchObject({bounds: [1, 2, 3, 4]});
});

test('caps the zoom at MAX_ZOOM', () => {
  expect(createCameraStop({centre: ANNECY, zoom: 18})).toMatchObject({zoom: MAX_ZOOM});
});

test('defaults the missing padding edges to 0', () => {
  const stop = createCameraStop({centre: ANNECY, zoom: 10}, {top: 120});

  expect(stop.padding).toEqual({top: 120, right: 0, bottom: 0, left: 0});
});

test('limits panning to the overseas territory that the camera frames', () => {
  const bounds = getCircleBounds({lat: -21.13, lon: 55.53}, 50);

  expect(getPanBounds({bounds})).toMatchObject({west: 55.1, east: 55.9});
});

test('limits panning to the mainland when the camera is outside France', () => {
  expect(getPanBounds({centre: {lat: 40.7, lon: -74}, zoom: 10})).toEqual(MAINLAND.bounds);
});
