import { expect, type Page, test } from '@playwright/test';

import type { Plan, PlanTab } from '../src/types/api';
import { readSignInCode, sendRequestAs, type TestUser } from './support/accounts';
import { launchApp, setDeviceState } from './support/device';
import { POSITIONS } from './support/map';
import { fillPurpose, launchPlanForm, openPlanForm, submitPlanForm } from './support/planForm';
import { reserveOpenPosition } from './support/plans';
import { fillField, openTab, pressButton } from './support/signIn';

async function listPlans(page: Page, user: TestUser, tab: PlanTab): Promise<Plan[]> {
  const path = `/plans?tab=${tab}`;
  return (await sendRequestAs<{ items: Plan[] }>(page.request, user, 'GET', path)).items;
}

test('a quick check becomes an approved plan with only the purpose typed', async ({ page }) => {
  const user = await launchPlanForm(page, 'operator');

  await submitPlanForm(page, 'Roof inspection');

  await expect(page.getByRole('heading', { name: 'Roof inspection' })).toBeVisible();
  expect(await listPlans(page, user, 'upcoming')).toMatchObject([{ verdict: 'allowed' }]);
});

test('a flight that needs approval is submitted with only the purpose typed', async ({ page }) => {
  const user = await launchPlanForm(page, 'operator', POSITIONS.heliportOuterRing);
  await expect(page.getByText('Moved to the earliest start')).toBeVisible();

  await submitPlanForm(page, 'Facade survey');

  await expect(page.getByRole('heading', { name: 'Facade survey' })).toBeVisible();
  expect(await listPlans(page, user, 'pending')).toMatchObject([{ status: 'submitted' }]);
});

test('Retry after a lost response creates no second plan', async ({ page }) => {
  const user = await launchPlanForm(page, 'operator');
  await page.route(
    '**/plans/*/submit',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await submitPlanForm(page, 'Roof inspection');

  await pressButton(page, 'Retry');

  await expect(page.getByRole('heading', { name: 'Roof inspection' })).toBeVisible();
  expect(await listPlans(page, user, 'upcoming')).toHaveLength(1);
});

test('an offline draft survives a restart and arrives once', async ({ page }) => {
  const user = await launchPlanForm(page, 'operator');
  const banner = page.getByText('1 draft saved on this phone');
  await fillPurpose(page, 'Quarry mapping');
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'Save draft');
  await expect(page.getByText('Draft saved', { exact: true })).toBeVisible();
  await page.reload();
  await openTab(page, 'Plans');
  await expect(banner).toBeVisible();

  await setDeviceState(page, { isOnline: true });

  await expect(banner).toBeHidden();
  expect(await listPlans(page, user, 'pending')).toMatchObject([
    { purpose: 'Quarry mapping', status: 'draft' },
  ]);
});

test('the plan of a guest survives sign-in and registration', async ({ page, request }) => {
  const email = `pilot-${crypto.randomUUID().slice(0, 8)}@example.org`;
  await launchApp(page);
  await openPlanForm(page, await reserveOpenPosition());
  await fillField(page, 'Purpose', 'First flight');

  await pressButton(page, /Sign in to start/);
  await fillField(page, 'Email address', email);
  await pressButton(page, 'Send code');
  await fillField(page, 'Six-digit code', await readSignInCode(request, email));
  await pressButton(page, /Register now/);
  await fillField(page, 'Legal name', 'Sample Newcomer');
  await fillField(page, 'Operator number', 'FIN87astrdge12k8-xyz');
  await pressButton(page, 'Save and continue');

  await expect(page.getByText('See the remaining steps')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Purpose' })).toHaveValue('First flight');
});
