import { act, renderHook } from '@testing-library/react-native';

import { recordServerTime, useServerNowMs } from './useServerClock';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T13:32:00Z') }));

test('follows the server when the device clock is an hour behind', () => {
  recordServerTime('2027-01-09T14:32:00Z');
  const { result } = renderHook(useServerNowMs);

  act(() => jest.advanceTimersByTime(2000));

  expect(result.current).toBe(Date.parse('2027-01-09T14:32:02Z'));
});

test('a slower response does not move the clock backwards', () => {
  recordServerTime('2027-01-09T13:40:00Z');

  recordServerTime('2027-01-09T13:39:59.600Z');

  expect(renderHook(useServerNowMs).result.current).toBe(Date.parse('2027-01-09T13:40:00Z'));
});
