import simplify from 'simplify-js';

import type { Ring } from '../../types/geometry';
import type { Footprint } from './footprint';
import { getDegreesPerPixel, getLatitudeScale, MAX_ZOOM, memoizeByZoom } from './zoom';

const TOLERANCE_PX = 0.4;
/** A closed triangle. */
const MIN_RING_LENGTH = 4;
/** Half of a viewport's budget, so that one footprint cannot displace all others. */
const MAX_OUTLINE_VERTEX_COUNT = 5_000;

/** A footprint simplified for display. It must never decide a verdict or a hit test. */
interface Outline {
  key: string;
  rings: Ring[];
  vertexCount: number;
}

export const getOutline = memoizeByZoom((footprint: Footprint, zoom: number): Outline => {
  const latitudeScale = getLatitudeScale(footprint.bounds);
  const [exterior = [], ...holes] = footprint.rings;
  const rings = [
    simplifyExterior(exterior, zoom, latitudeScale),
    ...holes
      .map((hole) => simplifyRing(hole, zoom, latitudeScale))
      .filter((hole) => hole.length >= MIN_RING_LENGTH),
  ];
  const vertexCount = rings.reduce((count, ring) => count + ring.length, 0);
  if (vertexCount > MAX_OUTLINE_VERTEX_COUNT && zoom > 0) return getOutline(footprint, zoom - 1);
  return { key: `${footprint.key}:${zoom}`, rings, vertexCount };
});

/** A ring that is narrower than the tolerance collapses to a line, and takes a higher zoom. */
function simplifyExterior(ring: Ring, minZoom: number, latitudeScale: number): Ring {
  for (let zoom = minZoom; zoom <= MAX_ZOOM; zoom++) {
    const simplifiedRing = simplifyRing(ring, zoom, latitudeScale);
    if (simplifiedRing.length >= MIN_RING_LENGTH) return simplifiedRing;
  }
  return ring;
}

function simplifyRing(ring: Ring, zoom: number, latitudeScale: number): Ring {
  const points = ring.map((position) => ({ x: position[0], y: position[1] * latitudeScale }));
  const tolerance = TOLERANCE_PX * getDegreesPerPixel(zoom);
  return simplify(points, tolerance).map(({ x, y }) => [x, y / latitudeScale]);
}
