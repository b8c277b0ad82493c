import { createStubApi, type StubApi } from '../../dev/stub-api/stubApi';
import { launchApp, launchSignedIn, TEST_NOW } from '../../dev/testing/launchApp';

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
