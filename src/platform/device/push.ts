import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '../../i18n';
import type { NotificationKind } from '../../types/api';
import type { PushGateway } from '../adapters';
import type { PushData, PushNotification } from '../push';

type ChannelId = NotificationKind | 'landingOrder';
type ChannelOptions = Pick<
  Notifications.NotificationChannelInput,
  'audioAttributes' | 'importance' | 'vibrationPattern'
>;

/** Three long pulses, which a pilot can tell from a message without looking. */
const URGENT_VIBRATION_PATTERN_MS = [0, 600, 200, 600, 200, 600];
const { DEFAULT, HIGH } = Notifications.AndroidImportance;

/**
 * The server addresses an Android channel by the notification's kind, except for a landing order.
 * Once a channel exists, Android applies changes to its name and description, but not to these.
 */
const CHANNEL_OPTIONS: Record<ChannelId, ChannelOptions> = {
  landingOrder: {
    importance: HIGH,
    vibrationPattern: URGENT_VIBRATION_PATTERN_MS,
    // Do Not Disturb can exempt alarms. Android ignores `bypassDnd` without a special permission.
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
  },
  planStatus: { importance: HIGH },
  clearance: { importance: HIGH, vibrationPattern: URGENT_VIBRATION_PATTERN_MS },
  zoneCritical: { importance: HIGH, vibrationPattern: URGENT_VIBRATION_PATTERN_MS },
  message: { importance: HIGH },
  reminder: { importance: DEFAULT },
};
const CHANNEL_IDS = Object.keys(CHANNEL_OPTIONS) as ChannelId[];

/** In the foreground the app shows its own toast. */
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: false,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

function createChannel(channelId: ChannelId): Promise<unknown> {
  return Notifications.setNotificationChannelAsync(channelId, {
    name: i18n.t(`notifications.channelNames.${channelId}`),
    description: i18n.t(`notifications.channelDescriptions.${channelId}`),
    enableVibrate: true,
    ...CHANNEL_OPTIONS[channelId],
  });
}

function forwardNotification(
  { request }: Notifications.Notification,
  handler: (notification: PushNotification) => void,
): void {
  // expo-notifications reads `data` from the payload's `body` key, where the server puts it.
  const { data, title, body } = request.content;
  if (data?.notificationId === undefined) return;

  const { notificationId: id, kind, category, targetType, targetId } = data as unknown as PushData;
  handler({ id, kind, category, targetType, targetId, title: title ?? '', body: body ?? '' });
}

async function hasPermission(): Promise<boolean> {
  return (await Notifications.getPermissionsAsync()).granted;
}

export function createPushGateway(): PushGateway {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  let permissionPrompt: Promise<unknown> | undefined;

  async function requestPermission(): Promise<boolean> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    // One prompt per launch: closing Android's dialog resumes the app, which registers again.
    permissionPrompt ??= Notifications.requestPermissionsAsync();
    await permissionPrompt;
    return hasPermission();
  }

  async function fetchToken(): Promise<string | null> {
    // Android 13 shows the permission prompt only once a channel exists.
    if (Platform.OS === 'android') await Promise.all(CHANNEL_IDS.map(createChannel));
    if (!(await requestPermission())) return null;
    return (await Notifications.getDevicePushTokenAsync()).data as string;
  }

  return {
    // The token request rejects without Google Play services, a Firebase file or a connection.
    register: () => fetchToken().catch(() => null),

    hasPermission,

    onReceive(handler) {
      const subscription = Notifications.addNotificationReceivedListener((notification) =>
        forwardNotification(notification, handler),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        forwardNotification(notification, handler);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}
