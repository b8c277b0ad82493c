import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildActiveFlight,
  buildClearancePlan,
  buildLandingOrder,
} from '../../../dev/fakes/clearanceFactory';
import { buildPlan } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { PlanDetail } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openPlans(plans: PlanDetail[]) {
  const api = createStubApi({ plans });
  await launchSignedIn(api);
  await openTab('Plans');
  return api;
}

async function selectPlanTab(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advanceClock();
}

test('the earliest approved plan is the next flight', async () => {
  await openPlans([
    buildPlan({
      purpose: 'Bridge inspection',
      start: '2027-01-11T08:00:00Z',
      end: '2027-01-11T10:00:00Z',
    }),
    buildPlan({ purpose: 'Facade survey', start: '2027-01-09T13:45:00Z' }),
  ]);

  expect(screen.getByRole('button', { name: 'Next flight · in 13 min' })).toHaveTextContent(
    /Facade survey/,
  );
});

test('the Pending tab counts drafts and submitted plans', async () => {
  await openPlans([
    buildPlan({ status: 'draft' }),
    buildPlan({ status: 'submitted' }),
    buildPlan(),
  ]);

  expect(screen.getByText('Pending · 2')).toBeOnTheScreen();
});

test('a row shows its unread messages', async () => {
  await openPlans([buildPlan({ status: 'rejected', unreadMessageCount: 2 })]);

  await selectPlanTab(/Past/);

  expect(screen.getByText('2 new')).toBeOnTheScreen();
});

test.each([
  ['11 Jan 2027', '14 Jan 2027'],
  ['14 Jan 2027', '11 Jan 2027'],
])('selecting %s and %s filters by whole local days', async (firstLabel, secondLabel) => {
  const api = await openPlans([]);
  await pressButton('Filter by date');
  fireEvent.press(screen.getByLabelText(firstLabel));
  fireEvent.press(screen.getByLabelText(secondLabel));

  await pressButton('Apply');

  expect(api.requests.at(-1)?.query).toMatchObject({
    from: '2027-01-10T23:00:00.000Z',
    to: '2027-01-14T23:00:00.000Z',
  });
});

test('Retry loads a tab that failed', async () => {
  const api = await openPlans([buildPlan({ status: 'completed', purpose: 'Mast inspection' })]);
  api.failNextRequest('GET', '/plans', 'network');
  await selectPlanTab(/Past/);

  await pressButton('Retry');

  expect(screen.getByText('Mast inspection')).toBeOnTheScreen();
});

test('a tab that was never opened is available offline after a restart', async () => {
  const api = createStubApi({ plans: [buildPlan({ status: 'draft', purpose: '' })] });
  const { adapters } = await launchSignedIn(api);
  await launchSignedIn(api, { fileStore: adapters.fileStore, deviceState: { isOnline: false } });
  await openTab('Plans');

  await selectPlanTab(/Pending/);

  expect(screen.getByText('Untitled draft')).toBeOnTheScreen();
});

test('the next flight shows an acknowledged landing order', async () => {
  const landingOrder = buildLandingOrder({ acknowledgedAt: '2027-01-09T13:31:30Z' });

  await openPlans([buildActiveFlight({ landingOrder })]);

  expect(screen.getByText('Landing ordered')).toBeOnTheScreen();
});

describe('a next flight whose request window has not opened', () => {
  beforeEach(() =>
    openPlans([
      buildClearancePlan({
        start: '2027-01-09T14:00:00Z',
        clearanceOpensAt: '2027-01-09T13:45:00Z',
      }),
    ]),
  );

  test('shows the opening time instead of the request button', () => {
    expect(screen.getByText('You can ask for clearance from 14:45.')).toBeOnTheScreen();
    expect(screen.queryByText('Request take-off clearance')).toBeNull();
  });

  test('offers the request once the window opens', async () => {
    jest.setSystemTime(new Date('2027-01-09T13:45:00Z'));
    await advanceClock(1000);

    expect(screen.getByRole('button', { name: 'Request take-off clearance' })).toBeOnTheScreen();
  });
});

describe('the card of an active flight that needs no clearance', () => {
  beforeEach(async () => {
    await openPlans([buildActiveFlight({ needsClearance: false, clearance: null })]);
    await pressButton('I have landed');
  });

  test('leads from the landing to the log form', async () => {
    await pressButton('Finish');

    expect(screen.getByText('Flight time: 17 min')).toBeOnTheScreen();
  });

  test('offers the next take-off', async () => {
    await pressButton('Fly again');

    expect(screen.getByRole('button', { name: 'Taking off now' })).toBeOnTheScreen();
  });
});

test('the card offers no take-off once only the detail has a landing order', async () => {
  const plan = buildActiveFlight({
    needsClearance: false,
    clearance: null,
    purpose: 'Mast survey',
  });
  const api = await openPlans([plan]);
  await pressButton('I have landed');
  await pressButton('Fly again');
  api.records.plans = [{ ...plan, landingOrder: buildLandingOrder({ planId: plan.id }) }];

  await pressButton(/Mast survey/);
  api.failNextRequest('GET', '/plans', 'network');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
  expect(screen.queryByText('Taking off now')).toBeNull();
});

test.each([
  ['has not started', buildPlan()],
  ['links to its clearance', buildActiveFlight()],
])('the card of a flight that %s has no landing action', async (_name, plan) => {
  await openPlans([plan]);

  expect(screen.queryByText('I have landed')).toBeNull();
});

test('the time left counts down to the displayed end', async () => {
  await openPlans([buildActiveFlight({ end: '2027-01-09T13:45:50Z' })]);

  expect(screen.getByText('Now · 13 min left')).toBeOnTheScreen();
});
