import { connectLiveSocket } from './liveSocket';
import { createScriptedSockets } from '../testing/scriptedSocket';

const connectSocket = () => {
  const sockets = createScriptedSockets();
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn(), onClose: jest.fn() };
  const disconnect = connectLiveSocket({
    baseUrl: 'https://api.example.test',
    token: 'token-1',
    createSocket: sockets.createSocket,
    ...handlers,
  });

  const measureRetryDelayMs = () => {
    const startTime = Date.now();
    sockets.getLatestSocket().dropConnection();
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  };

  return { ...sockets, ...handlers, disconnect, measureRetryDelayMs };
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => jest.mocked(Math.random).mockRestore());

describe('connection', () => {
  it('uses TLS and keeps the token out of the URL', () => {
    expect(connectSocket().getLatestSocket()).toMatchObject({ url: 'wss://api.example.test/live', token: 'token-1' });
  });

  it('delivers parsed events', () => {
    const { getLatestSocket, onEvent } = connectSocket();
    getLatestSocket().acceptConnection();
    getLatestSocket().emitEvent({ type: 'catalog.changed' });
    expect(onEvent.mock.calls).toEqual([[{ type: 'catalog.changed' }]]);
  });

  it('abandons a handshake that takes 8 seconds', () => {
    const { getLatestSocket, onClose } = connectSocket();
    jest.advanceTimersByTime(8000);
    expect(getLatestSocket().close).toHaveBeenCalled();
    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('closes a socket whose handshake completes after disconnect', () => {
    const { getLatestSocket, onOpen, disconnect } = connectSocket();
    disconnect();
    getLatestSocket().close.mockClear();
    getLatestSocket().acceptConnection();
    expect(getLatestSocket().close).toHaveBeenCalledTimes(1);
    expect(onOpen).not.toHaveBeenCalled();
  });

  it('delivers nothing after disconnect', () => {
    const { getLatestSocket, onEvent, disconnect } = connectSocket();
    getLatestSocket().acceptConnection();
    disconnect();
    getLatestSocket().emitEvent({ type: 'catalog.changed' });
    expect(onEvent).not.toHaveBeenCalled();
  });
});

describe('backoff', () => {
  it('doubles the delay up to 15 seconds', () => {
    const { measureRetryDelayMs } = connectSocket();
    expect(Array.from({ length: 7 }, measureRetryDelayMs)).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
  });

  it('shortens the delay by up to half at random', () => {
    jest.mocked(Math.random).mockReturnValue(0);
    expect(connectSocket().measureRetryDelayMs()).toBe(250);
  });

  it('keeps growing while the server accepts and then closes', () => {
    const { getLatestSocket, measureRetryDelayMs } = connectSocket();
    measureRetryDelayMs();
    getLatestSocket().acceptConnection();
    expect(measureRetryDelayMs()).toBe(1000);
  });

  it('resets when a message arrives', () => {
    const { getLatestSocket, measureRetryDelayMs } = connectSocket();
    measureRetryDelayMs();
    getLatestSocket().acceptConnection();
    getLatestSocket().emitEvent({ type: 'pong' });
    expect(measureRetryDelayMs()).toBe(500);
  });

  it('stops on disconnect', () => {
    const { getLatestSocket, getSocketCount, disconnect } = connectSocket();
    getLatestSocket().dropConnection();
    disconnect();
    jest.advanceTimersByTime(60_000);
    expect(getSocketCount()).toBe(1);
  });
});

describe('heartbeat', () => {
  const connectAndIdle = () => {
    const connection = connectSocket();
    connection.getLatestSocket().acceptConnection();
    jest.advanceTimersByTime(15_000);
    return connection;
  };

  it('pings after 15 idle seconds', () => {
    expect(connectAndIdle().getLatestSocket().send.mock.calls).toEqual([['ping']]);
  });

  it('keeps a connection that answers', () => {
    const { getLatestSocket, getSocketCount } = connectAndIdle();
    getLatestSocket().emitEvent({ type: 'pong' });
    jest.advanceTimersByTime(10_000);
    expect(getSocketCount()).toBe(1);
  });

  it('replaces a connection that does not answer', () => {
    const { getSocketCount } = connectAndIdle();
    jest.advanceTimersByTime(10_000);
    expect(getSocketCount()).toBe(2);
  });
});
