import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import type { TimeSelection } from '../../domain/flight/timeWindow';
import type { Restriction } from '../../types/api';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField } from '../form/FormTextField';
import type { ZoneFormValues } from './zoneFormValues';
import { ZoneHeightFields } from './ZoneHeightFields';
import { ZonePresets } from './ZonePresets';
import { ZoneTimeFields } from './ZoneTimeFields';

const RESTRICTIONS: Restriction[] = ['prohibited', 'approvalRequired', 'conditional', 'info'];
const LIMITS = FIELD_LIMITS.TemporaryZoneRequest;

interface ZoneFieldsProps {
  form: UseFormReturn<ZoneFormValues>;
  values: ZoneFormValues;
  nowMs: number;
}

export function ZoneFields({ form, values, nowMs }: ZoneFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { control, setValue } = form;

  function selectTime({ startMs, durationMs }: TimeSelection): void {
    setValue('startMs', startMs, { shouldDirty: true });
    setValue('durationMs', durationMs, { shouldDirty: true });
  }

  return (
    <>
      <ZonePresets form={form} values={values} />
      <FormTextField
        control={control}
        name="name"
        label={t('temporaryZones.labels.name')}
        placeholder={t('temporaryZones.namePlaceholder')}
        maxLength={LIMITS.name.maxLength}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="reason"
        label={t('approver.reason')}
        placeholder={t('temporaryZones.reasonHint')}
        maxLength={LIMITS.reason.maxLength}
        autoComplete="off"
        multiline
      />
      <FormSelectField
        control={control}
        name="restriction"
        label={t('temporaryZones.labels.restriction')}
        options={RESTRICTIONS.map((value) => ({ value, label: t(`zone.restrictions.${value}`) }))}
      />
      <ZoneTimeFields value={values} nowMs={nowMs} onChange={selectTime} />
      <ZoneHeightFields control={control} lowerText={values.lowerM} />
    </>
  );
}
