import type {Point} from '@sillage/domain/geo/point';
import {isSportId} from '@sillage/domain/sports/sports';
import {partition} from 'es-toolkit';
import type {Feature, FeatureCollection} from 'geojson';

import {getCircleRing, toLngLat} from './geometry';
import type {MapCircle, MapPin, MapViewProps} from './MapView';

export type OverlayId = 'circle' | 'position' | 'bubbles' | 'pins' | 'selectedPin';
export type OverlayData = Record<OverlayId, FeatureCollection>;

type OverlayProps = Pick<
  MapViewProps,
  'pins' | 'selectedPinId' | 'bubbles' | 'circle' | 'memberPosition'
>;

function createCollection(features: Feature[]): FeatureCollection {
  return {type: 'FeatureCollection', features};
}

function createPointFeature(point: Point, properties: Feature['properties']): Feature {
  return {type: 'Feature', properties, geometry: {type: 'Point', coordinates: toLngLat(point)}};
}

function createPinFeature({id, point, sport}: MapPin): Feature {
  return createPointFeature(point, {pinId: id, marker: isSportId(sport) ? sport : 'other'});
}

function createCircleFeature({centre, radiusKm, kind}: MapCircle): Feature {
  const ring = getCircleRing(centre, radiusKm).map(toLngLat);
  return {type: 'Feature', properties: {kind}, geometry: {type: 'Polygon', coordinates: [ring]}};
}

export function createOverlayData(props: OverlayProps): OverlayData {
  const {pins = [], selectedPinId, bubbles = [], circle, memberPosition} = props;
  const [selectedPins, otherPins] = partition(pins, (pin) => pin.id === selectedPinId);
  return {
    circle: createCollection(circle ? [createCircleFeature(circle)] : []),
    position: createCollection(memberPosition ? [createPointFeature(memberPosition, {})] : []),
    bubbles: createCollection(
      bubbles.map(({id, point, count}) => createPointFeature(point, {bubbleId: id, count})),
    ),
    pins: createCollection(otherPins.map(createPinFeature)),
    selectedPin: createCollection(selectedPins.map(createPinFeature)),
  };
}
