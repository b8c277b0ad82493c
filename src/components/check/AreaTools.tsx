import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  type AreaDraft,
  type AreaDraftUpdater,
  type AreaShape,
  undoVertexEdit,
} from '../../domain/flight/areaDraft';
import { IconButton } from '../ui/IconButton';
import { SegmentedControl } from '../ui/SegmentedControl';

interface AreaToolsProps {
  areaDraft: AreaDraft;
  onEdit: AreaDraftUpdater;
  onShapeChange: (shape: AreaShape) => void;
}

export function AreaTools({ areaDraft, onEdit, onShapeChange }: AreaToolsProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center gap-2">
      {areaDraft.shape === 'polygon' && (
        <IconButton
          icon="arrow-undo"
          accessibilityLabel={t('check.undo')}
          isDisabled={areaDraft.undoStack.length === 0}
          onPress={() => onEdit(undoVertexEdit)}
        />
      )}
      <SegmentedControl
        accessibilityLabel={t('check.shape')}
        options={[
          { value: 'circle', label: t('check.shapes.circle') },
          { value: 'polygon', label: t('check.shapes.polygon') },
        ]}
        value={areaDraft.shape}
        onChange={onShapeChange}
      />
    </View>
  );
}
