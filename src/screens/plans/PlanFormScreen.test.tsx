import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildDrone,
  buildInvitedPilot,
  buildUnregisteredAccount,
} from '../../../dev/fakes/accountFactory';
import { buildZone } from '../../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../../dev/stub-api/records';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { CENTER, DRONE, openPlanForm, PILOT, submitForm } from '../../../dev/testing/planFormSteps';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import type { Position } from '../../types/geometry';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('a plan that starts now is submitted with the time of submission', async () => {
  const { stubApi } = await openPlanForm();
  jest.setSystemTime(new Date('2027-01-09T13:52:00Z'));
  await advanceClock(1000);

  await submitForm();

  expect(stubApi.records.plans).toMatchObject([
    { start: '2027-01-09T13:52:00.000Z', droneId: DRONE.id, pilotId: PILOT.id },
  ]);
});

test('a flight that needs approval is prefilled with the earliest start', async () => {
  await openPlanForm({
    zoneDelta: buildZoneDelta({ zones: [buildZone({ restriction: 'approvalRequired' })] }),
    preflight: {
      submissionBlockers: ['startTooSoon'],
      earliestStart: '2027-01-09T14:40:00Z',
      warnings: [],
    },
  });

  expect(screen.getByRole('button', { name: /^Start.*15:40/ })).toBeOnTheScreen();
  expect(screen.getByText(/Moved to the earliest start/)).toBeOnTheScreen();
});

test('an archived drone is not offered', async () => {
  await openPlanForm({ drones: [buildDrone({ name: 'Old', archived: true }), DRONE] });

  await pressButton('Drone: Survey One');

  expect(screen.queryByRole('radio', { name: /Old/ })).toBeNull();
});

test('an invited pilot is disabled', async () => {
  await openPlanForm({ pilots: [buildInvitedPilot(), PILOT] });

  await pressButton('Pilot: Sample Pilot');

  expect(screen.getByRole('radio', { name: /invitee@/ })).toBeDisabled();
});

test('the next plan starts with the drone of the last one', async () => {
  const { map } = await openPlanForm({ drones: [DRONE, buildDrone({ name: 'Mini' })] });
  await pressButton('Drone: Survey One');
  fireEvent.press(screen.getByRole('radio', { name: /Mini/ }));
  await pressButton('Save draft');

  await openTab('Map');
  act(() => map.getProps().onLongPress(CENTER));
  await pressButton('Plan this flight');

  expect(screen.getByRole('button', { name: 'Drone: Mini' })).toBeOnTheScreen();
});

test('a polygon drawn in the editor replaces the circle', async () => {
  const vertices: Position[] = [CENTER, [6.14, 49.61], [6.14, 49.62]];
  const { stubApi, map } = await openPlanForm();
  await pressButton(/100 m radius/);
  fireEvent.press(screen.getByRole('radio', { name: 'Polygon' }));
  act(() => vertices.forEach((vertex) => map.getProps().onPress(vertex)));
  await pressButton('Use this area');

  await submitForm();

  expect(stubApi.records.plans[0]?.area).toEqual({
    type: 'Polygon',
    coordinates: [[...vertices, CENTER]],
  });
});

test('Retry after a server error sends the same request', async () => {
  const { stubApi } = await openPlanForm();
  stubApi.failNextRequest('POST', '/plans/{id}/submit', { status: 500, code: 'internalError' });
  await submitForm();

  await pressButton('Retry');

  const submissions = stubApi.requests.filter(({ path }) => path.endsWith('/submit'));
  expect(submissions).toEqual([submissions[0], submissions[0]]);
});

test('a submission that fails offline is not sent after reconnecting', async () => {
  const { stubApi, device } = await openPlanForm();
  act(() => device.setState({ isOnline: false }));
  await submitForm();

  act(() => device.setState({ isOnline: true }));
  await advanceClock(31_000);

  expect(stubApi.records.plans).toEqual([]);
});

test('"Plan here" starts the plan at the tapped position of the zone', async () => {
  const zoneDelta = buildZoneDelta({ zones: [buildZone({ restriction: 'info' })] });
  const stubApi = createStubApi({ drones: [DRONE], pilots: [PILOT], zoneDelta });
  const { map } = await launchSignedIn(stubApi);
  act(() => map.getProps().onPress([6.125, 49.605]));

  await pressButton('Plan here');
  await submitForm();

  expect(stubApi.records.plans).toMatchObject([{ area: { center: [6.125, 49.605] } }]);
});

test.each([
  ['droneBooked', /This drone is already booked/],
  ['pilotBooked', /This pilot is already booked/],
  ['otherOperatorOverlap', /Another operator plans to fly here/],
] as const)('shows the warning %s', async (warning, expectedText) => {
  await openPlanForm({
    preflight: { submissionBlockers: [], earliestStart: null, warnings: [warning] },
  });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the chosen category and the notes are submitted', async () => {
  const { stubApi } = await openPlanForm();
  fireEvent.press(screen.getByRole('radio', { name: 'Specific' }));
  await fillField('Notes (optional)', 'With an observer');

  await submitForm();

  expect(stubApi.records.plans).toMatchObject([
    { category: 'specific', notes: 'With an observer' },
  ]);
});

test('the category hint follows the chosen category', async () => {
  await openPlanForm();

  fireEvent.press(screen.getByRole('radio', { name: 'Specific' }));
  await advanceClock();

  expect(screen.getByText(/^Beyond the open limits/)).toBeOnTheScreen();
});

test('a flight that needs approval does not promise an immediate start', async () => {
  await openPlanForm({
    account: buildUnregisteredAccount(),
    zoneDelta: buildZoneDelta({ zones: [buildZone({ restriction: 'approvalRequired' })] }),
  });

  expect(screen.queryByText('Starts as soon as you submit.')).toBeNull();
});
