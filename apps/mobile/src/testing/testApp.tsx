/** Runs the real App on stand-in adapters, canned responses, a scripted socket and fake timers. */
import { EventEmitter } from 'node:events';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, onlineManager } from '@tanstack/react-query';
import type { LiveEvent, Membership } from '@tendero/api';
import {
  API_URL,
  type CannedResponses,
  dropConnection,
  installCannedServer,
  NO_CONTENT,
} from '@tendero/api/testing/cannedServer';
import { createScriptedSockets } from '@tendero/api/testing/scriptedSocket';
import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import {
  buildInventoryReport,
  buildOwner,
  buildPage,
  buildProductSummary,
  buildRecentAlerts,
  buildSalesReport,
  buildSession,
  NOW,
} from './builders';
import { advanceTime } from './interactions';
import { createStandInAdapters } from './standInAdapters';
import { App } from '../App';
import { writeStoredSession } from '../auth/sessionStorage';

const EMPTY_STORE_RESPONSES: CannedResponses = {
  'GET /health': { database: true, redis: true },
  'POST /auth/logout': NO_CONTENT,
  'GET /business/invite-code': { invite_code: 'ABCD2345' },
  'GET /orders': buildPage([]),
  'GET /orders/summary': { pending_count: 0, in_transit_count: 0 },
  'GET /categories': [],
  'GET /products': buildPage([]),
  'GET /products/summary': buildProductSummary(),
  'GET /stock-alerts': buildPage([]),
  'GET /stock-alerts/recent': buildRecentAlerts([]),
  'GET /customers': buildPage([]),
  'GET /customers/summary': { customer_count: 0 },
  'GET /promotions': buildPage([]),
  'GET /reports/sales': buildSalesReport(),
  'GET /reports/top-products': { by_sales: [], by_profit: [] },
  'GET /reports/inventory': buildInventoryReport(),
  'GET /reports/below-cost': buildPage([]),
};

/** Drops what a real restart drops: pending timers and the libraries' global state. */
const resetProcessState = (): void => {
  jest.clearAllTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(undefined);
};

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.clearAllMocks();
  resetProcessState();
  await AsyncStorage.clear();
});

export class TestApp {
  readonly sockets = createScriptedSockets();
  readonly adapters = createStandInAdapters(this.sockets.createSocket);
  readonly server;
  private readonly deviceEvents = new EventEmitter().setMaxListeners(0);
  private isConnected = true;

  constructor(responses: CannedResponses) {
    this.server = installCannedServer({ ...EMPTY_STORE_RESPONSES, ...responses });
    this.adapters.network.subscribeToConnection.mockImplementation((listener) => {
      listener(this.isConnected);
      return this.subscribeToEvent('connection', listener);
    });
    jest
      .mocked(AppState.addEventListener)
      .mockImplementation((name, listener) => ({ remove: this.subscribeToEvent(name, listener) }));
  }

  async launch(): Promise<void> {
    await render(<App adapters={this.adapters} apiUrl={API_URL} />);
    await advanceTime();
  }

  /** Waits for the throttled write of the cache, then ends the app. Storage is kept for the next launch. */
  async terminate(): Promise<void> {
    await advanceTime(2000);
    await screen.unmount();
    const now = Date.now();
    resetProcessState();
    jest.setSystemTime(now);
  }

  async setConnected(isConnected: boolean): Promise<void> {
    this.isConnected = isConnected;
    if (isConnected) this.server.endOutage();
    else this.server.startOutage(dropConnection);
    await this.runAction(() => this.deviceEvents.emit('connection', isConnected));
  }

  setAppState(state: AppStateStatus): Promise<void> {
    return this.runAction(() => this.deviceEvents.emit('change', state));
  }

  acceptSocket(): Promise<void> {
    return this.runAction(() => this.sockets.getLatestSocket().acceptConnection());
  }

  dropSocket(): Promise<void> {
    return this.runAction(() => this.sockets.getLatestSocket().dropConnection());
  }

  emitEvents(...events: LiveEvent[]): Promise<void> {
    return this.runAction(() => events.forEach((event) => this.sockets.getLatestSocket().emitEvent(event)));
  }

  tapNotification(): Promise<void> {
    return this.runAction(() => this.adapters.notifications.subscribeToTaps.mock.lastCall?.[0]());
  }

  /** Returns everything in AsyncStorage, once the throttled write of the cache has run. */
  async readStorage(): Promise<string> {
    await advanceTime(2000);
    return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).join('\n');
  }

  private subscribeToEvent<Value>(name: string, listener: (value: Value) => void): () => void {
    this.deviceEvents.on(name, listener);
    return () => void this.deviceEvents.off(name, listener);
  }

  private async runAction(action: () => unknown): Promise<void> {
    await act(() => void action());
    await advanceTime();
  }
}

/** Launches the app with a stored session of `member`, in a store that is empty except for `responses`. */
export const launchApp = async (
  responses: CannedResponses = {},
  member: Membership = buildOwner(),
): Promise<TestApp> => {
  const app = new TestApp({ 'GET /auth/me': { member }, ...responses });
  await writeStoredSession(app.adapters.secureStorage, buildSession({ member }));
  await app.launch();
  return app;
};

export const launchSignedOutApp = async (responses: CannedResponses = {}): Promise<TestApp> => {
  const app = new TestApp(responses);
  await app.launch();
  return app;
};
