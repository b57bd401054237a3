import type {Point} from '@sillage/domain/geo/point';
import type {Bounds} from '@sillage/domain/geo/territories';
import type {ComponentType} from 'react';

import type {ColorScheme} from '@/theme/colors';

export interface MapPin {
  id: string;
  point: Point;
  /** A SportId, or a member's own text, which gets the generic icon. */
  sport: string;
}

interface MapBubble {
  id: string;
  point: Point;
  count: number;
}

export interface MapCircle {
  centre: Point;
  radiusKm: number;
  /** `searchRadius` is a faint dashed outline; `meetingArea` is a tinted disc. */
  kind: 'searchRadius' | 'meetingArea';
}

export interface MapViewport {
  centre: Point;
  /** From 3 to 13. At 12, a 500 m circle is about 75 points wide. */
  zoom: number;
}

export type MapCamera = (MapViewport | {bounds: Bounds}) & {
  /** Change it to return to an unchanged target after the member has panned away. */
  revision?: number;
};

export interface MapPadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapViewProps {
  accessibilityLabel: string;
  colorScheme: ColorScheme;
  /** Compared by value: the map moves when it changes, and otherwise stays where it was panned. */
  camera: MapCamera;
  /**
   * The edges that the screen covers, in points. The next camera move frames its target inside
   * them, and the attribution sits in their bottom left corner. A change alone moves no camera.
   */
  padding?: Partial<MapPadding>;
  /** The edges covered once a pin is selected. When set, a pressed pin is centred inside them. */
  selectionPadding?: MapPadding;
  /** Defaults to true. When false, touches pass through to the parent. */
  isInteractive?: boolean;
  /** Nearby pins are clustered, and a press on a cluster zooms in. */
  pins?: MapPin[];
  /** Drawn larger, and never clustered. */
  selectedPinId?: string | null;
  bubbles?: MapBubble[];
  circle?: MapCircle | null;
  memberPosition?: Point | null;
  /** Receives one id, or several, in the order of `pins`, when zooming cannot separate them. */
  onPinsPress?: (pinIds: string[]) => void;
  onBubblePress?: (bubbleId: string) => void;
  onBackgroundPress?: () => void;
  /** Called when the member's pan or pinch ends, and never after a change of `camera`. */
  onPanEnd?: (viewport: MapViewport) => void;
}

/** Fills its parent. */
export type MapViewComponent = ComponentType<MapViewProps>;
