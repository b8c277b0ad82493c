import type { Page } from '@playwright/test';
import { addDays, startOfHour } from 'date-fns';

import type { Plan } from '../../src/types/api';
import { createUser, launchAs } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { POSITIONS } from '../support/map';
import { createPlan } from '../support/plans';
import { captureScreens } from './captureScreens';

async function clickButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

/** Returns a submitted plan that another one overlaps. */
async function openQueue(page: Page): Promise<Plan> {
  const owner = await createUser(page.request, 'operator');
  const start = addDays(startOfHour(new Date()), 2).toISOString();
  const options = { site: 'heliport', status: 'submitted', start } as const;
  const plan = await createPlan(page.request, owner, {
    ...options,
    notes: 'Take-off from the car park.',
  });
  await createPlan(page.request, owner, {
    ...options,
    purpose: 'Tram line mapping',
    category: 'specific',
    area: { type: 'Circle', center: POSITIONS.craneInHeliport, radiusM: 700 },
  });
  await launchAs(page, await createUser(page.request, 'approver'));
  await page.getByRole('tab', { name: 'Queue' }).click();
  return plan;
}

async function openReview(page: Page): Promise<void> {
  const plan = await openQueue(page);
  await clickButton(page, 'Search the queue');
  await page.getByRole('searchbox').fill(plan.reference);
  await clickButton(page, 'Plans 1');
  await page.getByText(plan.purpose, { exact: true }).click();
  await page.getByText(plan.reference).waitFor();
}

captureScreens({
  'queue-plans': async (page) => {
    await openQueue(page);
  },
  'queue-filters': async (page) => {
    await openQueue(page);
    await clickButton(page, 'Filter plans');
    await page.getByRole('radio', { name: 'Specific' }).click();
  },
  'plan-review': openReview,
  'plan-review-operator': async (page) => {
    await openReview(page);
    await page.getByRole('heading', { name: 'Pilot', exact: true }).scrollIntoViewIfNeeded();
  },
  'plan-review-offline': async (page) => {
    await openReview(page);
    await setDeviceState(page, { isOnline: false });
  },
  'plan-review-approve': async (page) => {
    await openReview(page);
    await clickButton(page, 'Approve');
    await clickButton(page, 'Helicopters');
  },
  'plan-review-reject': async (page) => {
    await openReview(page);
    await clickButton(page, 'Reject');
    await clickButton(page, 'Reject plan');
  },
  'plan-review-conflict': async (page) => {
    await page.route('**/approve', (route) =>
      route.fulfill({
        status: 409,
        json: { code: 'versionConflict', detail: 'version=3, expected 2' },
      }),
    );
    await openReview(page);
    await clickButton(page, 'Approve');
    await clickButton(page, 'Approve plan');
  },
});
