/** Sequences of taps that several flows share. */
import type { Page } from '@playwright/test';

import { expect, getButton, getField, getRadio, openApp, openTab } from './fixtures';
import type { Login } from './server';

export const submitSignIn = async (page: Page, { email, password }: Login) => {
  await getField(page, 'Email').fill(email);
  await getField(page, 'Password').fill(password);
  await getButton(page, 'Sign in').click();
};

export const answerDialog = (page: Page, answer: string) =>
  page.getByRole('alertdialog').getByRole('button', { name: answer, exact: true }).click();

const isOpaque = (element: Element): boolean => {
  let ancestor: Element | null = element;
  while (ancestor && getComputedStyle(ancestor).opacity === '1') ancestor = ancestor.parentElement;
  return ancestor === null;
};

/** The action menu ignores taps until it has faded in. */
export const chooseMenuAction = async (page: Page, actionName: string) => {
  const menu = getButton(page, 'Cancel').locator('..');
  await expect.poll(() => menu.evaluate(isOpaque)).toBe(true);
  await menu.getByRole('button', { name: actionName, exact: true }).click();
};

export const openAppAtTab = async (page: Page, session: object, tabName: string) => {
  await openApp(page, session);
  await openTab(page, tabName);
};

export const openMoreEntry = async (page: Page, entryName: string) => {
  await openTab(page, 'More');
  await getButton(page, new RegExp(`^${entryName}`)).click();
};

export const signOut = async (page: Page) => {
  await openMoreEntry(page, 'Sign out');
  await answerDialog(page, 'Sign out');
};

/** `values` maps the label of each field to its text. */
export const fillFields = async (page: Page, values: Record<string, string>) => {
  for (const [label, text] of Object.entries(values)) await getField(page, label).fill(text);
};

export const waitForSheetToClose = (page: Page) => expect(page.getByRole('dialog')).toHaveCount(0);

export const saveSheet = async (page: Page) => {
  await page.getByRole('dialog').getByRole('button', { name: 'Save' }).click();
  await waitForSheetToClose(page);
};

/** Fills and saves the open Adjust stock sheet. */
export const submitStockAdjustment = async (page: Page, delta: number) => {
  await getRadio(page, delta < 0 ? 'Remove' : 'Add').click();
  await getField(page, 'Quantity').fill(String(Math.abs(delta)));
  await saveSheet(page);
};

export const getOrderRows = (page: Page) => page.getByRole('button', { name: /#\d+ / });

export const getOrderRow = (page: Page, orderNumber: number) =>
  page.getByRole('button', { name: new RegExp(`#${orderNumber} `) });

export const getProductRows = (page: Page) => page.getByRole('button', { name: /\$\d/ });

export const getProductRow = (page: Page, productName: string) => getProductRows(page).filter({ hasText: productName });
