import { defineConfig } from '@playwright/test';

import { getInboxUrl } from './dev/mail-catcher/inboxClient';
import { HIDE_CHART_STORAGE_KEY } from './dev/preview/previewApi';
import { findChromiumPath } from './dev/scripts/chromium';
import {
  E2E_API_PORT,
  E2E_API_URL,
  E2E_DATABASE_NAME,
  E2E_PREVIEW_URL,
  E2E_RUN_NAME,
} from './dev/scripts/e2eEnvironment';
import { getPythonPath } from './dev/scripts/python';
import { SERVER_READINESS_PATH } from './dev/scripts/server';

// An export with an empty Metro cache takes minutes on a small machine.
const PREVIEW_EXPORT_TIMEOUT_MS = 10 * 60 * 1000;
const SERVICE_STARTUP_TIMEOUT_MS = 3 * 60 * 1000;

// The preview draws its base map on the JavaScript thread, which delays the app. A phone does not.
const STORAGE_STATE_WITHOUT_CHART = {
  cookies: [],
  origins: [
    { origin: E2E_PREVIEW_URL, localStorage: [{ name: HIDE_CHART_STORAGE_KEY, value: 'true' }] },
  ],
};

export default defineConfig({
  outputDir: `test-results/${E2E_RUN_NAME}`,
  workers: 2,
  // Sized for a busy 2-core machine, where two browsers and the server compete for the CPU.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  projects: [
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: 'screenshots/**',
      use: { deviceScaleFactor: 1, storageState: STORAGE_STATE_WITHOUT_CHART },
    },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
    {
      name: 'benchmarks',
      testDir: 'benchmarks/screens',
      use: { trace: 'off', storageState: STORAGE_STATE_WITHOUT_CHART },
    },
  ],
  use: {
    baseURL: E2E_PREVIEW_URL,
    actionTimeout: 60_000,
    browserName: 'chromium',
    // Software rendering is faster than an emulated GPU. Font hinting would change text widths.
    launchOptions: {
      executablePath: findChromiumPath(),
      args: ['--disable-gpu', '--font-render-hinting=none'],
    },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Luxembourg',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    trace: process.env.CI ? 'off' : 'retain-on-failure',
  },
  webServer: [
    {
      name: 'mail catcher',
      command: `node --import tsx dev/mail-catcher/main.ts ${E2E_API_PORT}`,
      url: getInboxUrl(E2E_API_URL),
      timeout: SERVICE_STARTUP_TIMEOUT_MS,
    },
    {
      name: 'server',
      command: [
        `"${getPythonPath()}" -m dev.server`,
        `--port ${E2E_API_PORT}`,
        `--fresh-database ${E2E_DATABASE_NAME}`,
        `--data-directory dev/.data/${E2E_RUN_NAME}`,
      ].join(' '),
      // The specs expect the sample country, whatever the developer's shell selects.
      env: { CLEARWAY_COUNTRY_CONFIG: '' },
      url: E2E_API_URL + SERVER_READINESS_PATH,
      timeout: SERVICE_STARTUP_TIMEOUT_MS,
    },
    {
      name: 'preview',
      command: 'node --import tsx dev/scripts/serveExportedPreview.ts',
      url: E2E_PREVIEW_URL,
      timeout: PREVIEW_EXPORT_TIMEOUT_MS,
    },
  ],
});
