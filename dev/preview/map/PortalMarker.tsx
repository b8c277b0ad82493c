import { divIcon, type Map as LeafletMap, marker as createLeafletMarker } from 'leaflet';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';

import { type MapMarker, MARKER_SIZE_PX } from '../../../src/platform/map';
import { convertToLatLng, convertToPosition } from './coordinates';

/** Leaflet adds a marker's y coordinate in pixels to its z-index, so the step must exceed it. */
const Z_INDEX_STEP = 10_000;

export function PortalMarker({ map, marker }: { map: LeafletMap; marker: MapMarker }) {
  const { position, content, accessibilityLabel, zIndex, onPress, onDrag, onDragEnd } = marker;
  const isDraggable = onDrag !== undefined;
  const isInteractive = isDraggable || onPress !== undefined;
  const [container] = useState(() => document.createElement('div'));
  const [isDragging, setIsDragging] = useState(false);

  const leafletMarker = useMemo(
    () =>
      createLeafletMarker([0, 0], {
        icon: divIcon({
          html: container,
          className: 'map-marker',
          iconSize: [MARKER_SIZE_PX, MARKER_SIZE_PX],
        }),
        draggable: isDraggable,
        interactive: isInteractive,
        keyboard: false,
      }),
    [container, isDraggable, isInteractive],
  );
  const reportPress = useEffectEvent(() => onPress?.());
  const reportDragEnd = useEffectEvent(() => onDragEnd?.());
  const reportDrag = useEffectEvent(() => onDrag?.(convertToPosition(leafletMarker.getLatLng())));

  // During a drag the pointer determines the position, and `position` lags behind it.
  useEffect(() => {
    if (!isDragging) leafletMarker.setLatLng(convertToLatLng(position));
  }, [leafletMarker, position, isDragging]);

  useEffect(() => {
    leafletMarker.setZIndexOffset(zIndex * Z_INDEX_STEP);
  }, [leafletMarker, zIndex]);

  useEffect(() => {
    const handlers = {
      click: () => reportPress(),
      dragstart: () => setIsDragging(true),
      drag: () => reportDrag(),
      dragend() {
        reportDrag();
        reportDragEnd();
        setIsDragging(false);
      },
    };
    leafletMarker.on(handlers).addTo(map);
    return () => {
      leafletMarker.off(handlers).remove();
    };
  }, [map, leafletMarker]);

  return createPortal(
    <div
      className="map-marker-content"
      role={isInteractive ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      tabIndex={onPress && 0}
      onKeyDown={(event) => event.key === 'Enter' && onPress?.()}
    >
      {content}
    </div>,
    container,
  );
}
