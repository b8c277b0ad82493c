import Supercluster from 'supercluster';

import type { Zone } from '../../types/api';
import type { Bounds, Position } from '../../types/geometry';
import { clipBounds, getBoundsCenter, intersectsBounds, mergeBounds } from '../geometry/bounds';
import type { Camera } from './camera';
import { getVolumePoints, type MapZone, type ZonePoint } from './mapZone';
import { STRICTNESS_BY_LAYER, type ZoneLayer } from './zoneLayer';
import { getDegreesPerPixel, TILE_SIZE_PX } from './zoom';

/** At least 45 px on screen between two zoom levels, which is more than a touch target. */
const CLUSTER_RADIUS_PX = 64;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

export interface ZoneCluster {
  key: string;
  position: Position;
  zoneCount: number;
  /** The strictest layer among the zones. */
  layer: ZoneLayer;
  /** The bounds of the zones. */
  bounds: Bounds;
}

/** Never empty. */
type PointGroup = ZonePoint[];

export function clusterZones(mapZones: MapZone[], camera: Camera): ZoneCluster[] {
  const { zoom, screenBounds, cullingBounds } = camera;
  const radiusDeg = CLUSTER_RADIUS_PX * getDegreesPerPixel(zoom);
  const groups = groupByGridCell(listPoints(mapZones, radiusDeg, cullingBounds), radiusDeg);
  return mergeNearbyGroups(groups, zoom).map((points) => createZoneCluster(points, screenBounds));
}

/** A zone has one point, or one for each volume when they span more than a cluster does. */
function listPoints(mapZones: MapZone[], radiusDeg: number, cullingBounds: Bounds): ZonePoint[] {
  const points: ZonePoint[] = [];
  const isInView = ({ bounds }: ZonePoint) => intersectsBounds(bounds, cullingBounds);
  mapZones.forEach(({ zone, point, totalExtentDeg }) => {
    if (totalExtentDeg < radiusDeg) points.push(point);
    else points.push(...getVolumePoints(zone).filter(isInView));
  });
  return points;
}

/** Bounds the input of Supercluster, which without a JIT takes several frames for a country. */
function groupByGridCell(points: ZonePoint[], cellSizeDeg: number): PointGroup[] {
  const columnCount = Math.ceil(360 / cellSizeDeg) + 1;
  const groupsByCellIndex = new Map<number, PointGroup>();
  points.forEach((point) => {
    const rowIndex = Math.floor(point.projectedLatitude / cellSizeDeg);
    const cellIndex = rowIndex * columnCount + Math.floor(point.position[0] / cellSizeDeg);
    const group = groupsByCellIndex.get(cellIndex);
    if (group) group.push(point);
    else groupsByCellIndex.set(cellIndex, [point]);
  });
  return [...groupsByCellIndex.values()];
}

function mergeNearbyGroups(groups: PointGroup[], zoom: number): PointGroup[] {
  const clusterIndex = new Supercluster<{ points: PointGroup }, object>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
  }).load(
    groups.map((points) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: getCentroid(points) },
      properties: { points },
    })),
  );
  return clusterIndex.getClusters(WORLD_BOUNDS, zoom).map(({ properties }) => {
    if (!('cluster_id' in properties)) return properties.points;
    const leaves = clusterIndex.getLeaves(properties.cluster_id, Infinity);
    // `flatMap` copies one element at a time.
    return new Array<ZonePoint>().concat(...leaves.map((leaf) => leaf.properties.points));
  });
}

function createZoneCluster(points: PointGroup, screenBounds: Bounds): ZoneCluster {
  const centroid = getCentroid(points);
  const zones = new Set<Zone>();
  const boundsList: Bounds[] = [];
  let layer: ZoneLayer = 'notice';
  for (let index = 0; index < points.length; index++) {
    const point = points[index]!;
    zones.add(point.zone);
    boundsList.push(point.bounds);
    if (point.layer !== layer && STRICTNESS_BY_LAYER[point.layer] > STRICTNESS_BY_LAYER[layer]) {
      layer = point.layer;
    }
  }
  return {
    key: `${centroid.join(',')}:${layer}:${zones.size}`,
    position: getMarkerPosition(boundsList, centroid, screenBounds),
    zoneCount: zones.size,
    layer,
    bounds: mergeBounds(boundsList),
  };
}

/** Returns `centroid`, unless it is off screen while some of the zones are on screen. */
function getMarkerPosition(
  boundsList: Bounds[],
  centroid: Position,
  screenBounds: Bounds,
): Position {
  if (intersectsBounds([...centroid, ...centroid], screenBounds)) return centroid;

  const onScreenBounds = boundsList.filter((bounds) => intersectsBounds(bounds, screenBounds));
  if (onScreenBounds.length === 0) return centroid;
  return getBoundsCenter(clipBounds(mergeBounds(onScreenBounds), screenBounds));
}

function getCentroid(points: PointGroup): Position {
  let longitudeSum = 0;
  let latitudeSum = 0;
  for (let index = 0; index < points.length; index++) {
    const { position } = points[index]!;
    longitudeSum += position[0];
    latitudeSum += position[1];
  }
  return [longitudeSum / points.length, latitudeSum / points.length];
}
