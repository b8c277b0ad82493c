import { act, screen } from '@testing-library/react-native';

import { TEST_NOW } from '../../../dev/testing/launchApp';
import { launchApprover } from '../../../dev/testing/launchApprover';
import { fillField, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function fillZoneForm() {
  await pressButton('New temporary zone');
  await fillField('Name', ' Barn fire ');
  await pressButton('Fire');
}

async function publishZone() {
  await pressButton('Review and publish');
  await pressButton('Publish zone');
}

async function enterCoordinates(text: string) {
  await pressButton('Enter coordinates');
  await fillField('Coordinates', text);
  await pressButton('Move the zone here');
}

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

test.each([
  ['Lower limit', 'next'],
  ['Upper limit', 'done'],
])('the return key of %s is %s', async (label, expectedHint) => {
  await launchApprover();

  await pressButton('New temporary zone');

  expect(screen.getByLabelText(label)).toHaveProp('enterKeyHint', expectedHint);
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

test('publishes the zone at typed coordinates', async () => {
  const { api } = await launchApprover();
  await fillZoneForm();

  await enterCoordinates('49,75 6,25');
  await publishZone();

  expect(api.records.temporaryZones).toMatchObject([{ area: { center: [6.25, 49.75] } }]);
});

test('refuses coordinates that are out of range', async () => {
  await launchApprover();
  await fillZoneForm();

  await enterCoordinates('99.1, 6.2');

  expect(screen.getByText(/latitude first/)).toBeOnTheScreen();
});

test('a preset replaces the name and the reason of the previous one', async () => {
  const { api } = await launchApprover();
  await pressButton('New temporary zone');
  await pressButton('Fire');

  await pressButton('Rescue');
  await publishZone();

  expect(api.records.temporaryZones).toMatchObject([
    { name: 'Rescue operation', reason: 'A rescue helicopter is operating here.' },
  ]);
});

test('a published zone can be ended in Live', async () => {
  const { api } = await launchApprover();
  await fillZoneForm();
  await publishZone();

  await pressButton('End now');
  await pressButton('End zone');

  expect(api.records.temporaryZones).toMatchObject([{ endedAt: expect.any(String) }]);
});
