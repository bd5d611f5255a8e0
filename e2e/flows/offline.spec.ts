import type { Page } from '@playwright/test';

import { waitUntilStored } from '../support/device';
import { expect, getButton, getRadio, getText, openApp, openConnectedApp, openTab, test } from '../support/fixtures';
import { API_URL_PATTERN, holdRequests, interceptSocket } from '../support/network';
import { getOrderRow, getOrderRows, getProductRow, getProductRows } from '../support/steps';

const getOfflineBanner = (page: Page) => page.getByRole('alert').filter({ hasText: 'Offline' });

test('a cold start without the server shows the cached lists under the Offline banner', async ({ page, store }) => {
  await store.addOrder();
  const socket = await interceptSocket(page);
  await openApp(page, store.session);
  for (const text of ['"number":1', 'Apple juice', 'Quito']) await waitUntilStored(page, text);

  await page.route(API_URL_PATTERN, (route) => route.abort());
  await socket.disconnect();
  await page.reload();

  await expect(getOfflineBanner(page)).toContainText('Showing data from');
  await expect(getOrderRow(page, 1)).toBeVisible();
  await openTab(page, 'Catalog');
  await expect(getProductRow(page, 'Apple juice')).toBeVisible();
  await openTab(page, 'Customers');
  await expect(getButton(page, /^José Muñoz Quito/)).toBeVisible();
});

test('a hanging server counts as offline until it answers again', async ({ page, store }) => {
  await store.addOrder();
  const socket = await interceptSocket(page);
  await openApp(page, store.session);
  await waitUntilStored(page, '"number":1');

  const releaseRequests = await holdRequests(page, API_URL_PATTERN);
  await socket.disconnect();
  await page.reload();
  await expect(getOrderRow(page, 1)).toBeVisible();
  // The app's own request timeout has to pass first.
  await expect(getOfflineBanner(page)).toBeVisible({ timeout: 30_000 });
  await expect(getButton(page, 'New sale')).toBeDisabled();

  releaseRequests();
  socket.allowConnections();
  await expect(getOfflineBanner(page)).toBeHidden();
  await expect(getButton(page, 'New sale')).toBeEnabled();
});

test('when the network reconnects, missed orders load and live updates resume', async ({ page, store }) => {
  const product = await store.addProduct();
  const customer = await store.addCustomer();
  await openConnectedApp(page, store.session);
  await page.context().setOffline(true);
  await expect(getOfflineBanner(page)).toBeVisible();
  await customer.placeOrder(product);

  await page.context().setOffline(false);

  await expect(getOfflineBanner(page)).toBeHidden();
  await expect(getOrderRow(page, 1)).toContainText('New');
  await customer.placeOrder(product);
  await expect(getOrderRow(page, 2)).toContainText('New');
});

test('an order opened earlier is read-only offline', async ({ page, store }) => {
  await store.addOrder();
  await openApp(page, store.session);
  await getOrderRow(page, 1).click();
  await expect(getButton(page, 'Advance status')).toBeEnabled();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getOrderRow(page, 1).click();

  await expect(getText(page, /^Av\. Amazonas 24/)).toBeVisible();
  await expect(getButton(page, 'Advance status')).toBeDisabled();
  await expect(getButton(page, 'Cancel')).toBeDisabled();
});

test('an order in transit has its address offline without having been opened', async ({ page, store }) => {
  await store.changeOrderStatus(await store.addOrder(1, { delivery_address: 'Calle Larga 7' }), 'in_transit');
  await openApp(page, store.session);
  await waitUntilStored(page, 'Calle Larga 7');

  await page.context().setOffline(true);
  await getOrderRow(page, 1).click();

  await expect(getText(page, 'Calle Larga 7')).toBeVisible();
});

test('status chips filter the cached orders offline', async ({ page, store }) => {
  await store.addOrder();
  await store.changeOrderStatus(await store.addOrder(), 'in_transit');
  await openApp(page, store.session);
  await expect(getOrderRows(page)).toHaveCount(2);

  await page.context().setOffline(true);
  await getRadio(page, 'In transit').click();

  await expect(getOrderRows(page)).toHaveText([/#2 /]);
});

test('search finds cached products offline', async ({ page, store }) => {
  for (const name of ['Café', 'Rice']) await store.addProduct({ name });
  await openApp(page, store.session);
  await waitUntilStored(page, 'Café');

  await page.context().setOffline(true);
  await openTab(page, 'Catalog');
  await page.getByRole('searchbox').fill('cafe');

  await expect(getProductRows(page)).toHaveText([/Café/]);
});
