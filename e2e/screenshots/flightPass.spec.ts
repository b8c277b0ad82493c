import { expect, type Page, test } from '@playwright/test';

import { createUser, launchAs, sendRequestAs } from '../support/accounts';
import {
  createActiveFlight,
  createClearancePlan,
  decideClearance,
  shiftPlan,
} from '../support/clearance';
import { setDeviceState } from '../support/device';
import { downloadPassHtml, openFlightPass } from '../support/flightPass';
import { launchConflictingCopy } from '../support/planCopy';
import { pressButton } from '../support/signIn';
import { captureScreens, saveScreenshot } from './captureScreens';

const CONDITIONS = 'Stay west of the hospital. Give way to every helicopter.';
const A4_LANDSCAPE_CONTENT_SIZE_PX = { width: 1027, height: 698 };
const POLL_TIMEOUT_MS = 15_000;

async function launchPass(
  page: Page,
  createFlight: typeof createClearancePlan,
  site: 'open' | 'heliport' = 'heliport',
) {
  const user = await createUser(page.request, 'operator');
  const plan = await createFlight(page.request, user, { site, conditions: CONDITIONS });
  await launchAs(page, user);
  await openFlightPass(page);
  return { user, plan };
}

async function waitForStatus(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible({
    timeout: POLL_TIMEOUT_MS,
  });
}

captureScreens({
  'plan-copy-warnings': async (page) => {
    await launchConflictingCopy(page);
    await expect(page.getByText('Good to know')).toBeVisible();
  },
  'flight-pass-valid': async (page) => {
    await launchPass(page, createActiveFlight);
  },
  'flight-pass-details': async (page) => {
    await launchPass(page, createActiveFlight);
    await page.getByText(/^Up to .* above ground$/).scrollIntoViewIfNeeded();
  },
  'flight-pass-offline': async (page) => {
    await launchPass(page, createClearancePlan, 'open');
    await setDeviceState(page, { isOnline: false });
  },
  'flight-pass-no-clearance': async (page) => {
    await launchPass(page, createClearancePlan);
  },
  'flight-pass-cancelled': async (page) => {
    const { user, plan } = await launchPass(page, createClearancePlan);
    await sendRequestAs(page.request, user, 'POST', `/plans/${plan.id}/cancel`);
    await waitForStatus(page, 'Not valid');
  },
  'flight-pass-ended': async (page) => {
    const { plan } = await launchPass(page, createActiveFlight);
    await shiftPlan(page.request, plan, -7200);
    await waitForStatus(page, 'No longer valid');
  },
  'flight-pass-landing-ordered': async (page) => {
    const { plan } = await launchPass(page, createActiveFlight);
    await decideClearance(page.request, plan, 'revoke');
    await pressButton(page, 'I am landing');
    await waitForStatus(page, 'Landing ordered');
  },
});

test('flight-pass-printed', async ({ page }) => {
  await launchPass(page, createActiveFlight);
  const html = await downloadPassHtml(page);
  await page.goto('about:blank');
  await page.setViewportSize(A4_LANDSCAPE_CONTENT_SIZE_PX);
  await page.setContent(html);
  await saveScreenshot(page, 'print', 'flight-pass');
});
