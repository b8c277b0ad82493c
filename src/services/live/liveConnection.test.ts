import { createFakeSockets } from '../../../dev/fakes/fakeSockets';
import { openLiveConnection, UNAUTHENTICATED_CLOSE_CODE } from './liveConnection';

beforeEach(() => {
  jest.useFakeTimers();
  // The jitter then yields 75% of each delay.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
});

afterEach(() => jest.mocked(Math.random).mockRestore());

function openConnection(apiBaseUrl = 'https://api.example.org') {
  const sockets = createFakeSockets();
  const closeConnection = openLiveConnection({
    apiBaseUrl,
    token: 'session-token',
    openSocket: sockets.openSocket,
    onEvent: jest.fn(),
    onUnauthenticated: jest.fn(),
  });

  function measureReconnectDelayMs() {
    const closeTimeMs = Date.now();
    sockets.getLatest().emitClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closeTimeMs;
  }

  return { sockets, closeConnection, measureReconnectDelayMs };
}

test.each([
  ['https://api.example.org', 'wss://api.example.org/events'],
  ['http://127.0.0.1:8000/api/', 'ws://127.0.0.1:8000/api/events'],
])('apiBaseUrl=%s connects to %s', (apiBaseUrl, expected) => {
  expect(openConnection(apiBaseUrl).sockets.getLatest().url).toBe(expected);
});

test('the first message is the token', () => {
  const { sockets } = openConnection();

  sockets.getLatest().acceptConnection();

  expect(sockets.getLatest().sentTexts).toEqual(['{"token":"session-token"}']);
});

test('the reconnect delay doubles up to its maximum', () => {
  const { measureReconnectDelayMs } = openConnection();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([750, 1500, 3000, 6000, 12_000, 22_500, 22_500]);
});

test.each([
  [0, 500],
  [0.9, 950],
])('the random value %d gives a first reconnect delay of %i ms', (randomValue, expectedDelayMs) => {
  jest.mocked(Math.random).mockReturnValue(randomValue);

  expect(openConnection().measureReconnectDelayMs()).toBe(expectedDelayMs);
});

test('a ready event resets the reconnect delay', () => {
  const { sockets, measureReconnectDelayMs } = openConnection();
  measureReconnectDelayMs();

  sockets.getLatest().acceptConnection();

  expect(measureReconnectDelayMs()).toBe(750);
});

test('a stalled handshake is replaced', () => {
  const { sockets } = openConnection();

  jest.advanceTimersByTime(11_000);

  expect(sockets.connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('a connection without pings is replaced', () => {
  const { sockets } = openConnection();
  sockets.getLatest().acceptConnection();

  jest.advanceTimersByTime(36_000);

  expect(sockets.connections).toMatchObject([{ isClosed: true }, { isClosed: false }]);
});

test('a ping keeps the connection open', () => {
  const { sockets } = openConnection();
  sockets.getLatest().acceptConnection();

  jest.advanceTimersByTime(25_000);
  sockets.getLatest().emitEvent({ type: 'ping' });
  jest.advanceTimersByTime(25_000);

  expect(sockets.connections).toMatchObject([{ isClosed: false }]);
});

test('a refused token is not retried', () => {
  const { sockets } = openConnection();

  sockets.getLatest().emitClose(UNAUTHENTICATED_CLOSE_CODE);
  jest.advanceTimersByTime(60_000);

  expect(sockets.connections).toHaveLength(1);
});

test('closing cancels a scheduled reconnect', () => {
  const { sockets, closeConnection } = openConnection();
  sockets.getLatest().emitClose(1006);

  closeConnection();
  jest.advanceTimersByTime(60_000);

  expect(sockets.connections).toHaveLength(1);
});
