import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getHeightStepsM } from '../../domain/flight/heightSteps';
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
      steps={getHeightStepsM(heightM)}
      onChange={onChange}
    />
  );
}
