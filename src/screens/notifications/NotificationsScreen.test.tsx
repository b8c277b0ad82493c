import { screen } from '@testing-library/react-native';

import { buildNotification, buildPlan } from '../../../dev/fakes/planFactory';
import { buildZone } from '../../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../../dev/stub-api/records';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchApp, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function openNotifications(...launchArguments: Parameters<typeof launchSignedIn>) {
  const fakes = await launchSignedIn(...launchArguments);
  await openTab('Profile');
  await pressButton(/^Notifications/);
  return fakes;
}

test('the bell names the unread count', async () => {
  const notifications = [buildNotification(), buildNotification({ read: true })];

  await launchSignedIn(createStubApi({ notifications }));
  await openTab('Profile');

  expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeOnTheScreen();
});

test.each([
  ['2027-01-08T23:30:00Z', 'Today'],
  ['2027-01-08T22:30:00Z', 'Yesterday'],
  ['2027-01-04T12:00:00Z', 'Mon 4 Jan'],
  ['2026-12-30T12:00:00Z', '30 Dec 2026'],
])('sentAt=%s is grouped under %s', async (sentAt, expected) => {
  await openNotifications(createStubApi({ notifications: [buildNotification({ sentAt })] }));

  expect(screen.getByRole('heading', { name: expected })).toBeOnTheScreen();
});

test('a tap opens the notification’s plan', async () => {
  const plan = buildPlan();
  const notifications = [buildNotification({ targetId: plan.id })];
  await openNotifications(createStubApi({ plans: [plan], notifications }));

  await pressButton(/Plan approved/);

  expect(screen.getByText(plan.reference)).toBeOnTheScreen();
});

test('a tap marks the notification read', async () => {
  const stubApi = createStubApi({ notifications: [buildNotification()] });
  await openNotifications(stubApi);

  await pressButton(/Plan approved/);

  expect(stubApi.records.notifications).toMatchObject([{ read: true }]);
});

test('Mark all as read removes the unread marks', async () => {
  await openNotifications(
    createStubApi({ notifications: [buildNotification(), buildNotification()] }),
  );

  await pressButton('Mark all as read');

  expect(screen.queryByLabelText('Unread')).toBeNull();
});

test('a zone that is not cached yet is synced and opened', async () => {
  const zone = buildZone({ name: 'Rescue operation' });
  const notifications = [
    buildNotification({ title: 'Closed', targetType: 'zone', targetId: zone.id }),
  ];
  const stubApi = createStubApi({ notifications });
  await openNotifications(stubApi);
  stubApi.records.zoneDelta = buildZoneDelta({ zones: [zone] });

  await pressButton(/Closed/);

  expect(screen.getByRole('heading', { name: 'Rescue operation' })).toBeOnTheScreen();
});

test('a withdrawn zone is reported', async () => {
  const notifications = [buildNotification({ title: 'Closed', targetType: 'zone' })];
  await openNotifications(createStubApi({ notifications }));

  await pressButton(/Closed/);

  expect(screen.getByText('It has ended or was withdrawn.')).toBeOnTheScreen();
});

test('a push opens its zone on a first launch without cached zones', async () => {
  const zone = buildZone({ name: 'Rescue operation' });
  const launchPush = buildNotification({ targetType: 'zone', targetId: zone.id });

  await launchSignedIn(createStubApi({ zoneDelta: buildZoneDelta({ zones: [zone] }) }), {
    launchPush,
  });
  await advanceClock();

  expect(screen.getByRole('heading', { name: 'Rescue operation' })).toBeOnTheScreen();
});

test('a push that is opened after sign-out offers sign-in', async () => {
  await launchApp({ fetch: createStubApi().fetch, launchPush: buildNotification() });

  expect(screen.getByText('Know when things change')).toBeOnTheScreen();
});

test('the list loads when the push permission is denied', async () => {
  await openNotifications(createStubApi({ notifications: [buildNotification()] }), {
    deviceState: { pushPermission: 'denied' },
  });

  expect(screen.getByText('Plan approved')).toBeOnTheScreen();
});

test('the permission banner opens the system settings', async () => {
  const { device } = await openNotifications(createStubApi(), {
    deviceState: { pushPermission: 'denied' },
  });

  await pressButton('Settings');

  expect(device.getEvents()).toContainEqual({ type: 'openAppSettings' });
});

test.each([
  ['clearance', 'plan', 'Take-off clearance'],
  ['message', 'planList', 'My plans'],
  ['message', 'profile', 'Profile'],
  ['reminder', 'document', 'Document'],
  ['reminder', 'pilot', 'Pilot'],
] as const)('kind=%s with targetType=%s opens %s', async (kind, targetType, expectedTitle) => {
  const notification = buildNotification({ kind, targetType, title: 'Sample title' });
  await launchSignedIn(createStubApi({ notifications: [notification] }));
  await pressButton(/^Notifications/);

  await pressButton(/Sample title/);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});
