import Supercluster from 'supercluster';

import type { Zone } from '../../types/api';
import type { Bounds, Position } from '../../types/geometry';
import { getBoundsCenter, mergeBounds } from '../geometry/bounds';
import { getZoneLayer, STRICTNESS_BY_LAYER, type ZoneLayer } from './zoneLayer';
import { getDegreesPerPixel, getScreenExtentDeg, TILE_SIZE_PX } from './zoom';

/** At least 45 px on screen between two zoom levels, so that touch targets do not overlap. */
const CLUSTER_RADIUS_PX = 64;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** Represents a zone, or one part of it, that is not drawn as a polygon. */
export interface ZonePoint {
  zone: Zone;
  layer: ZoneLayer;
  position: Position;
  bounds: Bounds;
}

export interface ZoneCluster {
  key: string;
  position: Position;
  zoneCount: number;
  /** The strictest layer among the zones. */
  layer: ZoneLayer;
  /** The bounds of the zones. */
  bounds: Bounds;
}

/** Returns one point for `zone`, or one for each part when they span more than a cluster does. */
export function createZonePoints(zone: Zone, partBounds: Bounds[], zoom: number): ZonePoint[] {
  const zoneBounds = mergeBounds(partBounds);
  const isCompact = getScreenExtentDeg(zoneBounds) < CLUSTER_RADIUS_PX * getDegreesPerPixel(zoom);
  return (isCompact ? [zoneBounds] : partBounds).map((bounds) => ({
    zone,
    layer: getZoneLayer(zone),
    position: getBoundsCenter(bounds),
    bounds,
  }));
}

/** Merges the non-empty `groups` whose centroids are within CLUSTER_RADIUS_PX of each other. */
export function mergeNearbyGroups(groups: ZonePoint[][], zoom: number): ZonePoint[][] {
  const clusterIndex = new Supercluster<{ points: ZonePoint[] }, object>({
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
  return clusterIndex
    .getClusters(WORLD_BOUNDS, zoom)
    .map(({ properties }) =>
      'cluster_id' in properties
        ? clusterIndex
            .getLeaves(properties.cluster_id, Infinity)
            .flatMap((leaf) => leaf.properties.points)
        : properties.points,
    );
}

export function createZoneCluster(points: ZonePoint[]): ZoneCluster {
  const position = getCentroid(points);
  const zoneCount = new Set(points.map(({ zone }) => zone)).size;
  const { layer } = points.reduce((strictest, point) =>
    STRICTNESS_BY_LAYER[point.layer] > STRICTNESS_BY_LAYER[strictest.layer] ? point : strictest,
  );
  return {
    key: `${position.join(',')}:${layer}:${zoneCount}`,
    position,
    zoneCount,
    layer,
    bounds: mergeBounds(points.map(({ bounds }) => bounds)),
  };
}

function getCentroid(points: ZonePoint[]): Position {
  let longitudeSum = 0;
  let latitudeSum = 0;
  for (const { position } of points) {
    longitudeSum += position[0];
    latitudeSum += position[1];
  }
  return [longitudeSum / points.length, latitudeSum / points.length];
}
