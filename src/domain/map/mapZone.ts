import { MAX_HEIGHT_M } from '../../constants/limits';
import type { Zone } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { type Airspace, getVolumeBounds, getZoneBounds } from '../airspace/airspace';
import { overlapsHeightBand } from '../airspace/heightBand';
import { memoizeByIdentity } from '../geometry/memoize';
import { getScreenExtentDeg } from './zoom';

/** A zone with the values that the map derives from it, whatever the viewport and filter are. */
export interface MapZone {
  zone: Zone;
  bounds: Bounds;
  /** The screen extent of the largest volume. */
  extentDeg: number;
  /** False when every volume is above the highest possible flight. */
  isReachable: boolean;
}

/** In order of priority for the polygon budget: reachable zones first, then the largest. */
export const getMapZones = memoizeByIdentity((airspace: Airspace): MapZone[] =>
  airspace.zones
    .map(createMapZone)
    .sort((a, b) => Number(b.isReachable) - Number(a.isReachable) || b.extentDeg - a.extentDeg),
);

function createMapZone(zone: Zone): MapZone {
  return {
    zone,
    bounds: getZoneBounds(zone),
    extentDeg: Math.max(...zone.volumes.map(getVolumeBounds).map(getScreenExtentDeg)),
    isReachable: zone.volumes.some((volume) => overlapsHeightBand(volume, MAX_HEIGHT_M)),
  };
}
