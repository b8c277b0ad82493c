import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { buildActiveFlight, buildLandingOrder } from '../../../dev/fakes/clearanceFactory';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { advanceClock, launchSignedIn, TEST_NOW } from '../../../dev/testing/launchApp';
import { openTab, pressButton } from '../../../dev/testing/screenSteps';
import { useLandingOrderStore } from '../../store/landingOrderStore';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

async function launchWithOrder() {
  const landingOrder = buildLandingOrder({ reason: 'A helicopter is inbound.' });
  const api = createStubApi({
    plans: [buildActiveFlight({ id: landingOrder.planId, landingOrder })],
  });
  const fakes = await launchSignedIn(api);
  await advanceClock();
  return { api, fileStore: fakes.adapters.fileStore, ...fakes };
}

test('shows the reason of an order', async () => {
  await launchWithOrder();

  expect(screen.getByText('A helicopter is inbound.')).toBeOnTheScreen();
});

test('dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await launchWithOrder();

  expect(dismissKeyboard).toHaveBeenCalled();
});

test('repeats the haptic', async () => {
  const { device } = await launchWithOrder();
  const eventCount = device.getEvents().length;

  await advanceClock(3000);

  expect(device.getEvents().slice(eventCount)).toEqual([
    { type: 'haptic', feedback: 'error' },
    { type: 'haptic', feedback: 'error' },
  ]);
});

test('dials the authority', async () => {
  const { device } = await launchWithOrder();

  await pressButton('Call the authority');

  expect(device.getEvents()).toContainEqual({
    type: 'openUrl',
    url: expect.stringMatching(/^tel:/),
  });
});

test('polling finds an order that no event announced', async () => {
  const plan = buildActiveFlight();
  const api = createStubApi({ plans: [plan] });
  await launchSignedIn(api);
  await advanceClock();
  api.records.plans = [{ ...plan, landingOrder: buildLandingOrder({ planId: plan.id }) }];

  await advanceClock(11_000);

  expect(screen.getByText('Land now')).toBeOnTheScreen();
});

test('returns after an offline restart', async () => {
  const { api, fileStore } = await launchWithOrder();

  await launchSignedIn(api, { fileStore, deviceState: { isOnline: false } });

  expect(screen.getByText('Land now')).toBeOnTheScreen();
});

test('an acknowledgement closes the alert while offline', async () => {
  const { device } = await launchWithOrder();
  act(() => device.setState({ isOnline: false }));

  await pressButton('I am landing');

  expect(screen.queryByText('Land now')).toBeNull();
});

test('an offline acknowledgement is delivered after a restart', async () => {
  const { api, device, fileStore } = await launchWithOrder();
  act(() => device.setState({ isOnline: false }));
  await pressButton('I am landing');

  await launchSignedIn(api, { fileStore });

  expect(api.records.plans[0]?.landingOrder?.acknowledgedAt).toEqual(expect.any(String));
});

test('a failed acknowledgement is retried', async () => {
  const { api } = await launchWithOrder();
  api.failNextRequest('POST', '/landing-orders/{id}/acknowledge', 'network');
  await pressButton('I am landing');

  await advanceClock(10_000);
  await advanceClock();

  expect(api.records.plans[0]?.landingOrder?.acknowledgedAt).toEqual(expect.any(String));
});

test('signing out clears the acknowledged order ids', async () => {
  await launchWithOrder();
  await pressButton('I am landing');
  await openTab('Profile');
  await pressButton('Settings');

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  expect(useLandingOrderStore.getState().acknowledgedIds).toEqual([]);
});
