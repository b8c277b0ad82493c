import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type AreaDraft,
  type AreaDraftUpdater,
  clearVertices,
  replaceVertices,
  validateAreaDraft,
} from '../../domain/flight/areaDraft';
import { RADIUS_STEPS_M } from '../../domain/flight/radiusSteps';
import { useFormatters } from '../../i18n/useFormatters';
import type { Area } from '../../types/api';
import type { Position } from '../../types/geometry';
import { ImportAreaButton } from '../area-import/ImportAreaButton';
import { Chip } from '../ui/Chip';
import { LabelledValue } from '../ui/LabelledValue';
import { SliderField } from '../ui/SliderField';

interface AreaSizeControlProps {
  areaDraft: AreaDraft;
  onEdit: AreaDraftUpdater;
  /** An import passes `area`, because the parent has not rendered the new draft yet. */
  onResizeEnd: (area?: Area | null) => void;
}

/** The radius slider of a circle, or the vertex count of a polygon. */
export function AreaSizeControl({
  areaDraft,
  onEdit,
  onResizeEnd,
}: AreaSizeControlProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();

  function importVertices(vertices: Position[]): void {
    onEdit((draft) => replaceVertices(draft, vertices));
    onResizeEnd(validateAreaDraft({ ...areaDraft, vertices }).area);
  }

  if (areaDraft.shape === 'polygon') {
    return (
      <>
        <LabelledValue label={t('check.corners')} value={String(areaDraft.vertices.length)} />
        <View className="flex-row flex-wrap gap-x-2">
          <ImportAreaButton onImport={importVertices} />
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
      onSlidingComplete={() => onResizeEnd()}
    />
  );
}
