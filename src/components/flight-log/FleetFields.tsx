import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSelectField } from '../form/FormSelectField';
import type { LogFormValues } from './logFormValues';
import { useFleetOptions } from './useFleetOptions';

export function FleetFields({ form }: { form: UseFormReturn<LogFormValues> }): ReactElement {
  const { t } = useTranslation();
  const { droneOptions, pilotOptions } = useFleetOptions();

  return (
    <View className="flex-row flex-wrap gap-x-2.5 gap-y-4">
      <View className="min-w-[150px] max-w-full grow">
        <FormSelectField
          control={form.control}
          name="droneId"
          label={t('flightLog.fields.drone')}
          options={droneOptions}
        />
      </View>
      <View className="min-w-[150px] max-w-full grow">
        <FormSelectField
          control={form.control}
          name="pilotId"
          label={t('flightLog.fields.pilot')}
          options={pilotOptions}
        />
      </View>
    </View>
  );
}
