import type { Page } from '@playwright/test';

import { createUser, launchAs, type UserKind } from '../support/accounts';
import { createActiveFlight, shiftPlan } from '../support/clearance';
import { setDeviceState } from '../support/device';
import { createFlightLog, fillNewLog, LOG_URL, openLogbook } from '../support/flightLog';
import { createPlan } from '../support/plans';
import { openTab, pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

const ANY_LOG_URL = /\/flight-logs/;
const LONG_PURPOSE =
  'Thermal survey of the northern roofs, facades and chimneys of the old town centre';

async function openEmptyLogbook(page: Page, kind: UserKind = 'operator'): Promise<void> {
  await openLogbook(page, await createUser(page.request, kind));
}

async function openSampleLogbook(page: Page): Promise<void> {
  await openLogbook(page, await createUser(page.request, 'orgAdmin', { withFlightLogs: true }));
  await page.getByText('Last 12 months').waitFor();
}

async function openIncidentLogbook(page: Page): Promise<void> {
  const user = await createUser(page.request, 'orgAdmin');
  const plan = await createPlan(page.request, user, {
    site: 'open',
    status: 'approved',
    purpose: LONG_PURPOSE,
  });
  await createFlightLog(page.request, user, {
    planId: plan.id,
    maxHeightM: 96,
    incident: true,
    notes: 'The link dropped for 20 s and the drone climbed to return home.',
  });
  await openLogbook(page, user);
}

async function recordLanding(page: Page): Promise<void> {
  const user = await createUser(page.request, 'operator');
  await shiftPlan(page.request, await createActiveFlight(page.request, user), -23 * 60);
  await launchAs(page, user);
  await openTab(page, 'Plans');
  await page.getByText('Roof inspection').click();
  await pressButton(page, 'I have landed');
}

captureScreens({
  logbook: openSampleLogbook,
  'logbook-empty': openEmptyLogbook,
  'logbook-unregistered': (page) => openEmptyLogbook(page, 'new'),
  'logbook-loading': async (page) => {
    await page.route(ANY_LOG_URL, () => undefined);
    await openEmptyLogbook(page);
  },
  'logbook-error': async (page) => {
    await page.route(ANY_LOG_URL, (route) => route.abort());
    await openEmptyLogbook(page);
  },
  'logbook-filter': async (page) => {
    await openSampleLogbook(page);
    await pressButton(page, 'All drones');
  },
  'logbook-offline': async (page) => {
    await openSampleLogbook(page);
    await fillNewLog(page);
    await setDeviceState(page, { isOnline: false });
    await pressButton(page, 'Save flight');
  },
  'logbook-rejected': async (page) => {
    await page.route(LOG_URL, (route) =>
      route.continue({
        postData: { ...route.request().postDataJSON(), droneId: crypto.randomUUID() },
      }),
    );
    await openSampleLogbook(page);
    await fillNewLog(page);
    await pressButton(page, 'Save flight');
    await page.getByText(/^Not sent/).waitFor();
  },
  'logbook-incident': openIncidentLogbook,
  'log-detail': async (page) => {
    await openIncidentLogbook(page);
    await pressButton(page, /Thermal survey.*0:41/);
  },
  'log-form': async (page) => {
    await openEmptyLogbook(page);
    await fillNewLog(page, '85,5');
  },
  'log-form-invalid': async (page) => {
    await openEmptyLogbook(page);
    await fillNewLog(page, '280 ft');
    await setDeviceState(page, { isOnline: false });
    await pressButton(page, 'Save flight');
  },
  'log-landed': recordLanding,
  'log-on-ground': async (page) => {
    await recordLanding(page);
    await pressButton(page, 'Fly again');
  },
  'log-form-legs': async (page) => {
    await recordLanding(page);
    await pressButton(page, 'Fly again');
    await pressButton(page, 'Taking off now');
    await pressButton(page, 'I have landed');
    await pressButton(page, 'Finish');
  },
  'logbook-recorded': async (page) => {
    await recordLanding(page);
    await pressButton(page, 'Fly again');
    await pressButton(page, 'Back');
    await openTab(page, 'Logbook');
  },
});
