import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildOperatorDetail } from '../../../dev/fakes/accountFactory';
import { buildClearance, buildClearancePlan } from '../../../dev/fakes/clearanceFactory';
import { buildPlan, buildPlanReview } from '../../../dev/fakes/planFactory';
import { advanceClock, TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import { COLORS } from '../../constants/theme';
import type { Clearance, PlanReview } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openQueue(planReviews: PlanReview[]) {
  const context = await launchApprover({ planReviews, operators: [buildOperatorDetail()] });
  await openTab('Queue');
  return context;
}

test('All has no count while one of its sections is not loaded', async () => {
  const { api } = await launchApprover({ operators: [buildOperatorDetail()] });
  api.failNextRequest('GET', '/queue/plans', 'network');

  await openTab('Queue');

  expect(screen.getByRole('button', { name: 'All' })).toBeOnTheScreen();
});

describe('clearance requests', () => {
  function buildRequest(overrides: Partial<Clearance> = {}) {
    const clearance = buildClearance(overrides);
    return buildPlanReview({
      plan: buildClearancePlan({ operatorName: 'Sample Films', clearance }),
    });
  }

  test('lists clearances above plans', async () => {
    await openQueue([buildPlanReview(), buildRequest()]);

    const [firstHeading] = screen.getAllByText(/^(Waiting to take off|Plans · oldest first)$/);
    expect(firstHeading).toHaveTextContent('Waiting to take off');
  });

  test.each([
    ['2027-01-09T13:37:00Z', '5:00', COLORS.approvalRequired],
    ['2027-01-09T13:36:59Z', '4:59', COLORS.prohibited],
  ])('shows an expiry at %s as %s in %s', async (expiresAt, expectedText, expectedColor) => {
    await openQueue([buildRequest({ expiresAt })]);

    expect(screen.getByText(expectedText)).toHaveStyle({ color: expectedColor });
  });

  test('the tab counts them before the queue is opened', async () => {
    await launchApprover({ planReviews: [buildRequest(), buildRequest()] });

    await advanceClock();

    expect(screen.getByLabelText('Queue, 2 take-off requests')).toBeOnTheScreen();
  });

  test('a failed plans request does not hide them', async () => {
    const { api } = await launchApprover({ planReviews: [buildRequest()] });
    api.failNextRequest('GET', '/queue/plans', 'network');

    await openTab('Queue');

    expect(screen.getByText('Sample Films')).toBeOnTheScreen();
  });

  test('their section remains while it is empty', async () => {
    await openQueue([buildPlanReview()]);

    expect(screen.getByText('No pilot is waiting right now.')).toBeOnTheScreen();
  });

  test('their chip shows an empty section as all clear', async () => {
    await openQueue([buildPlanReview()]);

    await pressButton('Clearances');

    expect(screen.getByText('All clear')).toBeOnTheScreen();
  });
});

describe('plans', () => {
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

    act(() => sockets.getLatest().emitEvent({ type: 'changed', resource: 'queue', id: null }));
    await advanceClock();

    expect(screen.getByText('Runway check')).toBeOnTheScreen();
  });

  test('a plan whose last message is from the authority awaits a reply', async () => {
    await openQueue([buildPlanReview({ plan: { isAwaitingReply: true } })]);

    expect(screen.getByText('Awaiting reply')).toBeOnTheScreen();
  });
});

describe('registrations', () => {
  test('shows how long a registration has waited', async () => {
    await launchApprover({
      operators: [buildOperatorDetail({ submittedAt: '2027-01-09T12:40:00Z' })],
    });

    await openTab('Queue');

    expect(screen.getByText('52 min')).toBeOnTheScreen();
  });

  test('shows a new registration within a minute', async () => {
    const { api } = await launchApprover({ operators: [] });
    await openTab('Queue');

    api.records.operators = [buildOperatorDetail({ legalName: 'Sample Films' })];
    await advanceClock(60_000);

    expect(screen.getByText('Sample Films')).toBeOnTheScreen();
  });
});
