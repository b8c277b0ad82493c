export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection cannot be established. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export type OpenSocket = (url: string, listeners: SocketListeners) => Socket;

export function openWebSocket(url: string, listeners: SocketListeners): Socket {
  const webSocket = new WebSocket(url);
  webSocket.onopen = () => listeners.onOpen();
  webSocket.onmessage = (event) => listeners.onMessage(event.data as string);
  webSocket.onclose = (event) => listeners.onClose(event.code);

  return {
    send: (text) => webSocket.send(text),
    close() {
      // Android ignores `close` during the handshake, so the socket can still open.
      webSocket.onopen = () => webSocket.close();
      webSocket.onmessage = null;
      webSocket.onclose = null;
      webSocket.close();
    },
  };
}
