import type { ReactElement } from 'react';

import { App } from '../../../src/App';
import { SESSION_SECRET_KEY } from '../../../src/services/session';
import { setLanguagePreference } from '../../../src/store/preferencesStore';
import { useSessionStore } from '../../../src/store/sessionStore';
import { createScriptedPush } from '../../fakes/scriptedPushes';
import { SimulatedSafeAreaProvider } from '../../fakes/SimulatedSafeAreaProvider';
import { createPreviewAdapters } from '../adapters/previewAdapters';
import { projectPosition, showBounds } from '../map/mountedMaps';
import { startPreviewDevice } from './previewDevice';
import { deliverPush, startPreviewPush } from './previewPush';
import { SystemBars } from './SystemBars';

/** Makes this window a simulated phone and returns its root element. */
export function startPhone(apiBaseUrl: string): ReactElement {
  const device = startPreviewDevice();
  const push = startPreviewPush(device);
  const adapters = createPreviewAdapters(device, push.gateway);
  window.clearwayPreview = {
    fileStore: adapters.fileStore,
    getDeviceState: device.getState,
    setDeviceState: device.setState,
    getDeviceEvents: device.getEvents,
    subscribeToDevice: device.subscribe,
    getSession: () => useSessionStore.getState().session,
    subscribeToSession: useSessionStore.subscribe,
    async restartWithSession(session) {
      if (session === null) await adapters.secureStore.deleteSecret(SESSION_SECRET_KEY);
      else await adapters.secureStore.writeSecret(SESSION_SECRET_KEY, JSON.stringify(session));
      window.location.reload();
    },
    setLanguagePreference,
    async sendScriptedPush(kind, delivery) {
      deliverPush(push, await createScriptedPush(kind, adapters, apiBaseUrl), delivery);
    },
    projectPosition,
    showBounds,
  };

  return (
    <>
      <App adapters={adapters} apiBaseUrl={apiBaseUrl} />
      <SimulatedSafeAreaProvider>
        <SystemBars device={device} />
      </SimulatedSafeAreaProvider>
    </>
  );
}
