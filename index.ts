import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { deviceAdapters } from './src/platform/device/deviceAdapters';

const apiBaseUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiBaseUrl || !/^https:\/\/[^\s/]+\S*$/i.test(apiBaseUrl)) {
  throw new Error(`EXPO_PUBLIC_API_URL=${apiBaseUrl} is not an https:// URL`);
}

registerRootComponent(() => createElement(App, { adapters: deviceAdapters, apiBaseUrl }));
