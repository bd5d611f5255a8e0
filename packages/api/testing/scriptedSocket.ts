import type { LiveEvent, SocketFactory } from '../src';

/** A WebSocket whose server side the test plays. */
class ScriptedSocket {
  onopen: (() => void) | null = null;
  onclose: (() => void) | null = null;
  onmessage: ((message: { data: string }) => void) | null = null;
  readonly send = jest.fn();
  readonly close = jest.fn();

  constructor(
    readonly url: string,
    readonly token: string,
  ) {}

  acceptConnection(): void {
    this.onopen?.();
  }

  dropConnection(): void {
    this.onclose?.();
  }

  emitEvent(event: LiveEvent): void {
    this.onmessage?.({ data: JSON.stringify(event) });
  }
}

export const createScriptedSockets = () => {
  const sockets: ScriptedSocket[] = [];

  const createSocket: SocketFactory = (url, token) => {
    const socket = new ScriptedSocket(url, token);
    sockets.push(socket);
    return socket as unknown as WebSocket;
  };

  const getLatestSocket = (): ScriptedSocket => {
    const socket = sockets.at(-1);
    if (!socket) throw new Error('createSocket has not been called');
    return socket;
  };

  return { createSocket, getLatestSocket, getSocketCount: (): number => sockets.length };
};
