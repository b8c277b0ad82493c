import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { deviceAdapters } from '../../src/platform/device/deviceAdapters';
import { createFakePush } from '../fakes/fakePush';
import { registerDevelopmentMenu } from './developmentMenu';

// Unlike the production entry, this one accepts the development server's plain HTTP address.
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start Metro with `npm run dev:phone`.');
}

const push = createFakePush({
  token: `simulated-${deviceAdapters.system.createUuid()}`,
  hasPermission: () => true,
  requestPermission: () => true,
});
const adapters = { ...deviceAdapters, push: push.gateway };

registerDevelopmentMenu(apiBaseUrl, push).catch(console.error);
registerRootComponent(() => <App adapters={adapters} apiBaseUrl={apiBaseUrl} />);
