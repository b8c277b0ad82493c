import { expect, type Page } from '@playwright/test';

import type { DeviceState } from '../../dev/fakes/simulatedDevice';
import { getDestination } from '../../src/domain/geometry/distance';
import type { Plan } from '../../src/types/api';
import { createUser, launchAs, sendRequestAs } from '../support/accounts';
import {
  createClearancePlan,
  decideClearance,
  getPlanCenter,
  openClearance,
  shiftPlan,
} from '../support/clearance';
import { setDeviceState } from '../support/device';
import { POSITIONS } from '../support/map';
import { publishZone } from '../support/plans';
import { pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

async function openNewClearance(
  page: Page,
  startsInMinutes: number,
  deviceState: Partial<DeviceState> = {},
): Promise<Plan> {
  const pilot = await createUser(page.request, 'operator');
  const plan = await createClearancePlan(page.request, pilot, {
    startsInMinutes,
    purpose: 'Facade survey',
    conditions: 'Stay west of the hospital. Land at once if you see or hear a helicopter.',
  });
  await openClearance(page, pilot, { position: getPlanCenter(plan), ...deviceState });
  return plan;
}

async function waitForHeading(page: Page, name: string): Promise<void> {
  await expect(page.getByRole('heading', { name })).toBeVisible();
}

async function openPendingClearance(page: Page, startsInMinutes = -17): Promise<Plan> {
  const plan = await openNewClearance(page, startsInMinutes);
  await pressButton(page, 'Request now');
  await waitForHeading(page, 'Request sent');
  return plan;
}

async function openGrantedClearance(page: Page): Promise<Plan> {
  const plan = await openPendingClearance(page);
  await decideClearance(page.request, plan, 'grant');
  await waitForHeading(page, 'Granted');
  return plan;
}

async function openRevokedClearance(page: Page): Promise<void> {
  await decideClearance(page.request, await openGrantedClearance(page), 'revoke');
  await pressButton(page, 'I am landing');
}

async function orderLanding(page: Page, plan: Plan, reason: string): Promise<void> {
  const approver = await createUser(page.request, 'approver');
  await sendRequestAs(page.request, approver, 'POST', `/plans/${plan.id}/landing-orders`, {
    data: { id: crypto.randomUUID(), reason },
  });
  await pressButton(page, 'I am landing');
}

async function openLandingOrder(page: Page): Promise<void> {
  const plan = await openGrantedClearance(page);
  // The refetched plan would show the revocation that accompanies the order.
  await page.route(`**/plans/${plan.id}`, () => undefined);
  await orderLanding(page, plan, 'A rescue helicopter is on its way.');
}

/** The notification of a revocation arrives, and every request for the plan fails. */
async function openOutdatedClearance(page: Page): Promise<void> {
  const plan = await openPendingClearance(page, 10);
  await decideClearance(page.request, plan, 'grant');
  await waitForHeading(page, 'Wait until');
  await page.route(/\/plans[/?]/, (route) => route.abort());
  await decideClearance(page.request, plan, 'revoke');
  await waitForHeading(page, 'This plan has changed');
}

async function openOutdatedPlan(page: Page): Promise<void> {
  await openOutdatedClearance(page);
  await pressButton(page, /^Facade survey/);
}

captureScreens({
  'clearance-next-flight': async (page) => {
    await openNewClearance(page, 13);
    await pressButton(page, 'Back');
  },
  'clearance-ready': async (page) => {
    await openNewClearance(page, 10);
  },
  'clearance-too-early': async (page) => {
    await shiftPlan(page.request, await openNewClearance(page, 10), 50 * 60);
    await waitForHeading(page, 'Too early');
  },
  'clearance-too-far': async (page) => {
    const position = getDestination(POSITIONS.heliportOuterRing, 2400, 270);
    await openNewClearance(page, 10, { position });
    await pressButton(page, 'Request now');
  },
  'clearance-imprecise': async (page) => {
    await openNewClearance(page, 10, { accuracyM: 250 });
  },
  'clearance-no-position': async (page) => {
    await openNewClearance(page, 10, { position: null });
  },
  'clearance-permission-denied': async (page) => {
    await openNewClearance(page, 10, { locationPermission: 'denied' });
  },
  'clearance-offline': async (page) => {
    await openNewClearance(page, 10);
    await waitForHeading(page, 'Ready to request');
    await setDeviceState(page, { isOnline: false });
  },
  'clearance-pending': async (page) => {
    await openPendingClearance(page);
  },
  'clearance-not-yet-valid': async (page) => {
    await decideClearance(page.request, await openPendingClearance(page, 10), 'grant');
    await waitForHeading(page, 'Wait until');
  },
  'clearance-granted': async (page) => {
    await shiftPlan(page.request, await openGrantedClearance(page), -12 * 60);
    await expect(page.getByRole('timer')).toHaveText(/^1:00:/);
  },
  'clearance-on-ground': async (page) => {
    await openGrantedClearance(page);
    await pressButton(page, 'I have landed');
    await pressButton(page, 'Fly again');
  },
  'clearance-no-contact': async (page) => {
    await openGrantedClearance(page);
    await setDeviceState(page, { isOnline: false, clockOffsetMs: 120_000 });
  },
  'clearance-refused': async (page) => {
    await decideClearance(page.request, await openPendingClearance(page), 'refuse');
    await waitForHeading(page, 'Refused');
  },
  'clearance-expired': async (page) => {
    await shiftPlan(page.request, await openPendingClearance(page), -11 * 60);
    await waitForHeading(page, 'Request expired');
  },
  'clearance-ended': async (page) => {
    await shiftPlan(page.request, await openGrantedClearance(page), -90 * 60);
    await waitForHeading(page, 'Flight time is over');
  },
  'clearance-landing-ordered': openLandingOrder,
  'clearance-next-flight-ordered': async (page) => {
    await openRevokedClearance(page);
    await pressButton(page, 'Back');
  },
  'clearance-revoked': openRevokedClearance,
  'clearance-timeline': async (page) => {
    await openRevokedClearance(page);
    await pressButton(page, /^Facade survey/);
  },
  'clearance-timeline-orders': async (page) => {
    const plan = await openGrantedClearance(page);
    await orderLanding(page, plan, 'A rescue helicopter is on its way.');
    await orderLanding(page, plan, 'A second helicopter follows. Stay on the ground.');
    await pressButton(page, /^Facade survey/);
    await page.getByRole('list', { name: 'Timeline' }).scrollIntoViewIfNeeded();
  },
  'clearance-outdated': openOutdatedClearance,
  'plans-outdated': async (page) => {
    await openOutdatedClearance(page);
    await pressButton(page, 'Back');
  },
  'plan-outdated': openOutdatedPlan,
  'flight-pass-outdated': async (page) => {
    await openOutdatedPlan(page);
    await pressButton(page, /^Flight pass/);
  },
  'land-now-reason': async (page) => {
    await decideClearance(page.request, await openGrantedClearance(page), 'revoke');
    await waitForHeading(page, 'Land now');
  },
  'land-now-zone': async (page) => {
    const pilot = await createUser(page.request, 'operator');
    const plan = await createClearancePlan(page.request, pilot, {
      site: 'open',
      startsInMinutes: -5,
    });
    await publishZone(page.request, {
      name: 'Rescue operation',
      center: getPlanCenter(plan),
      radiusM: 300,
      restriction: 'prohibited',
    });
    await launchAs(page, pilot);
    await expect(page.getByRole('button', { name: 'Call the authority' })).toBeVisible();
  },
});
