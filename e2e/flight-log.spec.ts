import { expect, type Page, test } from '@playwright/test';

import { createUser, type TestUser } from './support/accounts';
import { setDeviceState } from './support/device';
import {
  createFlightLog,
  fillHeight,
  fillNewLog,
  listFlightLogs,
  LOG_URL,
  openLogbook,
} from './support/flightLog';
import { openTab, pressButton } from './support/signIn';

const UNSENT_TITLE = '1 flight saved on this phone';

async function restartApp(page: Page): Promise<void> {
  await page.reload();
  await openTab(page, 'Logbook');
}

async function saveLogOffline(page: Page): Promise<TestUser> {
  const user = await createUser(page.request, 'operator');
  await openLogbook(page, user);
  await fillNewLog(page);
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Save flight');
  await expect(page.getByText(UNSENT_TITLE)).toBeVisible();
  return user;
}

test('a log written offline survives a restart and reaches the server once', async ({ page }) => {
  const user = await saveLogOffline(page);
  await restartApp(page);
  await expect(page.getByText(UNSENT_TITLE)).toBeVisible();

  await setDeviceState(page, { isOnline: true });

  await expect(page.getByText(UNSENT_TITLE)).toBeHidden();
  await expect(page.getByText('0:20 · 1 flight')).toBeVisible();
  expect(await listFlightLogs(page.request, user)).toMatchObject([
    { purpose: 'Training', maxHeightM: 85 },
  ]);
});

test('a log whose first response is lost is stored once', async ({ page }) => {
  const user = await saveLogOffline(page);
  await page.route(LOG_URL, async (route) => {
    await route.fetch();
    await route.abort();
  });
  const failedRequest = page.waitForEvent('requestfailed', (request) =>
    LOG_URL.test(request.url()),
  );
  await setDeviceState(page, { isOnline: true });
  await failedRequest;
  expect(await listFlightLogs(page.request, user)).toHaveLength(1);
  await page.unroute(LOG_URL);
  const retryResponse = page.waitForResponse(LOG_URL);

  await restartApp(page);

  await retryResponse;
  await expect(page.getByText(UNSENT_TITLE)).toBeHidden();
  expect(await listFlightLogs(page.request, user)).toMatchObject([{ correctedAt: null }]);
});

test('a correction changes the log and marks its deviation', async ({ page, request }) => {
  const user = await createUser(request, 'orgPilot');
  const { id } = await createFlightLog(request, user);
  await openLogbook(page, user);
  await pressButton(page, /Facade survey/);
  await pressButton(page, 'Correct this flight');
  await fillHeight(page, '130,5');

  await pressButton(page, 'Save flight');

  await expect(page.getByText('Flew above the legal limit of 120 m')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(page.getByText('Mini · 131 m')).toBeVisible();
  expect(await listFlightLogs(request, user)).toMatchObject([{ id, maxHeightM: 131 }]);
});
