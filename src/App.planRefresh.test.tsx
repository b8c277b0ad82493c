import { act, screen } from '@testing-library/react-native';

import { buildNotification, buildPlan } from '../dev/fakes/planFactory';
import { transitionPlan } from '../dev/stub-api/planRecords';
import { createStubApi } from '../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../dev/testing/launchApp';
import { openTab, pressButton } from '../dev/testing/screenSteps';

const PLAN = buildPlan({ purpose: 'Mast inspection' });
const OTHER_PLAN = buildPlan({ status: 'submitted' });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function launchWithCachedPlans() {
  const api = createStubApi({ plans: [PLAN, OTHER_PLAN] });
  const { push, sockets } = await launchSignedIn(api);
  await advanceClock();
  const launchRequestCount = api.requests.length;

  /** Runs the list requests, and then the detail requests that follow them. */
  async function collectFetchedPlanIds() {
    await advanceClock();
    await advanceClock();
    const paths = api.requests.slice(launchRequestCount).map(({ path }) => path);
    return [PLAN.id, OTHER_PLAN.id].filter((id) => paths.includes(`/plans/${id}`));
  }

  return { api, push, socket: sockets.getLatest(), collectFetchedPlanIds };
}

test('a live event fetches only the detail of the plan that it names', async () => {
  const { socket, collectFetchedPlanIds } = await launchWithCachedPlans();

  act(() => socket.emitEvent({ type: 'changed', resource: 'plans', id: PLAN.id }));

  expect(await collectFetchedPlanIds()).toEqual([PLAN.id]);
});

test('a push fetches only the detail of the plan that it names', async () => {
  const { push, collectFetchedPlanIds } = await launchWithCachedPlans();

  act(() => push.emitReceive(buildNotification({ targetId: PLAN.id })));

  expect(await collectFetchedPlanIds()).toEqual([PLAN.id]);
});

test('a mutation fetches only the detail of its plan', async () => {
  const { collectFetchedPlanIds } = await launchWithCachedPlans();
  await openTab('Plans');
  await pressButton(/Mast inspection/);
  await pressButton('Cancel plan');

  await pressButton('Yes, cancel it');

  expect(await collectFetchedPlanIds()).toEqual([PLAN.id]);
});

test('a live event without an id fetches the details that differ from the lists', async () => {
  const { api, socket, collectFetchedPlanIds } = await launchWithCachedPlans();
  api.records.plans = [PLAN, transitionPlan(OTHER_PLAN, { toStatus: 'approved' })];

  act(() => socket.emitEvent({ type: 'changed', resource: 'plans', id: null }));

  expect(await collectFetchedPlanIds()).toEqual([OTHER_PLAN.id]);
});

test('a new connection fetches every detail', async () => {
  const { socket, collectFetchedPlanIds } = await launchWithCachedPlans();

  act(() => socket.acceptConnection());

  expect(await collectFetchedPlanIds()).toEqual([PLAN.id, OTHER_PLAN.id]);
});

test('the first verdict does not wait for the plans', async () => {
  const api = createStubApi({ plans: [PLAN] });

  await launchSignedIn(api, {
    fetch: (request) =>
      request.url.includes('/plans') ? new Promise(jest.fn()) : api.fetch(request),
  });

  expect(screen.getByText('Allowed where you are')).toBeOnTheScreen();
});
