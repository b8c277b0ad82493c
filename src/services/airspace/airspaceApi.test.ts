import { createApiClient } from '../api/client';
import { fetchZoneDelta } from './airspaceApi';

function requestDelta(
  fetch: (request: Request) => Promise<Response>,
  since?: string,
  onProgress = jest.fn(),
) {
  return fetchZoneDelta(createApiClient('https://api.example.org', { fetch }), since, onProgress);
}

function waitForAbort(request: Request): Promise<Response> {
  return new Promise((_, reject) =>
    request.signal.addEventListener('abort', () => reject(new Error('Aborted'))),
  );
}

beforeEach(() => jest.useFakeTimers());

test('sends the cursor as since', async () => {
  const fetch = jest.fn().mockResolvedValue(new Response('{}'));

  await requestDelta(fetch, 'abc');

  expect(fetch.mock.lastCall).toMatchObject([{ url: 'https://api.example.org/zones?since=abc' }]);
});

test('reports the received bytes', async () => {
  const onProgress = jest.fn();

  await requestDelta(
    jest.fn().mockResolvedValue(new Response('{"cursor":"é"}')),
    undefined,
    onProgress,
  );

  expect(onProgress).toHaveBeenLastCalledWith(15);
});

test('rejects the page of a captive portal', async () => {
  const delta = requestDelta(jest.fn().mockResolvedValue(new Response('<html>Sign in</html>')));

  await expect(delta).rejects.toThrow(/JSON/);
});

test.each([
  { since: 'abc', timeoutMs: 10_000 },
  { since: undefined, timeoutMs: 120_000 },
])('with since=$since, waits $timeoutMs ms for a response', async ({ since, timeoutMs }) => {
  const onRejected = jest.fn();
  requestDelta(waitForAbort, since).catch(onRejected);

  await jest.advanceTimersByTimeAsync(timeoutMs - 1);
  expect(onRejected).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onRejected).toHaveBeenCalled();
});

test('a body that stalls times out', async () => {
  const onRejected = jest.fn();
  requestDelta(jest.fn().mockResolvedValue(new Response(new ReadableStream())), 'abc').catch(
    onRejected,
  );

  await jest.advanceTimersByTimeAsync(120_000);

  expect(onRejected).toHaveBeenCalledWith(
    new Error('timeoutMs=120000 elapsed at receivedByteCount=0'),
  );
});
