/** The network between one page and the server. */
import { expect, type Page, type Request, type WebSocketRoute } from '@playwright/test';

import { API_URL } from './stack';

export const API_URL_PATTERN = `${API_URL}/**`;
const IDLE_TIME_MS = 500;

/**
 * Returns a function that waits until no API request has been in flight for IDLE_TIME_MS. Playwright's `networkidle`
 * state is reached once per navigation, which can be before the app's first request.
 */
export const trackRequests = (page: Page) => {
  const pendingRequests = new Set<Request>();
  let lastEndTime = 0;
  const handleRequestEnd = (request: Request) => {
    if (pendingRequests.delete(request)) lastEndTime = Date.now();
  };
  page.on('request', (request) => request.url().startsWith(API_URL) && pendingRequests.add(request));
  page.on('requestfinished', handleRequestEnd);
  page.on('requestfailed', handleRequestEnd);

  return async () => {
    lastEndTime = Date.now();
    const isIdle = () => pendingRequests.size === 0 && Date.now() - lastEndTime >= IDLE_TIME_MS;
    await expect.poll(isIdle, { message: 'no API request in flight', intervals: [100] }).toBe(true);
  };
};

/** Leaves the requests that match `urlPattern` unanswered until the returned function is called. */
export const holdRequests = async (page: Page, urlPattern: string) => {
  let releaseRequests!: () => void;
  const release = new Promise<void>((resolve) => (releaseRequests = resolve));
  await page.route(urlPattern, (route) => release.then(() => route.continue()));
  return releaseRequests;
};

/** The next POST that matches `urlPattern` reaches the server, and its response does not reach the app. */
export const dropNextResponse = async (page: Page, urlPattern: string) => {
  let isDropped = false;
  await page.route(urlPattern, async (route) => {
    if (isDropped || route.request().method() !== 'POST') return route.continue();
    isDropped = true;
    await route.fetch();
    await route.abort();
  });
};

/** Proxies the live socket so that a test can cut it. Call it before the app opens. */
export const interceptSocket = async (page: Page) => {
  let isBlocked = false;
  let openSocket: WebSocketRoute | undefined;
  await page.routeWebSocket(/\/live/, (socket) => {
    if (isBlocked) return socket.close();
    openSocket = socket;
    return socket.connectToServer();
  });
  return {
    disconnect: async () => {
      isBlocked = true;
      await openSocket?.close();
    },
    allowConnections: () => {
      isBlocked = false;
    },
  };
};
