import { screen } from '@testing-library/react-native';

import { buildDrone, buildPilot, createRecordId } from '../../../dev/fakes/accountFactory';
import { buildNotification, buildPlan } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { pressButton } from '../../../dev/testing/screenSteps';
import type { PlanDetail } from '../../types/api';

const DRONE = buildDrone();
const PILOT = buildPilot();
const ARCHIVED_DRONE = buildDrone({ id: createRecordId(), archived: true });
const REMOVED_PILOT = buildPilot({ id: createRecordId(), status: 'removed' });

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openCopy(source: PlanDetail) {
  const api = createStubApi({
    plans: [source],
    drones: [DRONE, ARCHIVED_DRONE],
    pilots: [PILOT, REMOVED_PILOT],
  });
  await launchSignedIn(api, { launchPush: buildNotification({ targetId: source.id }) });
  await advanceClock();
  await pressButton('Copy to a new date');
  await advanceClock(500);
  return api;
}

test('the copy of a past plan is submitted as a new plan with the same values', async () => {
  const values = {
    droneId: DRONE.id,
    pilotId: PILOT.id,
    category: 'specific',
    maxHeightM: 45,
    purpose: 'Quarry mapping',
    notes: 'North face',
  } as const;
  const source = buildPlan({
    ...values,
    status: 'completed',
    start: '2026-12-01T08:00:00Z',
    end: '2026-12-01T08:45:00Z',
  });
  const api = await openCopy(source);

  await pressButton('Submit');

  expect(api.records.plans).toContainEqual(source);
  expect(api.records.plans.find(({ id }) => id !== source.id)).toMatchObject({
    ...values,
    area: source.area,
    start: '2027-01-10T08:00:00.000Z',
    end: '2027-01-10T08:45:00.000Z',
  });
});

test.each([
  ['an archived drone', { droneId: ARCHIVED_DRONE.id, pilotId: PILOT.id }, /^Drone: Choose/],
  ['a removed pilot', { droneId: DRONE.id, pilotId: REMOVED_PILOT.id }, /^Pilot: Choose/],
])('a copy leaves %s unselected', async (_description, selection, expectedName) => {
  await openCopy(buildPlan({ status: 'cancelled', ...selection }));

  expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
});
