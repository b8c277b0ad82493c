import { expect, type Page } from '@playwright/test';

import { createUser, launchAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { captureScreens } from './captureScreens';

async function launchWithMalformedAccount(page: Page): Promise<void> {
  await launchAs(page, await createUser(page.request, 'orgAdmin'));
  await page.route('**/account', (route) => route.fulfill({ json: {} }));
  await page.reload();
  await expect(page.getByRole('button', { name: 'Restart Clearway' })).toBeVisible();
}

captureScreens({
  crash: launchWithMalformedAccount,
  'crash-offline': async (page) => {
    await launchWithMalformedAccount(page);
    await setDeviceState(page, { isOnline: false });
  },
});
