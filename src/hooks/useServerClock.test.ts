import { act, renderHook } from '@testing-library/react-native';

import { useServerClockStore } from '../store/serverClockStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { recordServerTime, useServerMinuteMs, useServerNowMs } from './useServerClock';

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-09T13:32:00Z') });
  useServerClockStore.setState({ offsetMs: 0 });
});

test('follows the server when the device clock is an hour behind', () => {
  recordServerTime('2027-01-09T14:32:00Z', Date.now());
  const { result } = renderHook(useServerNowMs);

  act(() => jest.advanceTimersByTime(2000));

  expect(result.current).toBe(Date.parse('2027-01-09T14:32:02Z'));
});

test('a slower response does not move the clock backwards', () => {
  recordServerTime('2027-01-09T13:40:00Z', Date.now());

  recordServerTime('2027-01-09T13:39:59.600Z', Date.now());

  expect(renderHook(useServerNowMs).result.current).toBe(Date.parse('2027-01-09T13:40:00Z'));
});

test.each([
  { serverTime: '13:27:00', roundTripMs: 300_000, expectedTime: '13:32:00' },
  { serverTime: '13:27:00', roundTripMs: 200, expectedTime: '13:27:00' },
  { serverTime: '13:37:00', roundTripMs: 300_000, expectedTime: '13:37:00' },
  { serverTime: '11:32:00', roundTripMs: 3000, expectedTime: '11:32:03' },
])(
  'a sample of $serverTime after $roundTripMs ms gives $expectedTime',
  ({ serverTime, roundTripMs, expectedTime }) => {
    recordServerTime(`2027-01-09T${serverTime}Z`, Date.now() - roundTripMs);

    expect(renderHook(useServerNowMs).result.current).toBe(
      Date.parse(`2027-01-09T${expectedTime}Z`),
    );
  },
);

test.each([useServerNowMs, useServerMinuteMs, useCurrentMinuteMs])(
  '%p is correct in the repeated hour at the end of daylight saving time',
  (useTimeMs) => {
    jest.setSystemTime(new Date('2027-10-31T01:10:00.500Z'));

    expect(renderHook(useTimeMs).result.current).toBe(Date.parse('2027-10-31T01:10:00Z'));
  },
);
