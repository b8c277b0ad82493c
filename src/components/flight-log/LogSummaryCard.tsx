import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatFlightTime } from '../../domain/flight-log/flightTime';
import { useFormatters } from '../../i18n/useFormatters';
import type { FlightLog } from '../../types/api';
import { DataStrip } from '../ui/DataStrip';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import { LogBadges } from './LogBadges';

export function LogSummaryCard({ log }: { log: FlightLog }): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, formatHeight, formatTime, formatTimeZone, formatWeekday } =
    useFormatters();
  const startMs = Date.parse(log.actualStart);

  function formatZonedTime(timeMs: number): string {
    return `${formatTime(timeMs)} ${formatTimeZone(timeMs)}`;
  }

  return (
    <TintedCard tone="accent">
      <View className="gap-1.5 p-3.5">
        <Text variant="label" color="accent">
          {formatWeekday(startMs)} {formatCalendarDate(log.actualStart)}
        </Text>
        <Text role="heading" variant="cardTitle">
          {log.purpose || t('flightLog.untitled')}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">
          <Text
            variant="segmentTotal"
            color="accent"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="grow"
          >
            {formatFlightTime(log.durationS)}
          </Text>
          <View className="flex-row flex-wrap gap-1.5">
            <LogBadges log={log} />
          </View>
        </View>
        {log.correctedAt !== null && (
          <Text variant="caption" color="textSecondary">
            {t('flightLog.detail.corrected', { date: formatCalendarDate(log.correctedAt) })}
          </Text>
        )}
      </View>
      <DataStrip
        cells={[
          { label: t('flightLog.fields.takeOff'), value: formatZonedTime(startMs) },
          {
            label: t('flightLog.fields.landing'),
            value: formatZonedTime(Date.parse(log.actualEnd)),
          },
          { label: t('flightLog.fields.height'), value: formatHeight(log.maxHeightM) },
        ]}
      />
    </TintedCard>
  );
}
