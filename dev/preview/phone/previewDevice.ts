import { createSimulatedDevice, type SimulatedDevice } from '../../fakes/simulatedDevice';
import { DEVICE_STORAGE_KEY } from '../previewApi';

function installClockOffset(getOffsetMs: () => number): void {
  const SystemDate = Date;
  const getNowMs = () => SystemDate.now() + getOffsetMs();
  window.Date = new Proxy(SystemDate, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length === 0 ? [getNowMs()] : args, newTarget),
    get: (target, property) => (property === 'now' ? getNowMs : Reflect.get(target, property)),
  });
}

/** react-native-web derives AppState from the visibility of the document. */
function simulateBackgroundAndResume(): void {
  Object.defineProperty(document, 'visibilityState', { value: 'hidden', configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
  setTimeout(() => {
    Reflect.deleteProperty(document, 'visibilityState');
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

/** Restores the simulated device from localStorage and connects it to this window. */
export function startPreviewDevice(): SimulatedDevice {
  const device = createSimulatedDevice(
    JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY) ?? '{}'),
  );
  installClockOffset(() => device.getState().clockOffsetMs);

  device.subscribe((state, previousState) => {
    if (state === previousState) return;
    localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state));

    // On a phone these change in Settings, after which the app returns to the foreground.
    const hasSettingChanged =
      state.locationPermission !== previousState.locationPermission ||
      state.pushPermission !== previousState.pushPermission ||
      state.clockOffsetMs !== previousState.clockOffsetMs;
    if (hasSettingChanged) simulateBackgroundAndResume();
  });
  return device;
}
