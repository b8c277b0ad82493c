import { registerRootComponent } from 'expo';

import { App } from '../../src/App';
import { deviceAdapters } from '../../src/platform/device/deviceAdapters';
import { registerTestLoginMenu } from './testLoginMenu';

// Unlike the production entry, this one accepts the development server's plain HTTP address.
const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl) {
  throw new Error('EXPO_PUBLIC_API_URL is not set. Start Metro with `npm run dev:phone`.');
}

registerTestLoginMenu(apiBaseUrl).catch(console.error);
registerRootComponent(() => <App adapters={deviceAdapters} apiBaseUrl={apiBaseUrl} />);
