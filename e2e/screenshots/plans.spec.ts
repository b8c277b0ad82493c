import type { Page } from '@playwright/test';
import { addDays, startOfHour } from 'date-fns';

import { createUser, launchAs } from '../support/accounts';
import { createClearancePlan } from '../support/clearance';
import { setDeviceState } from '../support/device';
import { createPlan } from '../support/plans';
import { openTab, pressButton } from '../support/signIn';
import { captureScreens } from './captureScreens';

type PlanOptions = Parameters<typeof createPlan>[2];

const PLAN_LIST_URL = /\/plans\?/;
const PLAN_DETAIL_URL = /\/plans\/[\da-f-]{36}$/;
const LONG_PURPOSE =
  'Thermal survey of the northern roofs, facades and chimneys of the old town centre';

function getStartInDays(dayCount: number): string {
  return addDays(startOfHour(new Date()), dayCount).toISOString();
}

const FACADE_SURVEY: PlanOptions = {
  site: 'heliport',
  status: 'approved',
  purpose: 'Facade survey',
  conditions: 'Stay west of the hospital. Land at once if you see or hear a helicopter.',
};

const SAMPLE_PLANS: PlanOptions[] = [
  FACADE_SURVEY,
  { site: 'open', status: 'approved', purpose: 'Bridge inspection', start: getStartInDays(2) },
  { site: 'open', status: 'approved', purpose: 'Quarry mapping', start: getStartInDays(3) },
  { site: 'open', status: 'approved', purpose: 'Solar farm thermals', start: getStartInDays(5) },
  { site: 'heliport', status: 'submitted', purpose: LONG_PURPOSE, start: getStartInDays(1) },
  { site: 'open', status: 'draft', purpose: '', start: getStartInDays(30) },
];

async function launchWithPlans(page: Page, plans: PlanOptions[]): Promise<void> {
  const owner = await createUser(page.request, 'operator');
  for (const plan of plans) await createPlan(page.request, owner, plan);
  await launchAs(page, owner);
}

async function openPlans(page: Page, plans = SAMPLE_PLANS, tab = 'Upcoming'): Promise<void> {
  await launchWithPlans(page, plans);
  await page.getByRole('tab', { name: 'Plans' }).click();
  await page.getByRole('radio', { name: tab }).click();
}

async function openPlan(page: Page, status: PlanOptions['status'], tab: string): Promise<void> {
  await openPlans(page, [{ ...FACADE_SURVEY, status }], tab);
  await page.getByText('Facade survey').click();
}

async function openPlansDuringFlight(page: Page): Promise<void> {
  const pilot = await createUser(page.request, 'operator');
  await createClearancePlan(page.request, pilot, { site: 'open', startsInMinutes: -18 });
  await launchAs(page, pilot);
  await openTab(page, 'Plans');
  await page.getByText('Active', { exact: true }).waitFor();
}

captureScreens({
  'plans-upcoming': (page) => openPlans(page),
  'plans-active': openPlansDuringFlight,
  'plans-on-ground': async (page) => {
    await openPlansDuringFlight(page);
    await pressButton(page, 'I have landed');
    await pressButton(page, 'Fly again');
  },
  'plans-pending': (page) => openPlans(page, SAMPLE_PLANS, 'Pending'),
  'plans-past': (page) => openPlans(page, [{ ...FACADE_SURVEY, status: 'rejected' }], 'Past'),
  'plans-empty': (page) => openPlans(page, []),
  'plans-loading': async (page) => {
    await page.route(PLAN_LIST_URL, () => undefined);
    await openPlans(page, []);
  },
  'plans-error': async (page) => {
    await page.route(PLAN_LIST_URL, (route) => route.abort());
    await openPlans(page, []);
  },
  'plans-offline': async (page) => {
    await openPlans(page);
    await page.getByText('Facade survey').waitFor();
    await setDeviceState(page, { isOnline: false });
  },
  'plans-calendar': async (page) => {
    await openPlans(page, []);
    await page.getByRole('button', { name: 'Filter by date' }).click();
    await page.getByRole('button', { name: /^12 / }).click();
    await page.getByRole('button', { name: /^20 / }).click();
  },
  'plans-map-layer': async (page) => {
    await launchWithPlans(page, [FACADE_SURVEY]);
    await page.getByRole('button', { name: 'Your plan' }).waitFor();
  },
  'plan-loading': async (page) => {
    await page.route(PLAN_DETAIL_URL, () => undefined);
    await openPlan(page, 'approved', 'Upcoming');
  },
  'plan-approved': (page) => openPlan(page, 'approved', 'Upcoming'),
  'plan-approved-end': async (page) => {
    await openPlan(page, 'approved', 'Upcoming');
    await page.getByRole('button', { name: 'Cancel plan' }).scrollIntoViewIfNeeded();
  },
  'plan-cancel': async (page) => {
    await openPlan(page, 'submitted', 'Pending');
    await page.getByRole('button', { name: 'Cancel plan' }).click();
  },
  'plan-in-review': (page) => openPlan(page, 'submitted', 'Pending'),
  'plan-rejected': (page) => openPlan(page, 'rejected', 'Past'),
  'plan-draft': (page) => openPlan(page, 'draft', 'Pending'),
  'plan-draft-blockers': async (page) => {
    const draft: PlanOptions = {
      site: 'heliport',
      status: 'draft',
      purpose: '',
      droneId: null,
      start: getStartInDays(-1),
    };
    await openPlans(page, [draft], 'Pending');
    await page.getByText('Untitled draft').click();
  },
});
