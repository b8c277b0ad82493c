import type { Position } from '../../types/geometry';
import { findZoneMatches, type ZoneMatch } from '../airspace/zoneMatch';
import { isZoneVisible, type ZoneScene } from './zoneScene';

/** Returns the visible zones within `toleranceM`, applicable or not, strictest first. */
export function findZonesAtPosition(
  scene: ZoneScene,
  position: Position,
  toleranceM: number,
): ZoneMatch[] {
  return findZoneMatches(
    scene.airspace,
    { type: 'Circle', center: position, radiusM: toleranceM },
    (zone) => isZoneVisible(scene, zone),
  );
}
