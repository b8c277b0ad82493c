import type { PushGateway } from '../../src/platform/adapters';
import type { PushNotification } from '../../src/platform/push';

type PushHandler = (notification: PushNotification) => void;

export interface FakePush {
  gateway: PushGateway;
  /** A push that arrives while the app is in the foreground. */
  emitReceive: PushHandler;
  /** A tap on a push in the system's tray. */
  emitOpen: PushHandler;
}

interface FakePushOptions {
  token: string;
  hasPermission: () => boolean;
  requestPermission: () => boolean;
  /** The push whose tap started the app. */
  launchPush?: PushNotification;
}

export function createFakePush({
  token,
  hasPermission,
  requestPermission,
  launchPush,
}: FakePushOptions): FakePush {
  const receiveHandlers = new Set<PushHandler>();
  const openHandlers = new Set<PushHandler>();
  let pendingPush = launchPush;

  return {
    gateway: {
      register: async () => (requestPermission() ? token : null),
      hasPermission: async () => hasPermission(),
      onReceive(handler) {
        receiveHandlers.add(handler);
        return () => receiveHandlers.delete(handler);
      },
      onOpen(handler) {
        openHandlers.add(handler);
        if (pendingPush) handler(pendingPush);
        pendingPush = undefined;
        return () => openHandlers.delete(handler);
      },
    },
    emitReceive: (notification) => receiveHandlers.forEach((handler) => handler(notification)),
    emitOpen: (notification) => openHandlers.forEach((handler) => handler(notification)),
  };
}
