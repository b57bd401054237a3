import type {Bounds} from '@sillage/domain/geo/territories';
import {isEqual} from 'es-toolkit';
import {type ComponentType, type ReactElement, useState} from 'react';
import {Text, View} from 'react-native';

import type {ColorScheme} from '@/theme/colors';
import {FONT_FAMILIES} from '@/theme/fontFamilies';

import {type CameraStop, createCameraStop, getPanBounds} from './cameraStop';
import {toLngLat} from './geometry';
import {MAP_PALETTES} from './mapPalette';
import type {MapViewport, MapViewProps} from './MapView';
import {createOverlayData, type OverlayData} from './overlayData';
import {type MapPress, resolvePress} from './resolvePress';

const ATTRIBUTION = '© Etalab, GeoNames, MaxMind, Trainline, GSHHG';

export interface MapRendererProps {
  accessibilityLabel: string;
  /** Constant while the renderer is mounted, like `panBounds` and `isInteractive`. */
  colorScheme: ColorScheme;
  panBounds: Bounds;
  isInteractive: boolean;
  /** Where the map is when the renderer mounts. */
  initialStop: CameraStop;
  /** The renderer animates to each new object. */
  stop: CameraStop;
  overlayData: OverlayData;
  onPress: (press: MapPress) => void;
  onPanEnd: (viewport: MapViewport) => void;
}

interface MapFrameProps extends MapViewProps {
  Renderer: ComponentType<MapRendererProps>;
}

/** Everything about a map that does not depend on the library that draws it. */
export function MapFrame({Renderer, ...props}: MapFrameProps): ReactElement {
  const {camera, padding, colorScheme, isInteractive = true} = props;
  const [move, setMove] = useState(() => ({camera, stop: createCameraStop(camera, padding)}));
  const [pan, setPan] = useState<{from: CameraStop; to: CameraStop} | null>(null);
  const [focus, setFocus] = useState<{from: CameraStop; to: CameraStop} | null>(null);

  if (!isEqual(camera, move.camera)) {
    setMove({camera, stop: createCameraStop(camera, padding)});
  }

  function focusPin(pinId: string | undefined): void {
    const pin = props.pins?.find(({id}) => id === pinId);
    if (pin && props.selectionPadding) {
      const to = {center: toLngLat(pin.point), padding: props.selectionPadding};
      setFocus({from: move.stop, to});
    }
  }

  async function handlePress(press: MapPress): Promise<void> {
    const result = await resolvePress(press, props.pins ?? []);
    switch (result.kind) {
      case 'zoom':
        return setMove({camera, stop: createCameraStop(result.viewport, padding)});
      case 'pins':
        focusPin(result.pinIds[0]);
        return props.onPinsPress?.(result.pinIds);
      case 'bubble':
        return props.onBubblePress?.(result.bubbleId);
      case 'background':
        return props.onBackgroundPress?.();
    }
  }

  function handlePanEnd(viewport: MapViewport): void {
    setPan({from: move.stop, to: createCameraStop(viewport, move.stop.padding)});
    props.onPanEnd?.(viewport);
  }

  const palette = MAP_PALETTES[colorScheme];
  const panBounds = getPanBounds(camera);
  return (
    <View
      className="flex-1 overflow-hidden"
      style={{backgroundColor: palette.land, pointerEvents: isInteractive ? 'auto' : 'none'}}
    >
      <Renderer
        // Remounting spares the renderer from ordering a change of style or bounds with a move.
        key={JSON.stringify([colorScheme, panBounds, isInteractive])}
        accessibilityLabel={props.accessibilityLabel}
        colorScheme={colorScheme}
        panBounds={panBounds}
        isInteractive={isInteractive}
        initialStop={pan?.from === move.stop ? pan.to : move.stop}
        stop={focus?.from === move.stop ? focus.to : move.stop}
        overlayData={createOverlayData(props)}
        onPress={handlePress}
        onPanEnd={handlePanEnd}
      />
      <Text
        allowFontScaling={false}
        className="absolute m-1 rounded px-1"
        style={{
          bottom: padding?.bottom ?? 0,
          left: padding?.left ?? 0,
          backgroundColor: palette.labelHalo,
          color: palette.minorLabel,
          fontFamily: FONT_FAMILIES.medium,
          fontSize: 8,
          pointerEvents: 'none',
        }}
      >
        {ATTRIBUTION}
      </Text>
    </View>
  );
}
