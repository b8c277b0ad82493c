import type { Page } from '@playwright/test';

import { createUser, launchAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { openMap, POSITIONS } from '../support/map';
import { openSettings, selectGerman } from '../support/settings';
import { captureScreens } from './captureScreens';

async function openAdminSettings(page: Page): Promise<void> {
  await launchAs(page, await createUser(page.request, 'orgAdmin'));
  await openSettings(page);
}

async function openSettingsRow(page: Page, name: string): Promise<void> {
  await openAdminSettings(page);
  await page.getByRole('button', { name }).click();
}

async function openGermanMap(page: Page): Promise<void> {
  await openMap(page, { position: POSITIONS.craneInHeliport });
  await selectGerman(page);
  await page.getByRole('button', { name: 'Zurück' }).click();
  await page.getByRole('tab', { name: 'Karte' }).click();
}

captureScreens({
  'settings-signed-in': openAdminSettings,
  'settings-guest-denied-german': async (page) => {
    await openMap(page, { locationPermission: 'denied' });
    await selectGerman(page);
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
  'map-german': openGermanMap,
  'check-german': async (page) => {
    await openGermanMap(page);
    await page.getByRole('button', { name: 'Schnellcheck' }).click();
  },
  'zone-german': async (page) => {
    await openGermanMap(page);
    await page.getByRole('button', { name: 'Zone oder Koordinaten' }).click();
    await page.getByRole('searchbox').fill('city hospital');
    await page.getByRole('button', { name: 'City hospital' }).last().click();
  },
});
