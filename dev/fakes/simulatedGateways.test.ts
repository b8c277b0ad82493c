import { createFakeSockets } from './fakeSockets';
import { createSimulatedDevice, type DeviceState } from './simulatedDevice';
import { createSimulatedGateways } from './simulatedGateways';

function createGateways(state?: Partial<DeviceState>) {
  const device = createSimulatedDevice(state);
  return { device, ...createSimulatedGateways(device, jest.fn(), createFakeSockets().openSocket) };
}

test('fetch rejects while the device is offline', async () => {
  const { network } = createGateways({ isOnline: false });

  await expect(network.fetch(new Request('https://example.org'))).rejects.toThrow(TypeError);
});

test('watchConnection reports the current state and then only its changes', () => {
  const { device, network } = createGateways();
  const onChange = jest.fn();
  network.watchConnection(onChange);

  device.setState({ position: null });
  device.setState({ isOnline: false });

  expect(onChange.mock.calls).toEqual([[true], [false]]);
});

test.each([
  ['undetermined', 'granted'],
  ['denied', 'denied'],
] as const)('requestPermission turns %s into %s', async (locationPermission, expected) => {
  const { location } = createGateways({ locationPermission });

  expect(await location.requestPermission()).toBe(expected);
});

test('watchPosition reports an error when the position becomes unavailable', () => {
  const { device, location } = createGateways();
  const onError = jest.fn();
  location.watchPosition(jest.fn(), onError);

  device.setState({ position: null });

  expect(onError).toHaveBeenCalledTimes(1);
});

test('the back button calls only the most recent handler', () => {
  const { device, system } = createGateways();
  const calledHandlers: string[] = [];
  system.interceptBackButton(() => calledHandlers.push('first'));
  system.interceptBackButton(() => calledHandlers.push('second'));

  device.pressBackButton();

  expect(calledHandlers).toEqual(['second']);
});

test('a socket drops when the device goes offline', () => {
  const { device, network } = createGateways();
  const onClose = jest.fn();
  network.openSocket('wss://api.example.org', { onOpen: jest.fn(), onMessage: jest.fn(), onClose });

  device.setState({ isOnline: false });

  expect(onClose).toHaveBeenCalledWith(1006);
});
