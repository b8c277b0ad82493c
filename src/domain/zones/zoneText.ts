import type { Language, Zone, ZoneSummary } from '../../types/api';

/** A cached plan or a feed's report may name a zone without translations. */
export type NamedZone = Pick<ZoneSummary, 'id' | 'name'> &
  Partial<Pick<ZoneSummary, 'translations'>>;

export function getZoneName(zone: NamedZone, language: Language): string {
  return zone.translations?.[language]?.name || zone.name;
}

/** Each text that is not available in `language` falls back to the zone's default. */
export function getZoneText(zone: Zone, language: Language): Pick<Zone, 'ruleText' | 'schedule'> {
  const translation = zone.translations[language];

  return {
    ruleText: translation?.ruleText || zone.ruleText,
    schedule: translation?.schedule || zone.schedule,
  };
}
