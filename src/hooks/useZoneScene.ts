import { useDeferredValue, useMemo } from 'react';

import { createZoneScene, type ZoneScene } from '../domain/map/zoneScene';
import { useAirspaceStore } from '../store/airspaceStore';
import { useFlightStore } from '../store/flightStore';
import { useMapSettingsStore } from '../store/mapSettingsStore';
import { useTimeWindow } from './useTimeWindow';

/** The zones as the map's layers and filters show them. */
export function useZoneScene(): ZoneScene {
  const airspace = useAirspaceStore((state) => state.airspace);
  const visibleLayers = useMapSettingsStore((state) => state.visibleLayers);
  // Deferred, so that redrawing the zones never delays the verdict under a moving slider.
  const maxHeightM = useDeferredValue(useFlightStore((state) => state.maxHeightM));
  const timeWindow = useTimeWindow();

  return useMemo(
    () => createZoneScene(airspace, { visibleLayers, maxHeightM, ...timeWindow }),
    [airspace, visibleLayers, maxHeightM, timeWindow],
  );
}
