import type { Page } from '@playwright/test';

import { createUser, launchAs, sendRequestAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { POSITIONS } from '../support/map';
import { pressButton } from '../support/signIn';
import { fillNewSite, openSavedSites } from '../support/sites';
import { captureScreens } from './captureScreens';

const CENTERS_BY_NAME = {
  'Training field': POSITIONS.endedCyclingRace,
  'Office roof and the northern facade on the ring road': POSITIONS.heliportOuterRing,
  Orchard: POSITIONS.prison,
};

async function launchSites(page: Page, sites = Object.entries(CENTERS_BY_NAME)): Promise<void> {
  const user = await createUser(page.request, 'operator');
  for (const [name, center] of sites) {
    const data = { name, area: { type: 'Circle', center, radiusM: 100 }, maxHeightM: 120 };
    await sendRequestAs(page.request, user, 'PUT', `/sites/${crypto.randomUUID()}`, { data });
  }
  await launchAs(page, user);
  await openSavedSites(page);
}

captureScreens({
  'site-save': async (page) => {
    await launchAs(page, await createUser(page.request, 'operator'));
    await fillNewSite(page, POSITIONS.endedCyclingRace, 'Training field');
  },
  'site-saved': async (page) => {
    await launchAs(page, await createUser(page.request, 'operator'));
    await fillNewSite(page, POSITIONS.endedCyclingRace, 'Training field');
    await pressButton(page, 'Save');
    await page.getByText('Site saved').waitFor();
  },
  'site-list': launchSites,
  'site-list-empty': (page) => launchSites(page, []),
  'site-list-loading': async (page) => {
    await page.route('**/sites', () => {});
    await launchSites(page, []);
  },
  'site-list-error': async (page) => {
    await page.route('**/sites', (route) => route.abort());
    await launchSites(page, []);
  },
  'site-list-offline': async (page) => {
    await launchSites(page);
    await page.getByText('Prohibited', { exact: true }).waitFor();
    await setDeviceState(page, { isOnline: false });
  },
  'site-rename-error': async (page) => {
    await launchSites(page);
    await page.route('**/sites/*', (route) => route.abort());
    await pressButton(page, 'Rename Training field');
    await pressButton(page, 'Save');
  },
  'site-delete': async (page) => {
    await launchSites(page);
    await pressButton(page, 'Delete Training field');
  },
});
