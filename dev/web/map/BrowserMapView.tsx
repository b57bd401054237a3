import 'maplibre-gl/dist/maplibre-gl.css';

import type {GeoJSONSource, Map} from 'maplibre-gl';
import {type ReactElement, useEffect, useLayoutEffect, useRef, useState} from 'react';

import {CAMERA_ANIMATION_MS} from '@/adapters/map/mapConstants';
import {MapFrame, type MapRendererProps} from '@/adapters/map/MapFrame';
import type {MapViewProps} from '@/adapters/map/MapView';

import {createBrowserMap, moveCamera} from './createBrowserMap';
import {loadMapResources} from './loadMapResources';

function BrowserRenderer(props: MapRendererProps): ReactElement {
  const {colorScheme, stop} = props;
  // Compared as text, like MapLibre React Native does, so that equal data is not drawn again.
  const overlayJson = JSON.stringify(props.overlayData);
  const [isIdle, setIsIdle] = useState(false);
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<Map>(null);
  const propsRef = useRef(props);

  useLayoutEffect(() => {
    propsRef.current = props;
  });

  useEffect(() => {
    let isMounted = true;
    void loadMapResources(colorScheme).then((resources) => {
      if (isMounted && containerRef.current) {
        const map = createBrowserMap(containerRef.current, resources, () => propsRef.current);
        map.on('dataloading', () => setIsIdle(false));
        map.on('movestart', () => setIsIdle(false));
        map.on('idle', () => setIsIdle(true));
        mapRef.current = map;
      }
    });
    return () => {
      isMounted = false;
      mapRef.current?.remove();
      mapRef.current = null;
    };
  }, [colorScheme]);

  useEffect(() => {
    if (mapRef.current) {
      moveCamera(mapRef.current, stop, CAMERA_ANIMATION_MS);
    }
  }, [stop]);

  useEffect(() => {
    for (const [id, data] of Object.entries(propsRef.current.overlayData)) {
      mapRef.current?.getSource<GeoJSONSource>(id)?.setData(data);
    }
  }, [overlayJson]);

  return <div ref={containerRef} data-map-idle={isIdle} style={{position: 'absolute', inset: 0}} />;
}

/** Draws with maplibre-gl. Browser tests wait for `[data-map-idle="true"]`. */
export function BrowserMapView(props: MapViewProps): ReactElement {
  return <MapFrame {...props} Renderer={BrowserRenderer} />;
}
