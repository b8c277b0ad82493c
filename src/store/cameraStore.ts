import { create } from 'zustand';

import { getAreaBounds } from '../domain/geometry/area';
import type { Bounds, Position, Viewport } from '../types/geometry';

const SURROUNDINGS_RADIUS_M = 4500;

interface CameraState {
  /** A new object for each request, so that a repeated request moves the camera again. */
  target: { bounds: Bounds } | null;
  /** Null until the map is ready. */
  viewport: Viewport | null;
  /** The measured height of the card at the bottom of the map. */
  positionCardHeightPx: number;
}

export const useCameraStore = create<CameraState>(() => ({
  target: null,
  viewport: null,
  positionCardHeightPx: 0,
}));

export function getSurroundingBounds(center: Position): Bounds {
  return getAreaBounds({ type: 'Circle', center, radiusM: SURROUNDINGS_RADIUS_M });
}

export function showBounds(bounds: Bounds): void {
  useCameraStore.setState({ target: { bounds } });
}

export function setPositionCardHeight(positionCardHeightPx: number): void {
  useCameraStore.setState({ positionCardHeightPx });
}

export function setViewport(viewport: Viewport): void {
  useCameraStore.setState({ viewport });
}
