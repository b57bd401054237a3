import type {Feature} from 'geojson';

import {toLngLat} from './geometry';
import {MAX_ZOOM} from './mapConstants';
import type {MapPin} from './MapView';
import {type MapPress, resolvePress} from './resolvePress';

const LAKE = {lat: 45.9, lon: 6.13};
const FOREST = {lat: 45.88, lon: 6.12};
const PINS: MapPin[] = [
  {id: 'lake1', point: LAKE, sport: 'running'},
  {id: 'forest', point: FOREST, sport: 'trail'},
  {id: 'lake2', point: LAKE, sport: 'walking'},
  {id: 'lake3', point: LAKE, sport: 'cycling'},
];

function createFeature(properties: Feature['properties'], point = LAKE): Feature {
  return {type: 'Feature', properties, geometry: {type: 'Point', coordinates: toLngLat(point)}};
}

function createPress(features: Feature[], {point = LAKE, expansionZoom = 10} = {}): MapPress {
  const leaves = ['lake3', 'lake1', 'lake2'].map((pinId) => createFeature({pinId}));
  return {
    point,
    features,
    clusterSource: {
      getClusterExpansionZoom: async () => expansionZoom,
      getClusterLeaves: async (_clusterId, limit) => leaves.slice(0, limit),
    },
  };
}

const CLUSTER = createFeature({cluster_id: 7, point_count: 3});

test('resolves a press on no marker to the background', async () => {
  expect(await resolvePress(createPress([]), PINS)).toEqual({kind: 'background'});
});

test('resolves a press on a bubble to its id', async () => {
  const press = createPress([createFeature({bubbleId: '84', count: 12})]);

  expect(await resolvePress(press, [])).toEqual({kind: 'bubble', bubbleId: '84'});
});

test('chooses the marker nearest to the press', async () => {
  const features = [createFeature({pinId: 'lake1'}), createFeature({pinId: 'forest'}, FOREST)];

  const result = await resolvePress(createPress(features, {point: FOREST}), PINS);

  expect(result).toEqual({kind: 'pins', pinIds: ['forest']});
});

test('zooms in on a cluster that splits below MAX_ZOOM', async () => {
  const result = await resolvePress(createPress([CLUSTER], {expansionZoom: 10}), PINS);

  expect(result).toEqual({kind: 'zoom', viewport: {centre: LAKE, zoom: 10.8}});
});

test('stops at MAX_ZOOM for a cluster that splits there', async () => {
  const result = await resolvePress(createPress([CLUSTER], {expansionZoom: MAX_ZOOM}), PINS);

  expect(result).toMatchObject({viewport: {zoom: MAX_ZOOM}});
});

test('lists the pins of a cluster that never splits, in the order of pins', async () => {
  const result = await resolvePress(createPress([CLUSTER], {expansionZoom: MAX_ZOOM + 1}), PINS);

  expect(result).toEqual({kind: 'pins', pinIds: ['lake1', 'lake2', 'lake3']});
});

test('lists the whole stack when its selected pin is pressed', async () => {
  const result = await resolvePress(createPress([createFeature({pinId: 'lake2'})]), PINS);

  expect(result).toEqual({kind: 'pins', pinIds: ['lake1', 'lake2', 'lake3']});
});

test('resolves a drawn pin that is no longer in pins to the background', async () => {
  const result = await resolvePress(createPress([createFeature({pinId: 'cancelled'})]), PINS);

  expect(result).toEqual({kind: 'background'});
});
