import type { Language, Zone } from '../../types/api';

type LocalizedText = Pick<Zone, 'name' | 'ruleText'>;

/** Each text that is not published in `language` falls back to the zone's default. */
export function getZoneText(zone: Zone, language: Language): LocalizedText {
  const translation = zone.translations[language];

  return {
    name: translation?.name || zone.name,
    ruleText: translation?.ruleText || zone.ruleText,
  };
}
