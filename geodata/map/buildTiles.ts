import {copyFileSync, existsSync, mkdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';

import {buildCulturalLayers} from './culturalLayers';
import {LAYERS_FILE, runGdal, WORK_DIRECTORY, writeCoverage} from './gdal';
import {buildLabels, PLACE_TIERS} from './labelLayers';
import {buildRelief} from './reliefLayers';
import {buildLakes, buildRivers, buildSea} from './waterLayers';

const OUTPUT_FILE = path.resolve(__dirname, '../../assets/map/france.pmtiles');
const MIN_ZOOM = 3;
const MAX_ZOOM = 10;
const DETAIL_MARGIN_DEGREES = 1;

const ZOOM_RANGES = {
  sea_overview: {target_name: 'sea', maxzoom: 5},
  sea: {minzoom: 6},
  foreign: {maxzoom: 5},
  borders_overview: {target_name: 'borders', maxzoom: 5},
  borders: {minzoom: 6},
  shade: {maxzoom: 8},
  rivers: {minzoom: 5},
  urban: {minzoom: 5},
  roads: {minzoom: 6},
  railways: {minzoom: 8},
  neighbourhoods: {minzoom: MAX_ZOOM},
  stations: {minzoom: MAX_ZOOM},
  ...Object.fromEntries(
    PLACE_TIERS.map(({table, minZoom}) => [table, {target_name: 'places', minzoom: minZoom}]),
  ),
};

function resolveInputDirectory(option: string, directory: string | undefined): string {
  if (!directory || !existsSync(directory)) {
    throw new Error(`--${option} must name an existing directory; see docs/map-data.md`);
  }
  return path.resolve(directory);
}

function buildTiles(): void {
  const {values} = parseArgs({
    options: {shapefiles: {type: 'string'}, basemap: {type: 'string'}, elevation: {type: 'string'}},
  });
  const shapefileDirectory = resolveInputDirectory('shapefiles', values.shapefiles);
  const basemapDirectory = resolveInputDirectory('basemap', values.basemap);
  const elevationDirectory = resolveInputDirectory('elevation', values.elevation);

  rmSync(WORK_DIRECTORY, {recursive: true, force: true});
  mkdirSync(WORK_DIRECTORY);
  const coverage = writeCoverage('detailCoverage', DETAIL_MARGIN_DEGREES);

  console.log('Building labels, roads and borders');
  buildLabels(coverage);
  buildCulturalLayers(shapefileDirectory, coverage);
  console.log('Building relief');
  buildRelief(elevationDirectory);
  console.log('Building water');
  buildLakes(shapefileDirectory, coverage);
  buildRivers(basemapDirectory, coverage);
  buildSea(shapefileDirectory);

  console.log('Writing tiles');
  const creationOptions = [
    `MINZOOM=${MIN_ZOOM}`,
    `MAXZOOM=${MAX_ZOOM}`,
    'SIMPLIFICATION=6',
    'SIMPLIFICATION_MAX_ZOOM=2',
    `CONF=${JSON.stringify(ZOOM_RANGES)}`,
  ];
  runGdal(
    'ogr2ogr',
    ['-f', 'PMTiles', 'france.pmtiles', LAYERS_FILE],
    creationOptions.flatMap((option) => ['-dsco', option]),
  );
  copyFileSync(path.join(WORK_DIRECTORY, 'france.pmtiles'), OUTPUT_FILE);
}

buildTiles();
