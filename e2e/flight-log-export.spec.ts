import { readFile } from 'node:fs/promises';

import { expect, type Page, test } from '@playwright/test';

import { createUser, launchAs } from './support/accounts';
import { setDeviceState } from './support/device';
import { createFormerOperator } from './support/formerOperators';
import { openTab, pressButton } from './support/signIn';

async function downloadExport(page: Page, period: string, format: 'CSV' | 'PDF') {
  await page.getByRole('radio', { name: period }).click();
  await page.getByRole('radio', { name: format }).click();
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, `Share ${format}`);
  const download = await downloadPromise;
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

test.describe('from the logbook', () => {
  test.beforeEach(async ({ page, request }) => {
    await launchAs(page, await createUser(request, 'orgAdmin', { withFlightLogs: true }));
    await openTab(page, 'Logbook');
    await pressButton(page, 'Export');
  });

  test('the CSV export keeps its byte order mark and accents', async ({ page }) => {
    const file = await downloadExport(page, 'All flights', 'CSV');

    expect(file.name).toBe('flight-log.csv');
    expect(file.text).toMatch(/^\uFEFF"Take-off","Landing"/);
    expect(file.text).toContain('Façade survey');
  });

  test('the report names the operator and the selected period', async ({ page }) => {
    const file = await downloadExport(page, 'Last year', 'PDF');

    expect(file.text).toContain('Sample Surveys');
    expect(file.text).toMatch(/(\d{4})-01-01 –\s+\1-12-31/);
  });

  test('the export is disabled while offline', async ({ page }) => {
    await setDeviceState(page, { isOnline: false });

    await expect(page.getByText('You’re offline. This needs a connection.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Share PDF' })).toBeDisabled();
  });

  test('a failed export can be repeated', async ({ page }) => {
    await page.route('**/flight-logs/export?*', (route) => route.abort(), { times: 1 });
    await pressButton(page, 'Share PDF');
    await expect(page.getByRole('dialog').getByRole('alert')).toBeVisible();

    const file = await downloadExport(page, 'All flights', 'PDF');

    expect(file.name).toBe('flight-log.html');
  });
});

test('a removed pilot exports only their own flights from Profile', async ({ page, request }) => {
  const user = await createUser(request, 'new');
  await createFormerOperator(request, user, 'pilotRemoved');
  await launchAs(page, user);
  await openTab(page, 'Profile');
  await pressButton(page, /^Sample Surveys/);

  const file = await downloadExport(page, 'All flights', 'CSV');

  expect(file.text.trim().split('\n').slice(1)).toEqual([expect.stringContaining('Mast survey')]);
});
