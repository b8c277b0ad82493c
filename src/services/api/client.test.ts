import { sendRequest } from './client';

function waitUntilAborted(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
}

test.each([
  { elapsedMs: 9_999, expectedErrors: [] },
  { elapsedMs: 10_000, expectedErrors: [{ code: 'timeout', isRetryable: true }] },
])(
  'a request without a response for $elapsedMs ms has the errors $expectedErrors',
  async ({ elapsedMs, expectedErrors }) => {
    jest.useFakeTimers();
    const errors: unknown[] = [];
    sendRequest(waitUntilAborted).catch((error: unknown) => errors.push(error));

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(errors).toEqual(expectedErrors.map((error) => expect.objectContaining(error)));
  },
);
