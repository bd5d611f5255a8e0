import type { Route } from '@playwright/test';

import { defineTour } from './capture';
import { chooseFile, getField, openTab } from '../support/fixtures';

defineTour('catalog', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await openTab(page, texts.tabs.Catalog);
  await capture('catalog');
  await pressButton(texts.categories.title);
  await capture('categories');
  await pressButton(/^Dairy/);
  await capture('category-menu');
  await pressButton(texts.common.delete);
  await capture('category-in-use');
  await pressButton(texts.common.ok);
  await pressButton(texts.categories.add);
  await getField(page, texts.categories.name).fill('drinks');
  await pressButton(texts.common.save);
  await capture('category-duplicate');
});

defineTour('product form', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await openTab(page, texts.tabs.Catalog);
  await pressButton(/^Apple juice/);
  await capture('product-form');
  // A menu keeps the theme in which it opened, so this one shows the dark theme and the category menu the light.
  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(new RegExp(`^${texts.photos.add}`));
  await capture('photo-menu');
  await pressButton(texts.photos.take);
  await capture('camera');
  await pressButton(texts.photos.take);
  await capture('camera-review');
  await pressButton(texts.camera.usePhoto);
  await pressButton(`${texts.productFields.category}: Drinks`);
  await capture('category-sheet');
  await page.getByRole('dialog').getByRole('radio', { name: 'Drinks' }).click();

  const upload = new Promise<Route>((resolve) => void page.route('**/photos', resolve));
  await pressButton(texts.common.save);
  await capture('product-uploading');
  await (await upload).fulfill({ status: 500, json: { code: 'server_error', detail: '' } });
  await capture('product-upload-failed');

  await getField(page, texts.productFields.name).fill('');
  await getField(page, texts.productFields.sale_price).fill('1.50');
  await getField(page, texts.productFields.low_stock_threshold).fill('10000');
  await pressButton(texts.common.retry);
  await capture('product-invalid');
  await pressButton(texts.product.delete);
  await capture('product-delete-dialog');
  await pressButton(texts.common.cancel);
  await pressButton(texts.common.back);
  await capture('discard-dialog');
});

defineTour('refused permissions', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await page.evaluate(() =>
    Object.assign(window.simulatedDevice.permissionAnswers, { camera: 'denied', gallery: 'denied' }),
  );
  await openTab(page, texts.tabs.Catalog);
  await pressButton(texts.catalog.addProduct);
  await pressButton(new RegExp(`^${texts.photos.add}`));
  await pressButton(texts.photos.choose);
  await capture('product-new-gallery-refused');
  await pressButton(texts.scanner.title);
  await capture('scanner-refused');
});

defineTour('stock', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore('staff');
  await openTab(page, texts.tabs.Catalog);
  await capture('catalog-read-only');
  await openTab(page, texts.tabs.More);
  await capture('more-staff');
  await pressButton(new RegExp(`^${texts.stockAlerts.title}`));
  await capture('stock-alerts');
  await pressButton(`${texts.stockAlerts.adjust} Apple juice 1 L`);
  await getField(page, texts.adjustStock.quantity).fill('24');
  await getField(page, texts.adjustStock.quantity).blur();
  await capture('adjust-stock');
  await pressButton(texts.stockHistory.title);
  await capture('stock-history');
});

defineTour('import', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  const chooseCsv = (rows: string[]) =>
    chooseFile(page, () => pressButton(texts.import.chooseFile), {
      name: 'january.csv',
      mimeType: 'text/csv',
      buffer: Buffer.from(rows.join('\n')),
    });
  await openDemoStore();
  await openTab(page, texts.tabs.Catalog);
  await pressButton(texts.catalog.importOrExport);
  await pressButton(texts.import.title);
  await capture('import');
  await chooseCsv(['Name;Price', 'Rice cooker;12.500']);
  await capture('import-question');
  await pressButton(texts.import.changeFile);
  await chooseCsv([
    'Product,Category,Price,Stock',
    'Lentils 500 g,Pantry,1.40,20',
    'Avocado,Produce,0.80,5',
    'Matches,Household,,4',
    'Ice,Frozen,free,9',
    'Flour,Pantry,1.10,2.5',
    ',Pantry,3.00,1',
  ]);
  await capture('import-preview');
  await page.getByText('Lentils 500 g').scrollIntoViewIfNeeded();
  await capture('import-samples');
  await pressButton(new RegExp(`^${texts.productFields.sale_price}`));
  await capture('import-column-sheet');
  await page.getByRole('radio', { name: 'Price' }).click();
  await pressButton(texts.common.seeAll);
  await capture('import-problems');
  await pressButton(texts.common.back);

  // The job is answered here, so that each of its states holds still and the demo catalog stays as it is.
  const job = { id: 'job', status: 'queued', progress_percent: 40, counts: { new: 1, changed: 1, error: 4 } };
  await page.route(/\/(confirm|job)$/, (route) => route.fulfill({ json: job }));
  await pressButton(/ 2 product/);
  await capture('import-running');
  job.status = 'completed';
  await page.getByText(texts.import.completedTitle).waitFor();
  await capture('import-completed');
});
