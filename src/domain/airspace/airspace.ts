import Flatbush from 'flatbush';

import type { Country, Volume, Zone } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { mergeBounds } from '../geometry/bounds';
import { memoizeByIdentity } from '../geometry/memoize';
import { getPolygonBounds } from '../geometry/polygon';

interface AirspaceInput {
  zones: Zone[];
  /** Null means no coverage limit. */
  coverage: Country['coverage'] | null;
  hasZoneData: boolean;
}

export interface Airspace extends AirspaceInput {
  zonesById: Map<string, Zone>;
  /** The bounds of `zones`. Null without zones, because a Flatbush index cannot be empty. */
  spatialIndex: Flatbush | null;
}

export function getVolumeBounds(volume: Volume): Bounds {
  return getPolygonBounds(volume.geometry.coordinates);
}

export const getZoneBounds = memoizeByIdentity((zone: Zone): Bounds =>
  mergeBounds(zone.volumes.map(getVolumeBounds)),
);

export function createAirspace({ zones, coverage, hasZoneData }: AirspaceInput): Airspace {
  return {
    zones,
    coverage,
    hasZoneData,
    zonesById: new Map(zones.map((zone) => [zone.id, zone])),
    spatialIndex: zones.length === 0 ? null : createSpatialIndex(zones),
  };
}

function createSpatialIndex(zones: Zone[]): Flatbush {
  const spatialIndex = new Flatbush(zones.length);
  for (const zone of zones) spatialIndex.add(...getZoneBounds(zone));
  spatialIndex.finish();
  return spatialIndex;
}

/** Returns the zones whose bounding box intersects `bounds`. */
export function findZonesInBounds({ zones, spatialIndex }: Airspace, bounds: Bounds): Zone[] {
  const indexes = spatialIndex?.search(...bounds) ?? [];
  return indexes.map((index) => zones[index]).filter((zone) => zone !== undefined);
}
