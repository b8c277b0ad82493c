import type {
  FileStore,
  NetworkGateway,
  PlatformAdapters,
  SecureStore,
} from '../../src/platform/adapters';
import type { PushNotification } from '../../src/platform/push';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeDocumentViewer } from './FakeDocumentViewer';
import { createFakeFiles, type FakeFiles } from './fakeFiles';
import { createFakeMap, type FakeMap } from './fakeMap';
import type { FakePush } from './fakePush';
import { createFakeSharing, type FakeSharing } from './fakeSharing';
import { createFakeSockets, type FakeSockets } from './fakeSockets';
import { createMemoryFileStore } from './memoryFileStore';
import { createMemorySecureStore } from './memorySecureStore';
import { createSimulatedDevice, type DeviceState, type SimulatedDevice } from './simulatedDevice';
import { createSimulatedGateways, createSimulatedPush } from './simulatedGateways';
import { SimulatedSafeAreaProvider } from './SimulatedSafeAreaProvider';

const MAP_WIDTH_PX = 390;

interface FakeAdapterOptions {
  /** Receives the app's requests while the device is online. By default every request fails. */
  fetch?: NetworkGateway['fetch'];
  deviceState?: Partial<DeviceState>;
  /** Pass the stores of an earlier set of adapters to simulate a restart. */
  fileStore?: FileStore;
  secureStore?: SecureStore;
  /** The push whose tap started the app. */
  launchPush?: PushNotification;
}

interface FakeAdapters {
  adapters: PlatformAdapters;
  device: SimulatedDevice;
  files: FakeFiles;
  map: FakeMap;
  push: FakePush;
  sharing: FakeSharing;
  sockets: FakeSockets;
}

async function rejectRequest(request: Request): Promise<Response> {
  throw new TypeError(`Network request failed: url=${request.url}, no fetch option was given`);
}

export function createFakeAdapters({
  fetch = rejectRequest,
  deviceState,
  fileStore = createMemoryFileStore(),
  secureStore = createMemorySecureStore(),
  launchPush,
}: FakeAdapterOptions = {}): FakeAdapters {
  const device = createSimulatedDevice(deviceState);
  const map = createFakeMap(MAP_WIDTH_PX);
  const push = createSimulatedPush(device, launchPush);
  const sharing = createFakeSharing();
  const sockets = createFakeSockets();
  const gateways = createSimulatedGateways(device, fetch, sockets.openSocket);
  const files = createFakeFiles(gateways.network);
  const adapters: PlatformAdapters = {
    DateTimePicker: FakeDateTimePicker,
    DocumentViewer: FakeDocumentViewer,
    GlassBackdrop: () => null,
    MapView: map.MapView,
    SafeAreaProvider: SimulatedSafeAreaProvider,
    filePicker: files.filePicker,
    fileStore,
    fileUploader: files.fileUploader,
    push: push.gateway,
    secureStore,
    sharing: sharing.gateway,
    ...gateways,
  };
  return { adapters, device, files, map, push, sharing, sockets };
}
