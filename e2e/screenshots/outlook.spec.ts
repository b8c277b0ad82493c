import type { Page } from '@playwright/test';

import { createUser, launchAs } from '../support/accounts';
import { checkPosition, openMap, POSITIONS, selectTakeOffHour } from '../support/map';
import { captureScreens } from './captureScreens';

async function openRules(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Rules/ }).click();
}

captureScreens({
  'check-alternative-height': async (page) => {
    await openMap(page);
    await checkPosition(page, POSITIONS.heliportOuterRing);
  },
  'check-alternative-start': async (page) => {
    await openMap(page);
    await checkPosition(page, POSITIONS.microlightField);
    await selectTakeOffHour(page, 12);
  },
  'rules-guest': async (page) => {
    await openMap(page);
    await openRules(page);
  },
  'rules-drone': async (page) => {
    await launchAs(page, await createUser(page.request, 'operator'));
    await openRules(page);
  },
});
