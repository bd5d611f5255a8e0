/** The core behaviours of the product, from a new business to working offline. */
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
  openTab,
  test,
} from '../support/fixtures';
import { createClient } from '../support/server';
import {
  answerDialog,
  fillFields,
  getOrderRow,
  getProductRow,
  openAppAtTab,
  openMoreEntry,
  saveSheet,
  submitSignIn,
  submitStockAdjustment,
} from '../support/steps';

const ERROR_COLOR = 'rgb(171, 3, 60)';
const INVITE_CODE_PATTERN = /^[A-HJ-NP-Z2-9]{8}$/;

test('a new business shows empty states and a report of zeros', async ({ page, store }) => {
  await page.goto('/');
  await submitSignIn(page, store.login);

  await expect(getHeading(page, 'No orders yet')).toBeVisible();
  await openTab(page, 'Catalog');
  await expect(getHeading(page, 'Add your first product')).toBeVisible();
  await openTab(page, 'Customers');
  await expect(getHeading(page, 'Customers appear when they join with your invitation code')).toBeVisible();
  await openTab(page, 'Reports');
  await expect(getLabeledGroup(page, 'Total sales')).toContainText('$0.00');
  for (const label of ['Orders', 'Customers', 'Products']) await expect(getText(page, `${label}0`)).toBeVisible();
  await expect(getLabeledGroup(page, 'Value at cost')).toContainText('$0.00');
  await expect(getLabeledGroup(page, 'Value at selling price')).toContainText('$0.00');
  await expect(getLabeledGroup(page, 'Estimated margin')).toContainText('—');
});

test('a new product lists under its category and counts in the inventory card', async ({ page, store }) => {
  await openAppAtTab(page, store.session, 'Catalog');
  await getButton(page, 'Categories').click();
  await getButton(page, 'Add category').click();
  await getField(page, 'Category name').fill('Drinks');
  await saveSheet(page);
  await getButton(page, 'Back').click();

  await getButton(page, 'Add product').click();
  await getButton(page, 'Category: No category').click();
  await getRadio(page, 'Drinks').click();
  await fillFields(page, {
    Name: 'Cola',
    'Cost price': '2.00',
    'Selling price': '3.50',
    Stock: '10',
    'Low-stock threshold': '5',
  });
  await getButton(page, 'Save').click();

  await expect(getHeading(page, 'Catalog')).toBeVisible();
  await getRadio(page, 'Drinks').click();
  await expect(getProductRow(page, 'Cola')).toHaveAccessibleName('Cola Drinks $3.50 10 in stock');
  await openTab(page, 'Reports');
  await expect(getLabeledGroup(page, 'Value at cost')).toContainText('$20.00');
  await expect(getLabeledGroup(page, 'Value at selling price')).toContainText('$35.00');
  await expect(getLabeledGroup(page, 'Estimated margin')).toContainText('$15.00');
});

test('removing stock makes a product low and then out, with a notification each time', async ({ page, store }) => {
  const lowAlert = { title: 'Running low', body: 'Apple juice: 4 left' };
  const outAlert = { title: 'Out of stock', body: 'Apple juice is out of stock' };
  await store.addProduct({ stock: 10, low_stock_threshold: 5 });
  await openConnectedApp(page, store.session);
  await openTab(page, 'Catalog');

  await getProductRow(page, 'Apple juice').click();
  await getButton(page, 'Adjust stock').click();
  await submitStockAdjustment(page, -6);
  await getButton(page, 'Back').click();
  await expect(getProductRow(page, 'Apple juice')).toContainText('Low · 4 left');
  await expectDeviceRecord(page, 'notifications').toEqual([lowAlert]);

  await getButton(page, '1 running low').click();
  await getButton(page, 'Adjust Apple juice').click();
  await submitStockAdjustment(page, -4);
  await getButton(page, 'Back').click();
  await expect(getProductRow(page, 'Apple juice')).toContainText('Out of stock');
  await expectDeviceRecord(page, 'notifications').toEqual([lowAlert, outAlert]);
});

test('a product priced under its cost is listed under Below cost', async ({ page, store }) => {
  await store.addProduct({ name: 'Candles', cost_price: '2.00', sale_price: '1.50' });
  await store.addProduct({ name: 'Apple juice' });
  await openAppAtTab(page, store.session, 'Reports');

  await expect(getLabeledGroup(page, 'Below cost')).toContainText('1 product');
  await expect(getLabeledGroup(page, 'Candles')).toContainText('Sells at $1.50 · costs $2.00');
});

test("a customer's order appears live as pending and lowers the stock", async ({ page, store }) => {
  const product = await store.addProduct({ stock: 10 });
  const customer = await store.addCustomer();
  await openConnectedApp(page, store.session);

  await customer.placeOrder(product, 3);

  await expect(getOrderRow(page, 1)).toHaveAccessibleName(/^José Muñoz .* \$10\.50 Pending$/);
  await openTab(page, 'Catalog');
  await expect(getProductRow(page, 'Apple juice')).toContainText('7 in stock');
});

test('advancing a pending order twice delivers it and leaves no status buttons', async ({ page, store }) => {
  await store.addOrder();
  await openApp(page, store.session);
  await getOrderRow(page, 1).click();

  await getButton(page, 'Advance status').click();
  await expect(getText(page, 'Order #1 is in transit')).toBeVisible();
  await getButton(page, 'Advance status').click();
  await answerDialog(page, 'Mark as delivered');

  await expect(getText(page, 'Order #1 delivered')).toBeVisible();
  await expect(getButton(page, 'Advance status')).toBeHidden();
  await expect(getButton(page, 'Cancel')).toBeHidden();
  await getButton(page, 'Back').click();
  await expect(getOrderRow(page, 1)).toContainText('Delivered');
});

test('cancelling an order in transit restores the stock and takes it out of total sales', async ({ page, store }) => {
  await store.changeOrderStatus(await store.addOrder(3), 'in_transit');
  await openAppAtTab(page, store.session, 'Catalog');
  await expect(getProductRow(page, 'Apple juice')).toContainText('7 in stock');
  await openTab(page, 'Reports');
  await expect(getLabeledGroup(page, 'Total sales')).toHaveText(/^Total sales\$10\.50/);

  await openTab(page, 'Orders');
  await getOrderRow(page, 1).click();
  await getButton(page, 'Cancel').click();
  await answerDialog(page, 'Cancel order');
  await getButton(page, 'Back').click();

  await openTab(page, 'Catalog');
  await expect(getProductRow(page, 'Apple juice')).toContainText('10 in stock');
  await openTab(page, 'Reports');
  await expect(getLabeledGroup(page, 'Total sales')).toHaveText(/^Total sales\$0\.00/);
});

test('staff without the promotions permission can neither see nor send promotions', async ({ page, store }) => {
  const staff = await store.addStaff(['orders', 'catalog', 'stock', 'customers', 'reports']);
  await openAppAtTab(page, staff.session, 'More');

  await expect(getButton(page, 'Profile')).toBeVisible();
  await expect(getButton(page, 'Promotions')).toBeHidden();
  await expect(staff.api.post('/promotions', { body: 'Sale' })).rejects.toThrow(/403.*You don't have permission/);
});

test('a promotion of 161 characters turns the counter red and disables Send', async ({ page, store }) => {
  await store.addCustomer({ push_token: 'device-1' });
  await openApp(page, store.session);
  await openMoreEntry(page, 'Promotions');
  await getField(page, 'Message').fill('a'.repeat(160));
  await expect(getText(page, '160/160')).not.toHaveCSS('color', ERROR_COLOR);
  await expect(getButton(page, 'Send')).toBeEnabled();

  await getField(page, 'Message').press('a');

  await expect(getText(page, '161/160')).toHaveCSS('color', ERROR_COLOR);
  await expect(getButton(page, 'Send')).toBeDisabled();
});

test.describe('the WhatsApp button of a customer', () => {
  test.beforeEach(async ({ page, store }) => {
    await store.addCustomer({ phone: '099 555 0142' });
    await openAppAtTab(page, store.session, 'Customers');
    await getButton(page, /^José Muñoz/).click();
  });

  test('opens a chat with their number', async ({ page }) => {
    await getButton(page, 'WhatsApp').click();

    await expectDeviceRecord(page, 'openedUrls').toEqual(['https://wa.me/593995550142']);
  });

  test('offers to copy the number when WhatsApp is not installed', async ({ page }) => {
    await page.evaluate(() => (window.simulatedDevice.isWhatsAppInstalled = false));

    await getButton(page, 'WhatsApp').click();
    await expect(getHeading(page, 'WhatsApp is not available')).toBeVisible();
    await answerDialog(page, 'Copy number');

    await expectDeviceRecord(page, 'copiedTexts').toEqual(['+593995550142']);
  });
});

test('a regenerated invitation code replaces the old one for joining', async ({ page, store }) => {
  const joinStore = (code: string) => createClient().post('/storefront/join', { invite_code: code, full_name: 'Ana' });
  await openAppAtTab(page, store.session, 'More');
  const oldCode = await getText(page, INVITE_CODE_PATTERN).innerText();

  await getButton(page, 'Regenerate').click();
  await answerDialog(page, 'Replace code');

  await expect(getText(page, INVITE_CODE_PATTERN)).not.toHaveText(oldCode);
  const newCode = await getText(page, INVITE_CODE_PATTERN).innerText();
  await expect(joinStore(oldCode)).rejects.toThrow(/400.*invite_code/);
  await expect(joinStore(newCode)).resolves.toHaveProperty('token');
});

test('in airplane mode the Catalog shows cached products and Save is disabled', async ({ page, store }) => {
  await store.addProduct();
  await openApp(page, store.session);
  await waitUntilStored(page, 'Apple juice');

  await page.context().setOffline(true);
  await openTab(page, 'Catalog');

  await expect(page.getByRole('alert')).toContainText('Offline');
  await expect(getButton(page, 'Add product')).toBeDisabled();
  await getProductRow(page, 'Apple juice').click();
  await expect(getButton(page, 'Save')).toBeDisabled();
});
