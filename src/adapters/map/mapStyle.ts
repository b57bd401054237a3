import type {StyleSpecification} from '@maplibre/maplibre-react-native';

import type {ColorScheme} from '@/theme/colors';

import {createLabelLayers} from './labelLayers';
import {MAP_PALETTES} from './mapPalette';
import {createTerrainLayers, TILE_SOURCE_ID} from './terrainLayers';

export interface MapResourceUrls {
  tiles: string;
  /** Contains the `{fontstack}` and `{range}` placeholders. */
  glyphs: string;
}

export function createMapStyle(
  colorScheme: ColorScheme,
  urls: MapResourceUrls,
): StyleSpecification {
  const palette = MAP_PALETTES[colorScheme];
  return {
    version: 8,
    glyphs: urls.glyphs,
    sources: {[TILE_SOURCE_ID]: {type: 'vector', url: urls.tiles}},
    layers: [...createTerrainLayers(palette), ...createLabelLayers(palette)],
  };
}
