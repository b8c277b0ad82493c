import './adapters.css';

import type { PlatformAdapters } from '../../../src/platform/adapters';
import type { SimulatedDevice } from '../../fakes/simulatedDevice';
import { createSimulatedGateways } from '../../fakes/simulatedGateways';
import { SimulatedSafeAreaProvider } from '../../fakes/SimulatedSafeAreaProvider';
import { LeafletMapView } from '../map/LeafletMapView';
import { indexedDbFileStore } from './indexedDbFileStore';
import { localStorageSecureStore } from './localStorageSecureStore';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewGlassBackdrop } from './PreviewGlassBackdrop';

export function createPreviewAdapters(device: SimulatedDevice): PlatformAdapters {
  return {
    DateTimePicker: PreviewDateTimePicker,
    GlassBackdrop: PreviewGlassBackdrop,
    MapView: LeafletMapView,
    SafeAreaProvider: SimulatedSafeAreaProvider,
    fileStore: indexedDbFileStore,
    secureStore: localStorageSecureStore,
    ...createSimulatedGateways(device, fetch),
  };
}
