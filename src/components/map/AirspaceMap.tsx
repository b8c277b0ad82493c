import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useZoneScene } from '../../hooks/useZoneScene';
import { useAdapters } from '../../platform/AdaptersContext';
import type { MapMarker } from '../../platform/map';
import { getSurroundingBounds, setViewport } from '../../store/cameraStore';
import { updateAreaDraft, useFlightStore } from '../../store/flightStore';
import { useLocationStore } from '../../store/locationStore';
import { useMapSettingsStore } from '../../store/mapSettingsStore';
import type { Country, Plan } from '../../types/api';
import { PlanChoiceDialog } from '../plans/PlanChoiceDialog';
import { createAreaShapes } from './areaShapes';
import { handleMapLongPress, handleMapPress } from './mapGestures';
import { createPositionMarker } from './positionMarker';
import { useCoveredMapHeightPx, useInitialCentering, useMapCamera } from './useMapCamera';
import { usePlanShapes } from './usePlanShapes';
import { useZoneShapes } from './useZoneShapes';

export function AirspaceMap({ country }: { country: Country }): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useAdapters();
  const mapRef = useMapCamera();
  const coveredHeightPx = useCoveredMapHeightPx();
  const mapStyle = useMapSettingsStore((state) => state.mapStyle);
  const userPosition = useLocationStore((state) => state.fix?.position);
  const areaDraft = useFlightStore((state) => state.areaDraft);
  const scene = useZoneScene();
  const zoneShapes = useZoneShapes(scene);
  const [selectedPlans, setSelectedPlans] = useState<Plan[] | null>(null);
  const planShapes = usePlanShapes(setSelectedPlans);
  useInitialCentering();

  const areaShapes = createAreaShapes(areaDraft, updateAreaDraft, t);
  const markers: MapMarker[] = [
    ...zoneShapes.markers,
    ...planShapes.markers,
    ...areaShapes.markers,
  ];
  if (userPosition) markers.push(createPositionMarker(userPosition, t));

  return (
    <>
      <MapView
        ref={mapRef}
        accessibilityLabel={t('map.label', { country: country.name })}
        initialBounds={getSurroundingBounds(country.capital.position)}
        mapStyle={mapStyle}
        polygons={[...zoneShapes.polygons, ...planShapes.polygons, ...areaShapes.polygons]}
        polylines={areaShapes.polylines}
        markers={markers}
        attributionOffsetPx={coveredHeightPx}
        onPress={(position) => handleMapPress(scene, position)}
        onLongPress={handleMapLongPress}
        onViewportChange={setViewport}
      />
      {selectedPlans && (
        <PlanChoiceDialog plans={selectedPlans} onClose={() => setSelectedPlans(null)} />
      )}
    </>
  );
}
