// Fast Refresh would otherwise rerun the layers' effects against the removed Leaflet map.
// @refresh reset
import './map.css';

import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { preinit } from 'react-dom';

import type { EdgePadding, MapViewProps } from '../../../src/platform/map';
import type { Bounds, Position } from '../../../src/types/geometry';
import { Chart } from '../chart/Chart';
import { CHART_PALETTES } from '../chart/palettes';
import { convertToBounds, convertToLatLngBounds } from './coordinates';
import { PortalMarker } from './PortalMarker';
import { watchPressGestures } from './pressGestures';
import { PolygonShape, PolylineShape } from './Shapes';
import { useLeafletMap } from './useLeafletMap';

preinit('/leaflet.css', { as: 'style' });

const CAMERA_ANIMATION_DURATION_S = 0.4;

interface CameraTarget {
  bounds: Bounds;
  paddingPx: EdgePadding;
}

function moveCamera(map: LeafletMap, { bounds, paddingPx }: CameraTarget): void {
  map.flyToBounds(convertToLatLngBounds(bounds), {
    paddingTopLeft: [paddingPx.left, paddingPx.top],
    paddingBottomRight: [paddingPx.right, paddingPx.bottom],
    duration: CAMERA_ANIMATION_DURATION_S,
    animate: !window.matchMedia('(prefers-reduced-motion: reduce)').matches,
  });
}

export function LeafletMapView({
  ref,
  accessibilityLabel,
  initialBounds,
  mapStyle,
  polygons,
  polylines,
  markers,
  attributionOffsetPx,
  isInteractive = true,
  onPress,
  onLongPress,
  onViewportChange,
}: MapViewProps) {
  const containerRef = useRef<HTMLDivElement>(null);
  const map = useLeafletMap(containerRef, initialBounds, isInteractive);
  const [cameraTarget, setCameraTarget] = useState<CameraTarget | null>(null);
  const reportPress = useEffectEvent((position: Position) => onPress?.(position));
  const reportLongPress = useEffectEvent((position: Position) => onLongPress?.(position));
  const reportViewport = useEffectEvent(onViewportChange);
  const palette = CHART_PALETTES[mapStyle];

  useImperativeHandle(
    ref,
    () => ({ fitBounds: (bounds, paddingPx) => setCameraTarget({ bounds, paddingPx }) }),
    [],
  );

  useEffect(() => {
    if (map === null) return;
    const handleMoveEnd = () =>
      reportViewport({ bounds: convertToBounds(map.getBounds()), widthPx: map.getSize().x });
    handleMoveEnd();
    map.on('moveend', handleMoveEnd);
    return () => {
      map.off('moveend', handleMoveEnd);
    };
  }, [map]);

  useEffect(() => {
    if (map === null) return;
    return watchPressGestures(map, {
      onPress: (position) => reportPress(position),
      onLongPress: (position) => reportLongPress(position),
    });
  }, [map]);

  useEffect(() => {
    if (map !== null && cameraTarget !== null) moveCamera(map, cameraTarget);
  }, [map, cameraTarget]);

  return (
    <div
      className="map-view"
      style={{ backgroundColor: palette.land }}
      data-map-style={mapStyle}
      data-interactive={isInteractive}
    >
      <div
        ref={containerRef}
        role={isInteractive ? 'application' : 'img'}
        aria-label={accessibilityLabel}
      />
      <p className="map-attribution" style={{ bottom: attributionOffsetPx }}>
        Illustrative map · GeoNames
      </p>
      {map !== null && (
        <>
          <Chart map={map} palette={palette} attributionOffsetPx={attributionOffsetPx} />
          {polygons.map((polygon) => (
            <PolygonShape key={polygon.key} map={map} shape={polygon} />
          ))}
          {polylines.map((polyline) => (
            <PolylineShape key={polyline.key} map={map} shape={polyline} />
          ))}
          {markers.map((marker) => (
            <PortalMarker key={marker.key} map={map} marker={marker} />
          ))}
        </>
      )}
    </div>
  );
}
