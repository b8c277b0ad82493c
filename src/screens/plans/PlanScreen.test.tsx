import { act, screen } from '@testing-library/react-native';

import {
  buildActiveFlight,
  buildClearance,
  buildLandingOrder,
} from '../../../dev/fakes/clearanceFactory';
import { buildNotification, buildPlan } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import type { Clearance, PlanDetail } from '../../types/api';

const ACKNOWLEDGED_ORDER = buildLandingOrder({ acknowledgedAt: '2027-01-09T13:31:30Z' });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openPlan(plan: PlanDetail, options: Parameters<typeof launchSignedIn>[1] = {}) {
  const api = createStubApi({ plans: [plan] });
  const launchPush = buildNotification({ targetId: plan.id });
  const fakes = await launchSignedIn(api, { launchPush, ...options });
  await advanceClock();
  return { api, ...fakes };
}

test.each<[Partial<PlanDetail>, string | RegExp]>([
  [{ status: 'approved', conditions: 'Stay below 60 m.' }, 'Stay below 60 m.'],
  [{ status: 'approved', needsClearance: true }, 'Do not take off until it is granted'],
  [{ status: 'approved', atsCoordination: true }, 'ATS coordination required'],
  [{ status: 'submitted', statusReason: 'zonesChanged' }, /zones over this area have changed/],
  [{ status: 'rejected', rejectReason: 'The helipad is in use.' }, 'The helipad is in use.'],
  [{ status: 'rejected', statusReason: 'zoneProhibited' }, /prohibited zone now covers/],
  [{ status: 'cancelled', statusReason: 'droneArchived' }, /The drone was archived/],
])('a plan with %j shows %s', async (overrides, expectedText) => {
  await openPlan(buildPlan(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each<[string, Partial<PlanDetail>]>([
  ['I have landed', { status: 'active' }],
  ['Log this flight', { status: 'completed' }],
  ['Busy.', { clearance: buildClearance({ status: 'refused', reason: 'Busy.' }) }],
  ['Landing order acknowledged', { landingOrder: ACKNOWLEDGED_ORDER }],
])('shows "%s" when it applies', async (expectedText, overrides) => {
  await openPlan(buildPlan(overrides));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each<[string, string, Partial<Clearance>]>([
  ['Clearance granted', '14:31', { status: 'granted', decidedAt: '2027-01-09T13:31:00Z' }],
  ['Clearance granted', '14:31', { status: 'ended', decidedAt: '2027-01-09T13:31:00Z' }],
  ['Clearance refused', '14:31', { status: 'refused', decidedAt: '2027-01-09T13:31:00Z' }],
  ['Clearance revoked', '14:32', { status: 'revoked', revokedAt: '2027-01-09T13:32:00Z' }],
  ['Clearance request expired', '14:32', { status: 'expired', expiresAt: '2027-01-09T13:32:00Z' }],
])('the timeline shows "%s" at %s for %j', async (title, time, overrides) => {
  await openPlan(buildPlan({ clearance: buildClearance(overrides) }));

  expect(screen.getByLabelText('Timeline')).toHaveTextContent(new RegExp(`${title}\\D*${time}`));
});

test('the timeline keeps the reason of an earlier landing order', async () => {
  const landingOrders = [buildLandingOrder({ reason: 'Fire nearby.' }), ACKNOWLEDGED_ORDER];

  await openPlan(buildActiveFlight({ landingOrder: ACKNOWLEDGED_ORDER, landingOrders }));

  expect(screen.getByText('Fire nearby.')).toBeOnTheScreen();
});

test('a completed plan with a log does not offer another', async () => {
  await openPlan(buildPlan({ status: 'completed', logCount: 1 }));

  expect(screen.queryByText('Log this flight')).not.toBeOnTheScreen();
});

test('a plan without the cancel action has no cancel button', async () => {
  await openPlan(buildPlan({ status: 'active' }));

  expect(screen.getByText('Land by')).toBeOnTheScreen();
  expect(screen.queryByText('Cancel plan')).not.toBeOnTheScreen();
});

test.each([
  ['Yes, cancel it', 'cancelled'],
  ['Keep plan', 'approved'],
])('answering "%s" leaves the plan %s', async (answer, expectedStatus) => {
  const { api } = await openPlan(buildPlan());
  await pressButton('Cancel plan');

  await pressButton(answer);

  expect(api.records.plans).toMatchObject([{ status: expectedStatus }]);
});

test('a cancellation fails at once while offline', async () => {
  const { device } = await openPlan(buildPlan());
  act(() => device.setState({ isOnline: false }));
  await pressButton('Cancel plan');

  await pressButton('Yes, cancel it');

  expect(screen.getByText('You’re offline. This needs a connection.')).toBeOnTheScreen();
});

test('a plan that was never opened shows its conditions offline', async () => {
  const plan = buildPlan({ conditions: 'Stay below 60 m.' });
  const { adapters } = await launchSignedIn(createStubApi({ plans: [plan] }));
  await advanceClock();
  await advanceClock();

  await openPlan(plan, { fileStore: adapters.fileStore, deviceState: { isOnline: false } });

  expect(screen.getByText('Stay below 60 m.')).toBeOnTheScreen();
});

test('a plan that has left the unfinished plans does not open offline as approved', async () => {
  const plan = buildPlan({ status: 'approved' });
  const { fileStore } = (await openPlan(plan)).adapters;
  await launchSignedIn(createStubApi({ plans: [{ ...plan, status: 'rejected' }] }), { fileStore });
  await advanceClock();

  await openPlan(plan, { fileStore, deviceState: { isOnline: false } });

  expect(screen.getByText('Couldn’t load this')).toBeOnTheScreen();
});

test('an open plan that left the list and failed to refetch does not reopen as approved', async () => {
  const plan = buildPlan({ status: 'approved' });
  const api = createStubApi({ plans: [{ ...plan, status: 'rejected' }] });
  const { fileStore } = (await openPlan(plan)).adapters;
  api.failNextRequest('GET', '/plans/{id}', 'network');
  api.failNextRequest('GET', '/plans/{id}', 'network');
  api.failNextRequest('GET', '/plans/{id}', 'network');
  await openPlan(plan, { fileStore, fetch: api.fetch });
  await advanceClock();

  await openPlan(plan, { fileStore, deviceState: { isOnline: false } });

  expect(screen.getByText('This plan has changed')).toBeOnTheScreen();
});

describe('after the server is restored from a backup', () => {
  const approvedPlan = buildPlan({ status: 'approved', version: 3, conditions: 'Lost approval' });
  const updatedAt = '2027-01-09T13:31:45Z';

  test.each<[string, PlanDetail[], string]>([
    ['no longer exists', [], 'Couldn’t load this'],
    ['has an older version', [{ ...approvedPlan, version: 2, conditions: 'Restored' }], 'Restored'],
    ['reuses its version', [{ ...approvedPlan, updatedAt, conditions: 'Repeated' }], 'Repeated'],
  ])('the offline copy of a plan that %s is replaced', async (_name, plans, expectedText) => {
    const { fileStore } = (await openPlan(approvedPlan)).adapters;
    await launchSignedIn(createStubApi({ plans }), { fileStore });
    await advanceClock();

    await openPlan(approvedPlan, { fileStore, deviceState: { isOnline: false } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

test('an acknowledged landing order stays visible', async () => {
  await openPlan(buildActiveFlight({ landingOrder: ACKNOWLEDGED_ORDER }));

  expect(screen.getByText(/do not take off again on this plan/)).toBeOnTheScreen();
});

describe.each<[string, Partial<PlanDetail>]>([
  ['a landing order', { landingOrder: ACKNOWLEDGED_ORDER }],
  ['the end of the plan', { end: '2027-01-09T13:31:00Z' }],
])('after %s', (_name, overrides) => {
  beforeEach(async () => {
    await openPlan(buildActiveFlight(overrides));
    await pressButton('I have landed');
  });

  test('the dialog does not offer another flight', () => {
    expect(screen.getByText(/You may not take off again/)).toBeOnTheScreen();
    expect(screen.queryByText('Fly again')).toBeNull();
  });

  test('the footer does not offer a take-off', async () => {
    await pressButton('Close');

    expect(screen.getByText('Finish')).toBeOnTheScreen();
    expect(screen.queryByText('Taking off now')).toBeNull();
  });
});

test('an approved plan that starts while offline offers "I have landed"', async () => {
  const { device } = await openPlan(buildPlan({ start: '2027-01-09T15:00:00Z' }));
  act(() => device.setState({ isOnline: false }));

  jest.setSystemTime(new Date('2027-01-09T15:00:00Z'));
  await advanceClock(1000);

  expect(screen.getByText('I have landed')).toBeOnTheScreen();
});

describe('a draft with submission blockers', () => {
  beforeEach(() =>
    openPlan(
      buildPlan({
        status: 'draft',
        availableActions: ['edit', 'submit'],
        submissionBlockers: ['operatorPending', 'purposeRequired'],
      }),
    ),
  );

  test.each(['Your registration is still being reviewed', 'This plan needs a purpose'])(
    'lists "%s"',
    (expectedText) => {
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    },
  );

  test('opens its form from a blocker', async () => {
    await pressButton(/This plan needs a purpose/);

    expect(screen.getByRole('heading', { name: 'Edit draft' })).toBeOnTheScreen();
  });
});

test('a plan whose request window has not opened shows the opening time', async () => {
  await openPlan(buildPlan({ needsClearance: true, clearanceOpensAt: '2027-01-09T13:45:00Z' }));

  expect(screen.getByText('You can ask for clearance from 14:45.')).toBeOnTheScreen();
});

test('a plan that the user can no longer access has no footer action', async () => {
  const plan = buildActiveFlight();
  const { api, push } = await openPlan(plan);
  api.records.plans = [];

  act(() => push.emitReceive(buildNotification({ targetId: plan.id })));
  await advanceClock();

  expect(screen.queryByText('I have landed')).toBeNull();
});

test('the footer of a plan in review opens its unread message', async () => {
  await openPlan(buildPlan({ status: 'submitted', unreadMessageCount: 1 }));

  await pressButton('Read the new message');

  expect(screen.getByLabelText('Your message')).toBeOnTheScreen();
});

test('the accessibility label of a remaining step marks it as upcoming', async () => {
  await openPlan(buildPlan({ status: 'submitted' }));

  expect(screen.getByLabelText('Still to come, Authority’s decision')).toBeOnTheScreen();
});

test('a landing order precedes the summary', async () => {
  const plan = buildActiveFlight({ landingOrder: ACKNOWLEDGED_ORDER });

  await openPlan(plan);

  const [firstText] = screen.getAllByText(new RegExp(`Landing ordered|${plan.reference}`));
  expect(firstText).toHaveTextContent('Landing ordered');
});

describe('an active plan after a recorded landing', () => {
  beforeEach(async () => {
    await openPlan(buildActiveFlight());
    await pressButton('I have landed');
    await pressButton('Fly again');
  });

  test('has the badge "On the ground"', () => {
    expect(screen.getByText('On the ground')).toBeOnTheScreen();
  });

  test('loses that badge at the next take-off', async () => {
    await pressButton('Taking off now');

    expect(screen.queryByText('On the ground')).toBeNull();
  });
});
