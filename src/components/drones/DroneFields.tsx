import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { FormTextField } from '../form/FormTextField';
import { DroneClassFields } from './DroneClassFields';
import type { DroneFormValues } from './droneFormValues';

const LIMITS = FIELD_LIMITS.DroneRequest;
const NAME_PROPS = { autoCapitalize: 'words', autoComplete: 'off', autoCorrect: false } as const;
const IDENTIFIER_PROPS = {
  isData: true,
  autoCapitalize: 'characters',
  autoComplete: 'off',
} as const;

export function DroneFields({ control }: { control: Control<DroneFormValues> }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <FormTextField
        {...NAME_PROPS}
        control={control}
        name="name"
        label={t('drones.fields.name')}
        placeholder={t('drones.fields.namePlaceholder')}
        maxLength={LIMITS.name.maxLength}
      />
      <FormTextField
        {...NAME_PROPS}
        control={control}
        name="manufacturer"
        label={t('drones.fields.manufacturer')}
        maxLength={LIMITS.manufacturer.maxLength}
      />
      <FormTextField
        {...NAME_PROPS}
        control={control}
        name="model"
        label={t('drones.fields.model')}
        maxLength={LIMITS.model.maxLength}
        enterKeyHint="done"
      />
      <DroneClassFields control={control} />
      <FormTextField
        {...IDENTIFIER_PROPS}
        control={control}
        name="serial"
        label={t('drones.fields.serial')}
        hint={t('drones.fields.serialHint')}
        maxLength={LIMITS.serial.maxLength}
      />
      <FormTextField
        {...IDENTIFIER_PROPS}
        control={control}
        name="remoteId"
        label={t('drones.fields.remoteId')}
        hint={t('drones.fields.remoteIdHint')}
        isOptional
        maxLength={LIMITS.remoteId.maxLength}
        enterKeyHint="done"
      />
    </>
  );
}
