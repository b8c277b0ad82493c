import type { Area, Restriction, Volume, Zone } from '../../types/api';
import { intersectsBounds } from '../geometry/bounds';
import { createShape, intersectsPolygon } from '../geometry/shape';
import { type Airspace, findZonesInBounds, getVolumeBounds } from './airspace';

export interface ZoneMatch {
  zone: Zone;
  /** The volumes of `zone` that match. Never empty. */
  volumes: Volume[];
}

const STRICTNESS_BY_RESTRICTION: Record<Restriction, number> = {
  prohibited: 3,
  approvalRequired: 2,
  conditional: 1,
  info: 0,
};

/** Returns the volumes that pass `isCandidate` and intersect `area`, by zone, strictest first. */
export function findZoneMatches(
  airspace: Airspace,
  area: Area,
  isCandidate: (zone: Zone, volume: Volume) => boolean,
): ZoneMatch[] {
  const shape = createShape(area);
  return findZonesInBounds(airspace, shape.bounds)
    .map((zone) => ({
      zone,
      volumes: zone.volumes.filter(
        (volume) =>
          intersectsBounds(shape.bounds, getVolumeBounds(volume)) &&
          isCandidate(zone, volume) &&
          intersectsPolygon(shape, volume.geometry.coordinates),
      ),
    }))
    .filter(({ volumes }) => volumes.length > 0)
    .sort((a, b) => compareZones(a.zone, b.zone));
}

function compareZones(a: Zone, b: Zone): number {
  return (
    STRICTNESS_BY_RESTRICTION[b.restriction] - STRICTNESS_BY_RESTRICTION[a.restriction] ||
    compareStrings(a.name, b.name) ||
    compareStrings(a.id, b.id)
  );
}

/** Independent of the locale, so that the order equals the server's. */
function compareStrings(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
