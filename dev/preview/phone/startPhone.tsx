import type { ReactElement } from 'react';

import { App } from '../../../src/App';
import { SimulatedSafeAreaProvider } from '../../fakes/SimulatedSafeAreaProvider';
import { createPreviewAdapters } from '../adapters/previewAdapters';
import { projectPosition, showBounds } from '../map/mountedMaps';
import { startPreviewDevice } from './previewDevice';
import { SystemBars } from './SystemBars';

/** Makes this window a simulated phone and returns its root element. */
export function startPhone(apiBaseUrl: string): ReactElement {
  const device = startPreviewDevice();
  window.clearwayPreview = {
    getDeviceState: device.getState,
    setDeviceState: device.setState,
    getDeviceEvents: device.getEvents,
    subscribeToDevice: device.subscribe,
    projectPosition,
    showBounds,
  };

  return (
    <>
      <App adapters={createPreviewAdapters(device)} apiBaseUrl={apiBaseUrl} />
      <SimulatedSafeAreaProvider>
        <SystemBars device={device} />
      </SimulatedSafeAreaProvider>
    </>
  );
}
