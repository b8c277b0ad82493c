import { createStore } from 'zustand/vanilla';

import type { HapticFeedback, PermissionStatus, Unsubscribe } from '../../src/platform/adapters';
import type { Position } from '../../src/types/geometry';

export interface DeviceState {
  /** Null when the device cannot determine a position. */
  position: Position | null;
  accuracyM: number;
  locationPermission: PermissionStatus;
  pushPermission: PermissionStatus;
  isOnline: boolean;
  /** The screen stays awake while this is above zero. */
  wakeLockCount: number;
  /** Applied to `Date` by the browser preview. Jest tests use fake timers instead. */
  clockOffsetMs: number;
  /** The link that started the app. */
  launchUrl: string | null;
}

export type DeviceEvent =
  | { type: 'haptic'; feedback: HapticFeedback }
  | { type: 'openUrl'; url: string }
  | { type: 'openAppSettings' };

/** The state behind the simulated gateways, controlled by tests and by the preview's panel. */
export interface SimulatedDevice {
  getState(): DeviceState;
  setState(changes: Partial<DeviceState>): void;
  /** The app's calls to the haptics and system gateways, oldest first. */
  getEvents(): DeviceEvent[];
  recordEvent(event: DeviceEvent): void;
  /** Calls `listener` after every state change and every recorded event. */
  subscribe(listener: (state: DeviceState, previousState: DeviceState) => void): Unsubscribe;
  addBackButtonHandler(handler: () => void): Unsubscribe;
  /** Calls only the most recently added handler, as Android does. Returns false without one. */
  pressBackButton(): boolean;
  addUrlHandler(handler: (url: string) => void): Unsubscribe;
  /** A tap on a link while the app is running. */
  openLink(url: string): void;
}

export const DEFAULT_POSITION: Position = [6.095, 49.645];

const DEFAULT_DEVICE_STATE: DeviceState = {
  position: DEFAULT_POSITION,
  accuracyM: 8,
  locationPermission: 'granted',
  pushPermission: 'granted',
  isOnline: true,
  wakeLockCount: 0,
  clockOffsetMs: 0,
  launchUrl: null,
};

export function createSimulatedDevice(initialState: Partial<DeviceState> = {}): SimulatedDevice {
  const store = createStore<{ state: DeviceState; events: DeviceEvent[] }>(() => ({
    state: { ...DEFAULT_DEVICE_STATE, ...initialState },
    events: [],
  }));
  const backButtonHandlers = new Set<() => void>();
  const urlHandlers = new Set<(url: string) => void>();

  return {
    getState: () => store.getState().state,
    setState: (changes) => store.setState(({ state }) => ({ state: { ...state, ...changes } })),
    getEvents: () => store.getState().events,
    recordEvent: (event) => store.setState(({ events }) => ({ events: [...events, event] })),
    subscribe: (listener) =>
      store.subscribe((current, previous) => listener(current.state, previous.state)),
    addBackButtonHandler(handler) {
      backButtonHandlers.add(handler);
      return () => backButtonHandlers.delete(handler);
    },
    pressBackButton() {
      const handler = [...backButtonHandlers].at(-1);
      handler?.();
      return handler !== undefined;
    },
    addUrlHandler(handler) {
      urlHandlers.add(handler);
      return () => urlHandlers.delete(handler);
    },
    openLink: (url) => urlHandlers.forEach((handler) => handler(url)),
  };
}
