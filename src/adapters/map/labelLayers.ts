import type {LayerSpecification, SymbolLayerSpecification} from '@maplibre/maplibre-react-native';

import type {FontStack} from './mapConstants';
import type {MapPalette} from './mapPalette';
import {selectTileLayer} from './terrainLayers';

const TOWN_POPULATION = 15_000;
const LARGE_TOWN_POPULATION = 100_000;
const CITY_POPULATION = 200_000;

type SymbolLayout = SymbolLayerSpecification['layout'];

function createLabelLayout(fontStack: FontStack): SymbolLayout {
  return {
    'text-field': ['get', 'name'],
    'text-font': [fontStack],
    'text-max-width': 7,
    'text-padding': 8,
  };
}

function createPlaceLayout(fontStack: FontStack): SymbolLayout {
  return {
    ...createLabelLayout(fontStack),
    'symbol-sort-key': ['-', 0, ['get', 'population']],
  };
}

/** In rising priority: when labels collide, the later layer wins, and overlays win over all. */
export function createLabelLayers(palette: MapPalette): LayerSpecification[] {
  const halo = {'text-halo-color': palette.labelHalo, 'text-halo-width': 1.2};
  return [
    {
      id: 'stationDots',
      type: 'circle',
      ...selectTileLayer('stations'),
      minzoom: 11.5,
      paint: {
        'circle-radius': 3,
        'circle-color': palette.station,
        'circle-stroke-color': palette.labelHalo,
        'circle-stroke-width': 1.2,
      },
    },
    {
      id: 'neighbourhoods',
      type: 'symbol',
      ...selectTileLayer('neighbourhoods'),
      minzoom: 10.5,
      layout: {...createPlaceLayout('PlusJakartaSans-Medium'), 'text-size': 11},
      paint: {...halo, 'text-color': palette.minorLabel},
    },
    {
      id: 'stations',
      type: 'symbol',
      ...selectTileLayer('stations'),
      minzoom: 11.5,
      layout: {
        ...createLabelLayout('PlusJakartaSans-Medium'),
        'text-size': 10.5,
        'text-padding': 2,
        'text-anchor': 'top',
        'text-offset': [0, 0.5],
      },
      paint: {...halo, 'text-color': palette.station},
    },
    {
      id: 'villages',
      type: 'symbol',
      ...selectTileLayer('places'),
      filter: ['any', ['<', ['get', 'population'], TOWN_POPULATION], ['==', ['get', 'abroad'], 1]],
      layout: {
        ...createPlaceLayout('PlusJakartaSans-Medium'),
        'text-size': ['interpolate', ['linear'], ['zoom'], 4, 10.5, 10, 11.5, 13, 14],
      },
      paint: {...halo, 'text-color': palette.minorLabel},
    },
    {
      id: 'towns',
      type: 'symbol',
      ...selectTileLayer('places'),
      filter: [
        'all',
        ['>=', ['get', 'population'], TOWN_POPULATION],
        ['<', ['get', 'population'], CITY_POPULATION],
        ['==', ['get', 'abroad'], 0],
      ],
      layout: {
        ...createPlaceLayout('PlusJakartaSans-Bold'),
        'text-padding': 4,
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          4,
          11,
          12,
          ['step', ['get', 'population'], 13, LARGE_TOWN_POPULATION, 18],
        ],
        'text-variable-anchor': ['center', 'bottom', 'top'],
        'text-radial-offset': ['interpolate', ['linear'], ['zoom'], 7, 0.2, 9, 1.6],
      },
      paint: {...halo, 'text-color': palette.label},
    },
    {
      id: 'cities',
      type: 'symbol',
      ...selectTileLayer('places'),
      filter: ['all', ['>=', ['get', 'population'], CITY_POPULATION], ['==', ['get', 'abroad'], 0]],
      layout: {
        ...createPlaceLayout('PlusJakartaSans-Bold'),
        'text-padding': 1,
        'text-size': ['interpolate', ['linear'], ['zoom'], 4, 11, 7, 15, 12, 19],
        // A city's name tries each side of a marker before it is hidden.
        'text-variable-anchor': [
          'center',
          'bottom',
          'top',
          'right',
          'left',
          'top-right',
          'bottom-right',
          'top-left',
          'bottom-left',
        ],
        'text-radial-offset': 1.3,
      },
      paint: {...halo, 'text-color': palette.label},
    },
  ];
}
