import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Flight } from '../../domain/airspace/check';
import {
  type AreaDraft,
  type AreaDraftUpdater,
  type AreaShape,
  createDefaultArea,
  getEditingBounds,
  validateAreaDraft,
} from '../../domain/flight/areaDraft';
import { useBackButton } from '../../hooks/useBackButton';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Area } from '../../types/api';
import type { Bounds } from '../../types/geometry';
import { AreaTools } from '../check/AreaTools';
import { useCameraTarget } from '../map/useMapCamera';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet, useSheetHeights } from '../ui/Sheet';
import { useScreenInsets } from '../ui/useScreenInsets';
import { AreaEditorMap } from './AreaEditorMap';

interface CameraControls {
  /** `area` defaults to the rendered draft's. */
  showArea: (area?: Area | null) => void;
  showBounds: (bounds: Bounds) => void;
}

interface AreaEditorProps {
  areaDraft: AreaDraft;
  /** The zones that apply within these limits are filled. */
  limits: Omit<Flight, 'area'>;
  /** True when `children` fit in the collapsed sheet. */
  isCompact?: boolean;
  onEdit: AreaDraftUpdater;
  onConfirm: (area: Area) => void;
  onClose: () => void;
  children: (camera: CameraControls) => ReactNode;
}

/** Edits an area on a full-screen map. `children` renders the content of its sheet. */
export function AreaEditor({
  areaDraft,
  limits,
  isCompact = false,
  onEdit,
  onConfirm,
  onClose,
  children,
}: AreaEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { topPx } = useScreenInsets();
  const { collapsedPx, expandedPx } = useSheetHeights();
  const { area } = validateAreaDraft(areaDraft);
  const [isExpanded, setIsExpanded] = useState(!isCompact);
  const [target, setTarget] = useState(() => ({
    bounds: getEditingBounds(area ?? createDefaultArea(areaDraft.center)),
  }));
  const coveredHeightPx = isExpanded ? expandedPx : collapsedPx;
  const mapRef = useCameraTarget(target, coveredHeightPx);
  useBackButton(onClose);

  // Panning the map from its left edge would otherwise start the swipe that closes the form.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  function showArea(targetArea: Area | null): void {
    if (targetArea !== null) setTarget({ bounds: getEditingBounds(targetArea) });
  }

  function changeShape(shape: AreaShape): void {
    onEdit((draft) => ({ ...draft, shape }));
    setIsExpanded(!isCompact && shape === 'circle');
    showArea(validateAreaDraft({ ...areaDraft, shape }).area);
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <AreaEditorMap
        ref={mapRef}
        areaDraft={areaDraft}
        limits={limits}
        initialBounds={target.bounds}
        coveredHeightPx={coveredHeightPx}
        onEdit={onEdit}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row items-center justify-between"
        style={{ top: topPx }}
      >
        <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onClose} />
        <AreaTools areaDraft={areaDraft} onEdit={onEdit} onShapeChange={changeShape} />
      </View>
      <Sheet
        footer={
          <Button
            icon="checkmark"
            label={t('planForm.area.confirm')}
            isDisabled={area === null}
            onPress={() => area && onConfirm(area)}
          />
        }
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        // A swipe down to see more of the map must not lose a drawn outline.
        onClose={() => (area ? onConfirm(area) : onClose())}
      >
        {children({
          showArea: (targetArea = area) => showArea(targetArea),
          showBounds: (bounds) => setTarget({ bounds }),
        })}
      </Sheet>
    </View>
  );
}
