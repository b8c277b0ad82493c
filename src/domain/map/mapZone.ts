import { MAX_HEIGHT_M } from '../../constants/limits';
import type { Zone } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { getVolumeBounds, getZoneBounds } from '../airspace/airspace';
import { overlapsHeightBand } from '../airspace/heightBand';
import { memoizeByIdentity } from '../memoize';
import { createSinglePointGroup, type PointGroup } from './pointGroup';
import { getScreenExtentDeg } from './zoom';

/** A zone with the values that the map derives from it, whatever the viewport and filter are. */
export interface MapZone {
  zone: Zone;
  bounds: Bounds;
  point: PointGroup;
  /** The screen extent of `bounds`. */
  totalExtentDeg: number;
  /** The screen extent of the largest volume. */
  extentDeg: number;
  /** False when every volume is above the highest possible flight. */
  isReachable: boolean;
}

/** In order of priority for the polygon budget: reachable zones first, then the largest. */
export const getMapZones = memoizeByIdentity((zones: Zone[]): MapZone[] =>
  zones
    .map(createMapZone)
    .sort((a, b) => Number(b.isReachable) - Number(a.isReachable) || b.extentDeg - a.extentDeg),
);

export const getVolumePoints = memoizeByIdentity((zone: Zone): PointGroup[] =>
  zone.volumes.map((volume) => createSinglePointGroup(zone, getVolumeBounds(volume))),
);

function createMapZone(zone: Zone): MapZone {
  const bounds = getZoneBounds(zone);
  return {
    zone,
    bounds,
    point: createSinglePointGroup(zone, bounds),
    totalExtentDeg: getScreenExtentDeg(bounds),
    extentDeg: Math.max(...zone.volumes.map(getVolumeBounds).map(getScreenExtentDeg)),
    isReachable: zone.volumes.some((volume) => overlapsHeightBand(volume, MAX_HEIGHT_M)),
  };
}
