import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Images,
  Layer,
  Map,
  type PressEvent,
  type PressEventWithFeatures,
  type ViewStateChangeEvent,
} from '@maplibre/maplibre-react-native';
import {type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import type {NativeSyntheticEvent} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';

import {toLngLatBounds} from './geometry';
import {CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM} from './mapConstants';
import {MapFrame, type MapRendererProps} from './MapFrame';
import {createMapStyle} from './mapStyle';
import type {MapViewProps} from './MapView';
import {MARKER_ASSETS} from './markerAssets';
import {createOverlays} from './overlays';
import {useMapFiles} from './useMapFiles';

function NativeRenderer(props: MapRendererProps): ReactElement | null {
  const {colorScheme, stop} = props;
  const [initialStop] = useState(props.initialStop);
  const [isStyleLoaded, setIsStyleLoaded] = useState(false);
  const cameraRef = useRef<CameraRef>(null);
  const pinSourceRef = useRef<GeoJSONSourceRef>(null);
  const appliedStopRef = useRef(stop);
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;
  const urls = useMapFiles();
  const mapStyle = useMemo(() => urls && createMapStyle(colorScheme, urls), [colorScheme, urls]);
  const overlays = useMemo(() => createOverlays(colorScheme), [colorScheme]);

  useEffect(() => {
    // setStop throws until the native camera exists.
    if (isStyleLoaded && appliedStopRef.current !== stop) {
      appliedStopRef.current = stop;
      void cameraRef.current?.setStop({...stop, duration, easing: 'ease'});
    }
  }, [isStyleLoaded, stop, duration]);

  function handlePress(event: NativeSyntheticEvent<PressEvent | PressEventWithFeatures>): void {
    // A source's press would otherwise bubble up to the map and be handled twice.
    event.stopPropagation();
    const {nativeEvent} = event;
    const [lon, lat] = nativeEvent.lngLat;
    const features = 'features' in nativeEvent ? nativeEvent.features : [];
    if (pinSourceRef.current) {
      props.onPress({point: {lat, lon}, features, clusterSource: pinSourceRef.current});
    }
  }

  function handleRegionChange({nativeEvent}: NativeSyntheticEvent<ViewStateChangeEvent>): void {
    const [lon, lat] = nativeEvent.center;
    if (nativeEvent.userInteraction) {
      props.onPanEnd({centre: {lat, lon}, zoom: nativeEvent.zoom});
    }
  }

  if (!mapStyle) {
    return null;
  }
  return (
    <Map
      accessibilityLabel={props.accessibilityLabel}
      mapStyle={mapStyle}
      // A surface view ignores rounded corners and screen transitions.
      androidView="texture"
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => setIsStyleLoaded(true)}
      onPress={handlePress}
      onRegionDidChange={handleRegionChange}
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialStop}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={toLngLatBounds(props.panBounds)}
      />
      <Images images={MARKER_ASSETS[colorScheme]} />
      {overlays.map(({id, isPressable, clustering, layers}) => (
        <GeoJSONSource
          key={id}
          id={id}
          ref={clustering ? pinSourceRef : undefined}
          data={props.overlayData[id]}
          onPress={isPressable ? handlePress : undefined}
          {...clustering}
        >
          {layers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}

export function NativeMapView(props: MapViewProps): ReactElement {
  return <MapFrame {...props} Renderer={NativeRenderer} />;
}
