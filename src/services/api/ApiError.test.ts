import { createResponseError } from './ApiError';

test.each([
  [409, { code: 'versionConflict', detail: '' }, false],
  [500, { code: 'internalError', detail: '' }, true],
  [503, { code: 'databaseUnavailable', detail: '' }, true],
  [404, '<html>A proxy page</html>', true],
])('status=%i with body=%j has isRetryable=%s', (status, body, expected) => {
  expect(createResponseError(status, body).isRetryable).toBe(expected);
});
