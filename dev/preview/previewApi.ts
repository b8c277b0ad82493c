/** The contract between the preview and its controllers: the device panel and Playwright. */
import type { FileStore } from '../../src/platform/adapters';
import type { Session } from '../../src/store/sessionStore';
import type { Language, NotificationKind } from '../../src/types/api';
import type { Bounds, Position } from '../../src/types/geometry';
import type { SimulatedDevice } from '../fakes/simulatedDevice';

/** The localStorage key of a JSON `Partial<DeviceState>`, read once when the page loads. */
export const DEVICE_STORAGE_KEY = 'clearway-preview-device';

export const LONG_PRESS_DURATION_MS = 500;

/** The preview draws no base map while localStorage has this key. */
export const HIDE_CHART_STORAGE_KEY = 'clearway-preview-hide-chart';

/** A push arrives in the foreground, is tapped while the app runs, or is tapped and starts it. */
export type PushDelivery = 'receive' | 'open' | 'coldStart';

export interface PreviewApi {
  fileStore: FileStore;
  getDeviceState: SimulatedDevice['getState'];
  setDeviceState: SimulatedDevice['setState'];
  getDeviceEvents: SimulatedDevice['getEvents'];
  subscribeToDevice: SimulatedDevice['subscribe'];
  getSession(): Session | null;
  subscribeToSession(listener: () => void): () => void;
  /** Stores `session`, or none for a guest, and reloads the app. */
  restartWithSession(session: Session | null): Promise<void>;
  setLanguagePreference(language: Language): void;
  sendScriptedPush(kind: NotificationKind, delivery: PushDelivery): Promise<void>;
  /** Returns the coordinates, in the app's viewport, at which the main map shows `position`. */
  projectPosition(position: Position): { x: number; y: number };
  /** Moves the main map without animation. */
  showBounds(bounds: Bounds): void;
}

declare global {
  interface Window {
    clearwayPreview: PreviewApi;
  }
}
