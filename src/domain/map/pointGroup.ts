import type { Zone } from '../../types/api';
import type { Bounds, Position } from '../../types/geometry';
import { getBoundsCenter, intersectsBounds, mergeBounds } from '../geometry/bounds';
import { getZoneLayer, STRICTNESS_BY_LAYER, type ZoneLayer } from './zoneLayer';
import { projectLatitude } from './zoom';

/** One or more points, each of which represents a zone or one volume of it. */
export interface PointGroup {
  /** The zone of each point. */
  zones: Zone[];
  /** The groups that were merged. Empty for a single point. */
  children: PointGroup[];
  bounds: Bounds;
  centroid: Position;
  projectedLatitude: number;
  /** The strictest layer among the zones. */
  layer: ZoneLayer;
}

export function createSinglePointGroup(zone: Zone, bounds: Bounds): PointGroup {
  const centroid = getBoundsCenter(bounds);
  return {
    zones: [zone],
    children: [],
    bounds,
    centroid,
    projectedLatitude: projectLatitude(centroid[1]),
    layer: getZoneLayer(zone),
  };
}

/** `groups` must not be empty. */
export function mergeGroups(groups: PointGroup[]): PointGroup {
  if (groups.length === 1) return groups[0]!;

  // `flatMap` copies one element at a time.
  const zones = new Array<Zone>().concat(...groups.map((group) => group.zones));
  let longitudeSum = 0;
  let latitudeSum = 0;
  let layer: ZoneLayer = 'notice';
  for (const group of groups) {
    longitudeSum += group.centroid[0] * group.zones.length;
    latitudeSum += group.centroid[1] * group.zones.length;
    if (group.layer === layer) continue;
    if (STRICTNESS_BY_LAYER[group.layer] > STRICTNESS_BY_LAYER[layer]) layer = group.layer;
  }
  const centroid: Position = [longitudeSum / zones.length, latitudeSum / zones.length];
  return {
    zones,
    children: groups,
    bounds: mergeBounds(groups.map(({ bounds }) => bounds)),
    centroid,
    projectedLatitude: projectLatitude(centroid[1]),
    layer,
  };
}

/** Returns the bounds of each point of `group` that intersect `bounds`. */
export function findPointBounds(group: PointGroup, bounds: Bounds): Bounds[] {
  if (!intersectsBounds(group.bounds, bounds)) return [];
  if (group.children.length === 0) return [group.bounds];
  return group.children.flatMap((child) => findPointBounds(child, bounds));
}

/** Returns the groups in each occupied cell of a grid that is square on screen. */
export function partitionByGridCell(groups: PointGroup[], cellSizeDeg: number): PointGroup[][] {
  const columnCount = Math.ceil(360 / cellSizeDeg) + 1;
  const cellsByIndex = new Map<number, PointGroup[]>();
  groups.forEach((group) => {
    const rowIndex = Math.floor(group.projectedLatitude / cellSizeDeg);
    const cellIndex = rowIndex * columnCount + Math.floor(group.centroid[0] / cellSizeDeg);
    const cell = cellsByIndex.get(cellIndex);
    if (cell) cell.push(group);
    else cellsByIndex.set(cellIndex, [group]);
  });
  return [...cellsByIndex.values()];
}
