import { expect, test } from '@playwright/test';

import { E2E_API_URL } from '../dev/scripts/e2eEnvironment';
import { setDeviceState } from './support/device';
import {
  checkPosition,
  dragOnMap,
  drawPolygon,
  getMapShapes,
  longPressMap,
  openMap,
  POSITIONS,
  setMaxHeight,
  showBounds,
  tapMap,
  typeSearchQuery,
} from './support/map';
import { waitForStoredText } from './support/storedFiles';

const ACCEPTANCE = { tag: '@acceptance' };
const SEVEN_HOURS_MS = 7.1 * 3_600_000;

test.beforeEach(({ page }) => openMap(page));

test(
  '1. a check inside a prohibited zone is Prohibited and lists it',
  ACCEPTANCE,
  async ({ page }) => {
    await checkPosition(page, POSITIONS.prison);
    await setMaxHeight(page, 50);

    await expect(page.getByRole('slider', { name: 'Radius' })).toHaveAttribute(
      'aria-valuetext',
      '100 m',
    );
    await expect(page.getByRole('heading', { name: 'Prohibited' })).toBeVisible();
    await expect(
      page.getByRole('button', { name: /Schrassig prison.*ground, ceiling: 120 m/ }),
    ).toBeVisible();
  },
);

test('2. a flight at 100 m under a 150–300 m zone is Allowed', ACCEPTANCE, async ({ page }) => {
  await showBounds(page, [5.9, 49.91, 5.96, 49.95]);
  await tapMap(page, POSITIONS.helicopterRoute);
  await expect(page.getByText('150–300 m')).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await checkPosition(page, POSITIONS.helicopterRoute);
  await setMaxHeight(page, 100);

  await expect(page.getByRole('heading', { name: 'Allowed' })).toBeVisible();
});

test(
  '3. a temporary zone that ended yesterday is ignored',
  ACCEPTANCE,
  async ({ page, request }) => {
    const response = await request.get(`${E2E_API_URL}/zones`);
    expect(await response.text()).toContain('Mersch cycling race');

    await checkPosition(page, POSITIONS.endedCyclingRace);

    await expect(page.getByRole('heading', { name: 'Allowed' })).toBeVisible();
    await expect(page.getByText('Mersch cycling race')).toBeHidden();
  },
);

test(
  '10. offline, the cached zones show with their time and a warning',
  ACCEPTANCE,
  async ({ page }) => {
    await waitForStoredText(page, 'airspace-snapshot', '"zones"');
    await setDeviceState(page, { isOnline: false });
    await expect(page.getByRole('alert')).toContainText('Offline');

    await page.reload();

    await expect(getMapShapes(page).first()).toBeAttached();
    await expect(page.getByRole('alert')).toContainText(/Offline.*As of .*\d\d:\d\d/);
    await checkPosition(page, POSITIONS.prison);
    await expect(page.getByRole('heading', { name: 'Prohibited' })).toBeVisible();
    await expect(page.getByText('May be outdated')).toBeVisible();
  },
);

test('a cache older than six hours says its age', async ({ page }) => {
  await setDeviceState(page, { isOnline: false, clockOffsetMs: SEVEN_HOURS_MS });

  await expect(page.getByRole('alert')).toContainText('Offline · data is 7 hours old');
});

test('a long press near a heliport asks for approval and ATS coordination', async ({ page }) => {
  await longPressMap(page, POSITIONS.heliportOuterRing);

  await expect(page.getByRole('heading', { name: 'Approval required' })).toBeVisible();
  await expect(page.getByText('ATS coordination required')).toBeVisible();
});

test('a tap on a zone shows the limits at that position', async ({ page }) => {
  await tapMap(page, POSITIONS.heliportOuterRing);

  await expect(page.getByRole('heading', { name: 'City hospital heliport' })).toBeVisible();
  await expect(page.getByText('50–120 m', { exact: true })).toBeVisible();
});

test('dragging a vertex into a zone changes the verdict until it is undone', async ({ page }) => {
  await drawPolygon(page, [
    [6.085, 49.65],
    [6.105, 49.65],
    [6.1, 49.638],
  ]);

  await dragOnMap(page, [6.1, 49.638], POSITIONS.heliportOuterRing);
  await expect(page.getByRole('heading', { name: 'Approval required' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(page.getByRole('heading', { name: 'Allowed' })).toBeVisible();
});

test('a search result opens its zone', async ({ page }) => {
  await typeSearchQuery(page, "CRANE d'arlon");

  await page.getByRole('button', { name: 'Crane, route d’Arlon' }).click();

  await expect(page.getByRole('heading', { name: 'Crane, route d’Arlon' })).toBeVisible();
});

test('small zones become clusters at country zoom', async ({ page }) => {
  await showBounds(page, [5.7, 49.4, 6.55, 50.2]);

  await expect(
    page.getByRole('button', { name: /\d+ zones, tap to zoom in/ }).first(),
  ).toBeVisible();
});
