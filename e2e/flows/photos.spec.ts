import type { Page } from '@playwright/test';
import { Resvg } from '@resvg/resvg-js';

import { denyPermission, expectDeviceRecord } from '../support/device';
import { chooseFile, expect, getButton, getHeading, getText, test } from '../support/fixtures';
import type { Store } from '../support/server';
import { API_URL } from '../support/stack';
import { chooseMenuAction, fillFields, getProductRow, openAppAtTab } from '../support/steps';

/** Tests tell photos apart by `size`, such as "300x200". */
const createImageFile = (size: string) => {
  const [width, height] = size.split('x');
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"/>`;
  const image = new Resvg(svg, { background: 'teal', font: { loadSystemFonts: false } }).render();
  return { name: `${size}.png`, mimeType: 'image/png', buffer: image.asPng() };
};

const addGalleryPhotos = async (page: Page, sizes: string[]) => {
  await getButton(page, /^Add photo/).click();
  await chooseFile(page, () => chooseMenuAction(page, 'Choose from gallery'), sizes.map(createImageFile));
  await expect(page.getByRole('button', { name: /^(Cover photo|Photo \d)$/ })).toHaveCount(sizes.length);
};

const openCamera = async (page: Page) => {
  await getButton(page, /^Add photo/).click();
  await chooseMenuAction(page, 'Take photo');
  await expect(getHeading(page, 'Product photo')).toBeVisible();
};

const saveProduct = async (page: Page) => {
  await getButton(page, 'Save').click();
  await expect(getProductRow(page, 'Cola')).toBeVisible();
};

const readImageSize = (page: Page, url: string) =>
  page.evaluate(async (src) => {
    const image = Object.assign(new Image(), { src });
    await image.decode();
    return `${image.width}x${image.height}`;
  }, new URL(url, API_URL).href);

const readStoredPhotoSizes = async (page: Page, store: Store) => {
  const { results: products } = await store.api.get('/products');
  expect(products).toHaveLength(1);
  return Promise.all(products[0].photos.map(({ url }: { url: string }) => readImageSize(page, url)));
};

test.beforeEach(async ({ page, store }) => {
  await openAppAtTab(page, store.session, 'Catalog');
  await getButton(page, 'Add product').click();
  await fillFields(page, { Name: 'Cola', 'Selling price': '1.00' });
});

test('a gallery photo is stored at 1600 px and shows in the catalog', async ({ page, store }) => {
  await addGalleryPhotos(page, ['2000x1000']);
  await saveProduct(page);

  await expect(getProductRow(page, 'Cola').locator('img')).toBeVisible();
  expect(await readStoredPhotoSizes(page, store)).toEqual(['1600x800']);
});

test('a retaken camera photo is stored once', async ({ page, store }) => {
  await openCamera(page);

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Retake').click();
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Use photo').click();
  await expect(getButton(page, 'Cover photo')).toBeVisible();
  await saveProduct(page);

  expect(await readStoredPhotoSizes(page, store)).toHaveLength(1);
});

test('a sixth photo cannot be added', async ({ page }) => {
  await addGalleryPhotos(page, ['10x10', '20x20', '30x30', '40x40', '50x50']);

  await expect(getButton(page, /^Add photo/)).toBeHidden();
});

test('the photo chosen as cover is stored first', async ({ page, store }) => {
  await addGalleryPhotos(page, ['100x100', '200x200']);

  await getButton(page, 'Photo 2').click();
  await chooseMenuAction(page, 'Use as cover');
  await saveProduct(page);

  expect(await readStoredPhotoSizes(page, store)).toEqual(['200x200', '100x100']);
});

test('removing a stored photo keeps the others', async ({ page, store }) => {
  await addGalleryPhotos(page, ['100x100', '200x200']);
  await saveProduct(page);
  await getProductRow(page, 'Cola').click();

  await getButton(page, 'Cover photo').click();
  await chooseMenuAction(page, 'Remove photo');
  await saveProduct(page);

  expect(await readStoredPhotoSizes(page, store)).toEqual(['200x200']);
});

test('Retry after a failed upload duplicates neither the product nor a photo', async ({ page, store }) => {
  let uploadCount = 0;
  await page.route('**/photos', (route) => {
    uploadCount += 1;
    return uploadCount === 2 ? route.abort() : route.continue();
  });
  await addGalleryPhotos(page, ['100x100', '200x200']);
  await getButton(page, 'Save').click();
  await expect(getText(page, /^The product is saved, but not all of its photos/)).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(getProductRow(page, 'Cola')).toBeVisible();
  expect(await readStoredPhotoSizes(page, store)).toEqual(['100x100', '200x200']);
});

test('a refused gallery links to settings and the product still saves', async ({ page }) => {
  await denyPermission(page, 'gallery');
  await getButton(page, /^Add photo/).click();
  await chooseMenuAction(page, 'Choose from gallery');

  await getButton(page, 'Open settings').click();

  await expectDeviceRecord(page, 'openedUrls').toEqual(['app-settings:']);
  await saveProduct(page);
});

test('a refused camera links to settings and the product still saves', async ({ page }) => {
  await denyPermission(page, 'camera');
  await openCamera(page);

  await getButton(page, 'Open settings').click();

  await expectDeviceRecord(page, 'openedUrls').toEqual(['app-settings:']);
  await getButton(page, 'Back').click();
  await saveProduct(page);
});
