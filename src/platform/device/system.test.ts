import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as SplashScreen from 'expo-splash-screen';
import { BackHandler, Linking } from 'react-native';

import { createSystemGateway } from './system';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-splash-screen');

const removeListener = jest.fn();
const addBackListener = jest.fn();
jest.spyOn(BackHandler, 'addEventListener').mockImplementation(addBackListener);

beforeEach(() => {
  jest.clearAllMocks();
  addBackListener.mockReturnValue({ remove: removeListener });
});

test('prevents the splash screen from hiding automatically', () => {
  createSystemGateway();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
});

test('hides the splash screen on request', () => {
  createSystemGateway().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('releases its keep-awake tag on unsubscribe', async () => {
  const unsubscribe = createSystemGateway().keepScreenAwake();

  unsubscribe();

  expect(activateKeepAwakeAsync).toHaveBeenCalledWith('native-uuid');
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith('native-uuid'));
});

test('creates a UUID with the native generator', () => {
  expect(createSystemGateway().createUuid()).toBe('native-uuid');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('No handler'));

  await expect(createSystemGateway().openUrl('tel:+3520000')).rejects.toThrow('No handler');
});

test('reports the URL that started the app', async () => {
  const onUrl = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue('clearway://notifications');

  createSystemGateway().watchIncomingUrls(onUrl);

  await waitFor(() => expect(onUrl.mock.calls).toEqual([['clearway://notifications']]));
});

test('reports a URL that is opened while the app runs', () => {
  const onUrl = jest.fn();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(null);
  createSystemGateway().watchIncomingUrls(onUrl);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;

  emitUrl({ url: 'clearway://notifications' });

  expect(onUrl.mock.calls).toEqual([['clearway://notifications']]);
});

test('calls the handler instead of the default back action', () => {
  const onPress = jest.fn();
  createSystemGateway().interceptBackButton(onPress);
  const [, pressBackButton] = addBackListener.mock.lastCall;

  const isHandled = pressBackButton();

  expect(isHandled).toBe(true);
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('removes the back button listener on unsubscribe', () => {
  const unsubscribe = createSystemGateway().interceptBackButton(jest.fn());

  unsubscribe();

  expect(removeListener).toHaveBeenCalledTimes(1);
});
