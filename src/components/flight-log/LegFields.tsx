import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { HEIGHT_LIMITS_M, parseHeight } from '../../domain/flight-log/height';
import { useFormatters } from '../../i18n/useFormatters';
import { FormTextField } from '../form/FormTextField';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { SwitchRow } from '../ui/SwitchRow';
import { type LegFieldsProps, LegTimeFields } from './LegTimeFields';

export function LegFields({ form, index }: LegFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const { control } = form;
  const { field: incident } = useController({ control, name: `legs.${index}.incident` });
  // The value is undefined in the render that follows the leg's removal.
  const height = parseHeight(useWatch({ control, name: `legs.${index}.maxHeightM` }) ?? '');

  function findHeightError(text: string): string | undefined {
    const { error } = parseHeight(text);
    if (error === null) return undefined;
    return t(`flightLog.form.heightErrors.${error}`, {
      minimum: formatHeight(HEIGHT_LIMITS_M.minimum),
      maximum: formatHeight(HEIGHT_LIMITS_M.maximum),
    });
  }

  return (
    <>
      <LegTimeFields form={form} index={index} />
      <FormTextField
        control={control}
        name={`legs.${index}.maxHeightM`}
        label={t('flightLog.fields.maxHeight')}
        hint={
          height.error === null && height.isRounded
            ? t('flightLog.form.roundedHeight', { height: formatHeight(height.heightM) })
            : undefined
        }
        findError={findHeightError}
        inputMode="decimal"
        autoComplete="off"
        enterKeyHint="done"
        isData
      />
      <Card className="px-3.5 py-1">
        <SwitchRow
          label={t('flightLog.fields.incident')}
          leading={<Icon name="warning" color={incident.value ? 'prohibited' : 'textTertiary'} />}
          isOn={incident.value}
          onToggle={() => incident.onChange(!incident.value)}
        />
      </Card>
      <FormTextField
        control={control}
        name={`legs.${index}.notes`}
        label={t('flightLog.fields.notes')}
        placeholder={t(
          incident.value ? 'flightLog.form.incidentPlaceholder' : 'flightLog.form.notesPlaceholder',
        )}
        maxLength={FIELD_LIMITS.FlightLogRequest.notes.maxLength}
        autoComplete="off"
        isOptional
        multiline
      />
    </>
  );
}
