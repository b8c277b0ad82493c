import { expect, test } from '@playwright/test';

import { E2E_API_URL } from '../dev/scripts/e2eEnvironment';
import { createUser, launchAs } from './support/accounts';
import { openMap, typeSearchQuery } from './support/map';
import { openTab, pressButton } from './support/signIn';

test('a NOTAM shows its title, limits, schedule and original text', async ({ page }) => {
  await openMap(page);

  await typeSearchQuery(page, 'A0107');
  await pressButton(page, /^Parachut/);

  await expect(page.getByRole('heading', { name: /^Parachut/ })).toBeVisible();
  await expect(page.getByText('FL 95 (2,896 m)')).toBeVisible();
  await expect(page.getByText('SAT SUN SR-SS', { exact: true })).toBeVisible();
  await expect(page.getByText('F) GND G) FL095')).toBeVisible();
});

test('a held zone stays in the search until an approver confirms its removal', async ({ page }) => {
  const response = await page.request.post(`${E2E_API_URL}/dev/feed-faults`, {
    failOnStatusCode: true,
  });
  const [sourceId] = (await response.json()).heldSourceIds;
  const searchResult = page.getByRole('button', { name: /^Nesting site/ });
  await launchAs(page, await createUser(page.request, 'approver'));
  await typeSearchQuery(page, sourceId);
  await expect(searchResult).toBeVisible();
  await pressButton(page, 'Back');

  await openTab(page, 'Queue');
  await pressButton(page, /zone removals to confirm/);
  await pressButton(page, /^Remove \d+ zones$/);
  await pressButton(page, 'Remove from the map');
  await expect(page.getByText(/^\d+ zones removed$/)).toBeVisible();

  await pressButton(page, 'Back');
  await openTab(page, 'Map');
  await typeSearchQuery(page, sourceId);
  await expect(page.getByText('Search finds zones, not addresses')).toBeVisible();
  await expect(searchResult).toBeHidden();
});
