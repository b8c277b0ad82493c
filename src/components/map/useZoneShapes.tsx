import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { applyOpacity } from '../../constants/theme';
import { getViewportShapes } from '../../domain/map/viewportShapes';
import type { ZoneLayer } from '../../domain/map/zoneLayer';
import type { ZoneScene } from '../../domain/map/zoneScene';
import type { MapMarker, MapPolygon } from '../../platform/map';
import { showBounds, useCameraStore } from '../../store/cameraStore';
import { useMapSheetStore } from '../../store/mapSheetStore';
import { ZoneClusterBadge } from './markerContents';
import { Z_INDEXES } from './zIndexes';

const FILL_OPACITIES: Record<ZoneLayer, number> = {
  prohibited: 0.28,
  approvalRequired: 0.13,
  notice: 0.18,
};

/** The zones of the current viewport as styled polygons and cluster markers. */
export function useZoneShapes(scene: ZoneScene): { polygons: MapPolygon[]; markers: MapMarker[] } {
  const { t } = useTranslation();
  const viewport = useCameraStore((state) => state.viewport);
  const sheet = useMapSheetStore((state) => state.sheets.at(-1));
  const selectedZoneId = sheet?.type === 'zoneDetail' ? sheet.match.zone.id : null;
  const isEditingArea = sheet?.type === 'quickCheck';

  return useMemo(() => {
    if (viewport === null) return { polygons: [], markers: [] };
    const { polygons, clusters } = getViewportShapes(scene, viewport, selectedZoneId);

    return {
      polygons: polygons.map(({ key, zoneId, layer, rings, isApplicable }) => ({
        key,
        rings,
        strokeColor: applyOpacity(layer, isApplicable ? 1 : 0.7),
        strokeWidthPx: zoneId === selectedZoneId ? 2 : 1.25,
        fillColor: isApplicable ? applyOpacity(layer, FILL_OPACITIES[layer]) : null,
        zIndex: Z_INDEXES[layer],
      })),
      markers: clusters.map(({ key, position, layer, zoneCount, bounds }) => ({
        key: `${key}:${layer}:${zoneCount}`,
        position,
        content: <ZoneClusterBadge layer={layer} zoneCount={zoneCount} />,
        accessibilityLabel: t('map.cluster', { count: zoneCount }),
        zIndex: Z_INDEXES.cluster,
        onPress: isEditingArea ? undefined : () => showBounds(bounds),
      })),
    };
  }, [isEditingArea, scene, selectedZoneId, t, viewport]);
}
