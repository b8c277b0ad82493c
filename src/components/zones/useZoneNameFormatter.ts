import { getZoneName, type NamedZone } from '../../domain/zones/zoneText';
import { useCurrentLanguage } from '../../i18n/useCurrentLanguage';
import { useAirspaceStore } from '../../store/airspaceStore';

export type ZoneNameFormatter = (zone: NamedZone) => string;

/** Names a zone as the map does, or as its summary does once it is withdrawn. */
export function useZoneNameFormatter(): ZoneNameFormatter {
  const language = useCurrentLanguage();
  const zonesById = useAirspaceStore((state) => state.airspace.zonesById);

  return (zone) => getZoneName(zonesById.get(zone.id) ?? zone, language);
}
