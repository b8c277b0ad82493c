import simplify from 'simplify-js';

import type { Ring } from '../../types/geometry';
import { countVertices } from '../geometry/polygon';
import type { Footprint } from './footprint';
import { getDegreesPerPixel, getLatitudeScale, MAX_ZOOM, memoizeByZoom } from './zoom';

const TOLERANCE_PX = 0.4;
/** Douglas-Peucker rescans its input at each recursion level, so short sections make it linear. */
const SECTION_EDGE_COUNT = 32;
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
  const vertexCount = countVertices(rings);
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
  const toleranceDeg = TOLERANCE_PX * getDegreesPerPixel(zoom);
  const points = removeClosePositions(ring, toleranceDeg, latitudeScale).map((position) => ({
    x: position[0],
    y: position[1] * latitudeScale,
  }));
  const keptPoints = points.slice(0, 1);
  for (let index = 0; index < points.length - 1; index += SECTION_EDGE_COUNT) {
    const section = points.slice(index, index + SECTION_EDGE_COUNT + 1);
    keptPoints.push(...simplify(section, toleranceDeg, true).slice(1));
  }
  return keptPoints.map(({ x, y }) => [x, y / latitudeScale]);
}

/** Replaces the first pass of simplify-js, which needs an object for every position. */
function removeClosePositions(ring: Ring, toleranceDeg: number, latitudeScale: number): Ring {
  const latitudeToleranceDeg = toleranceDeg / latitudeScale;
  const positions: Ring = [];
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < ring.length - 1; index++) {
    const position = ring[index]!;
    const longitude = position[0];
    const latitude = position[1];
    if (longitude > west && longitude < east && latitude > south && latitude < north) continue;
    positions.push(position);
    west = longitude - toleranceDeg;
    east = longitude + toleranceDeg;
    south = latitude - latitudeToleranceDeg;
    north = latitude + latitudeToleranceDeg;
  }
  return positions.concat(ring.slice(-1));
}
