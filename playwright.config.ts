import { defineConfig } from '@playwright/test';

import { findChromiumPath } from './dev/scripts/chromium';
import {
  E2E_API_PORT,
  E2E_API_URL,
  E2E_PREVIEW_URL,
  E2E_RUN_NAME,
} from './dev/scripts/e2eEnvironment';
import { getPythonPath } from './dev/scripts/python';
import { SERVER_READINESS_PATH } from './dev/scripts/server';

// An export with an empty Metro cache takes minutes on a small machine.
const PREVIEW_EXPORT_TIMEOUT_MS = 10 * 60 * 1000;

export default defineConfig({
  outputDir: `test-results/${E2E_RUN_NAME}`,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  use: {
    baseURL: E2E_PREVIEW_URL,
    browserName: 'chromium',
    launchOptions: { executablePath: findChromiumPath() },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Luxembourg',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    trace: 'retain-on-failure',
  },
  webServer: [
    {
      name: 'server',
      command: [
        `"${getPythonPath()}" -m dev.server`,
        `--port ${E2E_API_PORT}`,
        `--fresh-database clearway_${E2E_RUN_NAME}`,
        `--data-directory dev/.data/${E2E_RUN_NAME}`,
      ].join(' '),
      // The specs expect the sample country, whatever the developer's shell selects.
      env: { CLEARWAY_COUNTRY_CONFIG: '' },
      url: E2E_API_URL + SERVER_READINESS_PATH,
    },
    {
      name: 'preview',
      command: 'node --import tsx dev/scripts/serveExportedPreview.ts',
      url: E2E_PREVIEW_URL,
      timeout: PREVIEW_EXPORT_TIMEOUT_MS,
    },
  ],
});
