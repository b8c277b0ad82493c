import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_HEIGHT_M, MIN_HEIGHT_M } from '../../constants/limits';
import { useFormatters } from '../../i18n/useFormatters';
import { SliderField } from '../ui/SliderField';

interface HeightSliderProps {
  heightM: number;
  onChange: (heightM: number) => void;
}

export function HeightSlider({ heightM, onChange }: HeightSliderProps): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();

  return (
    <SliderField
      label={t('check.maxHeight')}
      valueText={formatHeight(heightM)}
      value={heightM}
      minimumValue={MIN_HEIGHT_M}
      maximumValue={MAX_HEIGHT_M}
      onChange={onChange}
    />
  );
}
