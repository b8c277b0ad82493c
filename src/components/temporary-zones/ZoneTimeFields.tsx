import { millisecondsInDay } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_START_LEAD_TIME_MS } from '../../constants/limits';
import { resolveTimeWindow, type TimeSelection } from '../../domain/flight/timeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';

/** server/clearway/temporary_zones/service.py holds the same value. */
const MAX_ZONE_DURATION_MS = 90 * millisecondsInDay;

interface ZoneTimeFieldsProps {
  value: TimeSelection;
  nowMs: number;
  onChange: (selection: TimeSelection) => void;
}

/** Moving the start keeps the duration. An invalid end is refused with its cause. */
export function ZoneTimeFields({ value, nowMs, onChange }: ZoneTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const [isEndRefused, setIsEndRefused] = useState(false);
  const { startMs, endMs } = resolveTimeWindow(value, nowMs);

  function applySelection(selection: TimeSelection): void {
    const isValid = selection.durationMs > 0 && selection.durationMs <= MAX_ZONE_DURATION_MS;
    setIsEndRefused(!isValid);
    if (isValid) onChange(selection);
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2.5">
        <DateTimeField
          label={t('check.time.start')}
          valueMs={startMs}
          minimumMs={nowMs}
          maximumMs={nowMs + MAX_START_LEAD_TIME_MS}
          onChange={(timeMs) => applySelection({ startMs: timeMs, durationMs: value.durationMs })}
        />
        <DateTimeField
          label={t('check.time.end')}
          valueMs={endMs}
          minimumMs={startMs}
          maximumMs={startMs + MAX_ZONE_DURATION_MS}
          onChange={(timeMs) =>
            applySelection({ startMs: value.startMs, durationMs: timeMs - startMs })
          }
        />
      </View>
      {isEndRefused && (
        <FieldError
          message={t('temporaryZones.invalidEnd', {
            maxDuration: formatDuration(MAX_ZONE_DURATION_MS),
          })}
        />
      )}
      {startMs === nowMs && (
        <Text variant="caption" color="textSecondary">
          {t('temporaryZones.startsNow')}
        </Text>
      )}
    </View>
  );
}
