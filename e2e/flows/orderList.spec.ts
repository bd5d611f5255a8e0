import accounts from '../../dev/accounts.json';
import { expect, getButton, getHeading, getRadio, openApp, openConnectedApp, test } from '../support/fixtures';
import { createClient, createSession } from '../support/server';
import { getOrderRow, getOrderRows } from '../support/steps';

const PAGE_SIZE = 50;

test.describe('with three months of orders', () => {
  test('scrolling loads the older pages', async ({ page }) => {
    const session = await createSession(accounts.owner);
    const [latestOrder] = (await createClient(session.token).get('/orders')).results;
    const thirdPageRow = getOrderRow(page, latestOrder.number - 2 * PAGE_SIZE);
    await openApp(page, session);
    await getOrderRow(page, latestOrder.number).hover();

    await expect(async () => {
      await page.mouse.wheel(0, 500);
      expect(await thirdPageRow.isVisible()).toBe(true);
    }).toPass({ intervals: [50] });
  });

  test('the list keeps its scroll position behind an opened order', async ({ page }) => {
    const session = await createSession(accounts.owner);
    const [latestOrder] = (await createClient(session.token).get('/orders')).results;
    const olderRow = getOrderRow(page, latestOrder.number - 16);
    await openConnectedApp(page, session);
    await getOrderRow(page, latestOrder.number).hover();
    await page.mouse.wheel(0, 1000);

    await olderRow.click();
    await expect(getButton(page, 'Share receipt')).toBeVisible();
    await getButton(page, 'Back').click();

    await expect(olderRow).toBeInViewport();
  });

  test('a custom date range lists the orders of its days', async ({ page }) => {
    const session = await createSession(accounts.owner);
    const api = createClient(session.token);
    const [firstOrder] = (await api.get('/orders?search=1')).results;
    const day = firstOrder.created_at.slice(0, 10);
    const expectedOrders = (await api.get(`/orders?date_from=${day}&date_to=${day}`)).results;
    await openApp(page, session);

    await getButton(page, 'Date range').click();
    for (const label of ['From', 'To']) {
      await getButton(page, new RegExp(`^${label}:`)).click();
      await page.getByLabel(label, { exact: true }).fill(day);
    }
    await getButton(page, 'Apply').click();

    await expect(getOrderRow(page, 1)).toBeVisible();
    await expect(getOrderRows(page)).toHaveCount(expectedOrders.length);
  });
});

test.describe('with an order in each status', () => {
  test.beforeEach(async ({ page, store }) => {
    const product = await store.addProduct();
    const jose = await store.addCustomer({ full_name: 'José Muñoz' });
    const ana = await store.addCustomer({ full_name: 'Ana Vera' });
    await jose.placeOrder(product);
    await store.changeOrderStatus(await ana.placeOrder(product), 'in_transit');
    const shippedOrder = await store.changeOrderStatus(await ana.placeOrder(product), 'in_transit');
    await store.changeOrderStatus(shippedOrder, 'delivered');
    await store.changeOrderStatus(await ana.placeOrder(product), 'cancelled');
    await openApp(page, store.session);
    await expect(getOrderRows(page)).toHaveCount(4);
  });

  test('each status chip lists only its orders', async ({ page }) => {
    const rowsByChip = { 'Pending · 1': /#1 /, 'In transit': /#2 /, Delivered: /#3 /, Cancelled: /#4 / };

    for (const [chipName, expectedRow] of Object.entries(rowsByChip)) {
      await getRadio(page, chipName).click();
      await expect(getOrderRows(page)).toHaveText([expectedRow]);
    }
  });

  test('search finds an order by its customer, in any word order and without accents', async ({ page }) => {
    await getButton(page, 'Search orders').click();
    await page.getByRole('searchbox').fill('munoz jose');

    await expect(getOrderRows(page)).toHaveText([/José Muñoz/]);
  });

  test('search finds an order by its number', async ({ page }) => {
    await getButton(page, 'Search orders').click();
    await page.getByRole('searchbox').fill('#3');

    await expect(getOrderRows(page)).toHaveText([/#3 /]);
  });

  test('Show all removes a date preset that matches nothing', async ({ page }) => {
    await getButton(page, 'Date range').click();
    await getRadio(page, 'Last month').click();
    await expect(getHeading(page, 'No orders match')).toBeVisible();

    await getButton(page, 'Show all').click();

    await expect(getOrderRows(page)).toHaveCount(4);
  });
});
