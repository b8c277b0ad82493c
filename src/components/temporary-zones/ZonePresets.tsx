import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../ui/Chip';
import type { ZoneFormValues } from './zoneFormValues';

const PRESET_FIELDS = ['name', 'reason'] as const;

interface ZonePresetsProps {
  form: UseFormReturn<ZoneFormValues>;
  values: ZoneFormValues;
}

/** Each chip fills in the name and the reason. It never replaces text that the user has typed. */
export function ZonePresets({ form, values }: ZonePresetsProps): ReactElement {
  const { t } = useTranslation();
  const presets = Object.values(t('temporaryZones.presets', { returnObjects: true }));

  function applyPreset(selectedPreset: (typeof presets)[number]): void {
    for (const field of PRESET_FIELDS) {
      const text = values[field].trim();
      if (text === '' || presets.some((preset) => preset[field] === text)) {
        form.setValue(field, selectedPreset[field], { shouldDirty: true, shouldValidate: true });
      }
    }
  }

  return (
    <View className="-my-1.5 flex-row flex-wrap gap-x-2">
      {presets.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          isHighlighted={values.reason.includes(preset.reason)}
          onPress={() => applyPreset(preset)}
        />
      ))}
    </View>
  );
}
