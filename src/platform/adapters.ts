import type { ComponentType, PropsWithChildren } from 'react';

import type { Position } from '../types/geometry';
import type { DocumentViewerProps, FilePicker, FileUploader } from './documents';
import type { MapViewProps } from './map';
import type { PushNotification } from './push';
import type { SharingGateway } from './sharing';
import type { OpenSocket } from './webSocket';

export type Unsubscribe = () => void;

export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface LocationFix {
  position: Position;
  accuracyM: number | null;
  timestampMs: number;
}

export interface LocationGateway {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Requires the permission. Calls `onError` when the device cannot determine a position. */
  watchPosition(onFix: (fix: LocationFix) => void, onError: () => void): Unsubscribe;
}

export interface NetworkGateway {
  fetch(request: Request): Promise<Response>;
  openSocket: OpenSocket;
  /** Calls `onChange` with the current state, then with every change. */
  watchConnection(onChange: (isConnected: boolean) => void): Unsubscribe;
}

export interface PushGateway {
  /** Prompts for the permission. Resolves to null if that is denied or the device has no token. */
  register(): Promise<string | null>;
  /** Reads the permission without a prompt. */
  hasPermission(): Promise<boolean>;
  /** Reports a push that arrives in the foreground, for which the system shows nothing. */
  onReceive(handler: (notification: PushNotification) => void): Unsubscribe;
  /** Reports a tapped push, including the one that started the app. */
  onOpen(handler: (notification: PushNotification) => void): Unsubscribe;
}

/** Text files in one private, durable directory. A write is not atomic. */
export interface FileStore {
  listFileNames(): Promise<string[]>;
  readText(fileName: string): Promise<string>;
  writeText(fileName: string, text: string): Promise<void>;
  deleteFile(fileName: string): Promise<void>;
}

/** Short values in the iOS Keychain or under the Android Keystore. */
export interface SecureStore {
  readSecret(key: string): Promise<string | null>;
  writeSecret(key: string, value: string): Promise<void>;
  deleteSecret(key: string): Promise<void>;
}

export type HapticFeedback = 'success' | 'warning' | 'error';

export interface HapticsGateway {
  playFeedback(feedback: HapticFeedback): void;
}

export interface SystemGateway {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Calls `onUrl` with the URL that started the app, if any, then with each one opened later. */
  watchIncomingUrls(onUrl: (url: string) => void): Unsubscribe;
  openAppSettings(): Promise<void>;
  /** While subscribed, Android's back button calls `onPress` instead of its default action. */
  interceptBackButton(onPress: () => void): Unsubscribe;
  /** While subscribed, the screen does not dim or lock by itself. */
  keepScreenAwake(): Unsubscribe;
  hideSplashScreen(): void;
  createUuid(): string;
}

/** Opens when mounted. The caller unmounts it after `onConfirm` or `onCancel`. */
export interface DateTimePickerProps {
  mode: 'date' | 'datetime';
  title: string;
  value: Date;
  minimumDate: Date;
  maximumDate: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** Fills its parent with the platform's translucent material. */
export interface GlassBackdropProps {
  borderRadiusPx: number;
}

/** Everything that needs a native module. Each entry point passes its own set to <App>. */
export interface PlatformAdapters {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  DocumentViewer: ComponentType<DocumentViewerProps>;
  GlassBackdrop: ComponentType<GlassBackdropProps>;
  MapView: ComponentType<MapViewProps>;
  SafeAreaProvider: ComponentType<PropsWithChildren>;
  filePicker: FilePicker;
  fileStore: FileStore;
  fileUploader: FileUploader;
  haptics: HapticsGateway;
  location: LocationGateway;
  network: NetworkGateway;
  push: PushGateway;
  secureStore: SecureStore;
  sharing: SharingGateway;
  system: SystemGateway;
}
