import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../hooks/accountQueries';
import { usePilotsQuery } from '../../hooks/pilotQueries';
import { FormDateField } from '../form/FormDateField';
import { FormSelectField } from '../form/FormSelectField';
import { getPilotName } from '../pilots/pilotName';
import type { DocumentDetailsValues } from './documentDetailsValues';

/** Requires a `FormProvider` whose values extend `DocumentDetailsValues`. */
export function DocumentDetailsFields(): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<DocumentDetailsValues>();
  const [type, pilotId] = useWatch({ control, name: ['type', 'pilotId'] });
  const uploadableTypes = useAccountQuery().data?.uploadableDocumentTypes ?? [];
  const pilotOptions = (usePilotsQuery().data ?? [])
    .filter(({ id, status }) => status !== 'removed' || id === pilotId)
    .map((pilot) => ({ value: pilot.id, label: getPilotName(pilot) }));

  return (
    <>
      <FormSelectField
        control={control}
        name="type"
        label={t('documents.form.type')}
        options={uploadableTypes.map((value) => ({ value, label: t(`documents.types.${value}`) }))}
      />
      {type === 'pilotCompetency' && pilotOptions.length > 1 && (
        <FormSelectField
          control={control}
          name="pilotId"
          label={t('documents.form.pilot')}
          options={pilotOptions}
        />
      )}
      <FormDateField
        control={control}
        name="expiresAt"
        label={t('documents.form.expiresAt')}
        hint={t('documents.form.expiresAtHint')}
        isOptional
      />
    </>
  );
}
