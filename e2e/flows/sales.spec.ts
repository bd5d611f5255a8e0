import { scanBarcode } from '../support/device';
import {
  expect,
  getButton,
  getField,
  getLabeledGroup,
  getRadio,
  getText,
  openApp,
  openConnectedApp,
  openTab,
  test,
} from '../support/fixtures';
import type { Store } from '../support/server';
import { answerDialog, fillFields, getOrderRow, getProductRow } from '../support/steps';

const addCounterSale = async (store: Store) => {
  const product = await store.addProduct({ stock: 10 });
  await store.api.post('/orders', { items: [{ product_id: product.id, qty: 2 }], status: 'delivered' });
};

test('a counter sale of three scanned items takes four taps', async ({ page, store }) => {
  const barcodesByName = { Cola: '7861000100014', Rice: '7861000100021', Soap: '7861000100038' };
  for (const [name, barcode] of Object.entries(barcodesByName)) await store.addProduct({ name, barcode });
  await openApp(page, store.session);

  await getButton(page, 'New sale').click();
  await getButton(page, 'Scan barcode').click();
  for (const [name, barcode] of Object.entries(barcodesByName)) {
    await scanBarcode(page, barcode);
    await expect(getText(page, name)).toBeVisible();
  }
  await getButton(page, 'Done').click();
  await getButton(page, 'Confirm sale').click();

  await expect(getOrderRow(page, 1)).toHaveAccessibleName(/^Walk-in #1 .* \$10\.50 Delivered$/);
});

test('a sale with a typed quantity counts in stock and in Reports', async ({ page, store }) => {
  await store.addProduct({ sale_price: '19.99', stock: 10 });
  await openApp(page, store.session);

  await getButton(page, 'New sale').click();
  await getButton(page, 'Add one Apple juice').click();
  await getField(page, 'Quantity of Apple juice').fill('3');
  await getButton(page, 'Confirm sale').click();

  await expect(getText(page, 'Sale #1 recorded · $59.97')).toBeVisible();
  await openTab(page, 'Catalog');
  await expect(getProductRow(page, 'Apple juice')).toContainText('7 in stock');
  await openTab(page, 'Reports');
  await expect(getLabeledGroup(page, 'Total sales')).toContainText('$59.97');
});

test.describe('a sale for delivery', () => {
  test.beforeEach(async ({ page, store }) => {
    await store.addProduct();
    await store.addCustomer();
    const staff = await store.addStaff(['orders']);
    await openApp(page, staff.session);
    await getButton(page, 'New sale').click();
    await getButton(page, 'Add one Apple juice').click();
    await getRadio(page, 'For delivery').click();
    await getButton(page, 'Choose customer').click();
    await getButton(page, 'José Muñoz Quito').click();
  });

  test('becomes a pending order of the chosen customer', async ({ page }) => {
    await getButton(page, 'Confirm sale').click();

    await expect(getOrderRow(page, 1)).toHaveAccessibleName(/^José Muñoz #1 .* Pending$/);
  });

  test('carries the address and notes typed for it', async ({ page }) => {
    await getButton(page, /^Address and notes/).click();
    await fillFields(page, { 'Delivery address': 'Calle Larga 7', Notes: 'Ring twice' });
    await getButton(page, 'Done').click();
    await getButton(page, 'Confirm sale').click();

    await getOrderRow(page, 1).click();
    await expect(getText(page, 'Calle Larga 7')).toBeVisible();
    await expect(getText(page, 'Ring twice')).toBeVisible();
  });
});

test('the total of an open sale follows a price change', async ({ page, store }) => {
  const product = await store.addProduct({ sale_price: '3.50' });
  await openConnectedApp(page, store.session);
  await getButton(page, 'New sale').click();
  await getButton(page, 'Add one Apple juice').click();

  await store.api.patch(`/products/${product.id}`, { sale_price: '4.00' });

  await expect(getLabeledGroup(page, /^Total/)).toContainText('$4.00');
});

test('voiding a counter sale restores the stock', async ({ page, store }) => {
  await addCounterSale(store);
  await openApp(page, store.session);
  await getOrderRow(page, 1).click();

  await getButton(page, 'Void sale').click();
  await answerDialog(page, 'Void sale');
  await getButton(page, 'Back').click();

  await expect(getOrderRow(page, 1)).toContainText('Cancelled');
  await openTab(page, 'Catalog');
  await expect(getProductRow(page, 'Apple juice')).toContainText('10 in stock');
});

test('staff cannot void a counter sale', async ({ page, store }) => {
  await addCounterSale(store);
  const staff = await store.addStaff(['orders']);
  await openApp(page, staff.session);

  await getOrderRow(page, 1).click();

  await expect(getText(page, 'Sold at the counter')).toBeVisible();
  await expect(getButton(page, 'Void sale')).toBeHidden();
});
