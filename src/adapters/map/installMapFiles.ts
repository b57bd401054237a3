import {Asset} from 'expo-asset';
import {Directory, File, Paths} from 'expo-file-system';

import tilesAsset from '@assets/map/france.pmtiles';

import {GLYPH_ASSETS} from './glyphAssets';
import type {MapResourceUrls} from './mapStyle';

async function getAssetFile(assetId: number): Promise<File> {
  const asset = await Asset.fromModule(assetId).downloadAsync();
  if (!asset.localUri) {
    throw new Error(`Asset ${asset.name}.${asset.type} has no localUri after downloadAsync`);
  }
  return new File(asset.localUri);
}

/**
 * Gives MapLibre Native plain files. It cannot read byte ranges from an Android asset, and Android
 * renames assets, whereas the glyph URL needs `{fontstack}/{range}.pbf`.
 */
export async function installMapFiles(): Promise<MapResourceUrls> {
  const glyphDirectory = new Directory(Paths.cache, 'map-glyphs');
  for (const [fontStack, assetsByRange] of Object.entries(GLYPH_ASSETS)) {
    const fontDirectory = new Directory(glyphDirectory, fontStack);
    fontDirectory.create({intermediates: true, idempotent: true});
    for (const [range, assetId] of Object.entries(assetsByRange)) {
      const source = await getAssetFile(assetId);
      await source.copy(new File(fontDirectory, `${range}.pbf`), {overwrite: true});
    }
  }
  const tiles = await getAssetFile(tilesAsset);
  return {
    tiles: `pmtiles://${tiles.uri}`,
    // Directory.uri ends with a slash.
    glyphs: `${glyphDirectory.uri}{fontstack}/{range}.pbf`,
  };
}
