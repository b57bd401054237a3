import {readFileSync} from 'node:fs';
import path from 'node:path';

import {range, uniqBy} from 'es-toolkit';
import type {Feature} from 'geojson';

import {
  appendFeatures,
  appendTable,
  LAYERS_FILE,
  listCoverageBounds,
  OVERVIEW_EXTENT,
  runGdal,
  selectSql,
  STAGING_FILE,
  writeCoverage,
} from './gdal';

/** Half a tall screen at zoom 6, where the detailed coast starts. */
const SEA_MARGIN_DEGREES = 4;
const MAX_VERTICES_PER_PART = 2000;
const BYTES_PER_RIVER_POINT = 8;

function createCell(west: number, south: number): Feature {
  const ring = [
    [west, south],
    [west + 1, south],
    [west + 1, south + 1],
    [west, south + 1],
    [west, south],
  ];
  return {
    type: 'Feature',
    properties: {cell: `${west},${south}`},
    geometry: {type: 'Polygon', coordinates: [ring]},
  };
}

/**
 * The sea is drawn over the land, so that it masks the coarser relief and urban polygons.
 * It is cut into one-degree cells, because tiling one huge polygon takes quadratic time.
 */
export function buildSea(shapefileDirectory: string): void {
  const cells = listCoverageBounds(SEA_MARGIN_DEGREES).flatMap(({west, south, east, north}) =>
    range(west, east).flatMap((lon) => range(south, north).map((lat) => createCell(lon, lat))),
  );
  appendFeatures(
    'cells.gpkg',
    'cells',
    uniqBy(cells, (cell) => cell.properties?.cell),
  );
  appendTable(STAGING_FILE, 'land', path.join(shapefileDirectory, 'gshhs/f/GSHHS_f_L1.shp'), [
    '-makevalid',
    '-clipsrc',
    writeCoverage('seaCoverage', SEA_MARGIN_DEGREES),
    '-explodecollections',
  ]);
  appendTable('land.gpkg', 'land', STAGING_FILE, [
    '-explodecollections',
    ...selectSql(`SELECT ST_Subdivide(geom, ${MAX_VERTICES_PER_PART}) AS geom FROM land`),
  ]);
  runGdal(
    'gdal',
    ['vector', 'layer-algebra', 'erase', '-q', 'cells.gpkg', 'land.gpkg', 'sea.gpkg'],
    ['--output-layer', 'sea'],
  );
  appendTable(LAYERS_FILE, 'sea', 'sea.gpkg', selectSql('SELECT geom FROM sea'));

  const ocean = path.join(shapefileDirectory, 'natural_earth/physical/ne_10m_ocean.shp');
  appendTable(LAYERS_FILE, 'sea_overview', ocean, [
    ...selectSql('SELECT geometry FROM ne_10m_ocean'),
    '-makevalid',
    '-clipdst',
    ...OVERVIEW_EXTENT,
  ]);
}

export function buildLakes(shapefileDirectory: string, coverage: string): void {
  const lakes = path.join(shapefileDirectory, 'gshhs/f/GSHHS_f_L2.shp');
  appendTable(LAYERS_FILE, 'lakes', lakes, [
    ...selectSql('SELECT geometry FROM GSHHS_f_L2'),
    '-makevalid',
    '-clipdst',
    coverage,
  ]);
}

/** `rivers_f.dat` holds float32 lon/lat pairs, and each line of the index describes one river. */
function readRivers(basemapDirectory: string): Feature[] {
  const points = readFileSync(path.join(basemapDirectory, 'rivers_f.dat'));
  const index = readFileSync(path.join(basemapDirectory, 'riversmeta_f.dat'), 'utf8');
  return index
    .trim()
    .split('\n')
    .map((line) => {
      const [, , pointCount = 0, , , byteOffset = 0] = line.split(/\s+/).map(Number);
      const coordinates = range(pointCount).map((pointIndex) => {
        const offset = byteOffset + pointIndex * BYTES_PER_RIVER_POINT;
        return [points.readFloatLE(offset), points.readFloatLE(offset + 4)];
      });
      return {type: 'Feature', properties: {}, geometry: {type: 'LineString', coordinates}};
    });
}

export function buildRivers(basemapDirectory: string, coverage: string): void {
  appendFeatures(LAYERS_FILE, 'rivers', readRivers(basemapDirectory), ['-clipsrc', coverage]);
}
