import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getZoneBounds } from '../../domain/airspace/airspace';
import type { Flight } from '../../domain/airspace/check';
import {
  type AreaDraft,
  type AreaShape,
  convertToAreaDraft,
  getEditingBounds,
  validateAreaDraft,
} from '../../domain/flight/areaDraft';
import { checkAreaDraft } from '../../domain/flight/quickCheck';
import { useBackButton } from '../../hooks/useBackButton';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useVerdictHaptic } from '../../hooks/useVerdictHaptic';
import { useAirspaceStore } from '../../store/airspaceStore';
import { AreaTools } from '../check/AreaTools';
import { QuickCheckContent } from '../check/QuickCheckContent';
import { useCameraTarget } from '../map/useMapCamera';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Sheet, useSheetHeights } from '../ui/Sheet';
import { useScreenInsets } from '../ui/useScreenInsets';
import { AreaEditorMap } from './AreaEditorMap';

interface AreaEditorProps {
  initialFlight: Flight;
  onConfirm: (flight: Flight) => void;
  onClose: () => void;
}

/** Edits the area and height of a flight on a full-screen map. */
export function AreaEditor({ initialFlight, onConfirm, onClose }: AreaEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { topPx } = useScreenInsets();
  const { collapsedPx, expandedPx } = useSheetHeights();
  const airspace = useAirspaceStore((state) => state.airspace);
  const [areaDraft, setAreaDraft] = useState(() => convertToAreaDraft(initialFlight.area));
  const [maxHeightM, setMaxHeightM] = useState(initialFlight.maxHeightM);
  const [isExpanded, setIsExpanded] = useState(true);
  const [target, setTarget] = useState({ bounds: getEditingBounds(initialFlight.area) });
  const coveredHeightPx = isExpanded ? expandedPx : collapsedPx;
  const mapRef = useCameraTarget(target, coveredHeightPx);
  const limits = { ...initialFlight, maxHeightM };
  const quickCheck = checkAreaDraft(airspace, areaDraft, limits);
  const { flight, result } = quickCheck;
  useVerdictHaptic(result?.verdict ?? null);
  useBackButton(onClose);

  // Panning the map from its left edge would otherwise start the swipe that closes the form.
  useEffect(() => {
    navigation.setOptions({ gestureEnabled: false });
    return () => navigation.setOptions({ gestureEnabled: undefined });
  }, [navigation]);

  function showArea(draft: AreaDraft): void {
    const { area } = validateAreaDraft(draft);
    if (area !== null) setTarget({ bounds: getEditingBounds(area) });
  }

  function changeShape(shape: AreaShape): void {
    const changedDraft = { ...areaDraft, shape };
    setAreaDraft(changedDraft);
    setIsExpanded(shape === 'circle');
    showArea(changedDraft);
  }

  return (
    <View className="flex-1 overflow-hidden bg-background">
      <AreaEditorMap
        ref={mapRef}
        areaDraft={areaDraft}
        limits={limits}
        initialBounds={target.bounds}
        coveredHeightPx={coveredHeightPx}
        onEdit={setAreaDraft}
      />
      <View
        pointerEvents="box-none"
        className="absolute inset-x-4 flex-row items-center justify-between"
        style={{ top: topPx }}
      >
        <IconButton icon="chevron-back" accessibilityLabel={t('common.back')} onPress={onClose} />
        <AreaTools areaDraft={areaDraft} onEdit={setAreaDraft} onShapeChange={changeShape} />
      </View>
      <Sheet
        footer={
          <Button
            icon="checkmark"
            label={t('planForm.area.confirm')}
            isDisabled={flight === null}
            onPress={() => flight && onConfirm(flight)}
          />
        }
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
        // A swipe down to see more of the map must not lose a drawn outline.
        onClose={() => (flight ? onConfirm(flight) : onClose())}
      >
        <QuickCheckContent
          quickCheck={quickCheck}
          limits={limits}
          onEditArea={setAreaDraft}
          onResizeEnd={() => showArea(areaDraft)}
          onHeightChange={setMaxHeightM}
          onZonePress={({ zone }) => setTarget({ bounds: getZoneBounds(zone) })}
        />
      </Sheet>
    </View>
  );
}
