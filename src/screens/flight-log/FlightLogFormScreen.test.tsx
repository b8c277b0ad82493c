import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildDrone, buildPilot } from '../../../dev/fakes/accountFactory';
import { buildNotification, buildPlan } from '../../../dev/fakes/planFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../../dev/testing/screenSteps';
import { useRecordedFlightStore } from '../../store/recordedFlightStore';

const HEIGHT_LABEL = 'Maximum height reached (m)';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openNewLogForm(height: string) {
  const api = createStubApi({ drones: [buildDrone()], pilots: [buildPilot()] });
  const { device } = await launchSignedIn(api);
  await openTab('Logbook');
  await pressButton('Log a flight');
  await fillField(HEIGHT_LABEL, height);
  return { api, device };
}

async function pressButtonAt(time: string, name: string) {
  jest.setSystemTime(new Date(`2027-01-09T${time}Z`));
  await advanceClock(1000);
  await pressButton(name);
}

/** Records 13:20–13:40 and 13:50–14:05 UTC. */
async function recordTwoLegs() {
  const drone = buildDrone();
  const api = createStubApi({ drones: [drone] });
  const pilot = api.records.account.pilot!;
  api.records.pilots = [pilot];
  api.records.plans = [
    buildPlan({
      status: 'active',
      purpose: 'Mast inspection',
      start: '2027-01-09T13:20:00Z',
      end: '2027-01-09T15:00:00Z',
      needsClearance: false,
      droneId: drone.id,
      pilotId: pilot.id,
      availableActions: ['logFlight'],
    }),
  ];
  const { adapters } = await launchSignedIn(api);
  await openTab('Plans');
  await pressButton(/Mast inspection/);
  await pressButtonAt('13:40:45', 'I have landed');
  await pressButton('Fly again');
  await pressButtonAt('13:50:05', 'Taking off now');
  await pressButtonAt('14:05:50', 'I have landed');
  return { api, fileStore: adapters.fileStore };
}

test('a typed height above 120 m is saved', async () => {
  const { api } = await openNewLogForm('135,5 m');

  await pressButton('Save flight');

  expect(api.records.flightLogs).toMatchObject([{ maxHeightM: 136 }]);
});

test('a landing before the take-off is refused', async () => {
  const { api } = await openNewLogForm('85');
  await pressButton(/^Landing/);
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date('2027-01-09T10:00Z'));

  await pressButton('Save flight');

  expect(screen.getByText('The landing must come after the take-off.')).toBeOnTheScreen();
  expect(api.records.flightLogs).toEqual([]);
});

test('a rejected log shows the reason', async () => {
  const { api } = await openNewLogForm('85');
  api.failNextRequest('PUT', '/flight-logs/{id}', {
    status: 422,
    code: 'validationFailed',
    fieldErrors: [{ field: 'actualEnd', code: 'endInFuture' }],
  });

  await pressButton('Save flight');

  expect(screen.getByText('Not sent: The landing can’t be in the future.')).toBeOnTheScreen();
});

test('the sign-out warning counts an unsent log', async () => {
  const { device } = await openNewLogForm('85');
  act(() => device.setState({ isOnline: false }));
  await pressButton('Save flight');
  await openTab('Profile');
  await pressButton('Settings');

  await pressButton('Sign out');

  expect(screen.getByText('1 item has not been sent')).toBeOnTheScreen();
});

test('each recorded leg becomes a log after a restart and the end of the plan', async () => {
  const { api, fileStore } = await recordTwoLegs();
  api.records.plans = [];
  await launchSignedIn(api, { fileStore });
  await openTab('Logbook');
  await pressButton('Log this flight');

  await pressButtonAt('16:00:00', 'Save 2 flights');

  expect(api.records.flightLogs).toMatchObject([
    {
      actualStart: '2027-01-09T13:20:00.000Z',
      actualEnd: '2027-01-09T13:40:00.000Z',
    },
    {
      actualStart: '2027-01-09T13:50:00.000Z',
      actualEnd: '2027-01-09T14:05:00.000Z',
    },
  ]);
  expect(screen.queryByText('Still to log')).toBeNull();
});

test('the flight time is the sum of the displayed legs', async () => {
  await recordTwoLegs();

  expect(screen.getByText('14:20–14:40')).toBeOnTheScreen();
  expect(screen.getByText('14:50–15:05')).toBeOnTheScreen();
  expect(screen.getByText('35 min')).toBeOnTheScreen();
});

test('a removed leg is not logged', async () => {
  const { api } = await recordTwoLegs();
  await pressButton('Finish');
  await pressButton('Remove flight 1');
  fireEvent.press(screen.getByLabelText('Remove'));

  await pressButton('Save flight');

  expect(api.records.flightLogs).toMatchObject([
    { actualStart: expect.stringContaining('T13:50') },
  ]);
});

test('the recorded times remain when the outbox write fails', async () => {
  const { fileStore } = await recordTwoLegs();
  await pressButton('Finish');
  jest.spyOn(fileStore, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));

  await pressButton('Save 2 flights');

  expect(useRecordedFlightStore.getState().items).toHaveLength(1);
});

test('a landing can be undone', async () => {
  await recordTwoLegs();

  await pressButton('I am still flying');

  expect(screen.getByText('Flight 2 took off at 14:50')).toBeOnTheScreen();
});

test('an incident is saved with its notes', async () => {
  const { api } = await openNewLogForm('85');
  fireEvent.press(screen.getByRole('switch', { name: 'There was an incident' }));
  await fillField('Notes (optional)', 'Control link lost');

  await pressButton('Save flight');

  expect(api.records.flightLogs).toMatchObject([{ incident: true, notes: 'Control link lost' }]);
});

test('the log of a completed plan is prefilled from it', async () => {
  const [drone, pilot] = [buildDrone(), buildPilot()];
  const flight = { droneId: drone.id, pilotId: pilot.id, maxHeightM: 70 };
  const plan = buildPlan({
    ...flight,
    status: 'completed',
    start: '2027-01-09T10:00:00.000Z',
    end: '2027-01-09T11:00:00.000Z',
  });
  const api = createStubApi({
    drones: [buildDrone(), drone],
    pilots: [buildPilot(), pilot],
    plans: [plan],
  });
  await launchSignedIn(api, { launchPush: buildNotification({ targetId: plan.id }) });
  await advanceClock();
  await pressButton('Log this flight');

  await pressButton('Save flight');

  expect(api.records.flightLogs).toMatchObject([
    { ...flight, planId: plan.id, actualStart: plan.start, actualEnd: plan.end },
  ]);
});
