import { useTranslation } from 'react-i18next';

import { getZoneActivity } from '../../domain/airspace/activity';
import { convertLimitToMetres, type HeightBand, roundHeight } from '../../domain/zones/heightBand';
import { useFormatters } from '../../i18n/useFormatters';
import type { PublishedLimit, Volume, Zone } from '../../types/api';

interface ZoneTexts {
  /** "GND", "120 m" or "UNL" */
  formatLimit: (heightM: number | null) => string;
  /** "GND–120 m" or "50–120 m" */
  formatBand: (band: HeightBand) => string;
  /** "Floor: ground, ceiling: 120 m", for screen readers */
  formatSpokenBand: (band: HeightBand) => string;
  /** "1,500 ft (457.2 m) above sea level – FL 95 (2,896 m)" */
  formatPublishedBand: (volume: Volume) => string;
  /** "Active until 21:00" */
  formatActivity: (zone: Zone, atMs: number, nowMs: number) => string;
}

export function useZoneTexts(): ZoneTexts {
  const { t } = useTranslation();
  const { formatHeight, formatInstant, formatNumber } = useFormatters();

  function formatLimit(heightM: number | null): string {
    if (heightM === null) return t('zone.height.unlimitedShort');
    return heightM <= 0 ? t('zone.height.groundShort') : formatHeight(roundHeight(heightM));
  }

  function formatBand({ lowerM, upperM }: HeightBand): string {
    const sharesUnit = lowerM > 0 && upperM !== null;
    return `${sharesUnit ? formatNumber(roundHeight(lowerM)) : formatLimit(lowerM)}–${formatLimit(upperM)}`;
  }

  function formatSpokenBand({ lowerM, upperM }: HeightBand): string {
    return t('zone.height.spokenBand', {
      lower: lowerM <= 0 ? t('zone.height.ground') : formatLimit(lowerM),
      upper: upperM === null ? t('zone.height.unlimited') : formatLimit(upperM),
    });
  }

  function formatPublishedLimit(limit: PublishedLimit | null): string {
    if (limit === null) return t('zone.height.unlimited');
    if (limit.value === 0 && limit.reference === 'ground') return t('zone.height.ground');
    const metres = formatHeight(roundHeight(convertLimitToMetres(limit)));
    const height = t(`zone.height.units.${limit.unit}`, { value: limit.value, metres });
    return t(`zone.height.references.${limit.reference}`, { height });
  }

  function formatActivity(zone: Zone, atMs: number, nowMs: number): string {
    const { isActive, nextChangeMs } = getZoneActivity(zone, atMs);
    if (nextChangeMs === null) {
      if (!isActive) return t('zone.activity.ended');
      return t(`zone.activity.${zone.notam?.isEndEstimated ? 'untilWithdrawn' : 'always'}`);
    }
    const time = formatInstant(nextChangeMs, nowMs);
    return isActive ? t('zone.activity.until', { time }) : t('zone.activity.from', { time });
  }

  return {
    formatLimit,
    formatBand,
    formatSpokenBand,
    formatPublishedBand: ({ publishedLower, publishedUpper }) =>
      `${formatPublishedLimit(publishedLower)} – ${formatPublishedLimit(publishedUpper)}`,
    formatActivity,
  };
}
