import type { Page } from '@playwright/test';
import { addDays, startOfHour } from 'date-fns';

import type { Plan } from '../../src/types/api';
import { createUser, launchAs, sendRequestAs, type TestUser } from '../support/accounts';
import { setDeviceState } from '../support/device';
import { POSITIONS } from '../support/map';
import { createPlan } from '../support/plans';
import { openTab, pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

interface SubmittedPlan {
  owner: TestUser;
  plan: Plan;
}

/** Returns a submitted plan that another one overlaps. */
async function openQueue(page: Page): Promise<SubmittedPlan> {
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
  await openTab(page, 'Queue');
  return { owner, plan };
}

async function openReview(page: Page): Promise<SubmittedPlan> {
  const { owner, plan } = await openQueue(page);
  await pressButton(page, 'Search the queue');
  await page.getByRole('searchbox').fill(plan.reference);
  await pressButton(page, 'Plans 1');
  await page.getByText(plan.purpose, { exact: true }).click();
  await page.getByText(plan.reference).waitFor();
  return { owner, plan };
}

captureScreens({
  'queue-plans': async (page) => {
    await openQueue(page);
  },
  'queue-filters': async (page) => {
    await openQueue(page);
    await pressButton(page, 'Filter plans');
    await page.getByRole('radio', { name: 'Specific' }).click();
  },
  'plan-review': async (page) => {
    await openReview(page);
  },
  'plan-review-reply': async (page) => {
    const { owner, plan } = await openReview(page);
    await sendRequestAs(page.request, owner, 'POST', `/plans/${plan.id}/messages`, {
      data: { id: crypto.randomUUID(), body: 'We take off from the car park.' },
    });
    await page.getByText('1 new').last().waitFor();
  },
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
    await pressButton(page, 'Approve');
    await pressButton(page, 'Helicopters');
  },
  'plan-review-reject': async (page) => {
    await openReview(page);
    await pressButton(page, 'Reject');
    await pressButton(page, 'Reject plan');
  },
  'plan-review-conflict': async (page) => {
    await page.route('**/approve', (route) =>
      route.fulfill({
        status: 409,
        json: { code: 'versionConflict', detail: 'version=3, expected 2' },
      }),
    );
    await openReview(page);
    await pressButton(page, 'Approve');
    await pressButton(page, 'Approve plan');
  },
});
