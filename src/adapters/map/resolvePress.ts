import {getDistanceKm, type Point} from '@sillage/domain/geo/point';
import {isEqual, minBy} from 'es-toolkit';
import type {Feature} from 'geojson';

import {MAX_ZOOM} from './mapConstants';
import type {MapPin, MapViewport} from './MapView';

/** Zooming just to the expansion level would leave the cluster's parts touching. */
const EXTRA_EXPANSION_ZOOM = 0.8;

interface ClusterSource {
  getClusterExpansionZoom(clusterId: number): Promise<number>;
  getClusterLeaves(clusterId: number, limit: number, offset: number): Promise<Feature[]>;
}

export interface MapPress {
  point: Point;
  /** The overlay features under the finger. */
  features: Feature[];
  clusterSource: ClusterSource;
}

type PressResult =
  | {kind: 'background'}
  | {kind: 'bubble'; bubbleId: string}
  | {kind: 'pins'; pinIds: string[]}
  | {kind: 'zoom'; viewport: MapViewport};

interface Marker {
  point: Point;
  properties: NonNullable<Feature['properties']>;
}

function toMarkers({geometry, properties}: Feature): Marker[] {
  if (geometry.type !== 'Point' || !properties) {
    return [];
  }
  const [lon = 0, lat = 0] = geometry.coordinates;
  return [{point: {lat, lon}, properties}];
}

/** Adds the pins at the same points, since the selected pin is drawn apart from its stack. */
function selectStackedPins(pinIds: string[], pins: MapPin[]): PressResult {
  const points = pins.filter((pin) => pinIds.includes(pin.id)).map((pin) => pin.point);
  const stackedPins = pins.filter((pin) => points.some((point) => isEqual(point, pin.point)));
  return stackedPins.length > 0
    ? {kind: 'pins', pinIds: stackedPins.map((pin) => pin.id)}
    : {kind: 'background'};
}

async function resolveClusterPress(
  {point, properties}: Marker,
  source: ClusterSource,
  pins: MapPin[],
): Promise<PressResult> {
  const expansionZoom = await source.getClusterExpansionZoom(properties.cluster_id);
  if (expansionZoom <= MAX_ZOOM) {
    const zoom = Math.min(expansionZoom + EXTRA_EXPANSION_ZOOM, MAX_ZOOM);
    return {kind: 'zoom', viewport: {centre: point, zoom}};
  }
  const leaves = await source.getClusterLeaves(properties.cluster_id, properties.point_count, 0);
  return selectStackedPins(
    leaves.map((leaf) => leaf.properties?.pinId),
    pins,
  );
}

export async function resolvePress(press: MapPress, pins: MapPin[]): Promise<PressResult> {
  const marker = minBy(press.features.flatMap(toMarkers), ({point}) =>
    getDistanceKm(point, press.point),
  );
  if (!marker) {
    return {kind: 'background'};
  }
  if ('bubbleId' in marker.properties) {
    return {kind: 'bubble', bubbleId: marker.properties.bubbleId};
  }
  if ('cluster_id' in marker.properties) {
    return resolveClusterPress(marker, press.clusterSource, pins);
  }
  return selectStackedPins([marker.properties.pinId], pins);
}
