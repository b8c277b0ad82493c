import { Platform } from 'react-native';

import type { PlatformAdapters } from '../adapters';
import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { DeviceSafeAreaProvider } from './DeviceSafeAreaProvider';
import { fileStore } from './fileStore';
import { GlassBackdrop } from './GlassBackdrop';
import { haptics } from './haptics';
import { IosDateTimePicker } from './IosDateTimePicker';
import { location } from './location';
import { DeviceMapView } from './map/DeviceMapView';
import { createNetworkGateway } from './network';
import { secureStore } from './secureStore';
import { createSystemGateway } from './system';

export const deviceAdapters: PlatformAdapters = {
  DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
  GlassBackdrop,
  MapView: DeviceMapView,
  SafeAreaProvider: DeviceSafeAreaProvider,
  fileStore,
  haptics,
  location,
  network: createNetworkGateway(),
  secureStore,
  system: createSystemGateway(),
};
