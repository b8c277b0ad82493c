import { create } from 'zustand';

import type { ZoneLayer } from '../domain/map/zoneLayer';
import type { MapStyle } from '../platform/map';

interface MapSettings {
  mapStyle: MapStyle;
  visibleLayers: Record<ZoneLayer, boolean>;
  isPlanLayerVisible: boolean;
}

export const useMapSettingsStore = create<MapSettings>(() => ({
  mapStyle: 'dark',
  visibleLayers: { prohibited: true, approvalRequired: true, notice: true },
  isPlanLayerVisible: true,
}));

export function setMapStyle(mapStyle: MapStyle): void {
  useMapSettingsStore.setState({ mapStyle });
}

export function toggleLayer(layer: ZoneLayer): void {
  useMapSettingsStore.setState(({ visibleLayers }) => ({
    visibleLayers: { ...visibleLayers, [layer]: !visibleLayers[layer] },
  }));
}

export function togglePlanLayer(): void {
  useMapSettingsStore.setState((state) => ({ isPlanLayerVisible: !state.isPlanLayerVisible }));
}
