import type { Zone } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { type Airspace, getVolumeBounds, getZoneBounds } from '../airspace/airspace';
import { memoizeByIdentity } from '../airspace/memoize';
import { mergeBounds } from '../geometry/bounds';
import { createZonePoints, mergeNearbyGroups, type ZonePoint } from './zoneClusters';
import { getDegreesPerPixel, getScreenExtentDeg, memoizeByZoom } from './zoom';

const MIN_POLYGON_SIZE_PX = 8;

interface SizedZone {
  zone: Zone;
  bounds: Bounds;
  volumeBounds: Bounds[];
  /** The screen extent of the largest volume. */
  extentDeg: number;
}

/** The zones at one zoom level, whatever the viewport and the filter are. */
export interface DetailLevel {
  /** The zones of at least MIN_POLYGON_SIZE_PX, largest first. */
  largeZones: SizedZone[];
  /** The other zones, grouped by proximity. */
  smallZoneGroups: { points: ZonePoint[]; bounds: Bounds }[];
}

const getZonesLargestFirst = memoizeByIdentity((airspace: Airspace): SizedZone[] =>
  airspace.zones
    .map((zone) => {
      const volumeBounds = zone.volumes.map(getVolumeBounds);
      const extentDeg = Math.max(...volumeBounds.map(getScreenExtentDeg));
      return { zone, bounds: getZoneBounds(zone), volumeBounds, extentDeg };
    })
    .sort((a, b) => b.extentDeg - a.extentDeg),
);

export const getDetailLevel = memoizeByZoom((airspace: Airspace, zoom: number): DetailLevel => {
  const zones = getZonesLargestFirst(airspace);
  const minExtentDeg = MIN_POLYGON_SIZE_PX * getDegreesPerPixel(zoom);
  const singlePointGroups = zones
    .filter(({ extentDeg }) => extentDeg < minExtentDeg)
    .flatMap(({ zone, volumeBounds }) => createZonePoints(zone, volumeBounds, zoom))
    .map((point) => [point]);
  return {
    largeZones: zones.filter(({ extentDeg }) => extentDeg >= minExtentDeg),
    smallZoneGroups: mergeNearbyGroups(singlePointGroups, zoom).map((points) => ({
      points,
      bounds: mergeBounds(points.map(({ bounds }) => bounds)),
    })),
  };
});
