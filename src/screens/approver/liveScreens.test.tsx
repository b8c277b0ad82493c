import { act, screen } from '@testing-library/react-native';

import { buildUnregisteredAccount } from '../../../dev/fakes/accountFactory';
import { buildActiveFlight, buildLandingOrder } from '../../../dev/fakes/clearanceFactory';
import { buildPlanReview } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { PlanDetail } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function launchApprover(flights: PlanDetail[] = []) {
  const api = createStubApi({
    account: buildUnregisteredAccount({ user: { role: 'approver' } }),
    planReviews: flights.map((plan) => buildPlanReview({ plan })),
  });
  return { api, ...(await launchSignedIn(api)) };
}

async function fillZoneForm() {
  await pressButton('New temporary zone');
  await fillField('Name', ' Barn fire ');
  await pressButton('Fire');
}

async function publishZone() {
  await pressButton('Review and publish');
  await pressButton('Publish zone');
}

describe('LiveScreen', () => {
  async function openLive(flights: PlanDetail[]) {
    const context = await launchApprover(flights);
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

  test('End now ends a zone', async () => {
    const { api } = await launchApprover();
    await fillZoneForm();
    await publishZone();

    await pressButton('End now');
    await pressButton('End zone');

    expect(api.records.temporaryZones).toMatchObject([{ endedAt: expect.any(String) }]);
  });
});

describe('TemporaryZoneFormScreen', () => {
  test('by default, a zone prohibits flights at the centre of the map from now', async () => {
    const { api, map } = await launchApprover();
    act(() => map.getProps().onViewportChange({ bounds: [6, 49.5, 6.5, 50], widthPx: 390 }));

    await fillZoneForm();
    await publishZone();

    expect(api.records.temporaryZones).toMatchObject([
      {
        name: 'Barn fire',
        area: { center: [6.25, 49.75] },
        restriction: 'prohibited',
        start: TEST_NOW.toISOString(),
      },
    ]);
  });

  test('publishes the edited area', async () => {
    const { api, map } = await launchApprover();
    await fillZoneForm();

    await pressButton('Edit the area');
    act(() => map.getProps().onPress([6.2, 49.7]));
    await pressButton('Use this area');
    await publishZone();

    expect(api.records.temporaryZones).toMatchObject([{ area: { center: [6.2, 49.7] } }]);
  });

  test('shows the affected flights and plans before publishing', async () => {
    const { api } = await launchApprover();
    api.records.temporaryZoneImpact = { flightCount: 1, planCount: 3 };
    await fillZoneForm();

    await pressButton('Review and publish');

    expect(screen.getAllByText(/^(1 active flight|3 plans)$/)).toHaveLength(2);
    expect(api.records.temporaryZones).toEqual([]);
  });

  test('Retry repeats the request with the same zone id', async () => {
    const { api } = await launchApprover();
    api.failNextRequest('PUT', '/temporary-zones/{id}', 'network');
    await fillZoneForm();
    await publishZone();

    await pressButton('Retry');

    const requests = api.requests.filter(
      ({ method, path }) => method === 'PUT' && path.startsWith('/temporary-zones'),
    );
    expect(requests).toEqual([requests[0], requests[0]]);
  });

  test.each([
    ['Lower limit', '150', 'Must be above the lower limit.'],
    ['Upper limit', '1,500', 'Enter a whole number up to 10000.'],
  ])('refuses the %s %s', async (label, text, expectedMessage) => {
    await launchApprover();
    await fillZoneForm();

    await fillField(label, text);
    await pressButton('Review and publish');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
