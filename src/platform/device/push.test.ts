import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushGateway } from './push';

jest.mock('expo-notifications', () => ({
  AndroidAudioUsage: { ALARM: 4 },
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(async () => ({})),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const mocked = jest.mocked(Notifications);

const TARGET = { kind: 'message', category: 'message', targetType: 'messages', targetId: 'plan-1' };
const TEXTS = { title: 'New message', body: 'Is 80 m enough?' };
const EXPECTED_PUSH = { id: 'notification-1', ...TARGET, ...TEXTS };

function buildResponse(data: object = { notificationId: 'notification-1', ...TARGET }) {
  return {
    notification: { request: { content: { ...TEXTS, data } } },
  } as Notifications.NotificationResponse;
}

function setPermission(permission: { granted: boolean; canAskAgain: boolean }) {
  mocked.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  setPermission({ granted: true, canAskAgain: true });
  mocked.getDevicePushTokenAsync.mockResolvedValue({ type: 'android', data: 'native-token' });
  mocked.getLastNotificationResponse.mockReturnValue(null);
});

test('register returns the native device token', async () => {
  expect(await createPushGateway().register()).toBe('native-token');
});

test('register returns null when the permission is denied', async () => {
  setPermission({ granted: false, canAskAgain: false });

  expect(await createPushGateway().register()).toBeNull();
});

test('register returns null when the token request rejects', async () => {
  mocked.getDevicePushTokenAsync.mockRejectedValue(new Error('SERVICE_NOT_AVAILABLE'));

  expect(await createPushGateway().register()).toBeNull();
});

test('register prompts once per launch', async () => {
  setPermission({ granted: false, canAskAgain: true });
  const gateway = createPushGateway();

  await gateway.register();
  await gateway.register();

  expect(mocked.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test('register creates an Android channel for landing orders and for each kind', async () => {
  await createPushGateway().register();

  expect(mocked.setNotificationChannelAsync.mock.calls).toMatchObject([
    ['landingOrder', { name: 'Landing orders' }],
    ['planStatus', { name: 'Flight plan status' }],
    ['clearance', { name: 'Take-off clearance' }],
    ['zoneCritical', { name: 'Critical airspace changes' }],
    ['message', { name: 'Messages' }],
    ['reminder', { name: 'Expiry reminders' }],
  ]);
});

test.each([
  ['landingOrder', { importance: 6, audioAttributes: { usage: 4 } }],
  ['clearance', { importance: 6, enableVibrate: true, vibrationPattern: expect.any(Array) }],
  ['reminder', { importance: 5 }],
])('the %s channel has the urgency of its kind', async (channelId, expectedOptions) => {
  await createPushGateway().register();

  expect(mocked.setNotificationChannelAsync).toHaveBeenCalledWith(
    channelId,
    expect.objectContaining(expectedOptions),
  );
});

test('the system shows no banner in the foreground', async () => {
  createPushGateway();
  const [handler] = mocked.setNotificationHandler.mock.lastCall!;

  const behavior = await handler!.handleNotification(buildResponse().notification);

  expect(behavior.shouldShowBanner).toBe(false);
});

test('onReceive reports the texts and the target', () => {
  const handler = jest.fn();
  createPushGateway().onReceive(handler);
  const [emitNotification] = mocked.addNotificationReceivedListener.mock.lastCall!;

  emitNotification(buildResponse().notification);

  expect(handler).toHaveBeenCalledWith(EXPECTED_PUSH);
});

test('onOpen reports a tap while the app runs', () => {
  const handler = jest.fn();
  createPushGateway().onOpen(handler);
  const [emitResponse] = mocked.addNotificationResponseReceivedListener.mock.lastCall!;

  emitResponse(buildResponse());

  expect(handler).toHaveBeenCalledWith(EXPECTED_PUSH);
});

test('onOpen consumes the tap that started the app', () => {
  mocked.getLastNotificationResponse.mockReturnValue(buildResponse());
  const handler = jest.fn();

  createPushGateway().onOpen(handler);

  expect(handler).toHaveBeenCalledWith(EXPECTED_PUSH);
  expect(mocked.clearLastNotificationResponse).toHaveBeenCalled();
});

test('onOpen ignores a response without a notificationId', () => {
  mocked.getLastNotificationResponse.mockReturnValue(buildResponse({}));
  const handler = jest.fn();

  createPushGateway().onOpen(handler);

  expect(handler).not.toHaveBeenCalled();
});

test.each([true, false])('hasPermission returns granted=%s without a prompt', async (granted) => {
  setPermission({ granted, canAskAgain: true });

  expect(await createPushGateway().hasPermission()).toBe(granted);
  expect(mocked.requestPermissionsAsync).not.toHaveBeenCalled();
});
