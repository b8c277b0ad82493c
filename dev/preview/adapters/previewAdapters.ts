import './adapters.css';

import type { PlatformAdapters, PushGateway } from '../../../src/platform/adapters';
import { openWebSocket } from '../../../src/platform/webSocket';
import type { SimulatedDevice } from '../../fakes/simulatedDevice';
import { createSimulatedGateways } from '../../fakes/simulatedGateways';
import { SimulatedSafeAreaProvider } from '../../fakes/SimulatedSafeAreaProvider';
import { LeafletMapView } from '../map/LeafletMapView';
import { browserFilePicker, createBrowserFileUploader } from './browserFiles';
import { browserSharing } from './browserSharing';
import { indexedDbFileStore } from './indexedDbFileStore';
import { localStorageSecureStore } from './localStorageSecureStore';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewDocumentViewer } from './PreviewDocumentViewer';
import { PreviewGlassBackdrop } from './PreviewGlassBackdrop';

export function createPreviewAdapters(
  device: SimulatedDevice,
  push: PushGateway,
): PlatformAdapters {
  return {
    DateTimePicker: PreviewDateTimePicker,
    DocumentViewer: PreviewDocumentViewer,
    GlassBackdrop: PreviewGlassBackdrop,
    MapView: LeafletMapView,
    SafeAreaProvider: SimulatedSafeAreaProvider,
    filePicker: browserFilePicker,
    fileStore: indexedDbFileStore,
    fileUploader: createBrowserFileUploader(device),
    push,
    secureStore: localStorageSecureStore,
    sharing: browserSharing,
    ...createSimulatedGateways(device, fetch, openWebSocket),
  };
}
