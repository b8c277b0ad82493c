import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type AreaDraft, clearVertices } from '../../domain/flight/areaDraft';
import { RADIUS_STEPS_M } from '../../domain/flight/radiusSteps';
import { useFormatters } from '../../i18n/useFormatters';
import { updateAreaDraft } from '../../store/flightStore';
import { showSheetSubject } from '../../store/mapSheetStore';
import { Chip } from '../ui/Chip';
import { LabelledValue } from '../ui/LabelledValue';
import { SliderField } from '../ui/SliderField';

function setRadius(radiusM: number): void {
  updateAreaDraft((draft) => ({ ...draft, radiusM }));
}

/** The radius slider of a circle, or the vertex count of a polygon. */
export function AreaSizeControl({ areaDraft }: { areaDraft: AreaDraft }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  if (areaDraft.shape === 'polygon') {
    return (
      <>
        <LabelledValue label={t('check.corners')} value={String(areaDraft.vertices.length)} />
        <View className="items-start">
          <Chip
            icon="trash-outline"
            label={t('check.clearCorners')}
            onPress={() => updateAreaDraft(clearVertices)}
          />
        </View>
      </>
    );
  }
  return (
    <SliderField
      label={t('check.radius')}
      valueText={formatDistance(areaDraft.radiusM)}
      value={areaDraft.radiusM}
      steps={RADIUS_STEPS_M}
      onChange={setRadius}
      onSlidingComplete={showSheetSubject}
    />
  );
}
