import { test as baseTest, expect, type FileChooser, type Page } from '@playwright/test';

import { createStore } from './server';
import { API_URL } from './stack';

export { expect };

export const test = baseTest.extend<{ store: Awaited<ReturnType<typeof createStore>> }>({
  // Every test fails on an uncaught error in the app.
  page: async ({ page }, provide) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await page.addInitScript((apiUrl) => (window.previewApiUrl = apiUrl), API_URL);
    await provide(page);
    expect(pageErrors).toEqual([]);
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

/** Covered screens stay in the page, so the last match is the one on top. */
export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();

export const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true }).last();

export const getText = (page: Page, text: string | RegExp) =>
  page.getByText(text, { exact: true }).filter({ visible: true }).last();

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
