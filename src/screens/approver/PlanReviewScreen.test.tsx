import { act, screen } from '@testing-library/react-native';

import { buildPlan, buildPlanReview } from '../../../dev/fakes/planFactory';
import { advanceClock, TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { PlanReview } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

const review = buildPlanReview({ plan: { purpose: 'Roof inspection', version: 2 } });

async function openReview(overrides: Partial<PlanReview> = {}) {
  const context = await launchApprover({ planReviews: [{ ...review, ...overrides }] });
  await openTab('Queue');
  await pressButton('Roof inspection');
  return context;
}

test('a common condition takes one tap', async () => {
  const { api } = await openReview();
  await pressButton('Approve');

  await pressButton('Not over people');
  await pressButton('Approve plan');

  expect(api.records.planReviews[0]?.plan).toMatchObject({
    status: 'approved',
    conditions: 'Do not fly over people.',
  });
});

test('an approved plan leaves the queue without a refetch', async () => {
  const { api } = await openReview();
  api.failNextRequest('GET', '/queue/plans', 'network');
  await pressButton('Approve');

  await pressButton('Approve plan');

  expect(screen.getByText('All clear')).toBeOnTheScreen();
});

test('a blank reason blocks the rejection', async () => {
  const { api } = await openReview();
  await pressButton('Reject');
  await fillField('Reason', '  ');

  await pressButton('Reject plan');

  expect(screen.getByText('This is required.')).toBeOnTheScreen();
  expect(api.records.planReviews[0]?.plan.status).toBe('submitted');
});

test('a decision carries the version from when its dialog opened', async () => {
  const { api, sockets } = await openReview();
  await pressButton('Approve');
  api.records.planReviews = [{ ...review, plan: { ...review.plan, version: 3 } }];
  act(() => sockets.getLatest().emitEvent({ type: 'changed', resource: 'plans', id: null }));
  await advanceClock();

  await pressButton('Approve plan');

  expect(api.requests.find(({ path }) => path.endsWith('/approve'))?.body).toMatchObject({
    expectedVersion: 2,
  });
});

test('a version conflict reloads the plan and says so', async () => {
  const { api } = await openReview();
  await pressButton('Approve');
  api.records.planReviews = [{ ...review, plan: { ...review.plan, status: 'cancelled' } }];
  api.failNextRequest('POST', '/plans/{id}/approve', { status: 409, code: 'versionConflict' });

  await pressButton('Approve plan');

  expect(screen.getByText('This plan has changed')).toBeOnTheScreen();
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('a version conflict keeps the reason for the next attempt', async () => {
  const { api } = await openReview();
  await pressButton('Reject');
  await fillField('Reason', 'The helipad is in use.');
  api.failNextRequest('POST', '/plans/{id}/reject', { status: 409, code: 'versionConflict' });
  await pressButton('Reject plan');

  await pressButton('Reject');

  expect(screen.getByLabelText('Reason')).toHaveDisplayValue('The helipad is in use.');
});

test('an overlapping plan is a dashed outline on the map', async () => {
  const { map } = await openReview({ overlappingPlans: [buildPlan()] });

  expect(map.getStaticProps().polygons).toMatchObject([{ key: 'plan-area' }, { fillColor: null }]);
});

test('the fourth overlapping plan is listed on request', async () => {
  await openReview({
    overlappingPlans: [
      buildPlan(),
      buildPlan(),
      buildPlan(),
      buildPlan({ purpose: 'Crane check' }),
    ],
  });

  await pressButton('Show all 4 plans');

  expect(screen.getByText('Crane check')).toBeOnTheScreen();
});
