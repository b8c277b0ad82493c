import type { Bounds, Viewport } from '../../types/geometry';
import { expandBounds } from '../geometry/bounds';
import { getZoom } from './zoom';

/** The fraction of the viewport added on each side, so that a short pan shows no empty map. */
const MARGIN_RATIO = 0.2;

export interface Camera {
  zoom: number;
  screenBounds: Bounds;
  /** `screenBounds` with the margin. */
  cullingBounds: Bounds;
}

export function createCamera(viewport: Viewport): Camera {
  const [west, south, east, north] = viewport.bounds;
  const crossesAntimeridian = west < -180 || east > 180 || west > east;
  const screenBounds: Bounds = crossesAntimeridian ? [-180, south, 180, north] : viewport.bounds;
  return {
    zoom: getZoom(viewport),
    screenBounds,
    cullingBounds: expandBounds(screenBounds, MARGIN_RATIO),
  };
}
