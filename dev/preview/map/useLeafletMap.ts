import { type LatLngExpression, Map as LeafletMap, type MapOptions, type Point } from 'leaflet';
import { type RefObject, useEffect, useEffectEvent, useState } from 'react';

import type { Bounds } from '../../../src/types/geometry';
import { convertToLatLngBounds } from './coordinates';
import { mountedMaps } from './mountedMaps';

const MAP_OPTIONS: MapOptions = {
  attributionControl: false,
  zoomControl: false,
  boxZoom: false,
  doubleClickZoom: false,
  tapHold: false,
  fadeAnimation: false,
  trackResize: false,
  zoomSnap: 0,
  minZoom: 4,
  maxZoom: 18,
  maxBounds: convertToLatLngBounds([-180, -85, 180, 85]),
};

/** Leaflet rounds vertices to whole pixels, which visibly distorts small circles. */
class SubpixelMap extends LeafletMap {
  override latLngToLayerPoint(latLng: LatLngExpression): Point {
    return this.project(latLng).subtract(this.getPixelOrigin());
  }
}

/** Returns null until the container has a size, which fitting `initialBounds` requires. */
export function useLeafletMap(
  containerRef: RefObject<HTMLElement | null>,
  initialBounds: Bounds,
  isInteractive: boolean,
): LeafletMap | null {
  const [map, setMap] = useState<LeafletMap | null>(null);
  const createMap = useEffectEvent((container: HTMLElement) =>
    new SubpixelMap(container, { ...MAP_OPTIONS, keyboard: isInteractive }).fitBounds(
      convertToLatLngBounds(initialBounds),
    ),
  );

  useEffect(() => {
    const container = containerRef.current!;
    let createdMap: LeafletMap | undefined;
    const resizeObserver = new ResizeObserver(() => {
      // A map on a hidden screen keeps its last size and camera.
      if (container.clientWidth === 0 || container.clientHeight === 0) return;
      createdMap ??= createMap(container);
      createdMap.invalidateSize();
      if (isInteractive) mountedMaps.add(createdMap);
      setMap(createdMap);
    });

    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      if (createdMap === undefined) return;
      mountedMaps.delete(createdMap);
      createdMap.remove();
    };
  }, [containerRef, isInteractive]);

  return map;
}
