import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { useFleetQueries } from '../../hooks/planFormQueries';
import { HeightSlider } from '../check/HeightSlider';
import { SunTimes } from '../check/SunTimes';
import { TimeWindowFields } from '../check/TimeWindowFields';
import { FormSegmentedField } from '../form/FormSegmentedField';
import { FormTextField } from '../form/FormTextField';
import { getPilotName } from '../pilots/pilotName';
import { Field } from '../ui/Field';
import { PickerButton } from '../ui/PickerButton';
import { Text } from '../ui/Text';
import type { PlanFormState } from './usePlanForm';

const CATEGORIES = ['open', 'specific', 'certified'] as const;
const PICKERS = ['drone', 'pilot'] as const;

interface PlanFieldsProps {
  state: PlanFormState;
  onOpenPicker: (picker: (typeof PICKERS)[number]) => void;
}

export function PlanFields({ state, onOpenPicker }: PlanFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { dronesQuery, pilotsQuery } = useFleetQueries();
  const { form, values, flight, checkResult, isStartPrefilled, selectTime } = state;
  const pilot = pilotsQuery.data?.find(({ id }) => id === values.pilotId);
  const selectedNames = {
    drone: dronesQuery.data?.find(({ id }) => id === values.droneId)?.name,
    pilot: pilot && getPilotName(pilot),
  };
  const needsApproval = checkResult.verdict === 'approvalRequired';
  const startsNow = values.startMs !== flight.startMs && !needsApproval;

  return (
    <>
      <View className="gap-1.5">
        <TimeWindowFields value={flight} onChange={selectTime} />
        {startsNow && (
          <Text variant="caption" color="textSecondary">
            {t('planForm.startsNow')}
          </Text>
        )}
        {isStartPrefilled && needsApproval && (
          <Text role="status" variant="caption" color="approvalRequired">
            {t('planForm.startPrefilled')}
          </Text>
        )}
        <SunTimes flight={flight} />
      </View>
      <View className="-mb-3">
        <HeightSlider
          heightM={values.maxHeightM}
          onChange={(heightM) => form.setValue('maxHeightM', heightM, { shouldDirty: true })}
        />
      </View>
      <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
        {PICKERS.map((picker) => (
          <View key={picker} className="min-w-[160px] flex-1">
            <Field label={t(`planForm.labels.${picker}`)}>
              <PickerButton
                label={t(`planForm.labels.${picker}`)}
                valueText={selectedNames[picker]}
                placeholder={t('form.choose')}
                icon="chevron-down"
                isInvalid={false}
                onPress={() => onOpenPicker(picker)}
              />
            </Field>
          </View>
        ))}
      </View>
      <FormSegmentedField
        control={form.control}
        name="category"
        label={t('planForm.labels.category')}
        hint={t(`planForm.categoryHints.${values.category}`)}
        options={CATEGORIES.map((value) => ({ value, label: t(`plans.categories.${value}`) }))}
      />
      <FormTextField
        control={form.control}
        name="purpose"
        label={t('planForm.labels.purpose')}
        placeholder={t('planForm.purposePlaceholder')}
        maxLength={FIELD_LIMITS.PlanRequest.purpose.maxLength}
        autoComplete="off"
        enterKeyHint="done"
      />
      <FormTextField
        control={form.control}
        name="notes"
        label={t('planForm.labels.notes')}
        placeholder={t('planForm.notesPlaceholder')}
        maxLength={FIELD_LIMITS.PlanRequest.notes.maxLength}
        autoComplete="off"
        isOptional
        multiline
      />
    </>
  );
}
