import { getZoneText } from '../../domain/zones/zoneText';
import { useCurrentLanguage } from '../../i18n/useCurrentLanguage';
import { useAirspaceStore } from '../../store/airspaceStore';
import type { Zone } from '../../types/api';

export type ZoneNameFormatter = (zone: Zone | Pick<Zone, 'id' | 'name'>) => string;

/** A zone's summary has no translations, so it takes those of the downloaded zone. */
export function useZoneNameFormatter(): ZoneNameFormatter {
  const language = useCurrentLanguage();
  const zonesById = useAirspaceStore((state) => state.airspace.zonesById);

  return (zone) => {
    const fullZone = 'translations' in zone ? zone : zonesById.get(zone.id);
    return fullZone ? getZoneText(fullZone, language).name : zone.name;
  };
}
