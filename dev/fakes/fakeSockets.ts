import type { OpenSocket } from '../../src/platform/webSocket';
import type { LiveEvent } from '../../src/types/api';

/** The server's end of one connection. It emits nothing until a test does. */
export interface FakeSocket {
  url: string;
  sentTexts: string[];
  isClosed: boolean;
  /** Completes the handshake and sends `ready`. */
  acceptConnection(): void;
  emitEvent(event: LiveEvent): void;
  emitClose(code: number): void;
}

export interface FakeSockets {
  openSocket: OpenSocket;
  /** Every connection attempt, oldest first. */
  connections: FakeSocket[];
  getLatest(): FakeSocket;
}

export function createFakeSockets(): FakeSockets {
  const connections: FakeSocket[] = [];

  return {
    connections,
    getLatest() {
      const socket = connections.at(-1);
      if (!socket) throw new Error('getLatest was called before openSocket');
      return socket;
    },
    openSocket(url, listeners) {
      const socket: FakeSocket = {
        url,
        sentTexts: [],
        isClosed: false,
        acceptConnection() {
          if (!socket.isClosed) listeners.onOpen();
          socket.emitEvent({ type: 'ready' });
        },
        emitEvent(event) {
          if (!socket.isClosed) listeners.onMessage(JSON.stringify(event));
        },
        emitClose(code) {
          if (!socket.isClosed) listeners.onClose(code);
          socket.isClosed = true;
        },
      };
      connections.push(socket);
      return {
        send: (text) => socket.sentTexts.push(text),
        close() {
          socket.isClosed = true;
        },
      };
    },
  };
}
