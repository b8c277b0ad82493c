import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFlightTime } from '../../domain/flight-log/flightTime';
import { listChartMonths } from '../../domain/flight-log/months';
import { type LogFilters, useYearSummaryQuery } from '../../hooks/flightLogQueries';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { Banner } from '../ui/Banner';
import { Skeleton } from '../ui/Skeleton';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import { MonthChart } from './MonthChart';

export function YearCard({ filters }: { filters: LogFilters }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useCurrentMinuteMs();
  const query = useYearSummaryQuery(filters);

  if (query.isPending) return <Skeleton className="h-[204px] rounded-card" />;
  if (query.data === undefined) {
    return (
      <Banner
        severity="warning"
        icon="warning"
        title={t('flightLog.summary.failed')}
        action={{ label: t('common.retry'), onPress: () => void query.refetch() }}
      />
    );
  }
  const { totals, byDrone, byMonth } = query.data;

  return (
    <TintedCard tone="accent" className="gap-3.5 p-3.5">
      <View accessible className="gap-1.5">
        <Text variant="label" color="textSecondary">
          {t('flightLog.summary.title')}
        </Text>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1.5">
          <Text
            variant="segmentTotal"
            color="accent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatFlightTime(totals.durationS)}
          </Text>
          <View className="max-w-full grow">
            <Text variant="dataValue" className="text-right">
              {t('flightLog.flightCount', { count: totals.flightCount })}
            </Text>
            <Text variant="caption" color="textSecondary" className="text-right">
              {t('flightLog.summary.droneCount', { count: byDrone.length })} ·{' '}
              {t('flightLog.summary.incidentCount', { count: totals.incidentCount })}
            </Text>
          </View>
        </View>
      </View>
      <MonthChart months={listChartMonths(byMonth, nowMs)} />
    </TintedCard>
  );
}
