import { type ReactElement, useState } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createDefaultLeg } from '../../domain/flight-log/legTimes';
import { sumFlightTimeMs } from '../../domain/flight-log/recordedFlight';
import { useServerNowMs } from '../../hooks/useServerClock';
import { useFormatters } from '../../i18n/useFormatters';
import { useAdapters } from '../../platform/AdaptersContext';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { LabelledValue } from '../ui/LabelledValue';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { TintedCard } from '../ui/TintedCard';
import { LegFields } from './LegFields';
import { buildLegValues, type LogFormValues } from './logFormValues';

interface LegListProps {
  form: UseFormReturn<LogFormValues>;
  canAddLeg: boolean;
}

export function LegList({ form, canAddLeg }: LegListProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { system } = useAdapters();
  const nowMs = useServerNowMs();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'legs' });
  const legs = useWatch({ control: form.control, name: 'legs' });
  const [removalIndex, setRemovalIndex] = useState<number | null>(null);
  const hasSeveralLegs = fields.length > 1;

  function addLeg(): void {
    const lastLeg = legs.at(-1);
    const leg = createDefaultLeg(system.createUuid(), nowMs, lastLeg);
    append(buildLegValues(leg, lastLeg?.maxHeightM), { shouldFocus: false });
  }

  function removeLeg(index: number): void {
    setRemovalIndex(null);
    remove(index);
  }

  return (
    <>
      {hasSeveralLegs && (
        <TintedCard tone="accent" className="p-3.5">
          <LabelledValue
            label={t('flightLog.flightCount', { count: fields.length })}
            value={formatDuration(sumFlightTimeMs(legs))}
          />
        </TintedCard>
      )}
      {fields.map((field, index) => (
        <View key={field.id} className="gap-4">
          {hasSeveralLegs && (
            <View className="-mb-3 flex-row items-center justify-between">
              <Text role="heading" variant="navigationTitle">
                {t('flightLog.leg', { number: index + 1 })}
              </Text>
              <TextButton
                label={t('flightLog.form.remove')}
                accessibilityLabel={t('flightLog.form.removeLeg', { number: index + 1 })}
                onPress={() => setRemovalIndex(index)}
              />
            </View>
          )}
          <LegFields form={form} index={index} />
        </View>
      ))}
      {canAddLeg && <TextButton label={t('flightLog.form.addLeg')} onPress={addLeg} />}
      {removalIndex !== null && (
        <ConfirmDialog
          title={t('flightLog.form.removeLeg', { number: removalIndex + 1 })}
          message={t('flightLog.form.removalMessage')}
          confirmLabel={t('flightLog.form.remove')}
          onConfirm={() => removeLeg(removalIndex)}
          onCancel={() => setRemovalIndex(null)}
        />
      )}
    </>
  );
}
