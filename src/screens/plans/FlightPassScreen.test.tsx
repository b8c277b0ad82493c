import { act, screen } from '@testing-library/react-native';

import {
  buildActiveFlight,
  buildClearancePlan,
  buildLandingOrder,
} from '../../../dev/fakes/clearanceFactory';
import { buildNotification, buildPlan } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import { FLIGHT_POLL_INTERVAL_MS } from '../../hooks/planQueries';
import type { PlanDetail } from '../../types/api';

const CONFIRMATION = /Last confirmed 9 Jan 2027, 14:32/;

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openPass(plan: PlanDetail, options: Parameters<typeof launchSignedIn>[1] = {}) {
  const api = createStubApi({ plans: [plan] });
  const launchPush = buildNotification({ targetId: plan.id });
  const fakes = await launchSignedIn(api, { launchPush, ...options });
  await advanceClock();
  await pressButton(/Flight pass/);
  return { api, ...fakes };
}

async function openPassOfflineAt(plan: PlanDetail, time: string) {
  const { adapters } = await launchSignedIn(createStubApi({ plans: [plan] }));
  await advanceClock();
  await advanceClock();
  jest.setSystemTime(new Date(time));
  return openPass(plan, { fileStore: adapters.fileStore, deviceState: { isOnline: false } });
}

test('shows the operator number, the certificate and the serial', async () => {
  const plan = buildActiveFlight();

  await openPass(plan);

  expect(screen.getByText(plan.operatorRegistrationNo)).toBeOnTheScreen();
  expect(screen.getByText(plan.pilot!.certNo!)).toBeOnTheScreen();
  expect(screen.getByText(plan.drone!.serial)).toBeOnTheScreen();
});

test.each([
  ['Valid now', buildActiveFlight()],
  ['Not valid yet', buildPlan()],
  ['No clearance', buildClearancePlan()],
  [
    'Landing ordered',
    buildActiveFlight({
      landingOrder: buildLandingOrder({ acknowledgedAt: '2027-01-09T13:31:30Z' }),
    }),
  ],
])('shows the status "%s"', async (expectedTitle, plan) => {
  await openPass(plan);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('an open pass becomes invalid when its plan is rejected', async () => {
  const plan = buildPlan();
  const { api } = await openPass(plan);
  api.records.plans = [{ ...plan, status: 'rejected' }];

  await advanceClock(FLIGHT_POLL_INTERVAL_MS);

  expect(screen.getByRole('heading', { name: 'Not valid' })).toBeOnTheScreen();
});

test('a pass that was never opened shows its confirmation time offline', async () => {
  await openPassOfflineAt(buildPlan(), '2027-01-09T15:10:00Z');

  expect(screen.getByText(CONFIRMATION)).toBeOnTheScreen();
});

test('a pass expires offline', async () => {
  await openPassOfflineAt(buildPlan(), '2027-01-09T16:31:00Z');

  expect(screen.getByRole('heading', { name: 'No longer valid' })).toBeOnTheScreen();
});

test('a PDF that is created offline has the confirmation time', async () => {
  const { sharing } = await openPassOfflineAt(buildPlan(), '2027-01-09T15:10:00Z');

  await pressButton('Share as PDF');

  expect(sharing.sharedFiles).toEqual([
    { name: 'flight-pass_7K4-Q2M.pdf', content: expect.stringMatching(CONFIRMATION) },
  ]);
});

test('the PDF escapes user input', async () => {
  const markup = '<img src=x>';
  const landingOrder = buildLandingOrder({
    reason: markup,
    acknowledgedAt: '2027-01-09T13:31:30Z',
  });
  const { sharing } = await openPass(
    buildActiveFlight({ purpose: markup, conditions: markup, operatorName: markup, landingOrder }),
  );

  await pressButton('Share as PDF');

  expect(sharing.sharedFiles[0]?.content).toContain('&lt;img src=x&gt;');
  expect(sharing.sharedFiles[0]?.content).not.toContain(markup);
});

test('a failure to create the PDF is shown', async () => {
  const { sharing } = await openPass(buildPlan());
  jest.spyOn(sharing.gateway, 'createPdfFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Share as PDF');

  expect(screen.getByText('The PDF couldn’t be shared. Try again.')).toBeOnTheScreen();
});

test('a status change of its plan shows no toast over the pass', async () => {
  const plan = buildActiveFlight();
  const { push } = await openPass(plan);

  act(() => push.emitReceive(buildNotification({ title: 'Plan completed', targetId: plan.id })));
  await advanceClock();

  expect(screen.queryByText('Plan completed')).toBeNull();
});
