import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type AreaDraft,
  type AreaDraftUpdater,
  clearVertices,
} from '../../domain/flight/areaDraft';
import { RADIUS_STEPS_M } from '../../domain/flight/radiusSteps';
import { useFormatters } from '../../i18n/useFormatters';
import { Chip } from '../ui/Chip';
import { LabelledValue } from '../ui/LabelledValue';
import { SliderField } from '../ui/SliderField';

interface AreaSizeControlProps {
  areaDraft: AreaDraft;
  onEdit: AreaDraftUpdater;
  onResizeEnd: () => void;
}

/** The radius slider of a circle, or the vertex count of a polygon. */
export function AreaSizeControl({
  areaDraft,
  onEdit,
  onResizeEnd,
}: AreaSizeControlProps): ReactElement {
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
            onPress={() => onEdit(clearVertices)}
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
      onChange={(radiusM) => onEdit((draft) => ({ ...draft, radiusM }))}
      onSlidingComplete={onResizeEnd}
    />
  );
}
