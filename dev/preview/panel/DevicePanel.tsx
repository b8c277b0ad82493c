import { useSyncExternalStore } from 'react';

import type { PermissionStatus } from '../../../src/platform/adapters';
import type { PreviewApi } from '../previewApi';
import { ClockControl } from './ClockControl';
import { LatestMails } from './LatestMails';
import { type Option, OptionButtons } from './OptionButtons';
import { PositionControl } from './PositionControl';
import { PushControl } from './PushControl';
import { TestLoginControl } from './TestLoginControl';

const ACCURACY_OPTIONS: Option<number>[] = [
  { label: '8 m', value: 8 },
  { label: '250 m', value: 250 },
];

const PERMISSION_OPTIONS: Option<PermissionStatus>[] = [
  { label: 'Granted', value: 'granted' },
  { label: 'Denied', value: 'denied' },
  { label: 'Not asked', value: 'undetermined' },
];

const NETWORK_OPTIONS: Option<boolean>[] = [
  { label: 'Online', value: true },
  { label: 'Offline', value: false },
];

interface DevicePanelProps {
  preview: PreviewApi;
  apiBaseUrl: string;
}

export function DevicePanel({ preview, apiBaseUrl }: DevicePanelProps) {
  const { subscribeToDevice, getDeviceState, getDeviceEvents, setDeviceState } = preview;
  const state = useSyncExternalStore(subscribeToDevice, getDeviceState);
  const events = useSyncExternalStore(subscribeToDevice, getDeviceEvents);
  const lastHaptic = events.findLast((event) => event.type === 'haptic')?.feedback;
  const lastOpened = events
    .filter((event) => event.type !== 'haptic')
    .map((event) => (event.type === 'openUrl' ? event.url : 'Settings'))
    .at(-1);

  return (
    <>
      <TestLoginControl preview={preview} apiBaseUrl={apiBaseUrl} />
      <LatestMails apiBaseUrl={apiBaseUrl} />
      <PositionControl
        position={state.position}
        onChange={(position) => setDeviceState({ position })}
      />
      <fieldset>
        <legend>Position accuracy</legend>
        <OptionButtons
          options={ACCURACY_OPTIONS}
          value={state.accuracyM}
          onChange={(accuracyM) => setDeviceState({ accuracyM })}
        />
      </fieldset>
      <fieldset>
        <legend>Location permission</legend>
        <OptionButtons
          options={PERMISSION_OPTIONS}
          value={state.locationPermission}
          onChange={(locationPermission) => setDeviceState({ locationPermission })}
        />
      </fieldset>
      <fieldset>
        <legend>Push permission</legend>
        <OptionButtons
          options={PERMISSION_OPTIONS}
          value={state.pushPermission}
          onChange={(pushPermission) => setDeviceState({ pushPermission })}
        />
      </fieldset>
      <PushControl preview={preview} />
      <fieldset>
        <legend>Network</legend>
        <OptionButtons
          options={NETWORK_OPTIONS}
          value={state.isOnline}
          onChange={(isOnline) => setDeviceState({ isOnline })}
        />
      </fieldset>
      <ClockControl
        apiBaseUrl={apiBaseUrl}
        offsetMs={state.clockOffsetMs}
        onChange={(clockOffsetMs) => setDeviceState({ clockOffsetMs })}
      />
      <dl>
        <dt>Last haptic</dt>
        <dd>{lastHaptic ?? 'none'}</dd>
        <dt>Last opened</dt>
        <dd>{lastOpened ?? 'none'}</dd>
      </dl>
    </>
  );
}
