import { type APIRequestContext, type Browser, expect, type Page, test } from '@playwright/test';

import { createUser, launchAs, readSignInCode } from './support/accounts';
import { openOperatorReview } from './support/operatorReview';
import { fillField, openTab, pressButton, requestSignInCode } from './support/signIn';

async function addDrone(page: Page) {
  await pressButton(page, /Add a drone/);
  await fillField(page, 'Name', 'Mini');
  await fillField(page, 'Manufacturer', 'DJI');
  await fillField(page, 'Model', 'Mini 4 Pro');
  await pressButton(page, /^Class mark/);
  await page.getByRole('radio', { name: 'C0' }).click();
  await fillField(page, 'Take-off mass', '249');
  await fillField(page, 'Serial number', 'SAMPLE0001');
  await pressButton(page, 'Save');
}

async function activateOperator(browser: Browser, request: APIRequestContext, ownerEmail: string) {
  const context = await browser.newContext();
  const page = await context.newPage();
  await launchAs(page, await createUser(request, 'approver'));
  await openOperatorReview(page, ownerEmail);
  await pressButton(page, 'Activate');
  await pressButton(page, 'Activate operator');
  await expect(page.getByText('Operator activated')).toBeVisible();
  await context.close();
}

async function openPilotPicker(page: Page) {
  await openTab(page, 'Plans');
  await pressButton(page, 'New flight plan');
  await pressButton(page, /^Pilot: /);
  await expect(page.getByRole('radio', { name: 'Sample Pilot' })).toBeVisible();
}

test('a new email address becomes an active operator with a drone', async ({
  browser,
  page,
  request,
}) => {
  const email = await requestSignInCode(page);
  await fillField(page, 'Six-digit code', await readSignInCode(request, email));
  await fillField(page, 'Legal name', 'Sample Newcomer');
  await fillField(page, 'Operator number', 'FIN87astrdge12k8-xyz');
  await pressButton(page, 'Save and continue');
  await addDrone(page);
  await pressButton(page, /Submit for review/);
  await pressButton(page, 'Submit registration');
  await expect(page.getByText('The authority is reviewing it')).toBeVisible();

  await activateOperator(browser, request, email);
  await page.reload();
  await openTab(page, 'Profile');

  await expect(page.getByText('Active', { exact: true })).toBeVisible();
  await expect(page.getByText('FIN87astrdge12k8', { exact: true })).toBeVisible();
  await pressButton(page, 'Drones');
  await expect(page.getByText('Mini 4 Pro')).toBeVisible();
});

test('a wrong code returns 401 and stays in the form', async ({ page, request }) => {
  const code = await readSignInCode(request, await requestSignInCode(page));
  const wrongCode = String((Number(code) + 1) % 1_000_000).padStart(6, '0');
  const response = page.waitForResponse('**/auth/verify');

  await page.keyboard.type(wrongCode);

  expect((await response).status()).toBe(401);
  await expect(page.getByText('That code is wrong or has expired.')).toBeVisible();
  await expect(page.getByLabel('Six-digit code')).toHaveValue(wrongCode);
});

test(
  '12. an invited pilot is removed, also from the plan form',
  { tag: '@acceptance' },
  async ({ page, request }) => {
    const inviteEmail = `invitee-${crypto.randomUUID()}@example.org`;
    const pilotCard = page.getByRole('button', { name: inviteEmail });
    const pilotOption = page.getByRole('radio', { name: inviteEmail });
    await launchAs(page, await createUser(request, 'orgAdmin'));
    await openTab(page, 'Profile');
    await pressButton(page, /^Pilots/);

    await pressButton(page, 'Invite a pilot');
    await fillField(page, 'Email address', inviteEmail);
    await pressButton(page, 'Send invitation');
    await expect(pilotCard).toContainText('Invited');
    await pressButton(page, 'Back');
    await openPilotPicker(page);
    await expect(pilotOption).toBeDisabled();
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await pressButton(page, 'Close');

    await openTab(page, 'Profile');
    await pressButton(page, /^Pilots/);
    await pilotCard.click();
    await pressButton(page, 'Remove pilot');
    await pressButton(page, 'Remove');
    await pressButton(page, 'Back');
    await expect(pilotCard).toContainText('Removed');
    await pressButton(page, 'Back');
    await openPilotPicker(page);
    await expect(pilotOption).toBeHidden();
  },
);
