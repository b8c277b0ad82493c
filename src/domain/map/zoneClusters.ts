import Supercluster from 'supercluster';

import type { Bounds, Position } from '../../types/geometry';
import { clipBounds, getBoundsCenter, intersectsBounds, mergeBounds } from '../geometry/bounds';
import type { Camera } from './camera';
import { getVolumePoints, type MapZone } from './mapZone';
import { findPointBounds, mergeGroups, partitionByGridCell, type PointGroup } from './pointGroup';
import type { ZoneLayer } from './zoneLayer';
import { getDegreesPerPixel, TILE_SIZE_PX } from './zoom';

/** At least 45 px on screen between two zoom levels, which is more than a touch target. */
const CLUSTER_RADIUS_PX = 64;
/** With the default of 64, each search scans most of a viewport's cells. */
const INDEX_NODE_SIZE = 8;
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

export function getClusterRadiusDeg(zoom: number): number {
  return CLUSTER_RADIUS_PX * getDegreesPerPixel(zoom);
}

/** A zone has one point, or one for each volume when they span more than a cluster does. */
export function listZonePoints(
  mapZones: MapZone[],
  zoom: number,
  volumeBounds = WORLD_BOUNDS,
): PointGroup[] {
  const radiusDeg = getClusterRadiusDeg(zoom);
  const points: PointGroup[] = [];
  const isInBounds = ({ bounds }: PointGroup) => intersectsBounds(bounds, volumeBounds);
  mapZones.forEach(({ zone, point, totalExtentDeg }) => {
    if (totalExtentDeg < radiusDeg) points.push(point);
    else points.push(...getVolumePoints(zone).filter(isInBounds));
  });
  return points;
}

export function clusterGroups(groups: PointGroup[], { zoom, screenBounds }: Camera): ZoneCluster[] {
  // The grid limits the input of Supercluster, which without a JIT takes frames for a country.
  const cellGroups = partitionByGridCell(groups, getClusterRadiusDeg(zoom)).map(mergeGroups);
  return mergeNearbyGroups(cellGroups, zoom).map((group) => createZoneCluster(group, screenBounds));
}

function mergeNearbyGroups(groups: PointGroup[], zoom: number): PointGroup[] {
  const clusterIndex = new Supercluster<{ group: PointGroup }, object>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_RADIUS_PX,
    extent: TILE_SIZE_PX,
    nodeSize: INDEX_NODE_SIZE,
  }).load(
    groups.map((group) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: group.centroid },
      properties: { group },
    })),
  );
  return clusterIndex.getClusters(WORLD_BOUNDS, zoom).map(({ properties }) => {
    if (!('cluster_id' in properties)) return properties.group;
    const leaves = clusterIndex.getLeaves(properties.cluster_id, Infinity);
    return mergeGroups(leaves.map((leaf) => leaf.properties.group));
  });
}

function createZoneCluster(group: PointGroup, screenBounds: Bounds): ZoneCluster {
  const { bounds, centroid, layer } = group;
  const zoneCount = new Set(group.zones).size;
  return {
    key: `${centroid.join(',')}:${layer}:${zoneCount}`,
    position: getMarkerPosition(group, screenBounds),
    zoneCount,
    layer,
    bounds,
  };
}

/** Returns the centroid, unless it is off screen while some of the zones are on screen. */
function getMarkerPosition(group: PointGroup, screenBounds: Bounds): Position {
  const { centroid } = group;
  if (intersectsBounds([...centroid, ...centroid], screenBounds)) return centroid;

  const onScreenBounds = findPointBounds(group, screenBounds);
  if (onScreenBounds.length === 0) return centroid;
  return getBoundsCenter(clipBounds(mergeBounds(onScreenBounds), screenBounds));
}
