import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_RADIUS_M } from '../../constants/limits';
import { type AreaDraft, clearVertices } from '../../domain/flight/areaDraft';
import { RADIUS_STEPS_M } from '../../domain/flight/radiusSteps';
import { useFormatters } from '../../i18n/useFormatters';
import { updateAreaDraft } from '../../store/flightStore';
import { showSheetSubject } from '../../store/mapSheetStore';
import { Chip } from '../ui/Chip';
import { LabelledValue } from '../ui/LabelledValue';
import { SliderField } from '../ui/SliderField';

function setRadiusStep(stepIndex: number): void {
  updateAreaDraft((draft) => ({ ...draft, radiusM: RADIUS_STEPS_M[stepIndex] ?? MAX_RADIUS_M }));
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
      value={RADIUS_STEPS_M.indexOf(areaDraft.radiusM)}
      minimumValue={0}
      maximumValue={RADIUS_STEPS_M.length - 1}
      onChange={setRadiusStep}
      onSlidingComplete={showSheetSubject}
    />
  );
}
