import type { Page } from '@playwright/test';

import {
  chooseFile,
  downloadFile,
  expect,
  getButton,
  getLabeledGroup,
  getRadio,
  getText,
  test,
} from '../support/fixtures';
import { chooseMenuAction, getProductRow, getProductRows, openAppAtTab } from '../support/steps';

const createCsvFile = (rows: string[]) => ({
  name: 'products.csv',
  mimeType: 'text/csv',
  buffer: Buffer.from(rows.join('\n')),
});

const uploadFile = (page: Page, file: Parameters<typeof chooseFile>[2]) =>
  chooseFile(page, () => getButton(page, 'Choose file').click(), file);

const confirmImport = async (page: Page, buttonName: string) => {
  await getButton(page, buttonName).click();
  await getButton(page, 'Done').click();
};

const chooseCatalogAction = async (page: Page, actionName: string) => {
  await getButton(page, 'Import or export').click();
  await chooseMenuAction(page, actionName);
};

const exportProducts = (page: Page) => downloadFile(page, () => chooseCatalogAction(page, 'Export products'));

test.describe('importing into an empty catalog', () => {
  test.beforeEach(async ({ page, store }) => {
    await openAppAtTab(page, store.session, 'Catalog');
    await getButton(page, 'Import products').click();
  });

  test('reads Spanish headers, semicolons and decimal commas', async ({ page }) => {
    await uploadFile(page, createCsvFile(['Nombre;Categoría;Precio;Existencias', 'Café;Bebidas;3,50;12']));
    await confirmImport(page, 'Import 1 product');

    await expect(getProductRow(page, 'Café')).toHaveAccessibleName('Café Bebidas $3.50 12 in stock');
  });

  test('takes a field from the column that the user chooses', async ({ page }) => {
    await uploadFile(page, createCsvFile(['Name,Price,Shelf tag', 'Rice,1.00,1.40']));

    await getButton(page, /^Selling price B · Price/).click();
    await getRadio(page, /^C · Shelf tag/).click();
    await expect(getButton(page, /^Selling price C · Shelf tag/)).toBeVisible();
    await confirmImport(page, 'Import 1 product');

    await expect(getProductRow(page, 'Rice')).toContainText('$1.40');
  });

  test('asks for the columns when it recognizes no header', async ({ page }) => {
    await uploadFile(page, createCsvFile(['Thing,What I charge', 'Rice,1.20']));

    await expect(getText(page, /Choose the columns with the name and the selling price\.$/)).toBeVisible();
  });

  test('asks how to read an ambiguous number before it imports', async ({ page }) => {
    await uploadFile(page, createCsvFile(['Name;Price', 'Freezer;12.500']));
    await expect(getText(page, /^“12\.500” in cell B2 can be read in two ways/)).toBeVisible();

    await getRadio(page, /decimals with a comma$/).click();
    await confirmImport(page, 'Import 1 product');

    await expect(getProductRow(page, 'Freezer')).toContainText('$12,500.00');
  });

  test('names the cell of an invalid row and imports the other rows', async ({ page }) => {
    await uploadFile(page, createCsvFile(['Name,Price,Stock', 'Rice,5.00,20', 'Flour,1.10,2.5']));
    await expect(getLabeledGroup(page, 'Cell C3 · Flour')).toContainText('“2.5” is not a whole number.');

    await confirmImport(page, 'Import 1 product');

    await expect(getProductRows(page)).toHaveText([/Rice/]);
  });
});

test('an export imported back changes nothing', async ({ page, store }) => {
  await store.addProduct({ name: '+Cola', stock: -3, barcode: '036000291452' });
  await store.addProduct({ name: 'Piña', category_id: (await store.addCategory('Fruit')).id });
  await openAppAtTab(page, store.session, 'Catalog');
  const workbook = await exportProducts(page);

  await chooseCatalogAction(page, 'Import products');
  await uploadFile(page, workbook);

  await expect(getLabeledGroup(page, 'Unchanged')).toContainText('2');
  await expect(getButton(page, 'Nothing to import')).toBeDisabled();
});

test("an export imported back sets the file's price and keeps the current stock", async ({ page, store }) => {
  const product = await store.addProduct({ sale_price: '3.50', stock: 10 });
  await openAppAtTab(page, store.session, 'Catalog');
  const workbook = await exportProducts(page);
  await store.api.patch(`/products/${product.id}`, { sale_price: '9.00', stock: 30 });

  await chooseCatalogAction(page, 'Import products');
  await uploadFile(page, workbook);
  await expect(getText(page, 'Selling price: $9.00 → $3.50')).toBeVisible();
  await confirmImport(page, 'Import 1 product');

  await expect(getProductRow(page, 'Apple juice')).toHaveAccessibleName('Apple juice $3.50 30 in stock');
});
