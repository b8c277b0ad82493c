import type {
  LocationGateway,
  NetworkGateway,
  PlatformAdapters,
  SystemGateway,
} from '../../src/platform/adapters';
import type { DeviceState, SimulatedDevice } from './simulatedDevice';

const POSITION_ACCURACY_M = 8;

function createLocationGateway(device: SimulatedDevice): LocationGateway {
  return {
    getPermission: async () => device.getState().locationPermission,
    async requestPermission() {
      // The simulated user accepts the prompt, which the system does not show after a denial.
      if (device.getState().locationPermission === 'undetermined') {
        device.setState({ locationPermission: 'granted' });
      }
      return device.getState().locationPermission;
    },
    watchPosition(onFix, onError) {
      function reportPosition({ position, locationPermission }: DeviceState): void {
        if (position === null || locationPermission !== 'granted') onError();
        else onFix({ position, accuracyM: POSITION_ACCURACY_M, timestampMs: Date.now() });
      }

      reportPosition(device.getState());
      return device.subscribe((state, previousState) => {
        const hasChanged =
          state.position !== previousState.position ||
          state.locationPermission !== previousState.locationPermission;
        if (hasChanged) reportPosition(state);
      });
    },
  };
}

function createNetworkGateway(
  device: SimulatedDevice,
  sendRequest: NetworkGateway['fetch'],
): NetworkGateway {
  return {
    async fetch(request) {
      if (!device.getState().isOnline) {
        throw new TypeError(`Network request failed: url=${request.url}, isOnline=false`);
      }
      return sendRequest(request);
    },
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
    openAppSettings: async () => device.recordEvent({ type: 'openAppSettings' }),
    interceptBackButton: device.addBackButtonHandler,
    hideSplashScreen() {},
    createUuid: () => crypto.randomUUID(),
  };
}

/** `sendRequest` receives the app's requests while `device` is online. */
export function createSimulatedGateways(
  device: SimulatedDevice,
  sendRequest: NetworkGateway['fetch'],
): Pick<PlatformAdapters, 'haptics' | 'location' | 'network' | 'system'> {
  return {
    haptics: { playFeedback: (feedback) => device.recordEvent({ type: 'haptic', feedback }) },
    location: createLocationGateway(device),
    network: createNetworkGateway(device, sendRequest),
    system: createSystemGateway(device),
  };
}
