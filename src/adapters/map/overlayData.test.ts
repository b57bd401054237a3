import type {MapPin} from './MapView';
import {createOverlayData} from './overlayData';

function createPin(overrides: Partial<MapPin> = {}): MapPin {
  return {id: 'a', point: {lat: 45.9, lon: 6.13}, sport: 'trail', ...overrides};
}

test('writes coordinates with the longitude first', () => {
  const {pins} = createOverlayData({pins: [createPin()]});

  expect(pins.features[0]?.geometry).toEqual({type: 'Point', coordinates: [6.13, 45.9]});
});

test.each([
  ['trail', 'trail'],
  ['Kayak', 'other'],
  ['count', 'other'],
])('draws the sport %s with the %s marker', (sport, expectedMarker) => {
  const {pins} = createOverlayData({pins: [createPin({sport})]});

  expect(pins.features[0]?.properties?.marker).toBe(expectedMarker);
});

test('moves the selected pin out of the clustered source', () => {
  const data = createOverlayData({
    pins: [createPin({id: 'a'}), createPin({id: 'b'})],
    selectedPinId: 'b',
  });

  expect(data.pins.features).toMatchObject([{properties: {pinId: 'a'}}]);
  expect(data.selectedPin.features).toMatchObject([{properties: {pinId: 'b'}}]);
});

test('gives every source an empty collection when there is nothing to draw', () => {
  const collections = Object.values(createOverlayData({}));

  expect(collections.flatMap((collection) => collection.features)).toEqual([]);
});
