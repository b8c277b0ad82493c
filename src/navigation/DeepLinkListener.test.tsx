import { act, screen } from '@testing-library/react-native';

import { buildAccount, buildUser } from '../../dev/fakes/accountFactory';
import { buildPlan } from '../../dev/fakes/planFactory';
import type { SimulatedDevice } from '../../dev/fakes/simulatedDevice';
import { buildZone } from '../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../dev/stub-api/records';
import { createStubApi, type StubApi } from '../../dev/stub-api/stubApi';
import { advanceClock, launchApp, launchSignedIn, TEST_NOW } from '../../dev/testing/launchApp';
import { fillField, openTab, pressButton } from '../../dev/testing/screenSteps';
import { useFlightStore } from '../store/flightStore';
import { useMapSheetStore } from '../store/mapSheetStore';

const PLAN = buildPlan({ purpose: 'Bridge survey' });
const ZONE = buildZone();
const PLAN_URL = `clearway://plans/${PLAN.id}`;

let api: StubApi;

beforeEach(() => {
  jest.useFakeTimers({ now: TEST_NOW });
  api = createStubApi({ plans: [PLAN], zoneDelta: buildZoneDelta({ zones: [ZONE] }) });
});

async function openLink(device: SimulatedDevice, url: string) {
  act(() => device.openLink(url));
  await advanceClock();
  await advanceClock(1000);
}

async function launchAsGuest(launchUrl: string) {
  await launchApp({ fetch: api.fetch, deviceState: { launchUrl } });
  await advanceClock(1000);
}

async function completeSignIn() {
  await fillField('Email address', 'pilot@example.org');
  await pressButton('Send code');
  await fillField('Six-digit code', '482917');
  await advanceClock(1000);
}

test.each([
  [PLAN_URL, 'Bridge survey'],
  [`${PLAN_URL}/messages`, 'Messages'],
  [`${PLAN_URL}/clearance`, 'Take-off clearance'],
  ['clearway://notifications', 'Notifications'],
])('%s opens "%s" in the running app', async (url, expectedTitle) => {
  const { device } = await launchSignedIn(api);

  await openLink(device, url);

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('Back from the screen of a launch link leads to the tabs', async () => {
  await launchSignedIn(api, { deviceState: { launchUrl: PLAN_URL } });
  await advanceClock(1000);

  await pressButton('Back');

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('a plan link opens the review for an approver', async () => {
  api.records.account = buildAccount({ user: buildUser({ role: 'approver' }) });

  await launchSignedIn(api, { deviceState: { launchUrl: PLAN_URL } });
  await advanceClock();

  expect(api.requests.map(({ path }) => path)).toContain(`/plans/${PLAN.id}/review`);
});

test('a guest arrives after signing in', async () => {
  await launchAsGuest(PLAN_URL);

  await completeSignIn();

  expect(screen.getByRole('heading', { name: 'Bridge survey' })).toBeOnTheScreen();
});

test('a dismissed sign-in discards its link', async () => {
  await launchAsGuest(PLAN_URL);
  await pressButton('Back');
  await openTab('Profile');
  await pressButton('Sign in');

  await completeSignIn();

  expect(screen.getByRole('tab', { name: 'Profile' })).toBeSelected();
});

test('a zone link opens the sheet for a guest after the first download', async () => {
  await launchAsGuest(`clearway://zones/${ZONE.id}`);

  expect(useMapSheetStore.getState().sheets).toMatchObject([{ match: { zone: { id: ZONE.id } } }]);
});

test('a check link starts a quick check at its position', async () => {
  await launchAsGuest('clearway://check?lat=49.61&lon=6.13');

  expect(useFlightStore.getState().areaDraft?.center).toEqual([6.13, 49.61]);
});

test('a check link at a pole gives no verdict', async () => {
  await launchAsGuest('clearway://check?lat=90&lon=180');

  expect(screen.getAllByText(/outside/i)).not.toHaveLength(0);
});

test('a malformed link shows an error', async () => {
  await launchAsGuest('clearway://plans/42');

  expect(screen.getByText('Couldn’t open this link')).toBeOnTheScreen();
});
