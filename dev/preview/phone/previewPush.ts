import type { PushNotification } from '../../../src/platform/push';
import type { FakePush } from '../../fakes/fakePush';
import type { SimulatedDevice } from '../../fakes/simulatedDevice';
import { createSimulatedPush } from '../../fakes/simulatedGateways';
import type { PushDelivery } from '../previewApi';

const LAUNCH_PUSH_KEY = 'clearway-preview-launch-push';

export function startPreviewPush(device: SimulatedDevice): FakePush {
  const json = sessionStorage.getItem(LAUNCH_PUSH_KEY);
  sessionStorage.removeItem(LAUNCH_PUSH_KEY);
  return createSimulatedPush(device, json === null ? undefined : JSON.parse(json));
}

export function deliverPush(
  push: FakePush,
  notification: PushNotification,
  delivery: PushDelivery,
): void {
  switch (delivery) {
    case 'receive':
      return push.emitReceive(notification);
    case 'open':
      return push.emitOpen(notification);
    case 'coldStart':
      sessionStorage.setItem(LAUNCH_PUSH_KEY, JSON.stringify(notification));
      window.location.reload();
  }
}
