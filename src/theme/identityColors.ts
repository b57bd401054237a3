import {pickByHash} from '@/utils/pickByHash';
import type {ColorToken} from './colors';
import {LANDSCAPE_PALETTES, type LandscapePalette} from './landscapePalettes';

export function getAvatarColor(name: string): ColorToken {
  return pickByHash(['skate', 'walk', 'bike', 'run', 'mountainBike', 'trail'], name);
}

export function getCoverPalette(groupId: string): LandscapePalette {
  const {canyon, dusk, forest, glacier, heather, lake, meadow} = LANDSCAPE_PALETTES;
  return pickByHash([glacier, heather, forest, meadow, dusk, canyon, lake], groupId);
}
