import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { buildNotification, buildPlan } from '../../dev/fakes/planFactory';
import { buildZone } from '../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../dev/stub-api/records';
import { createStubApi } from '../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../dev/testing/launchApp';
import { openTab, pressButton } from '../../dev/testing/screenSteps';
import { useAirspaceStore } from '../store/airspaceStore';
import { useSessionStore } from '../store/sessionStore';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

test('a toast opens the target of its notification', async () => {
  const plan = buildPlan();
  const { sockets } = await launchSignedIn(createStubApi({ plans: [plan] }));
  const notification = buildNotification({ targetId: plan.id });

  act(() => sockets.getLatest().emitEvent({ type: 'notification', notification }));
  await pressButton(/Plan approved/);

  expect(screen.getByText(plan.reference)).toBeOnTheScreen();
});

test('Dismiss hides a toast', async () => {
  const { push } = await launchSignedIn(createStubApi());
  act(() => push.emitReceive(buildNotification()));

  await pressButton('Dismiss');

  expect(screen.queryByText('Plan approved')).toBeNull();
});

test.each([
  { state: 'visible', elapsedMs: 1000 },
  { state: 'waiting', elapsedMs: 4000 },
])('opening a thread removes its $state toast', async ({ elapsedMs }) => {
  const plan = buildPlan();
  const message = { title: 'New message', targetType: 'messages', targetId: plan.id } as const;
  const { push } = await launchSignedIn(createStubApi({ plans: [plan] }));
  act(() => push.emitReceive(buildNotification(message)));
  act(() => push.emitReceive(buildNotification(message)));

  act(() => push.emitOpen(buildNotification(message)));
  await advanceClock(elapsedMs);

  expect(screen.queryByText('New message')).toBeNull();
});

test('a plan that enters the queue shows no toast', async () => {
  const { push } = await launchSignedIn(createStubApi());

  act(() => push.emitReceive(buildNotification({ title: 'New plan', targetType: 'planReview' })));
  await advanceClock();

  expect(screen.queryByText('New plan')).toBeNull();
});

test('a push shows no second toast for a notification from the socket', async () => {
  const { push, sockets } = await launchSignedIn(createStubApi());
  const notification = buildNotification();
  act(() => sockets.getLatest().emitEvent({ type: 'notification', notification }));
  await advanceClock(8000);

  act(() => push.emitReceive(notification));
  await advanceClock();

  expect(screen.queryByText('Plan approved')).toBeNull();
});

test.each([
  { elapsedMs: 2000, expected: 'Plan rejected' },
  { elapsedMs: 4000, expected: 'Airspace changed' },
])(
  'two simultaneous pushes show $expected after $elapsedMs ms',
  async ({ elapsedMs, expected }) => {
    const { push } = await launchSignedIn(createStubApi());

    act(() => push.emitReceive(buildNotification({ title: 'Plan rejected' })));
    act(() => push.emitReceive(buildNotification({ title: 'Airspace changed' })));
    await advanceClock(elapsedMs);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test.each([
  { elapsedMs: 5900, expected: 'Plan rejected' },
  { elapsedMs: 10_000, expected: 'Airspace changed' },
])(
  'a rejection with a zone alert shows $expected after $elapsedMs ms',
  async ({ elapsedMs, expected }) => {
    const { push } = await launchSignedIn(createStubApi());

    act(() => push.emitReceive(buildNotification({ title: 'Plan rejected' })));
    act(() =>
      push.emitReceive(buildNotification({ kind: 'zoneCritical', title: 'Airspace changed' })),
    );
    await advanceClock(elapsedMs);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('a change of zones starts the airspace sync', async () => {
  const stubApi = createStubApi();
  const { sockets } = await launchSignedIn(stubApi);
  stubApi.records.zoneDelta = buildZoneDelta({ zones: [buildZone()] });

  act(() => sockets.getLatest().emitEvent({ type: 'changed', resource: 'zones', id: null }));
  await advanceClock();

  expect(useAirspaceStore.getState().data?.zones).toHaveLength(1);
});

test('a reconnection fetches what the socket missed', async () => {
  const stubApi = createStubApi();
  const { sockets } = await launchSignedIn(stubApi);
  await openTab('Profile');
  sockets.getLatest().emitClose(1006);
  stubApi.records.notifications = [buildNotification()];

  await advanceClock(1000);
  act(() => sockets.getLatest().acceptConnection());
  await advanceClock();

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test('resuming the app replaces the socket', async () => {
  const { sockets } = await launchSignedIn(createStubApi());

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceClock();

  expect(sockets.connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('close code 4401 expires the session', async () => {
  const { sockets } = await launchSignedIn(createStubApi());

  act(() => sockets.getLatest().emitClose(4401));
  await advanceClock();

  expect(useSessionStore.getState().isExpired).toBe(true);
});

test('signing out closes the socket', async () => {
  const { sockets } = await launchSignedIn(createStubApi());
  await openTab('Profile');
  await pressButton('Settings');

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  expect(sockets.connections).toMatchObject([{ isClosed: true }]);
});
