import type { Page } from '@playwright/test';

import { createUser, launchAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { openMap } from '../support/map';
import { openSettings } from '../support/settings';
import { captureScreens } from './captureScreens';

async function openAdminSettings(page: Page): Promise<void> {
  await launchAs(page, await createUser(page.request, 'orgAdmin'));
  await openSettings(page);
}

async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openAdminSettings(page);
  await page.getByRole('button', { name }).click();
}

captureScreens({
  'settings-signed-in': openAdminSettings,
  'settings-guest-denied': async (page) => {
    await openMap(page, { locationPermission: 'denied' });
    await openSettings(page);
  },
  'settings-language': (page) => openSettingsRow(page, 'Language'),
  'settings-credits': (page) => openSettingsRow(page, 'Fonts and icons'),
  'settings-sign-out': (page) => openSettingsRow(page, 'Sign out'),
  'deletion-consequences': (page) => openSettingsRow(page, 'Delete account'),
  'deletion-offline': async (page) => {
    await openSettingsRow(page, 'Delete account');
    await page.getByRole('button', { name: 'Delete my account' }).click();
    await setDeviceState(page, { isOnline: false });
    await page.getByRole('button', { name: 'Delete permanently' }).click();
  },
});
