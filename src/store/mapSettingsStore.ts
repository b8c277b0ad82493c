import { create } from 'zustand';

import type { ZoneLayer } from '../domain/map/zoneLayer';
import type { MapStyle } from '../platform/map';

export interface MapSettings {
  mapStyle: MapStyle;
  visibleLayers: Record<ZoneLayer, boolean>;
}

export const useMapSettingsStore = create<MapSettings>(() => ({
  mapStyle: 'dark',
  visibleLayers: { prohibited: true, approvalRequired: true, notice: true },
}));

export function setMapStyle(mapStyle: MapStyle): void {
  useMapSettingsStore.setState({ mapStyle });
}

export function toggleLayer(layer: ZoneLayer): void {
  useMapSettingsStore.setState(({ visibleLayers }) => ({
    visibleLayers: { ...visibleLayers, [layer]: !visibleLayers[layer] },
  }));
}
