import {once} from 'es-toolkit';
import {Asset} from 'expo-asset';
import {addProtocol} from 'maplibre-gl';
import {FileSource, PMTiles, Protocol} from 'pmtiles';

import {GLYPH_ASSETS} from '@/adapters/map/glyphAssets';
import type {MapResourceUrls} from '@/adapters/map/mapStyle';
import {MARKER_ASSETS} from '@/adapters/map/markerAssets';
import type {ColorScheme} from '@/theme/colors';
import tilesAsset from '@assets/map/france.pmtiles';

const ARCHIVE_NAME = 'france.pmtiles';

export interface MapResources {
  urls: MapResourceUrls;
  markers: [name: string, image: ImageBitmap][];
}

async function fetchAsset(assetId: number): Promise<Blob> {
  const {uri} = Asset.fromModule(assetId);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.blob();
}

async function fetchGlyphs({url}: {url: string}): Promise<{data: ArrayBuffer}> {
  const assetId = Object.entries(GLYPH_ASSETS)
    .flatMap(([fontStack, assetsByRange]) =>
      Object.entries(assetsByRange).filter(([range]) => url === `glyphs://${fontStack}/${range}`),
    )
    .at(0)?.[1];
  if (assetId === undefined) {
    throw new Error(`No bundled glyphs for ${url}`);
  }
  return {data: await (await fetchAsset(assetId)).arrayBuffer()};
}

const registerProtocols = once(async (): Promise<MapResourceUrls> => {
  // Metro's server ignores Range headers, so the archive is read whole.
  const archive = new File([await fetchAsset(tilesAsset)], ARCHIVE_NAME);
  const tileProtocol = new Protocol();
  tileProtocol.add(new PMTiles(new FileSource(archive)));
  addProtocol('pmtiles', tileProtocol.tile);
  addProtocol('glyphs', fetchGlyphs);
  return {tiles: `pmtiles://${ARCHIVE_NAME}`, glyphs: 'glyphs://{fontstack}/{range}'};
});

export async function loadMapResources(colorScheme: ColorScheme): Promise<MapResources> {
  const markers = Object.entries(MARKER_ASSETS[colorScheme]).map(
    async ([name, assetId]): Promise<[string, ImageBitmap]> => [
      name,
      await createImageBitmap(await fetchAsset(assetId)),
    ],
  );
  return {urls: await registerProtocols(), markers: await Promise.all(markers)};
}
