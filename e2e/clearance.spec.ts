import { expect, type Locator, type Page, test } from '@playwright/test';

import { getDestination } from '../src/domain/geometry/distance';
import type { Plan } from '../src/types/api';
import { createUser, launchAs, sendRequestAs } from './support/accounts';
import {
  createActiveFlight,
  createClearancePlan,
  decideClearance,
  getPlanCenter,
  openClearance,
  shiftPlan,
} from './support/clearance';
import { setDeviceState } from './support/device';
import { listFlightLogs } from './support/flightLog';
import { getMapShapes } from './support/map';
import { openTab, pressButton } from './support/signIn';
import { fillTemporaryZoneForm } from './support/temporaryZones';

const AREA_RADIUS_M = 400;

function getHeading(page: Page, name: string | RegExp): Locator {
  return page.getByRole('heading', { name, exact: true });
}

test(
  '8. a request from 2 km outside the area is refused locally',
  { tag: '@acceptance' },
  async ({ page, request }) => {
    const pilot = await createUser(request, 'operator');
    const plan = await createClearancePlan(request, pilot, { startsInMinutes: 10 });
    const position = getDestination(getPlanCenter(plan), AREA_RADIUS_M + 2000, 270);
    const requestUrls: string[] = [];
    page.on('request', (sentRequest) => requestUrls.push(sentRequest.url()));
    await openClearance(page, pilot, { position });

    await pressButton(page, 'Request now');

    await expect(page.getByText('Request not sent')).toBeVisible();
    await expect(page.getByText('You are 2 km from the plan’s area')).toBeVisible();
    expect(requestUrls).toContainEqual(expect.stringContaining(`/plans/${plan.id}`));
    expect(requestUrls).not.toContainEqual(expect.stringContaining(`/plans/${plan.id}/clearance`));
  },
);

test('a granted flight is landed, logged and completed', async ({ browser, page, request }) => {
  const purpose = `Survey ${crypto.randomUUID().slice(0, 8)}`;
  const pilot = await createUser(request, 'operator');
  const plan = await createClearancePlan(request, pilot, { purpose, startsInMinutes: 10 });
  await openClearance(page, pilot, { position: getPlanCenter(plan) });
  await pressButton(page, 'Request now');
  await expect(getHeading(page, 'Request sent')).toBeVisible();

  const approverPage = await browser.newPage();
  await launchAs(approverPage, await createUser(request, 'approver'));
  await openTab(approverPage, 'Queue');
  await approverPage.getByRole('button', { name: purpose }).click();
  await pressButton(approverPage, 'Grant');
  await expect(getHeading(page, /^Wait until/)).toBeVisible();
  await approverPage.close();
  await shiftPlan(request, plan, -30 * 60);
  await expect(page.getByText('You may take off · valid')).toBeVisible();
  await pressButton(page, 'I have landed');
  await pressButton(page, 'Finish');
  await pressButton(page, 'Save flight');

  await expect.poll(() => listFlightLogs(request, pilot)).toMatchObject([{ planId: plan.id }]);
  const { status } = await sendRequestAs<Plan>(request, pilot, 'GET', `/plans/${plan.id}`);
  expect(status).toBe('completed');
});

test('an expired request can be repeated', async ({ page, request }) => {
  const pilot = await createUser(request, 'operator');
  const plan = await createClearancePlan(request, pilot);
  await openClearance(page, pilot, { position: getPlanCenter(plan) });
  await pressButton(page, 'Request now');
  await expect(getHeading(page, 'Request sent')).toBeVisible();
  await shiftPlan(request, plan, -11 * 60);
  await expect(getHeading(page, 'Request expired')).toBeVisible();
  await expect(page.getByRole('button', { name: /Call the authority \+\d/ })).toBeVisible();

  await pressButton(page, 'Request again');

  await expect(getHeading(page, 'Request sent')).toBeVisible();
  await decideClearance(request, plan, 'grant');
  await expect(getHeading(page, 'Granted')).toBeVisible();
});

test('the countdown ignores a device clock that is 2 h fast', async ({ page, request }) => {
  const pilot = await createUser(request, 'operator');
  await createActiveFlight(request, pilot, { startsInMinutes: -10 });

  await openClearance(page, pilot, { clockOffsetMs: 2 * 3_600_000 });

  await expect(page.getByRole('timer')).toHaveText(/^1:1\d:\d\d$/);
});

test('a temporary zone over an active flight orders a landing', async ({
  browser,
  page,
  request,
}) => {
  const pilot = await createUser(request, 'operator');
  const plan = await createClearancePlan(request, pilot, { site: 'open', startsInMinutes: -5 });
  await launchAs(page, pilot);
  const approverPage = await browser.newPage();
  const flightCard = approverPage.getByRole('group', { name: plan.reference });
  await launchAs(approverPage, await createUser(request, 'approver'));
  await expect(getMapShapes(approverPage).first()).toBeAttached();
  await fillTemporaryZoneForm(approverPage, getPlanCenter(plan), 'Rescue operation');
  await pressButton(approverPage, 'Review and publish');
  await expect(approverPage.getByText(/^[1-9]\d* active flight/)).toBeVisible();

  await pressButton(approverPage, 'Publish zone');

  await expect(page.getByRole('dialog')).toContainText(/Land now.*Rescue operation/);
  await expect(flightCard).toContainText('Not acknowledged');
  await page.reload();
  await pressButton(page, 'I am landing');
  await expect(getHeading(page, 'Land now')).toBeHidden();
  await expect(flightCard).toContainText('Acknowledged at');
  await approverPage.close();
});

test('a landing order covers an open dialog', async ({ page, request }) => {
  const pilot = await createUser(request, 'operator');
  const plan = await createActiveFlight(request, pilot);
  await openClearance(page, pilot, { position: getPlanCenter(plan) });
  await pressButton(page, 'I have landed');
  await expect(getHeading(page, 'Back on the ground')).toBeVisible();

  await decideClearance(request, plan, 'revoke');
  await pressButton(page, 'I am landing');

  await expect(getHeading(page, 'Land now')).toBeHidden();
});

test('an offline acknowledgement reaches the server on reconnection', async ({ page, request }) => {
  const pilot = await createUser(request, 'operator');
  await decideClearance(request, await createActiveFlight(request, pilot), 'revoke');
  await launchAs(page, pilot);
  await expect(getHeading(page, 'Land now')).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await pressButton(page, 'I am landing');
  await expect(getHeading(page, 'Land now')).toBeHidden();

  await setDeviceState(page, { isOnline: true });

  await expect
    .poll(() => sendRequestAs(request, pilot, 'GET', '/landing-orders'))
    .toMatchObject({ items: [] });
});
