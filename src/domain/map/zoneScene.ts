import type { Zone } from '../../types/api';
import { isZoneExpired, type TimeWindow } from '../airspace/activity';
import type { Airspace } from '../airspace/airspace';
import { getZoneLayer, type ZoneLayer } from './zoneLayer';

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
