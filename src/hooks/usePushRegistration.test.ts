import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { createStubApi, type StubApi } from '../../dev/stub-api/stubApi';
import { launchApp, launchSignedIn, TEST_NOW } from '../../dev/testing/launchApp';
import { openTab, pressButton } from '../../dev/testing/screenSteps';

beforeEach(() => jest.useFakeTimers({ now: TEST_NOW }));

function listUploads({ requests }: StubApi) {
  return requests.filter(({ path }) => path === '/account/push-token').map(({ body }) => body);
}

test('a guest is not asked for the permission', async () => {
  const { device } = await launchApp({
    fetch: createStubApi().fetch,
    deviceState: { pushPermission: 'undetermined' },
  });

  expect(device.getState().pushPermission).toBe('undetermined');
});

test('the token of a signed-in user is uploaded', async () => {
  const stubApi = createStubApi();

  const { push } = await launchSignedIn(stubApi);

  expect(listUploads(stubApi)).toEqual([{ token: await push.gateway.register(), platform: 'ios' }]);
});

test('nothing is uploaded when the permission is denied', async () => {
  const stubApi = createStubApi();

  await launchSignedIn(stubApi, { deviceState: { pushPermission: 'denied' } });

  expect(listUploads(stubApi)).toEqual([]);
});

test('a failed upload is retried at the next launch', async () => {
  const stubApi = createStubApi();
  stubApi.failNextRequest('PUT', '/account/push-token', 'network');
  const { fileStore, secureStore } = (await launchSignedIn(stubApi)).adapters;

  await launchApp({ fetch: stubApi.fetch, fileStore, secureStore });

  expect(listUploads(stubApi)).toHaveLength(2);
});

test('a failed token request is not shown as a denied permission', async () => {
  const { push } = await launchSignedIn(createStubApi());
  jest.spyOn(push.gateway, 'register').mockResolvedValue(null);
  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));

  await openTab('Profile');
  await pressButton('Settings');

  expect(screen.getByText('Allowed, but not connected yet')).toBeOnTheScreen();
});
