import type { LiveEvent } from './types';

const HEARTBEAT_INTERVAL_MS = 15_000;
const RESPONSE_TIMEOUT_MS = 8_000;
const MIN_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 15_000;

export type SocketFactory = (url: string, token: string) => WebSocket;

interface LiveSocketOptions {
  baseUrl: string;
  token: string;
  createSocket: SocketFactory;
  /** Events published while the socket was closed are lost, so the caller refetches here. */
  onOpen: () => void;
  onEvent: (event: LiveEvent) => void;
  /** A refused handshake looks like a network failure, so the caller checks its session over HTTP here. */
  onClose: () => void;
}

/** The jitter spreads the reconnections of all phones after a server restart. */
const getRetryDelayMs = (failureCount: number): number =>
  Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);

/** Keeps a connection to /live open until the returned function is called. */
export const connectLiveSocket = (options: LiveSocketOptions): (() => void) => {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;

  // One timer serves every state: connecting, idle, awaiting a heartbeat reply and awaiting a retry.
  const scheduleStep = (step: () => void, delayMs: number): void => {
    clearTimeout(timer);
    timer = setTimeout(step, delayMs);
  };

  const closeSocket = (): void => {
    clearTimeout(timer);
    const closedSocket = socket;
    // Android ignores close() during the handshake, so the connection can still open afterwards.
    socket.onopen = () => closedSocket.close();
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
  };

  const handleFailure = (): void => {
    closeSocket();
    scheduleStep(openSocket, getRetryDelayMs(failureCount));
    failureCount += 1;
    options.onClose();
  };

  const sendHeartbeat = (): void => {
    socket.send('ping');
    scheduleStep(handleFailure, RESPONSE_TIMEOUT_MS);
  };

  const openSocket = (): void => {
    socket = options.createSocket(`${options.baseUrl.replace(/^http/, 'ws')}/live`, options.token);
    socket.onclose = handleFailure;
    socket.onopen = () => {
      scheduleStep(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      options.onOpen();
    };
    socket.onmessage = (message) => {
      failureCount = 0;
      scheduleStep(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
      options.onEvent(JSON.parse(message.data));
    };
    scheduleStep(handleFailure, RESPONSE_TIMEOUT_MS);
  };

  openSocket();
  return closeSocket;
};
