import { type ReactElement, type Ref, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Flight } from '../../domain/airspace/check';
import { applyMapTap, type AreaDraft, type AreaDraftUpdater } from '../../domain/flight/areaDraft';
import { ALL_LAYERS, createZoneScene } from '../../domain/map/zoneScene';
import { useAdapters } from '../../platform/AdaptersContext';
import type { MapHandle } from '../../platform/map';
import { useAirspaceStore } from '../../store/airspaceStore';
import { useMapSettingsStore } from '../../store/mapSettingsStore';
import type { Bounds, Viewport } from '../../types/geometry';
import { createAreaShapes } from '../map/areaShapes';
import { createZoneShapes } from '../map/zoneShapes';

interface AreaEditorMapProps {
  ref: Ref<MapHandle>;
  areaDraft: AreaDraft;
  limits: Omit<Flight, 'area'>;
  initialBounds: Bounds;
  coveredHeightPx: number;
  onEdit: AreaDraftUpdater;
}

export function AreaEditorMap({
  ref,
  areaDraft,
  limits,
  initialBounds,
  coveredHeightPx,
  onEdit,
}: AreaEditorMapProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const airspace = useAirspaceStore((state) => state.airspace);
  const mapStyle = useMapSettingsStore((state) => state.mapStyle);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const maxHeightM = useDeferredValue(limits.maxHeightM);
  const { startMs, endMs } = limits;

  const areaShapes = createAreaShapes(areaDraft, onEdit, t);
  const zoneShapes = useMemo(() => {
    const filter = { visibleLayers: ALL_LAYERS, maxHeightM, startMs, endMs };
    return createZoneShapes(createZoneScene(airspace, filter), viewport, t);
  }, [airspace, endMs, maxHeightM, startMs, t, viewport]);

  return (
    <MapView
      ref={ref}
      accessibilityLabel={t('planForm.area.edit')}
      initialBounds={initialBounds}
      mapStyle={mapStyle}
      polygons={[...zoneShapes.polygons, ...areaShapes.polygons]}
      polylines={areaShapes.polylines}
      markers={[...zoneShapes.markers, ...areaShapes.markers]}
      attributionOffsetPx={coveredHeightPx}
      onPress={(position) => onEdit((draft) => applyMapTap(draft, position))}
      onViewportChange={setViewport}
    />
  );
}
