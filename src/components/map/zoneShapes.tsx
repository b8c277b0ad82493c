import type { TFunction } from 'i18next';

import { applyOpacity } from '../../constants/theme';
import { getViewportShapes } from '../../domain/map/viewportShapes';
import type { ZoneLayer } from '../../domain/map/zoneLayer';
import type { ZoneScene } from '../../domain/map/zoneScene';
import type { MapViewProps } from '../../platform/map';
import type { Bounds, Viewport } from '../../types/geometry';
import { ZoneClusterBadge } from './markerContents';
import { Z_INDEXES } from './zIndexes';

export type LayerShapes = Pick<MapViewProps, 'polygons' | 'markers'>;

const FILL_OPACITIES: Record<ZoneLayer, number> = {
  prohibited: 0.28,
  approvalRequired: 0.13,
  notice: 0.18,
};

interface ZoneShapeOptions {
  selectedZoneId?: string | null;
  onClusterPress?: (bounds: Bounds) => void;
}

/** The zones in `viewport` as styled polygons and cluster markers. */
export function createZoneShapes(
  scene: ZoneScene,
  viewport: Viewport | null,
  t: TFunction,
  { selectedZoneId = null, onClusterPress }: ZoneShapeOptions = {},
): LayerShapes {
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
      onPress: onClusterPress && (() => onClusterPress(bounds)),
    })),
  };
}
