import type { Zone } from '../../types/api';
import { isZoneExpired, type TimeWindow } from '../airspace/activity';
import type { Airspace } from '../airspace/airspace';
import { getZoneLayer, type ZoneLayer } from './zoneLayer';

/** A layer that is hidden on the main map still applies to a plan. */
export const ALL_LAYERS = { prohibited: true, approvalRequired: true, notice: true };

interface ZoneFilter extends TimeWindow {
  visibleLayers: Record<ZoneLayer, boolean>;
  maxHeightM: number;
}

/** An airspace under the map's filter. Derived geometry is cached by airspace, not by scene. */
export interface ZoneScene {
  airspace: Airspace;
  filter: ZoneFilter;
}

export function createZoneScene(airspace: Airspace, filter: ZoneFilter): ZoneScene {
  return { airspace, filter };
}

export function isZoneVisible({ filter }: ZoneScene, zone: Zone): boolean {
  return filter.visibleLayers[getZoneLayer(zone)] && !isZoneExpired(zone, filter.startMs);
}
