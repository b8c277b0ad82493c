import { differenceInHours } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAirspaceSyncQuery, useFreshness } from '../../hooks/airspaceQueries';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { Banner } from '../ui/Banner';

const HOURS_PER_DAY = 24;

/** Neutral while the cache is merely not live; red once the data itself cannot be trusted. */
export function FreshnessBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { connection, defect, dataAsOfMs } = useFreshness();
  const { refetch, isFetching } = useAirspaceSyncQuery();
  const nowMs = useCurrentMinuteMs();
  const isDisconnected = connection === 'offline' || connection === 'unreachable';

  function formatAge(sinceMs: number): string {
    const hours = differenceInHours(nowMs, sinceMs);
    if (hours < 2 * HOURS_PER_DAY) return t('map.freshness.ageHours', { hours });
    return t('map.freshness.ageDays', { days: Math.floor(hours / HOURS_PER_DAY) });
  }

  function getTexts(): { title: string; message: string } {
    if (dataAsOfMs === null) return t('map.freshness.missing', { returnObjects: true });
    if (defect === 'expiredZones' || defect === 'unreadableZones') {
      return t(`map.freshness.${defect}`, { returnObjects: true });
    }

    const message = t('map.freshness.mayHaveChanged', { time: formatInstant(dataAsOfMs, nowMs) });
    const isOffline = connection === 'offline';
    if (defect === null) {
      return {
        title: isOffline ? t('map.freshness.offline') : t('map.freshness.unreachable'),
        message,
      };
    }
    const age = formatAge(dataAsOfMs);
    const title = isOffline
      ? t('map.freshness.offlineTooOld', { age })
      : t('map.freshness.tooOld', { age });
    return { title, message };
  }

  if (!isDisconnected && defect === null) return null;
  return (
    <Banner
      severity={defect === null ? 'info' : 'error'}
      icon={isDisconnected ? 'cloud-offline' : 'warning'}
      {...getTexts()}
      action={{ label: t('common.retry'), isLoading: isFetching, onPress: () => void refetch() }}
    />
  );
}
