import { act, screen } from '@testing-library/react-native';

import { buildClearance, buildClearancePlan } from '../../../dev/fakes/clearanceFactory';
import { buildNotification, buildPlanReview } from '../../../dev/fakes/planFactory';
import { advanceClock, TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { Clearance } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

const plan = buildClearancePlan({ operatorName: 'Sample Films' });
const clearance = buildClearance();

function buildRequest(overrides: Partial<Clearance> = {}) {
  return buildPlanReview({ plan: { ...plan, clearance: { ...clearance, ...overrides } } });
}

async function openRequest(review = buildRequest()) {
  const context = await launchApprover({ planReviews: [review] });
  await openTab('Queue');
  await pressButton('Sample Films');
  return context;
}

test('the map marks the reported position', async () => {
  const { map } = await openRequest(buildRequest({ lng: 6.096, lat: 49.646 }));

  expect(map.getStaticProps().markers).toMatchObject([{ position: [6.096, 49.646] }]);
});

test('Grant grants the clearance', async () => {
  const { api } = await openRequest();

  await pressButton('Grant');

  expect(api.records.planReviews[0]?.plan.clearance?.status).toBe('granted');
});

test('a granted request leaves the queue without a refetch', async () => {
  const { api } = await openRequest();
  api.failNextRequest('GET', '/queue/clearances', 'network');

  await pressButton('Grant');

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('a refusal sends its reason', async () => {
  const { api } = await openRequest();

  await pressButton('Refuse');
  await pressButton('Helicopter');
  await pressButton('Refuse clearance');

  expect(api.records.planReviews[0]?.plan.clearance).toMatchObject({
    status: 'refused',
    reason: 'A helicopter is approaching.',
  });
});

test('a request that expires on screen can no longer be granted', async () => {
  await openRequest(buildRequest({ expiresAt: '2027-01-09T13:32:05Z' }));

  await advanceClock(5000);

  expect(screen.getByText('Request expired')).toBeOnTheScreen();
  expect(screen.queryByText('Grant')).toBeNull();
});

test('the decision of another approver replaces the buttons', async () => {
  const { api, sockets } = await openRequest();
  api.records.planReviews = [buildRequest({ status: 'granted' })];

  act(() => sockets.getLatest().emitEvent({ type: 'changed', resource: 'plans', id: null }));
  await advanceClock();

  expect(screen.getByText('Already granted')).toBeOnTheScreen();
  expect(screen.queryByText('Grant')).toBeNull();
});

test('an approver cannot decide for their own operator', async () => {
  await openRequest({ ...buildRequest(), isOwnOperator: true });

  expect(screen.getByText('You belong to this operator')).toBeOnTheScreen();
  expect(screen.queryByText('Grant')).toBeNull();
});

test('another request shows no toast over the countdown', async () => {
  const { push } = await openRequest();
  const notification = buildNotification({
    title: 'New request',
    kind: 'clearance',
    targetType: 'planReview',
  });

  act(() => push.emitReceive(notification));
  await advanceClock();

  expect(screen.queryByText('New request')).toBeNull();
});

test('a clearance notification opens the request', async () => {
  const { push } = await launchApprover({ planReviews: [buildRequest()] });
  const notification = buildNotification({
    kind: 'clearance',
    targetType: 'planReview',
    targetId: plan.id,
  });

  act(() => push.emitOpen(notification));
  await advanceClock();

  expect(screen.getByRole('button', { name: /^Grant/ })).toBeOnTheScreen();
});
