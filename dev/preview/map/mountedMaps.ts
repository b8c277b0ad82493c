import type { Map as LeafletMap } from 'leaflet';

import type { Bounds, Position } from '../../../src/types/geometry';
import { convertToLatLng, convertToLatLngBounds } from './coordinates';

/** In mount order. The first one is the main map. */
export const mountedMaps = new Set<LeafletMap>();

function getMainMap(): LeafletMap {
  const [mainMap] = mountedMaps;
  if (mainMap === undefined) throw new Error('No MapView is mounted');
  return mainMap;
}

export function projectPosition(position: Position): { x: number; y: number } {
  const map = getMainMap();
  const { left, top } = map.getContainer().getBoundingClientRect();
  const { x, y } = map.latLngToContainerPoint(convertToLatLng(position));
  return { x: left + x, y: top + y };
}

export function showBounds(bounds: Bounds): void {
  getMainMap().fitBounds(convertToLatLngBounds(bounds), { animate: false });
}
