import {
  expect,
  getButton,
  getField,
  getHeading,
  getLabeledGroup,
  getRadio,
  getText,
  openTab,
  test,
} from '../support/fixtures';
import {
  answerDialog,
  fillFields,
  getOrderRow,
  getProductRow,
  getProductRows,
  openAppAtTab,
  saveSheet,
} from '../support/steps';

test.describe('the form of a new product', () => {
  test.beforeEach(async ({ page, store }) => {
    await openAppAtTab(page, store.session, 'Catalog');
    await getButton(page, 'Add product').click();
  });

  test('shows the margin as prices are typed, with a decimal comma too', async ({ page }) => {
    await fillFields(page, { 'Cost price': '2', 'Selling price': '3,50' });

    await expect(getLabeledGroup(page, 'Margin per unit')).toContainText('$1.50');
  });

  test('warns about a price below cost and still saves', async ({ page }) => {
    await fillFields(page, { Name: 'Candles', 'Cost price': '2.00', 'Selling price': '1.50' });
    await expect(getText(page, 'Selling price is below cost')).toBeVisible();

    await getButton(page, 'Save').click();

    await expect(getProductRow(page, 'Candles')).toContainText('$1.50');
  });

  test('explains each invalid field', async ({ page }) => {
    await fillFields(page, { 'Selling price': '3.505', Stock: '2.5', 'Low-stock threshold': '10000' });

    await getButton(page, 'Save').click();

    await expect(getText(page, 'Enter a name')).toBeVisible();
    await expect(getText(page, /^Prices have two decimals/)).toBeVisible();
    await expect(getText(page, 'Enter a whole number')).toBeVisible();
    await expect(getText(page, 'Enter 0 to 9,999')).toBeVisible();
  });

  test('creates a category without losing what was typed', async ({ page }) => {
    await fillFields(page, { Name: 'Cola', 'Selling price': '1.00' });

    await getButton(page, 'Category: No category').click();
    await getButton(page, 'New category').click();
    await getField(page, 'Category name').fill('Drinks');
    await saveSheet(page);
    await getButton(page, 'Save').click();

    await expect(getProductRow(page, 'Cola')).toHaveAccessibleName(/^Cola Drinks \$1\.00/);
  });

  test('asks before discarding what was typed', async ({ page }) => {
    await getField(page, 'Name').fill('Cola');

    await getButton(page, 'Back').click();
    await answerDialog(page, 'Keep editing');
    await expect(getField(page, 'Name')).toHaveValue('Cola');
    await getButton(page, 'Back').click();
    await answerDialog(page, 'Discard');

    await expect(getHeading(page, 'Add your first product')).toBeVisible();
  });
});

test('renaming a product keeps a sale made while its form was open', async ({ page, store }) => {
  const product = await store.addProduct({ stock: 10 });
  const customer = await store.addCustomer();
  await openAppAtTab(page, store.session, 'Catalog');
  await getProductRow(page, 'Apple juice').click();
  await getField(page, 'Name').fill('Pear juice');

  await customer.placeOrder(product, 3);
  await getButton(page, 'Save').click();

  await expect(getProductRow(page, 'Pear juice')).toContainText('7 in stock');
});

test('deleting a product without orders removes it', async ({ page, store }) => {
  await store.addProduct();
  await openAppAtTab(page, store.session, 'Catalog');
  await getProductRow(page, 'Apple juice').click();

  await getButton(page, 'Delete product').click();
  await answerDialog(page, 'Delete');

  await expect(getText(page, 'Product deleted')).toBeVisible();
  await expect(getHeading(page, 'Add your first product')).toBeVisible();
});

test('deleting a product with orders makes it inactive and says so', async ({ page, store }) => {
  await store.addOrder();
  await openAppAtTab(page, store.session, 'Catalog');
  await getProductRow(page, 'Apple juice').click();

  await getButton(page, 'Delete product').click();
  await answerDialog(page, 'Delete');

  await expect(getText(page, 'This product has orders, so it was made inactive')).toBeVisible();
  await getRadio(page, 'Inactive').click();
  await expect(getProductRow(page, 'Apple juice')).toContainText('Inactive');
});

test('an order keeps the name and price that its product had', async ({ page, store }) => {
  await store.addOrder();
  await openAppAtTab(page, store.session, 'Catalog');
  await getProductRow(page, 'Apple juice').click();

  await fillFields(page, { Name: 'Pear juice', 'Selling price': '9.00' });
  await getButton(page, 'Save').click();

  await openTab(page, 'Orders');
  await getOrderRow(page, 1).click();
  await expect(getLabeledGroup(page, 'Apple juice')).toContainText('1 × $3.50');
});

test('a reactivated product returns to the catalog', async ({ page, store }) => {
  await store.addProduct({ name: 'Apple juice', active: false });
  await store.addProduct({ name: 'Candles', active: false });
  await openAppAtTab(page, store.session, 'Catalog');
  await getRadio(page, 'Inactive').click();
  await getProductRow(page, 'Apple juice').click();

  await page.getByRole('switch', { name: 'Active' }).check();
  await getButton(page, 'Save').click();

  await getRadio(page, 'All').click();
  await expect(getProductRows(page)).toHaveText([/Apple juice.*10 in stock/]);
});

test('a category chip lists only its products', async ({ page, store }) => {
  await store.addProduct({ name: 'Cola', category_id: (await store.addCategory('Drinks')).id });
  await store.addProduct({ name: 'Candles' });
  await openAppAtTab(page, store.session, 'Catalog');

  await getRadio(page, 'Drinks').click();

  await expect(getProductRows(page)).toHaveText([/Cola/]);
});

test('product search ignores accents and keeps the focus while results arrive', async ({ page, store }) => {
  for (const name of ['Café', 'Candles', 'Rice']) await store.addProduct({ name });
  await openAppAtTab(page, store.session, 'Catalog');

  await page.getByRole('searchbox').pressSequentially('ca');
  await expect(getProductRows(page)).toHaveCount(2);
  await page.keyboard.type('fe');

  await expect(getProductRows(page)).toHaveText([/Café/]);
});
