import { expect, type Page } from '@playwright/test';

import { createUser, launchAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { captureScreens } from './captureScreens';

async function launchWithMalformedAccount(page: Page): Promise<void> {
  await launchAs(page, await createUser(page.request, 'orgAdmin'));
  await page.route('**/account', (route) => route.fulfill({ json: {} }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Restart Clearway' })).toBeVisible();
  // The unmounted stack navigator leaves the page's height fixed, so that it ignores a resize.
  await page.evaluate(() => document.documentElement.style.setProperty('--vh', '1vh'));
}

captureScreens({
  crash: launchWithMalformedAccount,
  'crash-offline': async (page) => {
    await launchWithMalformedAccount(page);
    await setDeviceState(page, { isOnline: false });
  },
});
