import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFlightTime } from '../../domain/flight-log/flightTime';
import { getMonthKey } from '../../domain/flight-log/months';
import { useFormatters } from '../../i18n/useFormatters';
import type { FlightLogSummary } from '../../types/api';
import { Text } from '../ui/Text';

interface MonthHeadingProps {
  timeMs: number;
  /** The loaded pages can end in the middle of a month, so its rows cannot supply its totals. */
  summary: FlightLogSummary | undefined;
}

export function MonthHeading({ timeMs, summary }: MonthHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const totals = summary?.byMonth.find(({ month }) => month === getMonthKey(timeMs));

  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text role="heading" variant="navigationTitle" className="capitalize">
        {formatMonth(timeMs)}
      </Text>
      {totals && (
        <Text variant="data" color="textSecondary">
          {formatFlightTime(totals.durationS)} ·{' '}
          {t('flightLog.flightCount', { count: totals.flightCount })}
        </Text>
      )}
    </View>
  );
}
