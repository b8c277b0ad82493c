import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildDocument,
  buildDrone,
  buildInvitedPilot,
  buildPilot,
} from '../../../dev/fakes/accountFactory';
import type { StubRecords } from '../../../dev/stub-api/records';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openPilot(records: Partial<StubRecords>) {
  const stubApi = createStubApi(records);
  await launchSignedIn(stubApi);
  await openTab('Profile');
  await pressButton('Pilots');
  await pressButton(/Sample Pilot/);
  return stubApi;
}

test('assigning a drone keeps the assignment of an archived drone', async () => {
  const archivedDrone = buildDrone({ archived: true });
  const drone = buildDrone({ name: 'Mini' });
  const { records } = await openPilot({
    drones: [archivedDrone, drone],
    pilots: [buildPilot({ droneIds: [archivedDrone.id] })],
  });
  await pressButton('Assign drones');

  fireEvent.press(screen.getByRole('checkbox', { name: /Mini/ }));
  await pressButton('Save');

  expect(records.pilots).toMatchObject([{ droneIds: [archivedDrone.id, drone.id] }]);
});

test.each([
  [[], [], /Open to all pilots/],
  [['mini'], [], /Only this pilot/],
  [[], ['mini'], /Assigned to 1 other pilot/],
  [['mini'], ['mini'], /Shared with 1 other pilot/],
])('own drones %j and another pilot’s %j read as %s', async (droneIds, otherDroneIds, expected) => {
  await openPilot({
    drones: [buildDrone({ id: 'mini' })],
    pilots: [
      buildPilot({ droneIds }),
      buildPilot({ name: 'Sample Inspector', droneIds: otherDroneIds }),
    ],
  });

  await pressButton('Assign drones');

  expect(screen.getByRole('checkbox')).toHaveTextContent(expected);
});

test('a pilot’s screen lists only their own documents', async () => {
  await openPilot({
    pilots: [buildPilot({ id: 'pilot' })],
    documents: [
      buildDocument({ pilotId: 'pilot', fileName: 'own.pdf' }),
      buildDocument({ pilotId: 'inspector', fileName: 'other.pdf' }),
    ],
  });

  expect(screen.getByRole('button', { name: /\.pdf/ })).toHaveTextContent(/own\.pdf/);
});

test('a confirmed removal shows the pilot as removed', async () => {
  await openPilot({ pilots: [buildPilot()] });
  await pressButton('Remove pilot');

  await pressButton('Remove');

  expect(screen.getByText('Removed')).toBeOnTheScreen();
});

test('a failed removal is reported in the confirmation', async () => {
  const stubApi = await openPilot({ pilots: [buildPilot()] });
  stubApi.failNextRequest('DELETE', '/pilots/{id}', 'network');
  await pressButton('Remove pilot');

  await pressButton('Remove');

  expect(screen.getByText(/Can’t reach Clearway/)).toBeOnTheScreen();
});

test('inviting a removed pilot again shows the new invitation', async () => {
  await openPilot({ pilots: [buildPilot({ status: 'removed', availableActions: [] })] });

  await pressButton('Invite again');

  expect(screen.getByText('Invited')).toBeOnTheScreen();
});

describe('Send again', () => {
  const pilot = buildInvitedPilot({ name: 'Sample Pilot' });

  function listRequestBodies({ requests }: ReturnType<typeof createStubApi>) {
    return requests
      .filter(({ path }) => path.endsWith('/resend-invitation'))
      .map(({ body }) => body);
  }

  test('a retry repeats the request id', async () => {
    const stubApi = await openPilot({ pilots: [pilot] });
    stubApi.failNextRequest('POST', '/pilots/{id}/resend-invitation', 'network');
    await pressButton('Send again');

    await pressButton('Retry');

    const [firstBody] = listRequestBodies(stubApi);
    expect(listRequestBodies(stubApi)).toEqual([firstBody, firstBody]);
  });

  test('a request after a success has a new id', async () => {
    const stubApi = await openPilot({ pilots: [pilot] });
    await pressButton('Send again');

    await pressButton('Send again');

    const bodies = listRequestBodies(stubApi);
    expect(bodies).toHaveLength(2);
    expect(bodies[1]).not.toEqual(bodies[0]);
  });

  test('a refusal reloads a pilot who has accepted', async () => {
    const stubApi = await openPilot({ pilots: [pilot] });
    stubApi.records.pilots = [buildPilot({ id: pilot.id })];
    stubApi.failNextRequest('POST', '/pilots/{id}/resend-invitation', {
      status: 409,
      code: 'invalidStatus',
    });

    await pressButton('Send again');

    expect(screen.queryByRole('button', { name: 'Send again' })).not.toBeOnTheScreen();
  });
});
