import { type ComponentRef, type ReactElement, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { Marker, type MarkerDragStartEndEvent } from 'react-native-maps';

import type { Position } from '../../../types/geometry';
import { type MapMarker, MARKER_SIZE_PX } from '../../map';
import { convertToLatLng, convertToPosition } from './coordinates';

/** For Google Maps, whose default is the bottom edge. Apple Maps centres a marker by default. */
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

interface DeviceMarkerProps {
  marker: MapMarker;
  onMapPress: (position: Position) => void;
}

export function DeviceMarker({ marker, onMapPress }: DeviceMarkerProps): ReactElement {
  const { position, content, accessibilityLabel, zIndex, onPress, onDrag, onDragEnd } = marker;
  const markerRef = useRef<ComponentRef<typeof Marker>>(null);
  // During a drag `position` lags behind the finger, so passing it on would pull the marker back.
  const [dragStartPosition, setDragStartPosition] = useState<Position | null>(null);
  const wasDraggedRef = useRef(false);

  // A drag that leaves `position` unchanged would leave the native marker where it was dropped.
  useEffect(() => {
    if (wasDraggedRef.current) markerRef.current?.setCoordinates(convertToLatLng(position));
    wasDraggedRef.current = false;
  });

  function handlePress(): void {
    if (onPress) onPress();
    else if (!onDrag) onMapPress(position);
  }

  function handleDrag(event: MarkerDragStartEndEvent): void {
    onDrag?.(convertToPosition(event.nativeEvent.coordinate));
  }

  function handleDragEnd(event: MarkerDragStartEndEvent): void {
    handleDrag(event);
    onDragEnd?.();
    wasDraggedRef.current = true;
    setDragStartPosition(null);
  }

  return (
    <Marker
      ref={markerRef}
      coordinate={convertToLatLng(dragStartPosition ?? position)}
      anchor={CENTER_ANCHOR}
      zIndex={zIndex}
      tracksViewChanges={false}
      stopPropagation
      draggable={onDrag !== undefined}
      onPress={handlePress}
      onDragStart={() => setDragStartPosition(position)}
      onDrag={handleDrag}
      onDragEnd={handleDragEnd}
    >
      <View
        accessible
        role={onPress || onDrag ? 'button' : 'img'}
        aria-label={accessibilityLabel}
        collapsable={false}
        className="items-center justify-center"
        style={{ width: MARKER_SIZE_PX, height: MARKER_SIZE_PX }}
        // Android captures the marker's bitmap on mount, which can precede the layout of `content`.
        onLayout={() => markerRef.current?.redraw()}
      >
        {content}
      </View>
    </Marker>
  );
}
