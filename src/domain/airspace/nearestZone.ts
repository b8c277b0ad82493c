import type { Position } from '../../types/geometry';
import { getBoundsCenter, intersectsBounds } from '../geometry/bounds';
import { getCircleBounds } from '../geometry/circle';
import { createRuler } from '../geometry/distance';
import { getEdgeDistanceM } from '../geometry/edge';
import { findEdgesInBounds, isPositionInPolygon } from '../geometry/polygon';
import { isZoneActive, type TimeWindow } from './activity';
import { type Airspace, findZonesInBounds, getVolumeBounds } from './airspace';
import { overlapsHeightBand } from './heightBand';

const SEARCH_RADIUS_M = 20_000;

/**
 * Returns the distance to the nearest restricting zone that would count for `flight`: 0 inside
 * one, null if there is none within SEARCH_RADIUS_M.
 */
export function findNearestZoneDistanceM(
  airspace: Airspace,
  position: Position,
  flight: TimeWindow & { maxHeightM: number },
): number | null {
  const ruler = createRuler(position[1]);
  let searchBounds = getCircleBounds(position, SEARCH_RADIUS_M);
  let nearestDistanceM: number | null = null;

  const candidates = findZonesInBounds(airspace, searchBounds)
    .filter((zone) => zone.restriction !== 'info' && isZoneActive(zone, flight))
    .flatMap((zone) => zone.volumes)
    .filter((volume) => overlapsHeightBand(volume, flight.maxHeightM))
    .map((volume) => ({
      volume,
      centerDistanceM: ruler.distance(position, getBoundsCenter(getVolumeBounds(volume))),
    }))
    // A near volume narrows `searchBounds`, which then excludes most of the others.
    .sort((a, b) => a.centerDistanceM - b.centerDistanceM);

  for (const { volume } of candidates) {
    if (!intersectsBounds(searchBounds, getVolumeBounds(volume))) continue;
    const rings = volume.geometry.coordinates;
    if (isPositionInPolygon(position, rings)) return 0;

    for (const edge of findEdgesInBounds(rings, searchBounds)) {
      const distanceM = getEdgeDistanceM(edge, position, ruler);
      if (distanceM <= (nearestDistanceM ?? SEARCH_RADIUS_M)) nearestDistanceM = distanceM;
    }
    searchBounds = getCircleBounds(position, nearestDistanceM ?? SEARCH_RADIUS_M);
  }
  return nearestDistanceM;
}
