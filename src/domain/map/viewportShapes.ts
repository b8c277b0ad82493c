import type { Zone } from '../../types/api';
import type { Bounds, Ring, Viewport } from '../../types/geometry';
import { isZoneActive } from '../airspace/activity';
import { overlapsHeightBand } from '../airspace/heightBand';
import { intersectsBounds } from '../geometry/bounds';
import { type Camera, createCamera } from './camera';
import { type Footprint, getFootprints } from './footprint';
import type { MapZone } from './mapZone';
import { getOutline } from './outline';
import { PolygonBudget } from './polygonBudget';
import { clusterGroups, listZonePoints, type ZoneCluster } from './zoneClusters';
import { getZoneLayer, STRICTNESS_BY_LAYER, type ZoneLayer } from './zoneLayer';
import { isZoneVisible, type ZoneScene } from './zoneScene';
import { findCellGroups, getZoomLevel } from './zoomLevel';

interface ZonePolygon {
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

/** Each visible zone in the viewport is a polygon or, if too small or over budget, in a cluster. */
export function getViewportShapes(
  scene: ZoneScene,
  viewport: Viewport,
  selectedZoneId: string | null,
): ViewportShapes {
  const camera = createCamera(viewport);
  const zoomLevel = getZoomLevel(scene.airspace.zones, camera.zoom);
  const mapZones = zoomLevel.individualZones.filter(
    ({ zone, bounds }) =>
      intersectsBounds(bounds, camera.cullingBounds) && isZoneVisible(scene, zone),
  );
  const selectedZone =
    selectedZoneId === null ? undefined : scene.airspace.zonesById.get(selectedZoneId);
  const largeZones = mapZones.filter(({ extentDeg }) => extentDeg >= zoomLevel.minPolygonExtentDeg);
  const { footprints, drawnZones } = selectFootprints(largeZones, selectedZone, camera);
  const undrawnZones = mapZones.filter(({ zone }) => !drawnZones.has(zone));
  const drawnSelectedZone = selectedZone && drawnZones.has(selectedZone) ? selectedZone : undefined;
  const groups = [
    ...listZonePoints(undrawnZones, camera.zoom, camera.cullingBounds),
    ...findCellGroups(zoomLevel, scene, camera.cullingBounds, drawnSelectedZone),
  ];
  return {
    polygons: footprints
      .map((footprint) => createZonePolygon(scene, footprint, camera.zoom))
      .sort((a, b) => STRICTNESS_BY_LAYER[a.layer] - STRICTNESS_BY_LAYER[b.layer]),
    clusters: clusterGroups(groups, camera),
  };
}

/** Spends the budget on the selected zone, then on those on screen, then on those in the margin. */
function selectFootprints(
  largeZones: MapZone[],
  selectedZone: Zone | undefined,
  camera: Camera,
): { footprints: Footprint[]; drawnZones: Set<Zone> } {
  const budget = new PolygonBudget(camera.zoom);
  const drawnZones = new Set<Zone>();

  if (selectedZone) {
    // One footprint at a time, so that a zone that exceeds the whole budget is drawn in part.
    const fitFlags = findFootprintsInBounds(selectedZone, camera.cullingBounds).map((footprint) =>
      budget.tryAddFootprints([footprint]),
    );
    if (fitFlags.every(Boolean)) drawnZones.add(selectedZone);
  }

  for (const priorityBounds of [camera.screenBounds, camera.cullingBounds]) {
    for (const { zone, bounds } of largeZones) {
      if (budget.isFull()) break;
      if (!intersectsBounds(bounds, priorityBounds)) continue;
      if (zone === selectedZone || drawnZones.has(zone)) continue;
      const footprints = findFootprintsInBounds(zone, camera.cullingBounds);
      if (budget.tryAddFootprints(footprints)) drawnZones.add(zone);
    }
  }
  return { footprints: budget.footprints, drawnZones };
}

function findFootprintsInBounds(zone: Zone, bounds: Bounds): Footprint[] {
  return getFootprints(zone).filter((footprint) => intersectsBounds(footprint.bounds, bounds));
}

function createZonePolygon({ filter }: ZoneScene, footprint: Footprint, zoom: number): ZonePolygon {
  const { zone, volumes } = footprint;
  const { key, rings } = getOutline(footprint, zoom);
  return {
    key,
    zoneId: zone.id,
    layer: getZoneLayer(zone),
    rings,
    isApplicable:
      volumes.some((volume) => overlapsHeightBand(volume, filter.maxHeightM)) &&
      isZoneActive(zone, filter),
  };
}
