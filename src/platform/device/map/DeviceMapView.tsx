import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { type LongPressEvent, type MapPressEvent, type MapType } from 'react-native-maps';

import type { Position, Viewport } from '../../../types/geometry';
import type { MapMarker, MapStyle, MapViewProps } from '../../map';
import { convertToPosition, convertToRegion, convertToViewport, isOnMarker } from './coordinates';
import { DeviceMarker } from './DeviceMarker';
import { GOOGLE_MAP_STYLE } from './googleMapStyle';
import { PolygonShape, PolylineShape } from './Shapes';
import { useCameraTarget } from './useCameraTarget';
import { useMapInsets } from './useMapInsets';

function getMapType(mapStyle: MapStyle): MapType {
  if (mapStyle === 'satellite') return 'hybrid';
  return Platform.OS === 'ios' ? 'mutedStandard' : 'standard';
}

export function DeviceMapView({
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
}: MapViewProps): ReactElement {
  const mapRef = useRef<MapView>(null);
  const viewportRef = useRef<Viewport>(null);
  const [isMapCreated, setIsMapCreated] = useState(false);
  const [widthPx, setWidthPx] = useState(0);
  // Google Maps throws when it fits bounds before its first layout.
  const isReady = isMapCreated && widthPx > 0;
  const { mapPaddingPx, insetsPx } = useMapInsets(attributionOffsetPx, {
    isFullScreen: isInteractive,
  });
  const setCameraTarget = useCameraTarget(mapRef, isReady, insetsPx);

  useImperativeHandle(
    ref,
    () => ({ fitBounds: (bounds, paddingPx) => setCameraTarget({ bounds, paddingPx }) }),
    [setCameraTarget],
  );

  async function reportViewport(): Promise<void> {
    if (!isReady || mapRef.current === null) return;
    const boundaries = await mapRef.current.getMapBoundaries();
    viewportRef.current = convertToViewport(boundaries, widthPx, insetsPx);
    onViewportChange(viewportRef.current);
  }

  const reportInitialViewport = useEffectEvent(reportViewport);
  useEffect(() => {
    if (isReady) void reportInitialViewport();
  }, [isReady]);

  function findMarkersAt(position: Position): MapMarker[] {
    const viewport = viewportRef.current;
    return viewport ? markers.filter((marker) => isOnMarker(position, marker, viewport)) : [];
  }

  // Apple Maps can report a press on a marker a second time, as a press on the map.
  function handlePress(event: MapPressEvent): void {
    const position = convertToPosition(event.nativeEvent.coordinate);
    if (findMarkersAt(position).length === 0) onPress?.(position);
  }

  // On iOS, the long press that starts a marker's drag also reaches the map.
  function handleLongPress(event: LongPressEvent): void {
    const position = convertToPosition(event.nativeEvent.coordinate);
    if (!findMarkersAt(position).some((marker) => marker.onDrag)) onLongPress?.(position);
  }

  return (
    <View
      className="absolute inset-0"
      pointerEvents={isInteractive ? 'auto' : 'none'}
      onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}
      onTouchStart={() => setCameraTarget(null)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        accessibilityLabel={accessibilityLabel}
        initialRegion={convertToRegion(initialBounds)}
        // Android defers an earlier value, and drops it if the map is created before its layout.
        mapPadding={isReady || Platform.OS === 'ios' ? mapPaddingPx : undefined}
        mapType={getMapType(mapStyle)}
        // Android reads this only at creation, so it is the same for both map styles.
        userInterfaceStyle="dark"
        customMapStyle={GOOGLE_MAP_STYLE}
        moveOnMarkerPress={false}
        pitchEnabled={false}
        poiClickEnabled={false}
        rotateEnabled={false}
        showsCompass={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        showsPointsOfInterests={false}
        toolbarEnabled={false}
        zoomControlEnabled={false}
        onMapReady={() => setIsMapCreated(true)}
        onRegionChangeComplete={() => void reportViewport()}
        onPress={handlePress}
        onLongPress={handleLongPress}
      >
        {polygons.map((polygon) => (
          <PolygonShape key={polygon.key} shape={polygon} />
        ))}
        {polylines.map((polyline) => (
          <PolylineShape key={polyline.key} shape={polyline} />
        ))}
        {markers.map((marker) => (
          <DeviceMarker
            key={marker.key}
            marker={marker}
            onMapPress={(position) => onPress?.(position)}
          />
        ))}
      </MapView>
    </View>
  );
}
