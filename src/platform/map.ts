import type { ReactElement, Ref } from 'react';

import type { Bounds, Position, Ring, Viewport } from '../types/geometry';

export type MapStyle = 'dark' | 'satellite';

export interface MapPolygon {
  /** Changes whenever `rings` does, except for a shape that the user is editing. */
  key: string;
  /** The exterior ring, then the holes. */
  rings: Ring[];
  strokeColor: string;
  strokeWidthPx: number;
  /** Null draws a dashed outline without a fill. */
  fillColor: string | null;
  zIndex: number;
}

export interface MapPolyline {
  key: string;
  positions: Position[];
  strokeColor: string;
  strokeWidthPx: number;
  zIndex: number;
}

export interface MapMarker {
  /** Changes whenever `content` does: the native map captures `content` once. */
  key: string;
  position: Position;
  /** Centred on `position` in a square of MARKER_SIZE_PX. */
  content: ReactElement;
  accessibilityLabel: string;
  zIndex: number;
  /** Without it, a tap on a marker that cannot be dragged is reported as a tap on the map. */
  onPress?: () => void;
  /** Makes the marker draggable. Called during the drag and at its end. */
  onDrag?: (position: Position) => void;
  onDragEnd?: () => void;
}

export const MARKER_SIZE_PX = 44;

export interface EdgePadding {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapHandle {
  /** Moves the camera so that `bounds` fills the map less `paddingPx`. */
  fitBounds(bounds: Bounds, paddingPx: EdgePadding): void;
}

/** The map draws the given shapes and reports gestures. It does no culling or hit testing. */
export interface MapViewProps {
  ref?: Ref<MapHandle>;
  accessibilityLabel: string;
  initialBounds: Bounds;
  mapStyle: MapStyle;
  polygons: MapPolygon[];
  polylines: MapPolyline[];
  markers: MapMarker[];
  /** Height covered by the app's controls, above which the map provider's attribution must stay. */
  attributionOffsetPx: number;
  /** False for a map inside a card. It ignores touches, so that the screen around it scrolls. */
  isInteractive?: boolean;
  onPress?: (position: Position) => void;
  onLongPress?: (position: Position) => void;
  /** Called once the map is ready and after every camera movement. */
  onViewportChange: (viewport: Viewport) => void;
}
