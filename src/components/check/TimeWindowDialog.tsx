import { addDays, addHours, setHours, startOfDay } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FLIGHT_DURATION_MS, MAX_START_LEAD_TIME_MS } from '../../constants/limits';
import type { TimeWindow } from '../../domain/airspace/activity';
import { findTimeWindowError, type TimeWindowError } from '../../domain/flight/timeWindow';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { setTimeSelection } from '../../store/flightStore';
import { Button } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { DateTimeField } from '../ui/DateTimeField';
import { Dialog } from '../ui/Dialog';
import { FieldError } from '../ui/FieldError';

const MORNING_HOUR = 9;

export function TimeWindowDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { startMs, endMs } = useTimeWindow();
  const nowMs = useCurrentMinuteMs();
  const [error, setError] = useState<TimeWindowError | null>(null);
  const presets = [
    { label: t('common.now'), timeMs: nowMs },
    { label: t('check.time.inTwoHours'), timeMs: addHours(nowMs, 2).getTime() },
    {
      label: t('common.tomorrow'),
      timeMs: setHours(startOfDay(addDays(nowMs, 1)), MORNING_HOUR).getTime(),
    },
  ];

  function applyWindow(timeWindow: TimeWindow): void {
    const windowError = findTimeWindowError(timeWindow, nowMs);
    setError(windowError);
    if (windowError !== null) return;
    setTimeSelection({
      startMs: timeWindow.startMs === nowMs ? null : timeWindow.startMs,
      durationMs: timeWindow.endMs - timeWindow.startMs,
    });
  }

  function moveStart(timeMs: number): void {
    applyWindow({ startMs: timeMs, endMs: timeMs + endMs - startMs });
  }

  return (
    <Dialog title={t('check.time.title')} onClose={onClose}>
      <View className="flex-row flex-wrap gap-x-2">
        {presets.map(({ label, timeMs }) => (
          <Chip
            key={label}
            label={label}
            isHighlighted={timeMs === startMs}
            onPress={() => moveStart(timeMs)}
          />
        ))}
      </View>
      <View className="flex-row gap-2.5">
        <DateTimeField
          label={t('check.time.start')}
          valueMs={startMs}
          minimumMs={nowMs}
          maximumMs={nowMs + MAX_START_LEAD_TIME_MS}
          onChange={moveStart}
        />
        <DateTimeField
          label={t('check.time.end')}
          valueMs={endMs}
          minimumMs={startMs}
          maximumMs={startMs + MAX_FLIGHT_DURATION_MS}
          onChange={(timeMs) => applyWindow({ startMs, endMs: timeMs })}
        />
      </View>
      {error && (
        <FieldError
          message={t(`check.time.errors.${error}`, {
            maxDuration: formatDuration(MAX_FLIGHT_DURATION_MS),
            maxLeadTime: formatDuration(MAX_START_LEAD_TIME_MS),
          })}
        />
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </Dialog>
  );
}
