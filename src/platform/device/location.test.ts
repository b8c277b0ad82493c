import { waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

const mockedLocation = jest.mocked(Location);
const onFix = jest.fn();
const onError = jest.fn();
const removeSubscription = jest.fn();

const LOCATION_OBJECT = {
  coords: { latitude: 49.61, longitude: 6.13, accuracy: 12 },
  timestamp: 1_000,
} as Location.LocationObject;

async function waitForNativeWatch() {
  await waitFor(() => expect(mockedLocation.watchPositionAsync).toHaveBeenCalled());
  const [, emitLocation, emitError] = mockedLocation.watchPositionAsync.mock.lastCall!;
  return { emitLocation, emitError: emitError! };
}

beforeEach(() => {
  jest.clearAllMocks();
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  mockedLocation.watchPositionAsync.mockResolvedValue({ remove: removeSubscription });
});

test.each([
  ['getPermission', 'getForegroundPermissionsAsync', 'undetermined'],
  ['requestPermission', 'requestForegroundPermissionsAsync', 'denied'],
] as const)('%s returns the status from %s', async (method, nativeMethod, status) => {
  mockedLocation[nativeMethod].mockResolvedValue({ status } as Location.LocationPermissionResponse);

  expect(await location[method]()).toBe(status);
});

test('reports a fix with the longitude first', async () => {
  location.watchPosition(onFix, onError);
  const { emitLocation } = await waitForNativeWatch();

  emitLocation(LOCATION_OBJECT);

  expect(onFix).toHaveBeenCalledWith({
    position: [6.13, 49.61],
    accuracyM: 12,
    timestampMs: 1_000,
  });
});

test('reports an error from the running watch', async () => {
  location.watchPosition(onFix, onError);
  const { emitError } = await waitForNativeWatch();

  emitError('Location is unavailable');

  expect(onError).toHaveBeenCalledTimes(1);
});

test('reports an error when the watch cannot start', async () => {
  mockedLocation.watchPositionAsync.mockRejectedValue(new Error('Not authorized'));

  location.watchPosition(onFix, onError);

  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});

test('reports an error and still starts the watch while location services are off', async () => {
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  location.watchPosition(onFix, onError);
  await waitForNativeWatch();

  expect(onError).toHaveBeenCalledTimes(1);
});

test('removes the subscription on unsubscribe', async () => {
  const unsubscribe = location.watchPosition(onFix, onError);
  await waitForNativeWatch();

  unsubscribe();

  expect(removeSubscription).toHaveBeenCalledTimes(1);
});

test('removes a subscription that resolves after unsubscribe', async () => {
  const unsubscribe = location.watchPosition(onFix, onError);

  unsubscribe();

  await waitFor(() => expect(removeSubscription).toHaveBeenCalledTimes(1));
});

test('ignores a fix that arrives after unsubscribe', async () => {
  const unsubscribe = location.watchPosition(onFix, onError);
  const { emitLocation } = await waitForNativeWatch();

  unsubscribe();
  emitLocation(LOCATION_OBJECT);

  expect(onFix).not.toHaveBeenCalled();
});
