import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOperatorDetail, buildUnregisteredAccount } from '../../../dev/fakes/accountFactory';
import type { FakeSockets } from '../../../dev/fakes/fakeSockets';
import { buildPlan, buildPlanReview } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { LiveResource, PlanReview } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openQueue(planReviews: PlanReview[]) {
  const account = buildUnregisteredAccount({ user: { role: 'approver' } });
  const api = createStubApi({ account, planReviews, operators: [buildOperatorDetail()] });
  const fakes = await launchSignedIn(api);
  await openTab('Queue');
  return { api, ...fakes };
}

async function emitChange(sockets: FakeSockets, resource: LiveResource) {
  act(() => sockets.getLatest().emitEvent({ type: 'changed', resource, id: null }));
  await advanceClock();
}

describe('QueueScreen', () => {
  const PURPOSES = /^(Runway check|Roof inspection|Tram mapping)$/;
  const reviews = [
    buildPlanReview({ plan: { purpose: 'Runway check', atsCoordination: true } }),
    buildPlanReview({
      plan: { purpose: 'Roof inspection', needsClearance: true },
      overlappingPlans: [buildPlan()],
    }),
    buildPlanReview({ plan: { purpose: 'Tram mapping', category: 'specific' } }),
  ];

  test('the chips count plans and operators', async () => {
    await openQueue(reviews);

    expect(screen.getAllByText(/^(All 4|Plans 3|Operators 1)$/)).toHaveLength(3);
  });

  test('a row names a heliport and its overlaps', async () => {
    await openQueue(reviews);

    expect(screen.getByRole('button', { name: 'Roof inspection' })).toHaveTextContent(
      /Heliport.*Overlaps 1 plan/,
    );
  });

  test.each([
    ['checkbox', 'ATS coordination', 'Runway check'],
    ['checkbox', 'Heliport or other clearance', 'Roof inspection'],
    ['radio', 'Specific', 'Tram mapping'],
  ])('the %s "%s" leaves only %s', async (role, name, expectedPurpose) => {
    await openQueue(reviews);
    await pressButton('Filter plans');

    fireEvent.press(screen.getByRole(role, { name }));
    await pressButton('Done');

    expect(screen.getByText(PURPOSES)).toHaveTextContent(expectedPurpose);
  });

  test('a search leaves only the matching plan', async () => {
    await openQueue(reviews);
    await pressButton('Search the queue');

    await fillField('Plan, operator or pilot', ' tram ');
    await advanceClock(300);
    await advanceClock();

    expect(screen.getByText(PURPOSES)).toHaveTextContent('Tram mapping');
  });

  test('a live event adds a new plan', async () => {
    const { api, sockets } = await openQueue([]);
    api.records.planReviews = reviews;

    await emitChange(sockets, 'queue');

    expect(screen.getByText('Runway check')).toBeOnTheScreen();
  });
});

describe('PlanReviewScreen', () => {
  const review = buildPlanReview({ plan: { purpose: 'Roof inspection', version: 2 } });

  async function openReview(overrides: Partial<PlanReview> = {}) {
    const context = await openQueue([{ ...review, ...overrides }]);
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

  test('a plan approved without conditions leaves the queue', async () => {
    await openReview();
    await pressButton('Approve');

    await pressButton('Approve plan');

    expect(screen.getByText('All 1')).toBeOnTheScreen();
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
    await emitChange(sockets, 'plans');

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

    expect(map.getStaticProps().polygons).toMatchObject([
      { key: 'plan-area' },
      { fillColor: null },
    ]);
  });
});
