import type { ReactElement } from 'react';
import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findLegTimeError, MIN_LEG_TIME_MS, moveTakeOff } from '../../domain/flight-log/legTimes';
import { truncateToMinute } from '../../domain/truncateTime';
import { useServerNowMs } from '../../hooks/useServerClock';
import { useFormatters } from '../../i18n/useFormatters';
import { DateTimeField } from '../ui/DateTimeField';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import type { LogFormValues } from './logFormValues';

export interface LegFieldsProps {
  form: UseFormReturn<LogFormValues>;
  index: number;
}

export function LegTimeFields({ form, index }: LegFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const nowMs = useServerNowMs();
  const maximumMs = truncateToMinute(nowMs);

  function validateTimes({ legs }: LogFormValues): string | undefined {
    const leg = legs[index];
    const error = leg && findLegTimeError(leg, legs.slice(0, index), nowMs);
    if (!error) return undefined;
    return t(`flightLog.form.timeErrors.${error}`);
  }

  const { field: start } = useController({ control: form.control, name: `legs.${index}.startMs` });
  const { field: end, fieldState } = useController({
    control: form.control,
    name: `legs.${index}.endMs`,
    rules: { validate: (_, values) => validateTimes(values) },
  });

  function changeTimes({ startMs, endMs }: { startMs: number; endMs: number }): void {
    start.onChange(startMs);
    end.onChange(endMs);
    // A change can cause or resolve an overlap in another leg.
    void form.trigger(
      form.getValues('legs').map((_, legIndex) => `legs.${legIndex}.endMs` as const),
    );
  }

  return (
    <View className="gap-1.5">
      <View className="flex-row gap-2.5">
        <DateTimeField
          label={t('flightLog.fields.takeOff')}
          valueMs={start.value}
          minimumMs={MIN_LEG_TIME_MS}
          maximumMs={maximumMs}
          onChange={(timeMs) =>
            changeTimes(moveTakeOff({ startMs: start.value, endMs: end.value }, timeMs))
          }
        />
        <DateTimeField
          label={t('flightLog.fields.landing')}
          valueMs={end.value}
          minimumMs={MIN_LEG_TIME_MS}
          maximumMs={maximumMs}
          onChange={(endMs) => changeTimes({ startMs: start.value, endMs })}
        />
      </View>
      {fieldState.error?.message ? (
        <FieldError message={fieldState.error.message} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('flightLog.form.duration', {
            duration: formatDuration(Math.max(0, end.value - start.value)),
          })}
        </Text>
      )}
    </View>
  );
}
