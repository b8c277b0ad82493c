import type { BoundingBox, LatLng, Region } from 'react-native-maps';

import type { Bounds, Position, Viewport } from '../../../types/geometry';
import { type EdgePadding, type MapMarker, MARKER_SIZE_PX } from '../../map';

const MAX_MERCATOR_LATITUDE_DEG = 85;

export function convertToLatLng([longitude, latitude]: Position): LatLng {
  return { latitude, longitude };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return [longitude, latitude];
}

function clampMagnitude(value: number, maximum: number): number {
  return Math.max(-maximum, Math.min(maximum, value));
}

/** The bounds of an area near a pole or the antimeridian exceed the range of the native maps. */
export function convertToCorners([west, south, east, north]: Bounds): LatLng[] {
  const corners: Position[] = [
    [west, south],
    [east, north],
  ];
  return corners.map(([longitude, latitude]) => ({
    latitude: clampMagnitude(latitude, MAX_MERCATOR_LATITUDE_DEG),
    longitude: clampMagnitude(longitude, 180),
  }));
}

export function convertToRegion([west, south, east, north]: Bounds): Region {
  return {
    latitude: (south + north) / 2,
    longitude: (west + east) / 2,
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

/** The Mercator scale at the centre of the viewport. */
function getDegreesPerPx({ bounds, widthPx }: Viewport): LatLng {
  const { latitude, longitudeDelta } = convertToRegion(bounds);
  const longitude = longitudeDelta / widthPx;
  return { longitude, latitude: longitude * Math.cos((latitude * Math.PI) / 180) };
}

/** The native boundaries exclude the top and bottom `insetsPx`, where the map is still visible. */
export function convertToViewport(
  { southWest, northEast }: BoundingBox,
  widthPx: number,
  insetsPx: EdgePadding,
): Viewport {
  const [west, south] = convertToPosition(southWest);
  const [east, north] = convertToPosition(northEast);
  const degreesPerPx = getDegreesPerPx({ bounds: [west, south, east, north], widthPx }).latitude;
  return {
    bounds: [
      west,
      south - insetsPx.bottom * degreesPerPx,
      east,
      north + insetsPx.top * degreesPerPx,
    ],
    widthPx,
  };
}

export function isOnMarker(position: Position, marker: MapMarker, viewport: Viewport): boolean {
  const degreesPerPx = getDegreesPerPx(viewport);
  const offsetXPx = Math.abs(position[0] - marker.position[0]) / degreesPerPx.longitude;
  const offsetYPx = Math.abs(position[1] - marker.position[1]) / degreesPerPx.latitude;
  return Math.max(offsetXPx, offsetYPx) <= MARKER_SIZE_PX / 2;
}
