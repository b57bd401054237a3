import {type Bounds, findTerritory, MAINLAND} from '@sillage/domain/geo/territories';
import {clamp} from 'es-toolkit';

import {toLngLat, toLngLatBounds} from './geometry';
import {MAX_ZOOM, MIN_ZOOM} from './mapConstants';
import type {MapCamera, MapPadding} from './MapView';

/** A camera target in MapLibre's own terms. Without `zoom`, the map keeps its own. */
export type CameraStop = {padding: MapPadding} & (
  {center: [number, number]; zoom?: number} | {bounds: [number, number, number, number]}
);

export function createCameraStop(
  camera: MapCamera,
  partialPadding: Partial<MapPadding> = {},
): CameraStop {
  const {top = 0, right = 0, bottom = 0, left = 0} = partialPadding;
  const padding = {top, right, bottom, left};
  return 'bounds' in camera
    ? {bounds: toLngLatBounds(camera.bounds), padding}
    : {center: toLngLat(camera.centre), zoom: clamp(camera.zoom, MIN_ZOOM, MAX_ZOOM), padding};
}

/** The bounds that the map's centre stays in: the territory that `camera` looks at. */
export function getPanBounds(camera: MapCamera): Bounds {
  const centre =
    'bounds' in camera
      ? {
          lat: (camera.bounds.south + camera.bounds.north) / 2,
          lon: (camera.bounds.west + camera.bounds.east) / 2,
        }
      : camera.centre;
  return (findTerritory(centre) ?? MAINLAND).bounds;
}
