import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FLIGHT_DURATION_MS, MAX_START_LEAD_TIME_MS } from '../../constants/limits';
import type { TimeWindow } from '../../domain/airspace/activity';
import {
  findTimeWindowError,
  type TimeSelection,
  type TimeWindowError,
} from '../../domain/flight/timeWindow';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { Chip } from '../ui/Chip';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';

interface TimeWindowFieldsProps {
  value: TimeWindow;
  /** Start times that one tap selects. */
  presets?: { label: string; timeMs: number }[];
  onChange: (selection: TimeSelection) => void;
}

/** Moving the start keeps the duration. An invalid choice is refused with its cause. */
export function TimeWindowFields({
  value,
  presets,
  onChange,
}: TimeWindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { startMs, endMs } = value;
  const nowMs = useCurrentMinuteMs();
  const [error, setError] = useState<TimeWindowError | null>(null);

  function applyWindow(timeWindow: TimeWindow): void {
    const windowError = findTimeWindowError(timeWindow, nowMs);
    setError(windowError);
    if (windowError !== null) return;
    onChange({
      startMs: timeWindow.startMs === nowMs ? null : timeWindow.startMs,
      durationMs: timeWindow.endMs - timeWindow.startMs,
    });
  }

  function moveStart(timeMs: number): void {
    applyWindow({ startMs: timeMs, endMs: timeMs + endMs - startMs });
  }

  return (
    <>
      {presets && (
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
      )}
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
    </>
  );
}
