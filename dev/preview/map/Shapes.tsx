import { type Map as LeafletMap, type Path, polygon, polyline } from 'leaflet';
import { useEffect } from 'react';

import type { MapPolygon, MapPolyline } from '../../../src/platform/map';
import { convertToLatLng } from './coordinates';

const DASH_PATTERN_PX = [5, 5];

/** SVG paths have no z-index, so each distinct value gets a pane. Returns the pane's name. */
function ensurePane(map: LeafletMap, zIndex: number): string {
  const paneName = `shapes-${zIndex}`;
  if (map.getPane(paneName) === undefined) {
    map.createPane(paneName, map.getPanes().overlayPane).style.zIndex = String(zIndex);
  }
  return paneName;
}

/** Returns the function that removes `path`. */
function addPath(map: LeafletMap, path: Path, shapeKey: string): () => void {
  path.addTo(map).getElement()?.setAttribute('data-shape-key', shapeKey);
  return () => path.remove();
}

export function PolygonShape({ map, shape }: { map: LeafletMap; shape: MapPolygon }) {
  const { key, rings, strokeColor, strokeWidthPx, fillColor, zIndex } = shape;

  useEffect(() => {
    const latLngs = rings.map((ring) => ring.map(convertToLatLng));
    const path = polygon(latLngs, {
      pane: ensurePane(map, zIndex),
      interactive: false,
      smoothFactor: 0,
      color: strokeColor,
      weight: strokeWidthPx,
      ...(fillColor === null
        ? { fill: false, dashArray: DASH_PATTERN_PX }
        : { fillColor, fillOpacity: 1 }),
    });
    return addPath(map, path, key);
  }, [map, key, rings, strokeColor, strokeWidthPx, fillColor, zIndex]);

  return null;
}

export function PolylineShape({ map, shape }: { map: LeafletMap; shape: MapPolyline }) {
  const { key, positions, strokeColor, strokeWidthPx, zIndex } = shape;

  useEffect(() => {
    const path = polyline(positions.map(convertToLatLng), {
      pane: ensurePane(map, zIndex),
      interactive: false,
      color: strokeColor,
      weight: strokeWidthPx,
    });
    return addPath(map, path, key);
  }, [map, key, positions, strokeColor, strokeWidthPx, zIndex]);

  return null;
}
