import { denyPermission, scanBarcode } from '../support/device';
import { expect, getButton, getField, getHeading, getLabeledGroup, getText, openApp, test } from '../support/fixtures';
import { fillFields, openAppAtTab, openMoreEntry } from '../support/steps';

const BARCODE = '4006381333931';

test('scanning the EAN-13 form of a UPC-A code opens its product', async ({ page, store }) => {
  await store.addProduct({ name: 'Cola', barcode: '036000291452' });
  await openAppAtTab(page, store.session, 'Catalog');

  await getButton(page, 'Scan barcode').click();
  await scanBarcode(page, '0036000291452');

  await expect(getField(page, 'Name')).toHaveValue('Cola');
});

test("scanning fills the form's barcode and keeps its other fields", async ({ page, store }) => {
  await openAppAtTab(page, store.session, 'Catalog');
  await getButton(page, 'Add product').click();
  await getField(page, 'Name').fill('Cola');

  await getButton(page, 'Scan barcode').click();
  await scanBarcode(page, BARCODE);

  await expect(getField(page, 'Barcode')).toHaveValue(BARCODE);
  await expect(getField(page, 'Name')).toHaveValue('Cola');
});

test('an unknown barcode offers to create its product', async ({ page, store }) => {
  await openAppAtTab(page, store.session, 'Catalog');
  await getButton(page, 'Scan barcode').click();

  await scanBarcode(page, BARCODE);
  await getButton(page, 'Create product').click();
  await fillFields(page, { Name: 'Marker', 'Selling price': '1.20' });
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Product saved')).toBeVisible();
  expect((await store.api.get('/products')).results).toMatchObject([{ name: 'Marker', barcode: BARCODE }]);
});

test('a product created from an unknown barcode during a sale joins that sale', async ({ page, store }) => {
  await openApp(page, store.session);
  await getButton(page, 'New sale').click();
  await getButton(page, 'Scan barcode').click();

  await scanBarcode(page, BARCODE);
  await getButton(page, 'Create product').click();
  await fillFields(page, { Name: 'Marker', 'Selling price': '1.20' });
  await getButton(page, 'Save').click();

  await expect(getLabeledGroup(page, /^Total/)).toContainText('$1.20');
});

test('a barcode that several products share asks which one is sold', async ({ page, store }) => {
  await store.addProduct({ name: 'Red marker', sale_price: '1.20', barcode: BARCODE });
  await store.addProduct({ name: 'Blue marker', sale_price: '1.40', barcode: BARCODE });
  await openApp(page, store.session);
  await getButton(page, 'New sale').click();
  await getButton(page, 'Scan barcode').click();

  await scanBarcode(page, BARCODE);
  await expect(getHeading(page, 'Which product?')).toBeVisible();
  await getButton(page, /^Red marker/).click();

  await expect(getLabeledGroup(page, /^Total/)).toContainText('$1.20');
});

test('a barcode that stays in view of the camera is sold once', async ({ page, store }) => {
  await store.addProduct({ name: 'Marker', sale_price: '1.20', barcode: BARCODE });
  await store.addProduct({ name: 'Cola', sale_price: '2.00', barcode: '036000291452' });
  await openApp(page, store.session);
  await getButton(page, 'New sale').click();
  await getButton(page, 'Scan barcode').click();

  await scanBarcode(page, BARCODE, { frameCount: 5 });
  await expect(getText(page, 'Marker')).toBeVisible();
  await scanBarcode(page, '036000291452');

  await expect(getLabeledGroup(page, /^Total/)).toContainText('$3.20');
});

test('scanning from Stock alerts adjusts the stock of any product', async ({ page, store }) => {
  await store.addProduct({ name: 'Marker', stock: 10, barcode: BARCODE });
  await openApp(page, store.session);
  await openMoreEntry(page, 'Stock alerts');

  await getButton(page, 'Scan barcode').click();
  await scanBarcode(page, BARCODE);
  await getField(page, 'Quantity').fill('12');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'Marker: stock is now 22')).toBeVisible();
});

test('with the camera refused, a typed code finds the product', async ({ page, store }) => {
  await store.addProduct({ name: 'Marker', barcode: BARCODE });
  await openAppAtTab(page, store.session, 'Catalog');
  await denyPermission(page, 'camera');
  await getButton(page, 'Scan barcode').click();
  await expect(getHeading(page, 'Camera access is off')).toBeVisible();

  await getButton(page, 'Type code').click();
  await getField(page, 'Barcode').fill(BARCODE);
  await getButton(page, 'Use code').click();

  await expect(getField(page, 'Name')).toHaveValue('Marker');
});
