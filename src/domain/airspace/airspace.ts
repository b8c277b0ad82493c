import Flatbush from 'flatbush';

import type { Country, Volume, Zone } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { mergeBounds } from '../geometry/bounds';
import { getGeometryBounds } from '../geometry/lazyPolygon';
import { memoizeByIdentity } from '../memoize';

interface AirspaceInput {
  zones: Zone[];
  /** Null means no coverage limit. */
  coverage: Country['coverage'] | null;
  hasZoneData: boolean;
}

interface ZoneIndexes {
  zonesById: Map<string, Zone>;
  /** The bounds of `zones`. Null without zones, because a Flatbush index cannot be empty. */
  spatialIndex: Flatbush | null;
}

export interface Airspace extends AirspaceInput, ZoneIndexes {}

export function getVolumeBounds(volume: Volume): Bounds {
  return getGeometryBounds(volume.geometry);
}

export const getZoneBounds = memoizeByIdentity((zone: Zone): Bounds =>
  mergeBounds(zone.volumes.map(getVolumeBounds)),
);

/** The first sync after a launch replaces the coverage, and usually keeps the zones. */
const getZoneIndexes = memoizeByIdentity((zones: Zone[]): ZoneIndexes => ({
  zonesById: new Map(zones.map((zone) => [zone.id, zone])),
  spatialIndex: zones.length === 0 ? null : createSpatialIndex(zones),
}));

export function createAirspace({ zones, coverage, hasZoneData }: AirspaceInput): Airspace {
  return { zones, coverage, hasZoneData, ...getZoneIndexes(zones) };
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
