import { Platform } from 'react-native';

import type { PlatformAdapters } from '../adapters';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { DeviceDocumentViewer } from './DeviceDocumentViewer';
import { DeviceSafeAreaProvider } from './DeviceSafeAreaProvider';
import { createFilePicker } from './filePicker';
import { fileStore } from './fileStore';
import { fileUploader } from './fileUploader';
import { GlassBackdrop } from './GlassBackdrop';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { DeviceMapView } from './map/DeviceMapView';
import { createNetworkGateway } from './network';
import { createPushGateway } from './push';
import { secureStore } from './secureStore';
import { createSharingGateway } from './sharing';
import { createSystemGateway } from './system';

export const deviceAdapters: PlatformAdapters = {
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  DocumentViewer: DeviceDocumentViewer,
  GlassBackdrop,
  MapView: DeviceMapView,
  SafeAreaProvider: DeviceSafeAreaProvider,
  filePicker: createFilePicker(),
  fileStore,
  fileUploader,
  haptics,
  location,
  network: createNetworkGateway(),
  push: createPushGateway(),
  secureStore,
  sharing: createSharingGateway(),
  system: createSystemGateway(),
};
