import type { Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/simulatedDevice';
import { DEVICE_STORAGE_KEY } from '../../dev/preview/previewApi';

/** The first launch on a device in `deviceState`. A later `page.reload()` is a cold start. */
export async function launchApp(page: Page, deviceState: Partial<DeviceState> = {}): Promise<void> {
  await page.addInitScript(
    ({ key, json }) => localStorage.setItem(key, localStorage.getItem(key) ?? json),
    { key: DEVICE_STORAGE_KEY, json: JSON.stringify(deviceState) },
  );
  await page.goto('/');
}

export async function setDeviceState(page: Page, changes: Partial<DeviceState>): Promise<void> {
  await page.evaluate((state) => window.clearwayPreview.setDeviceState(state), changes);
}
