import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ZoneScene } from '../../domain/map/zoneScene';
import { showBounds, useCameraStore } from '../../store/cameraStore';
import { useMapSheetStore } from '../../store/mapSheetStore';
import { createZoneShapes, type LayerShapes } from './zoneShapes';

/** The zones in the viewport of the main map. */
export function useZoneShapes(scene: ZoneScene): LayerShapes {
  const { t } = useTranslation();
  const viewport = useCameraStore((state) => state.viewport);
  const sheet = useMapSheetStore((state) => state.sheets.at(-1));
  const selectedZoneId = sheet?.type === 'zoneDetail' ? sheet.match.zone.id : null;
  const onClusterPress = sheet?.type === 'quickCheck' ? undefined : showBounds;

  return useMemo(
    () => createZoneShapes(scene, viewport, t, { selectedZoneId, onClusterPress }),
    [onClusterPress, scene, selectedZoneId, t, viewport],
  );
}
