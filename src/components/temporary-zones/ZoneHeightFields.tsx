import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { FormTextField } from '../form/FormTextField';
import type { ZoneFormValues } from './zoneFormValues';

const MAX_ZONE_HEIGHT_M = FIELD_LIMITS.TemporaryZoneRequest.upperM.maximum;
const FIELD_NAMES = ['lowerM', 'upperM'] as const;

interface ZoneHeightFieldsProps {
  control: Control<ZoneFormValues>;
  lowerText: string;
}

export function ZoneHeightFields({ control, lowerText }: ZoneHeightFieldsProps): ReactElement {
  const { t } = useTranslation();

  function findHeightError(name: (typeof FIELD_NAMES)[number], text: string): string | undefined {
    if (!/^\d+$/.test(text.trim()) || Number(text) > MAX_ZONE_HEIGHT_M) {
      return t('temporaryZones.invalidHeight', { maxHeightM: MAX_ZONE_HEIGHT_M });
    }
    const isBandEmpty = name === 'upperM' && Number(text) <= Number(lowerText);
    return isBandEmpty ? t('temporaryZones.invalidBand') : undefined;
  }

  return (
    <View className="flex-row gap-2.5">
      {FIELD_NAMES.map((name) => (
        <View key={name} className="flex-1">
          <FormTextField
            control={control}
            name={name}
            label={t(`temporaryZones.labels.${name}`)}
            hint={t('temporaryZones.heightUnit')}
            findError={(text) => findHeightError(name, text)}
            inputMode="numeric"
            enterKeyHint={name === 'upperM' ? 'done' : undefined}
            autoComplete="off"
            selectTextOnFocus
            isData
          />
        </View>
      ))}
    </View>
  );
}
