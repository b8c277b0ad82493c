import { createReadStream } from 'node:fs';

import { type APIRequestContext, expect, type Locator, type Page, test } from '@playwright/test';
import { formatISO, parseISO, subDays } from 'date-fns';

import type { DocumentPage, Plan } from '../src/types/api';
import { createUser, launchAs, sendRequestAs, type TestUser } from './support/accounts';
import { openNotifications } from './support/notifications';
import { launchPlanForm, openPlanForm, submitPlanForm } from './support/planForm';
import { createPlan, publishZone, reserveOpenPosition } from './support/plans';
import { openTab, pressButton } from './support/signIn';

const NOTIFICATION_TIMEOUT_MS = 10_000;

/** Resolves once the server has authenticated the app's WebSocket. */
async function launchConnected(page: Page, user: TestUser): Promise<void> {
  const readyEvent = page
    .waitForEvent('websocket', (socket) => socket.url().endsWith('/events'))
    .then((socket) => socket.waitForEvent('framereceived'));
  await Promise.all([readyEvent, launchAs(page, user)]);
}

async function openPlanReview(page: Page, plan: Plan): Promise<void> {
  const planRow = page.getByRole('button', { name: plan.purpose });
  await launchAs(page, await createUser(page.request, 'approver'));
  await openTab(page, 'Queue');
  await pressButton(page, 'Search the queue');
  await page.getByRole('searchbox').fill(plan.reference);
  await expect(page.getByRole('button', { name: 'All 1', exact: true })).toBeVisible();
  // The toast of another test's submission can name the same purpose, but names no operator.
  await planRow.filter({ hasText: plan.operatorName }).click();
}

function getTimeline(page: Page): Locator {
  return page.getByRole('list', { name: 'Timeline' });
}

/** Sets the expiry to the day before the server's current date. */
async function expireInsurance(request: APIRequestContext, user: TestUser): Promise<void> {
  const { items } = await sendRequestAs<DocumentPage>(request, user, 'GET', '/documents');
  const { id, expiresAt, daysUntilExpiry } = items.find(({ type }) => type === 'insurance')!;
  const yesterday = subDays(parseISO(expiresAt!), daysUntilExpiry! + 1);
  await sendRequestAs(request, user, 'PUT', `/documents/${id}`, {
    multipart: {
      type: 'insurance',
      expiresAt: formatISO(yesterday, { representation: 'date' }),
      file: createReadStream('assets/icon.png'),
    },
  });
}

test('4. a user without an operator cannot submit', { tag: '@acceptance' }, async ({ page }) => {
  await launchPlanForm(page, 'new');

  await pressButton(page, 'Submit');

  await expect(page.getByRole('dialog')).toContainText('Complete your operator registration');
});

test(
  '5. a plan in an allowed area is approved at once',
  { tag: '@acceptance' },
  async ({ page }) => {
    await launchPlanForm(page, 'operator');

    await submitPlanForm(page, 'Roof inspection');

    await expect(getTimeline(page)).toContainText('Approved automatically');
  },
);

test(
  '6. an approval reaches the owner within 10 s with its conditions',
  { tag: '@acceptance' },
  async ({ browser, page, request }) => {
    const conditions = 'Keep 100 m from the helipad.';
    const owner = await createUser(request, 'operator');
    const plan = await createPlan(request, owner, { site: 'heliport', status: 'submitted' });
    const notification = page.getByRole('button', { name: 'Plan approved with conditions' });
    await launchConnected(page, owner);
    const approverPage = await browser.newPage();
    await openPlanReview(approverPage, plan);
    await pressButton(approverPage, 'Approve');
    await approverPage.getByRole('textbox', { name: 'Conditions' }).fill(conditions);

    await pressButton(approverPage, 'Approve plan');

    await expect(notification).toBeVisible({ timeout: NOTIFICATION_TIMEOUT_MS });
    await approverPage.close();
    await openTab(page, 'Plans');
    await pressButton(page, /Next flight/);
    await expect(getTimeline(page)).toContainText('Approved with conditions');
    await expect(page.getByText(conditions, { exact: true })).toBeVisible();
  },
);

test(
  '7. a rejection without a reason is blocked',
  { tag: '@acceptance' },
  async ({ page, request }) => {
    const owner = await createUser(request, 'operator');
    const plan = await createPlan(request, owner, { site: 'heliport', status: 'submitted' });
    await openPlanReview(page, plan);
    await pressButton(page, 'Reject');

    await pressButton(page, 'Reject plan');

    await expect(page.getByRole('dialog')).toContainText('This is required.');
    expect(await sendRequestAs(request, owner, 'GET', `/plans/${plan.id}`)).toMatchObject({
      status: 'submitted',
    });
  },
);

test(
  '9. a new prohibited zone rejects an approved plan and notifies its owner',
  { tag: '@acceptance' },
  async ({ page, request }) => {
    const owner = await createUser(request, 'operator');
    const center = await reserveOpenPosition();
    await createPlan(request, owner, {
      site: 'open',
      status: 'approved',
      area: { type: 'Circle', center, radiusM: 200 },
    });
    await launchAs(page, owner);
    await openTab(page, 'Plans');
    await pressButton(page, /Next flight/);
    await expect(getTimeline(page)).toContainText('Approved automatically');

    await publishZone(request, {
      name: 'Rescue operation',
      center,
      radiusM: 400,
      restriction: 'prohibited',
    });

    await expect(getTimeline(page)).toContainText('Rejected automatically');
    await pressButton(page, 'Back');
    await openNotifications(page);
    // The notification's toast can still be on screen, and follows the list in the document.
    const notification = page.getByRole('button', { name: 'Plan rejected: airspace closed' });
    await expect(notification.first()).toBeVisible();
  },
);

test(
  '11. insurance that expired yesterday blocks a submission',
  { tag: '@acceptance' },
  async ({ page, request }) => {
    const owner = await createUser(request, 'operator');
    await expireInsurance(request, owner);
    await launchAs(page, owner);
    await openPlanForm(page, await reserveOpenPosition());

    await submitPlanForm(page, 'Roof inspection');

    await expect(page.getByRole('dialog')).toContainText('Your insurance has expired');
    expect(await sendRequestAs(request, owner, 'GET', '/plans?tab=upcoming')).toMatchObject({
      items: [],
      pendingCount: 0,
    });
    await page.reload();
    await openTab(page, 'Profile');
    const insuranceRow = page.getByRole('button', { name: /^Insurance/ });
    await expect(insuranceRow.getByText('Expired', { exact: true })).toBeVisible();
  },
);
