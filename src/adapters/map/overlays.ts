import type {LayerSpecification, SymbolLayerSpecification} from '@maplibre/maplibre-react-native';

import {COLORS, type Colors, type ColorScheme} from '@/theme/colors';

import {type FontStack, MARKER_PIXEL_RATIO, MAX_ZOOM} from './mapConstants';
import {MAP_PALETTES, type MapPalette} from './mapPalette';
import type {OverlayId} from './overlayData';

const COUNT_FONT: FontStack = 'PlusJakartaSans-Bold';
const MARKER_SCALE = 1 / MARKER_PIXEL_RATIO;
const SELECTED_PIN_SCALE = 1.35;

/** Clustering stays on at the closest zoom, where it turns stacked pins into one marker. */
const PIN_CLUSTERING = {cluster: true, clusterRadius: 32, clusterMaxZoom: MAX_ZOOM};

/** A GeoJSON source and the layers that draw it. */
interface Overlay {
  id: OverlayId;
  isPressable: boolean;
  clustering?: typeof PIN_CLUSTERING;
  layers: LayerSpecification[];
}

function createCircleLayers(colors: Colors): LayerSpecification[] {
  return [
    {
      id: 'circleFill',
      type: 'fill',
      source: 'circle',
      paint: {
        'fill-color': colors.primary,
        'fill-opacity': ['match', ['get', 'kind'], 'meetingArea', 0.18, 0.04],
      },
    },
    {
      id: 'meetingAreaOutline',
      type: 'line',
      source: 'circle',
      filter: ['==', ['get', 'kind'], 'meetingArea'],
      paint: {'line-color': colors.primary, 'line-width': 2},
    },
    {
      id: 'searchRadiusOutline',
      type: 'line',
      source: 'circle',
      filter: ['==', ['get', 'kind'], 'searchRadius'],
      paint: {
        'line-color': colors.primary,
        'line-width': 1.5,
        'line-opacity': 0.6,
        'line-dasharray': [3, 2.5],
      },
    },
  ];
}

function createPositionLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {
      id: 'positionHalo',
      type: 'circle',
      source: 'position',
      paint: {'circle-radius': 16, 'circle-color': palette.position, 'circle-opacity': 0.18},
    },
    {
      id: 'positionDot',
      type: 'circle',
      source: 'position',
      paint: {
        'circle-radius': 6,
        'circle-color': palette.position,
        'circle-stroke-color': palette.markerOutline,
        'circle-stroke-width': 2.5,
      },
    },
  ];
}

// Markers are symbols, not circles, because only symbols displace the base map's labels.
function createPinLayer(source: OverlayId, scale: number): SymbolLayerSpecification {
  return {
    id: `${source}Icons`,
    type: 'symbol',
    source,
    filter: ['has', 'pinId'],
    layout: {
      'icon-image': ['get', 'marker'],
      'icon-size': MARKER_SCALE * scale,
      'icon-allow-overlap': true,
      'icon-padding': 0,
    },
  };
}

function createCountLayer(
  source: OverlayId,
  countProperty: string,
  colors: Colors,
): SymbolLayerSpecification {
  return {
    id: `${source}Counts`,
    type: 'symbol',
    source,
    filter: ['has', countProperty],
    layout: {
      'icon-image': 'count',
      'icon-size': [
        'step',
        ['get', countProperty],
        MARKER_SCALE * 0.8,
        10,
        MARKER_SCALE * 0.88,
        100,
        MARKER_SCALE,
        1000,
        MARKER_SCALE * 1.2,
      ],
      'icon-allow-overlap': true,
      'icon-padding': 0,
      'text-field': ['to-string', ['get', countProperty]],
      'text-font': [COUNT_FONT],
      'text-size': 14,
      'text-allow-overlap': true,
    },
    paint: {'text-color': colors.onPrimary},
  };
}

/** From bottom to top. */
export function createOverlays(colorScheme: ColorScheme): Overlay[] {
  const colors = COLORS[colorScheme];
  return [
    {id: 'circle', isPressable: false, layers: createCircleLayers(colors)},
    {id: 'position', isPressable: false, layers: createPositionLayers(MAP_PALETTES[colorScheme])},
    {id: 'bubbles', isPressable: true, layers: [createCountLayer('bubbles', 'count', colors)]},
    {
      id: 'pins',
      isPressable: true,
      clustering: PIN_CLUSTERING,
      layers: [createPinLayer('pins', 1), createCountLayer('pins', 'point_count', colors)],
    },
    {
      id: 'selectedPin',
      isPressable: true,
      layers: [createPinLayer('selectedPin', SELECTED_PIN_SCALE)],
    },
  ];
}
