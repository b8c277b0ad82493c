import type { Bounds, Position, Ring } from '../../types/geometry';
import { createRuler, getDestination } from './distance';

const CIRCLE_VERTEX_COUNT = 72;

/** For display only: the ring is inscribed, so it misses zones that the circle touches. */
export function createCircleRing(center: Position, radiusM: number): Ring {
  return Array.from({ length: CIRCLE_VERTEX_COUNT + 1 }, (_, index) =>
    getDestination(center, radiusM, (360 * (index % CIRCLE_VERTEX_COUNT)) / CIRCLE_VERTEX_COUNT),
  );
}

export function getCircleBounds(center: Position, radiusM: number): Bounds {
  return createRuler(center[1]).bufferPoint(center, radiusM);
}
