import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { validateReleaseApiUrl } from './src/platform/config/releaseApiUrl';
import { deviceAdapters } from './src/platform/device/deviceAdapters';

const apiBaseUrl = validateReleaseApiUrl(process.env.EXPO_PUBLIC_API_URL);

registerRootComponent(() => createElement(App, { adapters: deviceAdapters, apiBaseUrl }));
