import type { Map as LeafletMap } from 'leaflet';

import type { Bounds, Position } from '../../../src/types/geometry';
import { convertToLatLng, convertToLatLngBounds } from './coordinates';

/** The interactive maps in mount order. The last one is on the topmost screen. */
export const mountedMaps = new Set<LeafletMap>();

function getTopmostMap(): LeafletMap {
  const topmostMap = [...mountedMaps].at(-1);
  if (topmostMap === undefined) throw new Error('No interactive MapView is mounted');
  return topmostMap;
}

export function projectPosition(position: Position): { x: number; y: number } {
  const map = getTopmostMap();
  const { left, top } = map.getContainer().getBoundingClientRect();
  const { x, y } = map.latLngToContainerPoint(convertToLatLng(position));
  return { x: left + x, y: top + y };
}

export function showBounds(bounds: Bounds): void {
  getTopmostMap().fitBounds(convertToLatLngBounds(bounds), { animate: false });
}
