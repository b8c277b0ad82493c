import type { Zone } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { intersectsBounds } from '../geometry/bounds';
import { getMapZones, type MapZone } from './mapZone';
import { mergeGroups, partitionByGridCell, type PointGroup } from './pointGroup';
import { getClusterRadiusDeg, listZonePoints } from './zoneClusters';
import { STRICTNESS_BY_LAYER } from './zoneLayer';
import type { ZoneScene } from './zoneScene';
import { getDegreesPerPixel, memoizeByZoom } from './zoom';

const MIN_POLYGON_SIZE_PX = 8;

/** The zones of one layer in one grid cell that are too small to draw and never expire. */
interface SmallZoneCell {
  points: PointGroup[];
  group: PointGroup;
}

interface ZoomLevel {
  minPolygonExtentDeg: number;
  cells: SmallZoneCell[];
  /** All zones outside `cells`, in order of priority. */
  individualZones: MapZone[];
}

/** Groups the small zones once, so that a view of a whole country does not visit each of them. */
export const getZoomLevel = memoizeByZoom((zones: Zone[], zoom: number): ZoomLevel => {
  const minPolygonExtentDeg = MIN_POLYGON_SIZE_PX * getDegreesPerPixel(zoom);
  const smallZones: MapZone[] = [];
  const individualZones: MapZone[] = [];
  for (const mapZone of getMapZones(zones)) {
    const isInCell = mapZone.extentDeg < minPolygonExtentDeg && mapZone.zone.validTo === null;
    (isInCell ? smallZones : individualZones).push(mapZone);
  }

  const smallZonePoints = listZonePoints(smallZones, zoom);
  const cells = Object.keys(STRICTNESS_BY_LAYER)
    .map((layer) => smallZonePoints.filter((point) => point.layer === layer))
    .flatMap((layerPoints) => partitionByGridCell(layerPoints, getClusterRadiusDeg(zoom)))
    .map((points) => ({ points, group: mergeGroups(points) }));
  return { minPolygonExtentDeg, cells, individualZones };
});

/** Returns the visible cells in `bounds`, without the points of `excludedZone`. */
export function findCellGroups(
  { cells }: ZoomLevel,
  { filter }: ZoneScene,
  bounds: Bounds,
  excludedZone: Zone | undefined,
): PointGroup[] {
  return cells
    .filter(
      ({ group }) => intersectsBounds(group.bounds, bounds) && filter.visibleLayers[group.layer],
    )
    .flatMap(({ points, group }) =>
      excludedZone && group.zones.includes(excludedZone)
        ? points.filter((point) => !point.zones.includes(excludedZone))
        : group,
    );
}
