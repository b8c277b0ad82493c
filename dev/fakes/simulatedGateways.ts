import type {
  LocationGateway,
  NetworkGateway,
  PermissionStatus,
  PlatformAdapters,
  SystemGateway,
} from '../../src/platform/adapters';
import type { PushNotification } from '../../src/platform/push';
import type { OpenSocket } from '../../src/platform/webSocket';
import { createFakePush, type FakePush } from './fakePush';
import type { DeviceState, SimulatedDevice } from './simulatedDevice';

const ABNORMAL_CLOSE_CODE = 1006;

/** The simulated user accepts the prompt, which the system does not show after a denial. */
function requestPermission(
  device: SimulatedDevice,
  name: 'locationPermission' | 'pushPermission',
): PermissionStatus {
  if (device.getState()[name] === 'undetermined') device.setState({ [name]: 'granted' });
  return device.getState()[name];
}

function createLocationGateway(device: SimulatedDevice): LocationGateway {
  return {
    getPermission: async () => device.getState().locationPermission,
    requestPermission: async () => requestPermission(device, 'locationPermission'),
    watchPosition(onFix, onError) {
      function reportPosition({ position, accuracyM, locationPermission }: DeviceState): void {
        if (position === null || locationPermission !== 'granted') onError();
        else onFix({ position, accuracyM, timestampMs: Date.now() });
      }

      reportPosition(device.getState());
      return device.subscribe((state, previousState) => {
        const hasChanged =
          state.position !== previousState.position ||
          state.accuracyM !== previousState.accuracyM ||
          state.locationPermission !== previousState.locationPermission;
        if (hasChanged) reportPosition(state);
      });
    },
  };
}

/** A socket fails to open, or drops, while `device` is offline. */
function createSocketOpener(device: SimulatedDevice, openSocket: OpenSocket): OpenSocket {
  return (url, listeners) => {
    if (!device.getState().isOnline) {
      const timer = setTimeout(() => listeners.onClose(ABNORMAL_CLOSE_CODE));
      return { send() {}, close: () => clearTimeout(timer) };
    }
    const socket = openSocket(url, listeners);
    const unsubscribe = device.subscribe(({ isOnline }) => {
      if (isOnline) return;
      closeSocket();
      listeners.onClose(ABNORMAL_CLOSE_CODE);
    });

    function closeSocket(): void {
      unsubscribe();
      socket.close();
    }

    return { send: socket.send, close: closeSocket };
  };
}

function createNetworkGateway(
  device: SimulatedDevice,
  sendRequest: NetworkGateway['fetch'],
  openSocket: OpenSocket,
): NetworkGateway {
  return {
    async fetch(request) {
      if (!device.getState().isOnline) {
        throw new TypeError(`Network request failed: url=${request.url}, isOnline=false`);
      }
      return sendRequest(request);
    },
    openSocket: createSocketOpener(device, openSocket),
    watchConnection(onChange) {
      onChange(device.getState().isOnline);
      return device.subscribe((state, previousState) => {
        if (state.isOnline !== previousState.isOnline) onChange(state.isOnline);
      });
    },
  };
}

function createSystemGateway(device: SimulatedDevice): SystemGateway {
  return {
    openUrl: async (url) => device.recordEvent({ type: 'openUrl', url }),
    watchIncomingUrls(onUrl) {
      const { launchUrl } = device.getState();
      if (launchUrl) onUrl(launchUrl);
      return device.addUrlHandler(onUrl);
    },
    openAppSettings: async () => device.recordEvent({ type: 'openAppSettings' }),
    interceptBackButton: device.addBackButtonHandler,
    keepScreenAwake() {
      device.setState({ wakeLockCount: device.getState().wakeLockCount + 1 });
      return () => device.setState({ wakeLockCount: device.getState().wakeLockCount - 1 });
    },
    hideSplashScreen() {},
    createUuid: () => crypto.randomUUID(),
  };
}

export function createSimulatedPush(
  device: SimulatedDevice,
  launchPush?: PushNotification,
): FakePush {
  return createFakePush({
    token: `simulated-${crypto.randomUUID()}`,
    hasPermission: () => device.getState().pushPermission === 'granted',
    requestPermission: () => requestPermission(device, 'pushPermission') === 'granted',
    launchPush,
  });
}

/** `sendRequest` and `openSocket` receive the app's traffic while `device` is online. */
export function createSimulatedGateways(
  device: SimulatedDevice,
  sendRequest: NetworkGateway['fetch'],
  openSocket: OpenSocket,
): Pick<PlatformAdapters, 'haptics' | 'location' | 'network' | 'system'> {
  return {
    haptics: { playFeedback: (feedback) => device.recordEvent({ type: 'haptic', feedback }) },
    location: createLocationGateway(device),
    network: createNetworkGateway(device, sendRequest, openSocket),
    system: createSystemGateway(device),
  };
}
