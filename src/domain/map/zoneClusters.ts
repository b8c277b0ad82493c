import Supercluster from 'supercluster';

import type { Bounds, Position } from '../../types/geometry';
import { type Airspace, getVolumeBounds } from '../airspace/airspace';
import { clipBounds, getBoundsCenter, intersectsBounds, mergeBounds } from '../geometry/bounds';
import type { Camera } from './camera';
import { getMapZones, type MapZone } from './mapZone';
import { getZoneLayer, STRICTNESS_BY_LAYER, type ZoneLayer } from './zoneLayer';
import { getDegreesPerPixel, getScreenExtentDeg, memoizeByZoom, TILE_SIZE_PX } from './zoom';

/** At least 45 px on screen between two zoom levels, which is more than a touch target. */
const CLUSTER_RADIUS_PX = 64;
/** Without a JIT, Supercluster takes a noticeable part of a frame for more points than this. */
const MAX_UNCACHED_ZONE_COUNT = 200;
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

/** A zone, or one volume of it. */
interface ZonePoint {
  mapZone: MapZone;
  layer: ZoneLayer;
  position: Position;
  bounds: Bounds;
}

/** Never empty. */
type PointGroup = ZonePoint[];

const getAirspaceGroups = memoizeByZoom((airspace: Airspace, zoom: number): PointGroup[] =>
  mergeNearbyGroups(createSinglePointGroups(getMapZones(airspace), zoom), zoom),
);

export function clusterZones(
  airspace: Airspace,
  mapZones: MapZone[],
  camera: Camera,
): ZoneCluster[] {
  const { zoom, screenBounds, cullingBounds } = camera;
  const candidateGroups =
    mapZones.length > MAX_UNCACHED_ZONE_COUNT
      ? getAirspaceGroups(airspace, zoom)
      : createSinglePointGroups(mapZones, zoom);
  const includedZones = new Set(mapZones);
  const isPointIncluded = ({ mapZone, bounds }: ZonePoint) =>
    includedZones.has(mapZone) && intersectsBounds(bounds, cullingBounds);
  const groups = candidateGroups
    .map((points) => points.filter(isPointIncluded))
    .filter((points) => points.length > 0);
  return mergeNearbyGroups(groups, zoom).map((points) => createZoneCluster(points, screenBounds));
}

/** A zone has one point, or one for each volume when they span more than a cluster does. */
function createSinglePointGroups(mapZones: MapZone[], zoom: number): PointGroup[] {
  const clusterRadiusDeg = CLUSTER_RADIUS_PX * getDegreesPerPixel(zoom);
  return mapZones.flatMap((mapZone) => {
    const layer = getZoneLayer(mapZone.zone);
    const isCompact = getScreenExtentDeg(mapZone.bounds) < clusterRadiusDeg;
    const boundsList = isCompact ? [mapZone.bounds] : mapZone.zone.volumes.map(getVolumeBounds);
    return boundsList.map((bounds) => [
      { mapZone, layer, position: getBoundsCenter(bounds), bounds },
    ]);
  });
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
    return leaves.flatMap((leaf) => leaf.properties.points);
  });
}

function createZoneCluster(points: PointGroup, screenBounds: Bounds): ZoneCluster {
  const centroid = getCentroid(points);
  const zoneCount = new Set(points.map(({ mapZone }) => mapZone)).size;
  const layer = [...new Set(points.map((point) => point.layer))].reduce((a, b) =>
    STRICTNESS_BY_LAYER[a] > STRICTNESS_BY_LAYER[b] ? a : b,
  );
  return {
    key: `${centroid.join(',')}:${layer}:${zoneCount}`,
    position: getMarkerPosition(points, centroid, screenBounds),
    zoneCount,
    layer,
    bounds: mergeBounds(points.map(({ bounds }) => bounds)),
  };
}

/** Returns `centroid`, unless it is off screen while some of the zones are on screen. */
function getMarkerPosition(points: PointGroup, centroid: Position, screenBounds: Bounds): Position {
  if (intersectsBounds([...centroid, ...centroid], screenBounds)) return centroid;

  const onScreenBounds = points
    .map(({ bounds }) => bounds)
    .filter((bounds) => intersectsBounds(bounds, screenBounds));
  if (onScreenBounds.length === 0) return centroid;
  return getBoundsCenter(clipBounds(mergeBounds(onScreenBounds), screenBounds));
}

function getCentroid(points: PointGroup): Position {
  let longitudeSum = 0;
  let latitudeSum = 0;
  for (const { position } of points) {
    longitudeSum += position[0];
    latitudeSum += position[1];
  }
  return [longitudeSum / points.length, latitudeSum / points.length];
}
