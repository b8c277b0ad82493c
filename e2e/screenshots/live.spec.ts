import type { Page } from '@playwright/test';

import type { Plan } from '../../src/types/api';
import { createUser, launchAs, sendRequestAs, type TestUser } from '../support/accounts';
import {
  createActiveFlight,
  createClearancePlan,
  decideClearance,
  getPlanCenter,
  requestClearance,
  shiftPlan,
} from '../support/clearance';
import { setDeviceState } from '../support/device';
import { reserveOpenPosition } from '../support/plans';
import { openTab, pressButton } from '../support/signIn';
import { createTemporaryZone, fillTemporaryZoneForm } from '../support/temporaryZones';
import { captureScreens } from './captureScreens';

const LIVE_URL = /\/(live\/flights|temporary-zones)(\?|$)/;
const ZONE_NAME = 'Rescue operation';

async function launchApprover(page: Page): Promise<TestUser> {
  const approver = await createUser(page.request, 'approver');
  await launchAs(page, approver);
  return approver;
}

async function createRequest(page: Page, ageS: number): Promise<Plan> {
  const pilot = await createUser(page.request, 'operator');
  const plan = await createClearancePlan(page.request, pilot, {
    conditions: 'Land at once if you see or hear a helicopter.',
  });
  await requestClearance(page.request, pilot, plan);
  await shiftPlan(page.request, plan, -ageS);
  return plan;
}

async function openRequest(page: Page): Promise<Plan> {
  const plan = await createRequest(page, 70);
  await launchApprover(page);
  await openTab(page, 'Queue');
  await pressButton(page, 'Search the queue');
  await page.getByRole('searchbox').fill(plan.reference);
  await pressButton(page, 'Clearances 1');
  await pressButton(page, /Time left/);
  await page.getByText('Pilot inside the area').waitFor();
  return plan;
}

async function openLive(page: Page): Promise<TestUser> {
  const approver = await launchApprover(page);
  await openTab(page, 'Live');
  return approver;
}

/** Other flights' markers can cover this one. */
async function selectMarker(page: Page, plan: Plan): Promise<void> {
  await page.getByRole('button', { name: plan.reference, exact: true }).dispatchEvent('click');
}

async function openLandingDialog(page: Page): Promise<{ pilot: TestUser; plan: Plan }> {
  const pilot = await createUser(page.request, 'operator');
  const plan = await createActiveFlight(page.request, pilot);
  await openLive(page);
  await selectMarker(page, plan);
  await page
    .getByRole('group', { name: plan.reference })
    .getByRole('button', { name: 'Order landing' })
    .click();
  await pressButton(page, 'Helicopter');
  return { pilot, plan };
}

async function openZoneForm(page: Page): Promise<void> {
  await launchApprover(page);
  await fillTemporaryZoneForm(page, await reserveOpenPosition(), ZONE_NAME);
}

captureScreens({
  'queue-clearances': async (page) => {
    await createRequest(page, 400);
    await createRequest(page, 70);
    await launchApprover(page);
    await openTab(page, 'Queue');
  },
  'clearance-review': async (page) => {
    await openRequest(page);
  },
  'clearance-review-refuse': async (page) => {
    await openRequest(page);
    await pressButton(page, 'Refuse');
    await pressButton(page, 'Helicopter');
  },
  'clearance-review-decided': async (page) => {
    await decideClearance(page.request, await openRequest(page), 'refuse');
    await page.getByText('Already refused').waitFor();
  },
  'live-flights': async (page) => {
    await createActiveFlight(page.request, await createUser(page.request, 'operator'));
    await openLive(page);
  },
  'live-cleared': async (page) => {
    const plan = await createRequest(page, 70);
    await decideClearance(page.request, plan, 'grant');
    await openLive(page);
    await selectMarker(page, plan);
  },
  'live-order-landing': async (page) => {
    await openLandingDialog(page);
  },
  'live-acknowledged': async (page) => {
    const { pilot, plan } = await openLandingDialog(page);
    await pressButton(page, 'Send landing order');
    await page.getByText('Landing order sent').waitFor();
    const { landingOrder } = await sendRequestAs<Plan>(
      page.request,
      pilot,
      'GET',
      `/plans/${plan.id}`,
    );
    await sendRequestAs(
      page.request,
      pilot,
      'POST',
      `/landing-orders/${landingOrder!.id}/acknowledge`,
    );
    await page.getByText(/^Acknowledged at/).waitFor();
  },
  'live-unacknowledged': async (page) => {
    await openLandingDialog(page);
    await pressButton(page, 'Send landing order');
    await pressButton(page, /^All \d+$/);
  },
  'live-zones': async (page) => {
    await createTemporaryZone(page.request, await openLive(page), ZONE_NAME);
    await pressButton(page, /^Zones \d+$/);
  },
  'live-offline': async (page) => {
    await createTemporaryZone(page.request, await openLive(page), ZONE_NAME);
    await pressButton(page, /^Zones \d+$/);
    await setDeviceState(page, { isOnline: false });
  },
  'live-empty': async (page) => {
    await page.route(LIVE_URL, (route) =>
      route.fulfill({ json: { items: [], nextCursor: null, serverTime: new Date() } }),
    );
    await openLive(page);
  },
  'live-loading': async (page) => {
    await page.route(LIVE_URL, () => undefined);
    await openLive(page);
  },
  'live-error': async (page) => {
    await page.route(LIVE_URL, (route) => route.abort());
    await openLive(page);
  },
  'temporary-zone-form': openZoneForm,
  'temporary-zone-area': async (page) => {
    await openZoneForm(page);
    await pressButton(page, /Edit the area/);
  },
  'temporary-zone-coordinates': async (page) => {
    await openZoneForm(page);
    await pressButton(page, /^Enter coordinates/);
  },
  'temporary-zone-invalid': async (page) => {
    await openZoneForm(page);
    await page.getByRole('textbox', { name: 'Lower limit' }).fill('200');
    await pressButton(page, 'Review and publish');
    await page.getByText('Must be above').scrollIntoViewIfNeeded();
  },
  'temporary-zone-impact': async (page) => {
    const pilot = await createUser(page.request, 'operator');
    const plan = await createActiveFlight(page.request, pilot);
    await launchApprover(page);
    await fillTemporaryZoneForm(page, getPlanCenter(plan), ZONE_NAME);
    await pressButton(page, 'Review and publish');
    await page.getByRole('button', { name: 'Publish zone' }).waitFor();
  },
});
