import type { Zone } from '../../types/api';
import type { Bounds, Ring, Viewport } from '../../types/geometry';
import { isZoneActive } from '../airspace/activity';
import { overlapsHeightBand } from '../airspace/heightBand';
import { clipBounds, expandBounds, getBoundsCenter, intersectsBounds } from '../geometry/bounds';
import { getDetailLevel } from './detailLevel';
import { type Footprint, getFootprints } from './footprint';
import { getOutline } from './outline';
import {
  createZoneCluster,
  createZonePoints,
  mergeNearbyGroups,
  type ZoneCluster,
  type ZonePoint,
} from './zoneClusters';
import { getZoneLayer, STRICTNESS_BY_LAYER, type ZoneLayer } from './zoneLayer';
import { isZoneVisible, type ZoneScene } from './zoneScene';
import { getZoom } from './zoom';

// Each polygon is a native view.
export const MAX_POLYGON_COUNT = 200;
export const MAX_VERTEX_COUNT = 10_000;
/** The fraction of the viewport added on each side, so that a short pan shows no empty map. */
const MARGIN_RATIO = 0.2;

export interface ZonePolygon {
  key: string;
  zoneId: string;
  layer: ZoneLayer;
  /** Keeps its identity for as long as `key` is unchanged. */
  rings: Ring[];
  /** Whether it counts at the scene's time and height. */
  isApplicable: boolean;
}

export interface ViewportShapes {
  /** In drawing order: strictest last. */
  polygons: ZonePolygon[];
  clusters: ZoneCluster[];
}

interface ViewportQuery {
  scene: ZoneScene;
  selectedZone: Zone | undefined;
  zoom: number;
  screenBounds: Bounds;
  cullingBounds: Bounds;
}

/** Footprints of one zone that are drawn together or not at all. */
interface Candidate {
  zone: Zone;
  footprints: Footprint[];
}

/** Every visible zone in the viewport is a polygon or, if too small or over budget, in a cluster. */
export function getViewportShapes(
  scene: ZoneScene,
  viewport: Viewport,
  selectedZoneId: string | null,
): ViewportShapes {
  const zoom = getZoom(viewport);
  const screenBounds = getScreenBounds(viewport);
  const query: ViewportQuery = {
    scene,
    selectedZone:
      selectedZoneId === null ? undefined : scene.airspace.zonesById.get(selectedZoneId),
    zoom,
    screenBounds,
    cullingBounds: expandBounds(screenBounds, MARGIN_RATIO),
  };

  const { accepted, rejected } = applyBudget(findCandidates(query), zoom);
  const pointGroups = [
    ...findSmallZoneGroups(query),
    ...rejected.flatMap((candidate) => createOverBudgetGroups(query, candidate)),
  ];
  return {
    polygons: accepted
      .map((footprint) => createZonePolygon(query, footprint))
      .sort((a, b) => STRICTNESS_BY_LAYER[a.layer] - STRICTNESS_BY_LAYER[b.layer]),
    clusters: mergeNearbyGroups(pointGroups, zoom).map(createZoneCluster),
  };
}

/** A viewport across the antimeridian includes every longitude. */
function getScreenBounds({ bounds }: Viewport): Bounds {
  const [west, south, east, north] = bounds;
  return west < -180 || east > 180 || west > east ? [-180, south, 180, north] : bounds;
}

/** In priority order: the selected zone, the zones on screen, then those in the margin. */
function findCandidates(query: ViewportQuery): Candidate[] {
  const { scene, selectedZone, zoom, screenBounds, cullingBounds } = query;
  const findFootprints = (zone: Zone) =>
    getFootprints(zone).filter(({ bounds }) => intersectsBounds(bounds, cullingBounds));

  // One candidate per footprint, so that a selected zone over the whole budget is still drawn.
  const selected = (selectedZone ? findFootprints(selectedZone) : []).map((footprint) => ({
    zone: footprint.zone,
    footprints: [footprint],
  }));
  const onScreen: Candidate[] = [];
  const inMargin: Candidate[] = [];
  for (const { zone, bounds } of getDetailLevel(scene.airspace, zoom).largeZones) {
    if (!intersectsBounds(bounds, cullingBounds)) continue;
    if (zone === selectedZone || !isZoneVisible(scene, zone)) continue;
    const candidates = intersectsBounds(bounds, screenBounds) ? onScreen : inMargin;
    candidates.push({ zone, footprints: findFootprints(zone) });
  }
  return [...selected, ...onScreen, ...inMargin];
}

function applyBudget(
  candidates: Candidate[],
  zoom: number,
): { accepted: Footprint[]; rejected: Candidate[] } {
  const accepted: Footprint[] = [];
  const rejected: Candidate[] = [];
  let vertexCount = 0;
  for (const candidate of candidates) {
    const { footprints } = candidate;
    if (
      accepted.length + footprints.length <= MAX_POLYGON_COUNT &&
      vertexCount + countVertices(footprints, zoom) <= MAX_VERTEX_COUNT
    ) {
      accepted.push(...footprints);
      vertexCount += countVertices(footprints, zoom);
    } else {
      rejected.push(candidate);
    }
  }
  return { accepted, rejected };
}

function countVertices(footprints: Footprint[], zoom: number): number {
  return footprints.reduce((sum, footprint) => sum + getOutline(footprint, zoom).vertexCount, 0);
}

function findSmallZoneGroups(query: ViewportQuery): ZonePoint[][] {
  const { scene, selectedZone, zoom, cullingBounds } = query;
  return getDetailLevel(scene.airspace, zoom)
    .smallZoneGroups.filter(({ bounds }) => intersectsBounds(bounds, cullingBounds))
    .map(({ points }) =>
      points.filter(({ zone }) => zone !== selectedZone && isZoneVisible(scene, zone)),
    )
    .filter((points) => points.length > 0);
}

/** The center of a large zone can be off screen, so its point moves to the part that is on it. */
function createOverBudgetGroups(
  { zoom, screenBounds }: ViewportQuery,
  { zone, footprints }: Candidate,
): ZonePoint[][] {
  const partBounds = footprints.map(({ bounds }) => bounds);
  return createZonePoints(zone, partBounds, zoom).map((point) => [
    intersectsBounds(point.bounds, screenBounds)
      ? { ...point, position: getBoundsCenter(clipBounds(point.bounds, screenBounds)) }
      : point,
  ]);
}

function createZonePolygon({ scene, zoom }: ViewportQuery, footprint: Footprint): ZonePolygon {
  const { zone, volumes } = footprint;
  const { key, rings } = getOutline(footprint, zoom);
  return {
    key,
    zoneId: zone.id,
    layer: getZoneLayer(zone),
    rings,
    isApplicable:
      volumes.some((volume) => overlapsHeightBand(volume, scene.filter.maxHeightM)) &&
      isZoneActive(zone, scene.filter),
  };
}
