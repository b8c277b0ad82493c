import { expect, type Locator, type Page, test } from '@playwright/test';

import { createUser, launchAs, sendRequestAs } from './support/accounts';
import { createActiveFlight } from './support/clearance';
import { setDeviceState } from './support/device';
import { getRect, getVerticalGapPx, SMALL_VIEWPORT } from './support/layout';
import { drawPolygon, openMap, POSITIONS, showBounds, tapMap } from './support/map';
import { openOperatorReview } from './support/operatorReview';
import { openTab, pressButton } from './support/signIn';
import { openSavedSites } from './support/sites';

/** From the top edge of a sheet's footer to its button. */
const FOOTER_PADDING_PX = 13;

test.use({ viewport: SMALL_VIEWPORT });

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

async function openApproverTab(page: Page, name: string): Promise<void> {
  await launchAs(page, await createUser(page.request, 'approver'));
  await openTab(page, name);
}

test('a tap 43 px below the top of a sheet collapses it', async ({ page }) => {
  await openMap(page);
  await pressButton(page, 'Quick check');
  await expect(getButton(page, 'Plan this flight')).toBeInViewport({ ratio: 1 });

  await getButton(page, 'Show more map').click({ position: { x: 22, y: 43 } });

  await expect(getButton(page, 'Show the details')).toBeVisible();
});

test('a checked area stays below the controls when the window shrinks', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openMap(page);
  await pressButton(page, 'Quick check');
  await expect(getButton(page, 'Plan this flight')).toBeInViewport({ ratio: 1 });

  await page.setViewportSize(SMALL_VIEWPORT);

  const centerHandle = page.getByLabel('Centre of the circle');
  await expect
    .poll(() => getVerticalGapPx(page.getByText('Circle', { exact: true }), centerHandle))
    .toBeGreaterThan(0);
});

test('the footer of a collapsed polygon check covers the corner count', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openMap(page);

  await drawPolygon(page, []);

  const button = getButton(page, 'Plan this flight');
  await expect(button).toBeInViewport({ ratio: 1 });
  const footerTopPx = (await getRect(button)).top - FOOTER_PADDING_PX;
  const labelRect = await getRect(page.getByText('Corners', { exact: true }));
  expect(labelRect.top).toBeGreaterThanOrEqual(footerTopPx);
});

test('the list of overlapping zones ends just above its button', async ({ page }) => {
  await openMap(page);
  await showBounds(page, [6.08, 49.615, 6.1, 49.625]);

  await tapMap(page, POSITIONS.craneInHeliport);

  await expect
    .poll(() => getVerticalGapPx(getButton(page, /^Crane/), getButton(page, 'Check a flight here')))
    .toBeCloseTo(2 * FOOTER_PADDING_PX, -1);
});

test('the layers panel stays below the stale-data banner', async ({ page }) => {
  await launchAs(page, await createUser(page.request, 'operator'));
  await page.getByText(/^As of/).waitFor();
  await setDeviceState(page, { isOnline: false, clockOffsetMs: 7 * 3_600_000 });
  await page.getByText(/hours old/).waitFor();

  await pressButton(page, 'Layers');

  const heading = page.getByRole('heading', { name: 'Layers' });
  expect(await getVerticalGapPx(page.getByRole('alert'), heading)).toBeGreaterThan(20);
});

test('a long site name takes two lines', async ({ page }) => {
  const user = await createUser(page.request, 'operator');
  const name = 'Office roof and the northern facade on the ring road';
  const area = { type: 'Circle', center: POSITIONS.prison, radiusM: 100 };
  const data = { name, area, maxHeightM: 120 };
  await sendRequestAs(page.request, user, 'PUT', `/sites/${crypto.randomUUID()}`, { data });
  await launchAs(page, user);

  await openSavedSites(page);

  const lineCount = await page
    .getByRole('heading', { name })
    .evaluate((element) => element.clientHeight / parseFloat(getComputedStyle(element).lineHeight));
  expect(lineCount).toBe(2);
});

test('the last button of a long dialog keeps the screen margin', async ({ page }) => {
  const owner = await createUser(page.request, 'operator');
  await launchAs(page, await createUser(page.request, 'approver'));
  await openOperatorReview(page, owner.email);

  await pressButton(page, 'Suspend');

  expect((await getRect(getButton(page, 'Cancel'))).bottom).toBe(SMALL_VIEWPORT.height - 20);
});

test("the queue's skeleton has a margin below the chips", async ({ page }) => {
  await page.route('**/queue/*', () => undefined);

  await openApproverTab(page, 'Queue');

  expect(await getVerticalGapPx(getButton(page, 'All'), page.getByRole('progressbar'))).toBe(8);
});

test("the live view's offline banner has a margin below the chips", async ({ page }) => {
  await createActiveFlight(page.request, await createUser(page.request, 'operator'));
  await openApproverTab(page, 'Live');
  const chip = getButton(page, /^All \d/);
  await chip.waitFor();

  await setDeviceState(page, { isOnline: false });

  const bannerText = page.getByRole('alert').filter({ hasText: 'Changes need a connection' });
  expect(await getVerticalGapPx(chip, bannerText)).toBeGreaterThan(12);
});
