import type {LayerSpecification} from '@maplibre/maplibre-react-native';

import type {MapPalette} from './mapPalette';

export const TILE_SOURCE_ID = 'tiles';

export function selectTileLayer(name: string): {source: string; 'source-layer': string} {
  return {source: TILE_SOURCE_ID, 'source-layer': name};
}

function createLandLayers(palette: MapPalette): LayerSpecification[] {
  return [
    {id: 'land', type: 'background', paint: {'background-color': palette.land}},
    {
      id: 'relief',
      type: 'fill',
      ...selectTileLayer('relief'),
      paint: {
        // `level` is the elevation source's grey value: 150 is about 500 m, and 196 is 2,100 m.
        'fill-color': [
          'interpolate',
          ['linear'],
          ['get', 'level'],
          121,
          palette.land,
          151,
          palette.hills,
          181,
          palette.mountains,
          211,
          palette.summits,
        ],
      },
    },
    {
      id: 'shade',
      type: 'fill',
      ...selectTileLayer('shade'),
      maxzoom: 9,
      paint: {
        'fill-color': palette.shade,
        'fill-antialias': false,
        'fill-opacity': [
          'interpolate',
          ['linear'],
          ['zoom'],
          7,
          ['interpolate', ['linear'], ['get', 'level'], 0, 0.2, 135, 0.14, 172, 0],
          9,
          0,
        ],
      },
    },
    {
      id: 'urban',
      type: 'fill',
      ...selectTileLayer('urban'),
      paint: {
        'fill-color': palette.urban,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 8, 0.8, 12, 0.45],
      },
    },
    {
      id: 'foreign',
      type: 'fill',
      ...selectTileLayer('foreign'),
      paint: {
        'fill-color': palette.foreignLand,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 5.2, 1, 6, 0],
      },
    },
  ];
}

function createLineLayers(palette: MapPalette): LayerSpecification[] {
  const roundLine = {'line-cap': 'round', 'line-join': 'round'} as const;
  return [
    {
      id: 'rivers',
      type: 'line',
      ...selectTileLayer('rivers'),
      layout: roundLine,
      paint: {
        'line-color': palette.river,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 5, 0.5, 9, 1.6, 13, 7],
      },
    },
    {
      id: 'railways',
      type: 'line',
      ...selectTileLayer('railways'),
      paint: {'line-color': palette.railway, 'line-width': 0.8, 'line-dasharray': [5, 3]},
    },
    {
      id: 'roadCasings',
      type: 'line',
      ...selectTileLayer('roads'),
      minzoom: 7,
      layout: roundLine,
      paint: {
        'line-color': palette.roadCasing,
        'line-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          7,
          ['+', 1.4, ['get', 'major']],
          13,
          ['+', 4.5, ['*', 2, ['get', 'major']]],
        ],
      },
    },
    {
      id: 'roads',
      type: 'line',
      ...selectTileLayer('roads'),
      layout: roundLine,
      paint: {
        'line-color': palette.road,
        'line-width': [
          'interpolate',
          ['linear'],
          ['zoom'],
          6,
          ['+', 0.4, ['get', 'major']],
          13,
          ['+', 3, ['*', 2, ['get', 'major']]],
        ],
      },
    },
    {
      id: 'regions',
      type: 'line',
      ...selectTileLayer('regions'),
      maxzoom: 9,
      paint: {'line-color': palette.border, 'line-width': 0.7, 'line-opacity': 0.6},
    },
    {
      id: 'borders',
      type: 'line',
      ...selectTileLayer('borders'),
      layout: roundLine,
      paint: {
        'line-color': palette.border,
        'line-width': ['interpolate', ['linear'], ['zoom'], 4, 0.6, 10, 1.4],
      },
    },
  ];
}

/** Water comes last: its outlines are the finest, and it masks the coarser layers. */
export function createTerrainLayers(palette: MapPalette): LayerSpecification[] {
  return [
    ...createLandLayers(palette),
    ...createLineLayers(palette),
    {id: 'lakes', type: 'fill', ...selectTileLayer('lakes'), paint: {'fill-color': palette.water}},
    {id: 'sea', type: 'fill', ...selectTileLayer('sea'), paint: {'fill-color': palette.water}},
  ];
}
