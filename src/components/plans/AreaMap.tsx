import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getAreaBounds } from '../../domain/geometry/area';
import {
  expandBounds,
  getPositionsBounds,
  intersectsBounds,
  mergeBounds,
} from '../../domain/geometry/bounds';
import { ALL_LAYERS, createZoneScene } from '../../domain/map/zoneScene';
import { useAdapters } from '../../platform/AdaptersContext';
import { useAirspaceStore } from '../../store/airspaceStore';
import { useMapSettingsStore } from '../../store/mapSettingsStore';
import type { Area } from '../../types/api';
import type { Position, Viewport } from '../../types/geometry';
import { createPlanPolygon, createTintedPolygon } from '../map/planPolygons';
import { createPositionMarker } from '../map/positionMarker';
import { createZoneShapes } from '../map/zoneShapes';
import type { Tone } from '../ui/tones';

const MARGIN_RATIO = 0.5;

interface AreaMapProps {
  area: Area;
  tone?: Tone;
  maxHeightM: number;
  startMs: number;
  endMs: number;
  /** Drawn as dashed white outlines. */
  otherAreas?: Area[];
  /** Marked and kept in view. */
  position?: Position;
  heightPx: number;
}

/** A non-interactive map of `area` over the zones at its time and height. */
export function AreaMap({
  area,
  tone = 'plan',
  maxHeightM,
  startMs,
  endMs,
  otherAreas = [],
  position,
  heightPx,
}: AreaMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const airspace = useAirspaceStore((state) => state.airspace);
  const mapStyle = useMapSettingsStore((state) => state.mapStyle);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [fittedPosition, setFittedPosition] = useState(position);
  const positionBounds = fittedPosition ? [getPositionsBounds([fittedPosition])] : [];
  const bounds = expandBounds(mergeBounds([getAreaBounds(area), ...positionBounds]), MARGIN_RATIO);

  // New bounds remount the map, so they follow `position` only once it has left them.
  if (position && !intersectsBounds(bounds, getPositionsBounds([position]))) {
    setFittedPosition(position);
  }

  const zoneShapes = useMemo(() => {
    const filter = { visibleLayers: ALL_LAYERS, maxHeightM, startMs, endMs };
    return createZoneShapes(createZoneScene(airspace, filter), viewport, t);
  }, [airspace, endMs, maxHeightM, startMs, t, viewport]);

  return (
    <View className="overflow-hidden bg-background" style={{ height: heightPx }}>
      <MapView
        // The map reads `initialBounds` only when it mounts.
        key={bounds.join()}
        isInteractive={false}
        accessibilityLabel={t('map.areaLabel')}
        initialBounds={bounds}
        mapStyle={mapStyle}
        polygons={[
          ...zoneShapes.polygons,
          createTintedPolygon('plan-area', area, tone),
          ...otherAreas.map((otherArea, index) =>
            createPlanPolygon(
              `other-area:${index}:${getAreaBounds(otherArea).join()}`,
              otherArea,
              'other',
            ),
          ),
        ]}
        polylines={[]}
        markers={[...zoneShapes.markers, ...(position ? [createPositionMarker(position, t)] : [])]}
        attributionOffsetPx={0}
        onViewportChange={setViewport}
      />
    </View>
  );
}
