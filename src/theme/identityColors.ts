import {pickByHash} from '@/utils/pickByHash';
import type {ColorToken} from './colors';
import {LANDSCAPE_PALETTES, type LandscapePalette} from './landscapePalettes';

export function getAvatarColor(name: string): ColorToken {
  return pickByHash(['skate', 'walk', 'bike', 'run', 'mountainBike', 'trail'], name);
}

export function getCoverPalette(groupId: string): LandscapePalette {
  const {forest, lake, canyon, heather} = LANDSCAPE_PALETTES;
  return pickByHash([forest, lake, canyon, heather], groupId);
}
