import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildVolume, buildZone } from '../../../dev/fakes/zoneFactory';
import { advanceClock, launchApp, TEST_NOW } from '../../../dev/testing/launchApp';
import { createZoneServer } from '../../../dev/testing/zoneServer';
import { applyOpacity } from '../../constants/theme';
import type { Zone } from '../../types/api';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function tapZones(zones: Zone[]) {
  const server = createZoneServer(zones);
  const fakes = await launchApp(server);
  act(() => fakes.map.getProps().onPress([6.13, 49.61]));
  return { ...fakes, server };
}

test('a tap on one zone opens its detail', async () => {
  await tapZones([buildZone({ name: 'Prison', ruleText: 'No flights.' })]);

  expect(screen.getByRole('heading', { name: 'Prison' })).toBeOnTheScreen();
  expect(screen.getByText('No flights.')).toBeOnTheScreen();
});

test('Check in the detail gives the verdict inside the zone', async () => {
  await tapZones([buildZone({ restriction: 'approvalRequired' })]);

  fireEvent.press(screen.getByRole('button', { name: 'Check' }));

  expect(screen.getByRole('heading', { name: 'Approval required' })).toBeOnTheScreen();
});

test('a tap on overlapping zones lists the strictest first', async () => {
  await tapZones([
    buildZone({ name: 'Crane', restriction: 'info' }),
    buildZone({ name: 'Prison', restriction: 'prohibited' }),
  ]);

  const [firstRow, secondRow] = screen.getAllByText(/^(Crane|Prison)$/);
  expect(firstRow).toHaveTextContent('Prison');
  expect(secondRow).toHaveTextContent('Crane');
});

describe('the list of overlapping zones', () => {
  async function openZoneList() {
    return tapZones([buildZone({ name: 'Crane' }), buildZone({ name: 'Prison' })]);
  }

  function setListHeight(height: number) {
    fireEvent(screen.getByRole('heading', { name: '2 zones here' }), 'layout', {
      nativeEvent: { layout: { height } },
    });
  }

  test.each([
    { limit: 'the collapsed height', listHeightPx: 50, expectedPx: 393 },
    { limit: 'its content', listHeightPx: 400, expectedPx: 527 },
    { limit: '70% of the window', listHeightPx: 2000, expectedPx: 934 },
  ])('covers the map up to $limit', async ({ listHeightPx, expectedPx }) => {
    const { map } = await openZoneList();

    setListHeight(listHeightPx);

    expect(map.getProps().attributionOffsetPx).toBe(expectedPx);
  });

  test('frames the tapped position above its fitted height', async () => {
    const { map } = await openZoneList();

    setListHeight(400);

    expect(map.fitBoundsCalls.at(-1)?.paddingPx.bottom).toBe(539);
  });

  test('does not pass its height on to the detail of a zone', async () => {
    const { map } = await openZoneList();
    setListHeight(400);

    fireEvent.press(screen.getByText('Prison'));

    expect(map.getProps().attributionOffsetPx).toBe(934);
  });
});

test('a sea-level floor is shown as published and marked as an estimate', async () => {
  const publishedLower = { value: 2000, unit: 'ft', reference: 'seaLevel' } as const;

  await tapZones([buildZone({ volumes: [buildVolume({ lowerM: 50, publishedLower })] })]);

  expect(screen.getByText(/^2,000 ft \(609.6 m\) above sea level/)).toBeOnTheScreen();
  expect(screen.getByText(/is an estimate/)).toBeOnTheScreen();
});

test('an inactive zone says when it starts', async () => {
  await tapZones([
    buildZone({
      inactiveIntervals: [{ start: '2027-01-09T12:00:00Z', end: '2027-01-09T17:00:00Z' }],
    }),
  ]);

  expect(screen.getByText('Not active now')).toBeOnTheScreen();
  expect(screen.getByText('From 18:00')).toBeOnTheScreen();
});

test('a tap on the phone number starts a call', async () => {
  const contact = {
    name: 'Heliport desk',
    service: null,
    phone: '+352 00 00 00',
    email: null,
    url: null,
    purpose: null,
    leadTimeMinutes: null,
  };
  const { device } = await tapZones([buildZone({ contacts: [contact] })]);

  fireEvent.press(screen.getByText('+352 00 00 00'));

  expect(device.getEvents()).toEqual([{ type: 'openUrl', url: 'tel:+352000000' }]);
});

test('an open zone that a sync removes is shown as withdrawn', async () => {
  const zone = buildZone();
  const { server } = await tapZones([zone]);

  server.delta = {
    ...server.delta,
    cursor: 'second',
    reset: false,
    zones: [],
    removedIds: [zone.id],
  };
  await advanceClock(61_000);

  expect(screen.getByText('Zone withdrawn')).toBeOnTheScreen();
});

test('a layer toggle hides its zones', async () => {
  const { map } = await launchApp(
    createZoneServer([
      buildZone({ restriction: 'prohibited' }),
      buildZone({ restriction: 'info' }),
    ]),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Prohibited' }));

  expect(map.getProps().polygons).toMatchObject([{ strokeColor: applyOpacity('notice', 1) }]);
});

test('a zone above the height filter loses its fill', async () => {
  const { map } = await launchApp(
    createZoneServer([buildZone({ volumes: [buildVolume({ lowerM: 50 })] })]),
  );

  fireEvent.press(screen.getByRole('button', { name: 'Height filter: 120 m' }));
  fireEvent(screen.getByLabelText('Max height'), 'valueChange', 0);

  expect(map.getProps().polygons).toMatchObject([{ fillColor: null }]);
});

test('the map style survives a restart', async () => {
  const { adapters } = await launchApp(createZoneServer());
  fireEvent.press(screen.getByRole('button', { name: 'Layers' }));
  fireEvent.press(screen.getByRole('radio', { name: 'Satellite' }));
  await advanceClock();

  const { map } = await launchApp({ fileStore: adapters.fileStore });

  expect(map.getProps().mapStyle).toBe('satellite');
});

test.each([
  ['prohibited', 'prohibited'],
  ['approvalRequired', 'approvalRequired'],
  ['info', 'notice'],
] as const)(
  'a zone with restriction=%s is drawn in the %s colour',
  async (restriction, expectedColor) => {
    const { map } = await launchApp(createZoneServer([buildZone({ restriction })]));

    expect(map.getProps().polygons).toMatchObject([
      { strokeColor: applyOpacity(expectedColor, 1) },
    ]);
  },
);
