import { expect, test } from '@playwright/test';

import { createUser, launchAs, sendRequestAs } from './support/accounts';
import { setDeviceState } from './support/device';
import { fillNewLog, listFlightLogs, LOG_URL, openLogbook } from './support/flightLog';
import { openMap, POSITIONS } from './support/map';
import { openTab, pressButton } from './support/signIn';
import { truncateStoredFiles } from './support/storedFiles';

test('a log is stored once when the app is killed before the response', async ({
  page,
  request,
}) => {
  const user = await createUser(request, 'operator');
  await openLogbook(page, user);
  await fillNewLog(page);
  // The server commits the first request, whose response never reaches the app.
  await page.route(LOG_URL, (route) => route.fetch());
  await pressButton(page, 'Save flight');
  await expect.poll(() => listFlightLogs(request, user)).toHaveLength(1);
  await page.goto('about:blank');
  await page.unroute(LOG_URL);
  const retryResponse = page.waitForResponse(LOG_URL);

  await page.goto('/');

  expect((await retryResponse).ok()).toBe(true);
  expect(await listFlightLogs(request, user)).toMatchObject([{ correctedAt: null }]);
});

test('a truncated zone cache gives no verdict until it is downloaded again', async ({ page }) => {
  await openMap(page, { position: POSITIONS.prison });
  await setDeviceState(page, { isOnline: false });
  await expect.poll(() => truncateStoredFiles(page, 'airspace-snapshot')).toBeGreaterThan(0);
  await page.reload();
  await expect(page.getByText('You’re offline')).toBeVisible();
  await expect(page.getByText(/Allowed|Prohibited here/)).toBeHidden();

  await setDeviceState(page, { isOnline: true });

  await expect(page.getByText('Prohibited here')).toBeVisible();
});

test('an offline sign-out ends the session once the connection returns', async ({
  page,
  request,
}) => {
  const user = await createUser(request, 'new');
  await launchAs(page, user);
  await openTab(page, 'Profile');
  await pressButton(page, 'Settings');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out of this phone');
  await expect(page.getByText('You’re a guest')).toBeVisible();
  const signOutResponse = page.waitForResponse(/\/auth\/session$/);

  await setDeviceState(page, { isOnline: true });

  await signOutResponse;
  await expect(sendRequestAs(request, user, 'GET', '/account')).rejects.toThrow('401');
});
