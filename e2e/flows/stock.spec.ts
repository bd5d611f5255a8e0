import { expectDeviceRecord, waitUntilStored } from '../support/device';
import {
  expect,
  getButton,
  getField,
  getHeading,
  getLabeledGroup,
  getRadio,
  getText,
  openApp,
  openConnectedApp,
  test,
} from '../support/fixtures';
import { dropNextResponse } from '../support/network';
import { getProductRow, openAppAtTab, openMoreEntry, saveSheet, submitStockAdjustment } from '../support/steps';

test('restocking a product takes it off Stock alerts', async ({ page, store }) => {
  await store.addProduct({ stock: 2 });
  await openApp(page, store.session);
  await openMoreEntry(page, 'Stock alerts');

  await getButton(page, 'Adjust Apple juice').click();
  await submitStockAdjustment(page, 24);

  await expect(getHeading(page, 'Everything is in stock')).toBeVisible();
});

test('an alert leads to the form of its product', async ({ page, store }) => {
  await store.addProduct({ stock: 2 });
  await openApp(page, store.session);
  await openMoreEntry(page, 'Stock alerts');

  await getButton(page, /^Apple juice/).click();

  await expect(getField(page, 'Name')).toHaveValue('Apple juice');
});

test('an adjustment retried after a lost response is applied once', async ({ page, store }) => {
  await store.addProduct({ stock: 2 });
  await dropNextResponse(page, '**/stock-movements');
  await openApp(page, store.session);
  await openMoreEntry(page, 'Stock alerts');
  await getButton(page, 'Adjust Apple juice').click();
  await getButton(page, 'Save').click();
  await expect(getText(page, /^We can't reach the server/)).toBeVisible();

  await getButton(page, 'Save').click();

  await expect(getText(page, 'Apple juice: stock is now 3')).toBeVisible();
});

test('with only the stock permission, a tap on a product adjusts its stock', async ({ page, store }) => {
  await store.addProduct({ stock: 10 });
  const staff = await store.addStaff(['stock']);
  await openAppAtTab(page, staff.session, 'Catalog');

  await getProductRow(page, 'Apple juice').click();
  await submitStockAdjustment(page, 5);

  await expect(getProductRow(page, 'Apple juice')).toContainText('15 in stock');
  await expect(getButton(page, 'Add product')).toBeHidden();
});

test.describe('stock history', () => {
  test.beforeEach(async ({ page, store }) => {
    await store.changeOrderStatus(await store.addOrder(3), 'cancelled');
    await openAppAtTab(page, store.session, 'Catalog');
    await getProductRow(page, 'Apple juice').click();
    await getButton(page, 'Stock history').click();
  });

  test('lists who moved the stock, why, and the balance', async ({ page }) => {
    await expect(getButton(page, /^Order #1 cancelled .* Olga Mena \+3 Balance 10$/)).toBeVisible();
    await expect(getButton(page, /^Order #1 .* Customer app .3 Balance 7$/)).toBeVisible();
    await expect(getLabeledGroup(page, 'Opening stock')).toContainText('Olga Mena');
  });

  test('gains an adjustment with its typed reason', async ({ page }) => {
    await getButton(page, 'Adjust stock').click();
    await getRadio(page, 'Other').click();
    await getField(page, 'What happened?').fill('Found in the back room');
    await saveSheet(page);

    await expect(getLabeledGroup(page, 'Found in the back room')).toContainText('Olga Mena');
    await expect(getLabeledGroup(page, 'Balance 11')).toContainText('+1');
  });

  test('leads to the order of a movement', async ({ page }) => {
    await getButton(page, /^Order #1 cancelled/).click();

    await expect(getHeading(page, 'Order #1')).toBeVisible();
  });
});

test('tapping the notification of a low product opens Stock alerts', async ({ page, store }) => {
  await openConnectedApp(page, store.session);
  await store.addOrder(6);
  await expectDeviceRecord(page, 'notifications').toEqual([{ title: 'Running low', body: 'Apple juice: 4 left' }]);

  await page.evaluate(() => window.simulatedDevice.tapNotification());

  await expect(getHeading(page, 'Stock alerts')).toBeVisible();
  await expect(getLabeledGroup(page, 'Apple juice')).toContainText('4 left');
});

test('alerts missed while the app was closed become one notification', async ({ page, store }) => {
  const products = [await store.addProduct({ name: 'Cola' }), await store.addProduct({ name: 'Rice' })];
  const customer = await store.addCustomer();
  await openConnectedApp(page, store.session);
  // A restart reports the alerts that began after this stored time.
  await waitUntilStored(page, 'lastAlertCheck');

  await page.goto('about:blank');
  for (const product of products) await customer.placeOrder(product, 8);
  await page.goto('/');

  await expectDeviceRecord(page, 'notifications').toMatchObject([{ title: '2 products are low or out of stock' }]);
});

test.describe('with 56 units sold in four weeks and 4 left', () => {
  test.beforeEach(async ({ page, store }) => {
    const customer = await store.addCustomer();
    await customer.placeOrder(await store.addProduct({ name: 'Rice', stock: 60 }), 56);
    await openApp(page, store.session);
    await openMoreEntry(page, 'Stock alerts');
  });

  test('the alert shows the daily sales and how long the stock lasts', async ({ page }) => {
    await expect(getLabeledGroup(page, 'Rice')).toContainText('Sells 2 a day');
    await expect(getLabeledGroup(page, 'Rice')).toContainText('Lasts 2 days');
  });

  test('the shared reorder list covers two weeks', async ({ page }) => {
    await getButton(page, 'Share reorder list').click();

    await expectDeviceRecord(page, 'sharedTexts').toEqual(['Order for Corner Shop:\n\n24 × Rice']);
  });
});
