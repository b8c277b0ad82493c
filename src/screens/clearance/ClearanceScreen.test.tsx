import { act, screen } from '@testing-library/react-native';

import {
  buildActiveFlight,
  buildClearance,
  buildClearancePlan,
  buildLandingOrder,
} from '../../../dev/fakes/clearanceFactory';
import { buildNotification } from '../../../dev/fakes/planFactory';
import { DEFAULT_POSITION, type DeviceState } from '../../../dev/fakes/simulatedDevice';
import { createStubApi, type StubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import { getDestination } from '../../domain/geometry/distance';
import type { PlanDetail } from '../../types/api';

const DISTANT_POSITION = getDestination(DEFAULT_POSITION, 2300, 90);

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openClearance(plan: PlanDetail, deviceState: Partial<DeviceState> = {}) {
  const api = createStubApi({ plans: [plan] });
  const launchPush = buildNotification({ targetId: plan.id });
  const fakes = await launchSignedIn(api, { launchPush, deviceState });
  await advanceClock();
  await pressButton(/take-off clearance/i);
  return { api, ...fakes };
}

function listClearanceRequests(api: StubApi) {
  return api.requests.filter(({ path }) => path.endsWith('/clearance'));
}

test('a request sends the position', async () => {
  const { api } = await openClearance(buildClearancePlan());

  await pressButton('Request now');

  expect(listClearanceRequests(api)).toMatchObject([
    { body: { lng: 6.095, lat: 49.645, accuracyM: 8 } },
  ]);
});

test('a sent request is shown as pending', async () => {
  await openClearance(buildClearancePlan());

  await pressButton('Request now');

  expect(screen.getByText('Request sent')).toBeOnTheScreen();
});

test('a request replaces a fix that is older than 30 s', async () => {
  const { api } = await openClearance(buildClearancePlan());
  await advanceClock(31_000);

  await pressButton('Request now');

  expect(listClearanceRequests(api)).toMatchObject([{ body: { positionAgeS: 0 } }]);
});

test.each<[Partial<DeviceState>, string | RegExp]>([
  [{ position: DISTANT_POSITION }, /You are 2\skm from the plan’s area/],
  [{ accuracyM: 250 }, 'Position is imprecise'],
  [{ position: null }, 'No position'],
])('a request with %j is refused locally', async (deviceState, expectedText) => {
  const { api } = await openClearance(buildClearancePlan(), deviceState);

  await pressButton('Request now');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Request not sent')).toBeOnTheScreen();
  expect(listClearanceRequests(api)).toEqual([]);
});

test('a denied location permission disables the request', async () => {
  await openClearance(buildClearancePlan(), { locationPermission: 'denied' });

  expect(screen.getByText('Location is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request now' })).toBeDisabled();
});

test('shows the opening time before requests open', async () => {
  await openClearance(buildClearancePlan({ clearanceOpensAt: '2027-01-09T13:45:00Z' }));

  expect(screen.getByText('You can ask for clearance from 14:45.')).toBeOnTheScreen();
});

test('a failed request shows its error', async () => {
  const { api } = await openClearance(buildClearancePlan());
  api.failNextRequest('POST', '/plans/{id}/clearance', 'network');

  await pressButton('Request now');

  expect(screen.getByText('Request failed')).toBeOnTheScreen();
});

test('a refusal shows its reason', async () => {
  const clearance = buildClearance({ status: 'refused', reason: 'The helipad is in use.' });

  await openClearance(buildClearancePlan({ clearance }));

  expect(screen.getByText('The helipad is in use.')).toBeOnTheScreen();
});

test('a grant shows its validity window and the time left', async () => {
  await openClearance(buildActiveFlight());

  expect(screen.getByText('You may take off · valid 14:30–15:45')).toBeOnTheScreen();
  expect(screen.getByText('1:12:59')).toBeOnTheScreen();
});

test('a grant holds a wake lock', async () => {
  const { device } = await openClearance(buildActiveFlight());

  expect(device.getState().wakeLockCount).toBe(1);
});

test('leaving a grant releases its wake lock', async () => {
  const { device } = await openClearance(buildActiveFlight());

  await pressButton('Back');

  expect(device.getState().wakeLockCount).toBe(0);
});

test.each([
  [55_000, 0],
  [61_000, 1],
])('%d ms without contact shows %d warnings', async (elapsedMs, expectedCount) => {
  const { device } = await openClearance(buildActiveFlight());
  act(() => device.setState({ isOnline: false }));

  await advanceClock(elapsedMs);

  expect(screen.queryAllByText('No contact with the authority')).toHaveLength(expectedCount);
});

test('a grant ends on time while offline', async () => {
  const { device } = await openClearance(buildActiveFlight({ end: '2027-01-09T13:32:05Z' }));
  act(() => device.setState({ isOnline: false }));

  await advanceClock(5000);

  expect(screen.getByText('Flight time is over')).toBeOnTheScreen();
  expect(screen.queryByText(/You may take off/)).toBeNull();
});

test('an acknowledged landing order replaces the grant', async () => {
  const plan = buildActiveFlight();
  const { api } = await openClearance(plan);
  api.records.plans = [{ ...plan, landingOrder: buildLandingOrder({ planId: plan.id }) }];
  await advanceClock(11_000);

  await pressButton('I am landing');

  expect(screen.getByText('Landing ordered')).toBeOnTheScreen();
  expect(screen.queryByText(/You may take off/)).toBeNull();
});

test('a device clock that is set back counts as lost contact', async () => {
  const { device } = await openClearance(buildActiveFlight());
  act(() => device.setState({ isOnline: false }));

  jest.setSystemTime(new Date('2027-01-09T13:00:00Z'));
  await advanceClock(1000);

  expect(screen.getByText('No contact with the authority')).toBeOnTheScreen();
});

test('a poll that changes only the server time writes no file', async () => {
  const { adapters } = await openClearance(buildActiveFlight());
  const writeText = jest.spyOn(adapters.fileStore, 'writeText');

  await advanceClock(11_000);

  expect(writeText).not.toHaveBeenCalled();
});

test('a poll that changes the plan saves it', async () => {
  const plan = buildActiveFlight();
  const { adapters, api } = await openClearance(plan);
  const writeText = jest.spyOn(adapters.fileStore, 'writeText');
  api.records.plans = [{ ...plan, clearance: buildClearance({ status: 'revoked' }) }];

  await advanceClock(11_000);

  expect(writeText).toHaveBeenCalledWith(expect.any(String), expect.stringContaining('"revoked"'));
});
