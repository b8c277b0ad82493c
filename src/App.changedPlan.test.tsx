import { act, screen } from '@testing-library/react-native';

import { buildDrone, buildPilot } from '../dev/fakes/accountFactory';
import { buildActiveFlight, buildClearance } from '../dev/fakes/clearanceFactory';
import { buildNotification } from '../dev/fakes/planFactory';
import { createStubApi } from '../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../dev/testing/screenSteps';
import type { Notification, PlanDetail } from './types/api';

const OUTDATED_TITLE = 'This plan has changed';
const HEIGHT_LABEL = 'Maximum height reached (m)';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

function convertToPush({ sentAt, read, ...push }: Notification) {
  return push;
}

async function openPlan(plan: PlanDetail) {
  const approval = buildNotification({ targetId: plan.id });
  const launchPush = convertToPush(approval);
  const api = createStubApi({
    plans: [plan],
    drones: [buildDrone()],
    pilots: [buildPilot()],
    notifications: [approval],
  });
  const fetchDetail = jest.fn(api.fetch);
  const { adapters, push, sockets } = await launchSignedIn(api, {
    launchPush,
    fetch: (request) => (request.url.endsWith(plan.id) ? fetchDetail : api.fetch)(request),
  });
  await advanceClock();

  function failDetailRequests() {
    fetchDetail.mockRejectedValue(new TypeError('Network request failed'));
  }

  return {
    push,
    sockets,
    failDetailRequests,
    /** The lists report `changes`, and every later request for the detail fails. */
    async changePlan(changes: Partial<PlanDetail>) {
      api.records.plans = [{ ...plan, ...changes }];
      failDetailRequests();
      act(() => sockets.getLatest().acceptConnection());
      await advanceClock();
      await advanceClock();
    },
    restoreDetailRequests: () => fetchDetail.mockImplementation(api.fetch),
    async relaunchOffline(tappedPush = launchPush) {
      const { fileStore } = adapters;
      await launchSignedIn(api, {
        launchPush: tappedPush,
        fileStore,
        deviceState: { isOnline: false },
      });
      await advanceClock();
    },
  };
}

test('a plan that became active keeps a valid pass offline', async () => {
  const { changePlan, relaunchOffline } = await openPlan(
    buildActiveFlight({ status: 'approved', version: 3 }),
  );
  await changePlan({ status: 'active', version: 4 });

  await relaunchOffline();
  await pressButton(/Flight pass/);

  expect(screen.getByRole('heading', { name: 'Valid now' })).toBeOnTheScreen();
});

test('the pass of a plan that has ended keeps its details offline, and is not valid', async () => {
  const plan = buildActiveFlight();
  const { changePlan, relaunchOffline } = await openPlan(plan);
  await changePlan({ status: 'completed' });

  await relaunchOffline();
  await pressButton(/Flight pass/);

  expect(screen.getByRole('heading', { name: OUTDATED_TITLE })).toBeOnTheScreen();
  expect(screen.getByText(plan.operatorRegistrationNo)).toBeOnTheScreen();
});

test('an outdated pass does not list its clearance as granted', async () => {
  const { changePlan } = await openPlan(buildActiveFlight());
  await changePlan({ clearance: buildClearance({ status: 'revoked' }) });

  await pressButton(/Flight pass/);

  expect(screen.queryByText('Granted')).toBeNull();
});

test('an outdated pass shows the new status after the next response', async () => {
  const { changePlan, restoreDetailRequests } = await openPlan(buildActiveFlight());
  await changePlan({ status: 'completed' });
  restoreDetailRequests();

  await pressButton(/Flight pass/);

  expect(screen.getByRole('heading', { name: 'No longer valid' })).toBeOnTheScreen();
});

test('a clearance that the list reports as revoked is not shown as granted', async () => {
  const { changePlan } = await openPlan(buildActiveFlight());
  await pressButton(/Take-off clearance/);

  await changePlan({ clearance: buildClearance({ status: 'revoked' }) });

  expect(screen.getByText(OUTDATED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText(/You may take off/)).toBeNull();
});

test('an outdated plan offers no further take-off', async () => {
  const { changePlan } = await openPlan(buildActiveFlight({ availableActions: ['logFlight'] }));
  await pressButton('I have landed');
  await pressButton('Fly again');

  await changePlan({ status: 'completed' });

  expect(screen.queryByText('Taking off now')).toBeNull();
  expect(screen.getByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('an open log form keeps its input when the refetch of its plan fails', async () => {
  const { changePlan } = await openPlan(
    buildActiveFlight({ status: 'completed', availableActions: ['logFlight'] }),
  );
  await pressButton('Log this flight');
  await fillField(HEIGHT_LABEL, '85');

  await changePlan({ logCount: 1 });

  expect(screen.getByLabelText(HEIGHT_LABEL)).toHaveDisplayValue('85');
});

describe('a notification whose plan cannot be refetched', () => {
  const plan = buildActiveFlight();
  const notification = buildNotification({
    kind: 'clearance',
    targetId: plan.id,
    sentAt: '2027-01-09T13:32:05Z',
  });

  test('outdates the plan as a received push', async () => {
    const { failDetailRequests, push } = await openPlan(plan);
    failDetailRequests();

    act(() => push.emitReceive(convertToPush(notification)));
    await advanceClock();

    expect(screen.getByText(OUTDATED_TITLE)).toBeOnTheScreen();
  });

  test('outdates the plan as a socket event', async () => {
    const { failDetailRequests, sockets } = await openPlan(plan);
    failDetailRequests();

    act(() => sockets.getLatest().emitEvent({ type: 'notification', notification }));
    await advanceClock();

    expect(screen.getByText(OUTDATED_TITLE)).toBeOnTheScreen();
  });

  test('outdates the plan as the push that launches the app', async () => {
    const { relaunchOffline } = await openPlan(plan);

    await relaunchOffline(convertToPush(notification));

    expect(screen.getByText(OUTDATED_TITLE)).toBeOnTheScreen();
  });

  test.each(['Changed', 'Do not take off'])('shows "%s" in the cached list', async (text) => {
    const { relaunchOffline } = await openPlan(plan);
    await relaunchOffline(convertToPush(notification));

    await pressButton('Back');
    await openTab('Plans');

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

test('a push leaves its plan current once the refetch succeeds', async () => {
  const plan = buildActiveFlight();
  const { push } = await openPlan(plan);

  act(() => push.emitReceive(convertToPush(buildNotification({ targetId: plan.id }))));
  await advanceClock();

  expect(screen.queryByText(OUTDATED_TITLE)).toBeNull();
});
