import {readFileSync} from 'node:fs';
import path from 'node:path';

import {REGIONS} from '@sillage/domain/geo/regions';
import {toRadians} from '@sillage/domain/geo/point';
import {FileSource, PMTiles} from 'pmtiles';

import {createMapStyle} from './mapStyle';

const ARCHIVE_FILE = path.resolve('assets/map/france.pmtiles');
const MAX_TILE_ZOOM = 10;
const URLS = {tiles: 'pmtiles://france.pmtiles', glyphs: 'file:///{fontstack}/{range}.pbf'};

const archive = new PMTiles(
  new FileSource(new File([readFileSync(ARCHIVE_FILE)], 'france.pmtiles')),
);

test('draws only source layers that the bundled archive has', async () => {
  const metadata = (await archive.getMetadata()) as {vector_layers: {id: string}[]};

  const sourceLayers = createMapStyle('light', URLS).layers.flatMap((layer) =>
    'source-layer' in layer ? [layer['source-layer']] : [],
  );

  expect(metadata.vector_layers.map(({id}) => id)).toEqual(expect.arrayContaining(sourceLayers));
});

test('refers to no network address', () => {
  expect(JSON.stringify(createMapStyle('dark', URLS))).not.toMatch(/https?:/);
});

test.each(REGIONS)('bundles a full-detail tile at the centre of $name', async ({centre}) => {
  const tileCount = 2 ** MAX_TILE_ZOOM;
  const x = Math.floor(((centre.lon + 180) / 360) * tileCount);
  const y = Math.floor(
    ((1 - Math.asinh(Math.tan(toRadians(centre.lat))) / Math.PI) / 2) * tileCount,
  );

  const tile = await archive.getZxy(MAX_TILE_ZOOM, x, y);

  expect(tile?.data.byteLength).toBeGreaterThan(0);
});
