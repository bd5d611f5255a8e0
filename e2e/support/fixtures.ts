import { readFile } from 'node:fs/promises';

import { test as baseTest, expect, type FileChooser, type Page } from '@playwright/test';

import { trackRequests } from './network';
import { createStore, type Store } from './server';
import { API_URL } from './stack';

export { expect };

/** Points the app at the test server, and fails the test on an uncaught error in the app. */
const provideAppPage = async (page: Page, provide: (page: Page) => Promise<void>) => {
  const errorStacks: string[] = [];
  page.on('pageerror', (error) => errorStacks.push(error.stack ?? error.message));
  await page.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), API_URL);
  await provide(page);
  expect(errorStacks).toEqual([]);
};

interface Fixtures {
  /** Another phone, with storage of its own. */
  secondPage: Page;
  store: Store;
}

export const test = baseTest.extend<Fixtures>({
  page: ({ page }, provide) => provideAppPage(page, provide),
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provideAppPage(await context.newPage(), provide).finally(() => context.close());
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  store: async ({}, provide) => provide(await createStore()),
});

/** Starts the app with `session` in its secure storage, as after an earlier sign-in. */
export const openApp = async (page: Page, session: object) => {
  await page.goto('/metadata.json');
  await page.evaluate((value) => localStorage.setItem('session', value), JSON.stringify(session));
  await page.goto('/');
  await expect(page.getByRole('tablist')).toBeVisible();
};

/** Also waits for the socket and the first requests, so that only a live event can report a later change. */
export const openConnectedApp = async (page: Page, session: object) => {
  const waitUntilIdle = trackRequests(page);
  await openApp(page, session);
  await page.waitForFunction(() => window.simulatedDevice.socket?.readyState === WebSocket.OPEN);
  await waitUntilIdle();
};

/** A sheet or a menu follows its screen in the page, so the last match is the one on top. */
export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();

export const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true }).last();

export const getRadio = (page: Page, name: string | RegExp) => page.getByRole('radio', { name, exact: true }).last();

export const getHeading = (page: Page, name: string) => page.getByRole('heading', { name, exact: true }).last();

/** Like a query by role, it leaves out covered screens and inactive tabs. */
export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden="true"] *):visible')).last();

/** Returns the element that groups `label` with its values. */
export const getLabeledGroup = (page: Page, label: string | RegExp) => getText(page, label).locator('..');

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

/** Answers the file dialog that `openDialog` opens. */
export const chooseFile = async (
  page: Page,
  openDialog: () => Promise<void>,
  file: Parameters<FileChooser['setFiles']>[0],
) => {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), openDialog()]);
  await fileChooser.setFiles(file);
};

/** Resolves to the file that `startDownload` downloads, in the form that chooseFile takes. */
export const downloadFile = async (page: Page, startDownload: () => Promise<void>) => {
  const [download] = await Promise.all([page.waitForEvent('download'), startDownload()]);
  const buffer = await readFile(await download.path());
  return { name: download.suggestedFilename(), mimeType: 'application/octet-stream', buffer };
};
