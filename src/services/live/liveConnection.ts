import type { Unsubscribe } from '../../platform/adapters';
import type { OpenSocket, Socket } from '../../platform/webSocket';
import type { LiveEvent } from '../../types/api';

export const UNAUTHENTICATED_CLOSE_CODE = 4401;

const HANDSHAKE_TIMEOUT_MS = 10_000;
/** The server sends a ping every 25 s. */
const IDLE_TIMEOUT_MS = 35_000;
const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

interface LiveConnectionOptions {
  apiBaseUrl: string;
  token: string;
  openSocket: OpenSocket;
  onEvent: (event: LiveEvent) => void;
  onUnauthenticated: () => void;
}

/** Exponential backoff. The jitter spreads the reconnections that follow a server restart. */
function getReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket to /events open until unsubscribed or until the server refuses `token`. */
export function openLiveConnection({
  apiBaseUrl,
  token,
  openSocket,
  onEvent,
  onUnauthenticated,
}: LiveConnectionOptions): Unsubscribe {
  const url = `${apiBaseUrl.replace(/^http/i, 'ws').replace(/\/$/, '')}/events`;
  let socket: Socket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    clearTimeout(timer);
    socket.close();
  }

  function scheduleReconnect(): void {
    closeSocket();
    timer = setTimeout(connectSocket, getReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  function handleMessage(text: string): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, IDLE_TIMEOUT_MS);
    const event = JSON.parse(text) as LiveEvent;
    if (event.type === 'ready') failureCount = 0;
    onEvent(event);
  }

  function handleClose(code: number): void {
    if (code !== UNAUTHENTICATED_CLOSE_CODE) return scheduleReconnect();
    closeSocket();
    onUnauthenticated();
  }

  function connectSocket(): void {
    timer = setTimeout(scheduleReconnect, HANDSHAKE_TIMEOUT_MS);
    socket = openSocket(url, {
      // In the URL, the token would reach the logs of every proxy.
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  connectSocket();
  return closeSocket;
}
