import {clamp} from 'es-toolkit';
import {type GeoJSONSource, LngLat, Map, type MapMouseEvent} from 'maplibre-gl';

import type {CameraStop} from '@/adapters/map/cameraStop';
import {MAX_ZOOM, MIN_ZOOM, PRESS_RADIUS} from '@/adapters/map/mapConstants';
import type {MapRendererProps} from '@/adapters/map/MapFrame';
import {createMapStyle} from '@/adapters/map/mapStyle';
import {createOverlays} from '@/adapters/map/overlays';

import type {MapResources} from './loadMapResources';

export function moveCamera(map: Map, stop: CameraStop, duration: number): void {
  if ('center' in stop) {
    map.easeTo({...stop, duration});
    return;
  }
  // cameraForBounds works inside the map's current padding.
  map.setPadding(stop.padding);
  map.easeTo({...map.cameraForBounds(stop.bounds), duration});
}

export function createBrowserMap(
  container: HTMLElement,
  {urls, markers}: MapResources,
  getProps: () => MapRendererProps,
): Map {
  const {accessibilityLabel, colorScheme, isInteractive, panBounds, initialStop} = getProps();
  const overlays = createOverlays(colorScheme);
  const map = new Map({
    container,
    style: createMapStyle(colorScheme, urls),
    locale: {'Map.Title': accessibilityLabel},
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    // Like MapLibre Native's maxBounds, this limits the centre and not the whole viewport.
    transformConstrain: ({lng, lat}, zoom) => ({
      center: new LngLat(
        clamp(lng, panBounds.west, panBounds.east),
        clamp(lat, panBounds.south, panBounds.north),
      ),
      zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
    }),
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  moveCamera(map, initialStop, 0);

  function addOverlays(): void {
    markers.forEach(([name, image]) => map.addImage(name, image));
    for (const {id, clustering, layers} of overlays) {
      map.addSource(id, {type: 'geojson', data: getProps().overlayData[id], ...clustering});
      layers.forEach((layer) => map.addLayer(layer));
    }
  }

  function handleClick({point: {x, y}, lngLat}: MapMouseEvent): void {
    const clusterSource = map.getSource<GeoJSONSource>('pins');
    if (!clusterSource) {
      return;
    }
    const layers = overlays
      .filter((overlay) => overlay.isPressable)
      .flatMap((overlay) => overlay.layers.map((layer) => layer.id));
    const features = map.queryRenderedFeatures(
      [
        [x - PRESS_RADIUS, y - PRESS_RADIUS],
        [x + PRESS_RADIUS, y + PRESS_RADIUS],
      ],
      {layers},
    );
    getProps().onPress({point: {lat: lngLat.lat, lon: lngLat.lng}, features, clusterSource});
  }

  map.once('style.load', addOverlays);
  map.on('click', handleClick);
  map.on('moveend', ({originalEvent}) => {
    if (originalEvent) {
      const {lat, lng} = map.getCenter();
      getProps().onPanEnd({centre: {lat, lon: lng}, zoom: map.getZoom()});
    }
  });
  return map;
}
