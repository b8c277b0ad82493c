import { type LatLng, latLng, type LatLngBounds, latLngBounds } from 'leaflet';

import type { Bounds, Position } from '../../../src/types/geometry';

export function convertToLatLng([longitude, latitude]: Position): LatLng {
  return latLng(latitude, longitude);
}

export function convertToPosition({ lng, lat }: LatLng): Position {
  return [lng, lat];
}

export function convertToLatLngBounds([west, south, east, north]: Bounds): LatLngBounds {
  return latLngBounds([south, west], [north, east]);
}

export function convertToBounds(bounds: LatLngBounds): Bounds {
  return [bounds.getWest(), bounds.getSouth(), bounds.getEast(), bounds.getNorth()];
}
