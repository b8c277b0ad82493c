import type { Country, Zone, ZoneDelta } from '../../types/api';

/** Everything that the app needs to answer a check without a connection. */
export interface AirspaceData extends Pick<ZoneDelta, 'cursor' | 'dataAsOf' | 'feedDefect'> {
  country: Country;
  zones: Zone[];
}

/** Returns `zones` itself for an empty delta, so that its spatial index can be kept. */
export function applyZoneDelta(
  zones: Zone[],
  delta: Pick<ZoneDelta, 'reset' | 'zones' | 'removedIds'>,
): Zone[] {
  if (delta.reset) return delta.zones;
  const outdatedIds = new Set([...delta.removedIds, ...delta.zones.map((zone) => zone.id)]);
  if (outdatedIds.size === 0) return zones;
  return [...zones.filter((zone) => !outdatedIds.has(zone.id)), ...delta.zones];
}
