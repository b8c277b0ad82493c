import { screen } from '@testing-library/react-native';

import { buildActiveFlight, buildLandingOrder } from '../../../dev/fakes/clearanceFactory';
import { buildPlanReview } from '../../../dev/fakes/planFactory';
import { TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { PlanDetail } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openLive(flights: PlanDetail[]) {
  const context = await launchApprover({
    planReviews: flights.map((plan) => buildPlanReview({ plan })),
  });
  await openTab('Live');
  return context;
}

test('lists an unacknowledged landing order first', async () => {
  await openLive([
    buildActiveFlight({ purpose: 'Roof survey' }),
    buildActiveFlight({ purpose: 'Mast survey', landingOrder: buildLandingOrder() }),
  ]);

  expect(screen.getAllByText(/ survey$/)[0]).toHaveTextContent('Mast survey');
});

test('a completed flight with an unacknowledged order has a warning and no action', async () => {
  await openLive([buildActiveFlight({ status: 'completed', landingOrder: buildLandingOrder() })]);

  expect(screen.getByText(/the drone may still be flying/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Revoke|Order landing/ })).toBeNull();
});

test('shows the time of an acknowledgement', async () => {
  const landingOrder = buildLandingOrder({ acknowledgedAt: '2027-01-09T13:31:40Z' });

  await openLive([buildActiveFlight({ landingOrder, clearance: null })]);

  expect(screen.getByText('Acknowledged at 14:31')).toBeOnTheScreen();
});

test('a flight that is cleared again after a landing order is listed as active', async () => {
  const landingOrder = buildLandingOrder({ acknowledgedAt: '2027-01-09T13:31:40Z' });

  await openLive([buildActiveFlight({ landingOrder })]);

  expect(screen.getByText('Active flights')).toBeOnTheScreen();
});

test('a sent landing order shows as not acknowledged', async () => {
  await openLive([buildActiveFlight()]);

  await pressButton('Order landing');
  await pressButton('Helicopter');
  await pressButton('Send landing order');

  expect(screen.getByText('Not acknowledged')).toBeOnTheScreen();
});

test('a flight that has not started leaves the list when its clearance is revoked', async () => {
  await openLive([buildActiveFlight({ status: 'approved' })]);

  await pressButton('Revoke');
  await pressButton('Weather');
  await pressButton('Revoke clearance');

  expect(screen.getByText('Quiet skies')).toBeOnTheScreen();
});

test('a marker narrows the list to its flight', async () => {
  await openLive([
    buildActiveFlight({ purpose: 'Roof survey', reference: 'AAA-111' }),
    buildActiveFlight({ purpose: 'Mast survey', reference: 'BBB-222' }),
  ]);

  await pressButton('BBB-222');

  expect(screen.getByText(/ survey$/)).toHaveTextContent('Mast survey');
});

test('the map fills only the area of a selected flight', async () => {
  const { map } = await openLive([
    buildActiveFlight(),
    buildActiveFlight({ id: 'selected', reference: 'BBB-222' }),
  ]);

  await pressButton('BBB-222');

  expect(map.getProps().polygons.filter(({ fillColor }) => fillColor !== null)).toMatchObject([
    { key: 'live:selected' },
  ]);
});

test('the map moves to a selected flight', async () => {
  const { map } = await openLive([
    buildActiveFlight(),
    buildActiveFlight({
      reference: 'BBB-222',
      area: { type: 'Circle', center: [6.3, 49.9], radiusM: 100 },
    }),
  ]);

  await pressButton('Show BBB-222 on the map');

  expect(map.fitBoundsCalls.at(-1)?.bounds[0]).toBeCloseTo(6.3, 2);
});

test('an unacknowledged landing order shows its age', async () => {
  const landingOrder = buildLandingOrder({ issuedAt: '2027-01-09T13:30:30Z' });

  await openLive([buildActiveFlight({ landingOrder })]);

  expect(screen.getByRole('timer')).toHaveTextContent('1:30');
});

test('the tab counts only unacknowledged landing orders', async () => {
  await openLive([buildActiveFlight(), buildActiveFlight({ landingOrder: buildLandingOrder() })]);

  expect(screen.getByLabelText('Live, 1 landing order not acknowledged')).toBeOnTheScreen();
});

test('a cleared flight in progress offers only the landing order', async () => {
  await openLive([buildActiveFlight()]);

  expect(screen.getByRole('button', { name: /Revoke|Order landing/ })).toHaveTextContent(
    'Order landing',
  );
});
