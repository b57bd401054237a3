import path from 'node:path';

import type {Bounds} from '@sillage/domain/geo/territories';
import {range} from 'es-toolkit';

import {appendTable, LAYERS_FILE, listCoverageBounds, runGdal, selectSql, toExtent} from './gdal';

const RELIEF_MARGIN_DEGREES = 1;
const BLOCK_DEGREES = 3;
const TILE_DEGREES = 22.5;
const TILE_ROW_COUNT = 8;
const TILE_COLUMN_COUNT = 16;

/** Four times the source's 30 pixels a degree, which rounds the contours. */
const RESAMPLED_PIXEL_DEGREES = 1 / 120;

/** The source encodes elevation as grey: 135 is about 250 m, 175 is 1,100 m and 196 is 2,100 m. */
const ELEVATION_GREY_LEVELS = [...range(126, 216, 5), 255];

/** Flat ground has a hillshade value of 181, and slopes that face away from the light have less. */
const SHADE_LEVELS = [0, 135, 150, 162, 172];
const GREY_LEVELS_PER_DEGREE = 900;

function buildElevationMosaic(elevationDirectory: string): string {
  const tileFiles = range(TILE_ROW_COUNT).flatMap((row) =>
    range(TILE_COLUMN_COUNT).map((column) => {
      const [rowName, columnName] = [row, column].map((index) => String(index).padStart(6, '0'));
      const source = path.join(elevationDirectory, `${rowName}/${rowName}_${columnName}.jpg`);
      const west = -180 + column * TILE_DEGREES;
      const north = 90 - row * TILE_DEGREES;
      const tileFile = `elevation-${row}-${column}.vrt`;
      runGdal(
        'gdal_translate',
        ['-q', '-a_srs', 'EPSG:4326', source, tileFile],
        ['-a_ullr', west, north, west + TILE_DEGREES, north - TILE_DEGREES],
      );
      return tileFile;
    }),
  );
  runGdal('gdalbuildvrt', ['-q', 'elevation.vrt'], tileFiles);
  return 'elevation.vrt';
}

/** Contouring and tiling both take quadratic time in the size of a polygon. */
function splitIntoBlocks(bounds: Bounds): Bounds[] {
  return range(bounds.west, bounds.east, BLOCK_DEGREES).flatMap((west) =>
    range(bounds.south, bounds.north, BLOCK_DEGREES).map((south) => ({
      west,
      south,
      east: Math.min(west + BLOCK_DEGREES, bounds.east),
      north: Math.min(south + BLOCK_DEGREES, bounds.north),
    })),
  );
}

function appendBands(table: string, raster: string, levels: number[]): void {
  const bandsFile = `${raster}.gpkg`;
  runGdal('gdal_contour', ['-p', '-amin', 'level', '-fl', ...levels, '-q'], [raster, bandsFile]);
  appendTable(LAYERS_FILE, table, bandsFile, [
    '-explodecollections',
    ...selectSql('SELECT geom, CAST(level AS INTEGER) AS level FROM contour'),
  ]);
}

export function buildRelief(elevationDirectory: string): void {
  const mosaic = buildElevationMosaic(elevationDirectory);
  listCoverageBounds(RELIEF_MARGIN_DEGREES)
    .flatMap(splitIntoBlocks)
    .forEach((bounds, index) => {
      const elevation = `elevation-${index}.tif`;
      const shade = `shade-${index}.tif`;
      runGdal(
        'gdalwarp',
        ['-q', '-r', 'cubicspline', '-ot', 'Float32', '-te', ...toExtent(bounds)],
        ['-tr', RESAMPLED_PIXEL_DEGREES, RESAMPLED_PIXEL_DEGREES, mosaic, elevation],
      );
      runGdal('gdaldem', [
        'hillshade',
        '-q',
        '-compute_edges',
        '-s',
        GREY_LEVELS_PER_DEGREE,
        elevation,
        shade,
      ]);
      appendBands('relief', elevation, ELEVATION_GREY_LEVELS);
      appendBands('shade', shade, SHADE_LEVELS);
    });
}
