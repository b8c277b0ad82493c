import { getZoneLayer, type ZoneLayer } from '../../domain/map/zoneLayer';
import type { Restriction } from '../../types/api';

export function getRestrictionTone(restriction: Restriction): ZoneLayer {
  return getZoneLayer({ kind: 'temporary', restriction });
}
