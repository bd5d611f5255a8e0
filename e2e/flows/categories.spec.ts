import type { Page } from '@playwright/test';

import { expect, getButton, getField, getHeading, getText, test } from '../support/fixtures';
import type { Store } from '../support/server';
import { answerDialog, chooseMenuAction, openAppAtTab, saveSheet } from '../support/steps';

const getCategoryRows = (page: Page) => page.getByRole('button', { name: /\d products?$/ });

const getCategoryRow = (page: Page, name: string) => getCategoryRows(page).filter({ hasText: name });

const chooseCategoryAction = async (page: Page, categoryName: string, actionName: string) => {
  await getCategoryRow(page, categoryName).click();
  await chooseMenuAction(page, actionName);
};

const listStoredNames = async (store: Store) =>
  (await store.api.get('/categories')).map(({ name }: { name: string }) => name);

test.beforeEach(async ({ page, store }) => {
  await store.addProduct({ category_id: (await store.addCategory('Drinks')).id });
  await store.addCategory('Dairy');
  await store.addCategory('Bakery');
  await openAppAtTab(page, store.session, 'Catalog');
  await getButton(page, 'Categories').click();
});

test('Move up swaps a category with the one above', async ({ page, store }) => {
  await chooseCategoryAction(page, 'Bakery', 'Move up');

  await expect(getCategoryRows(page)).toHaveText([/Drinks/, /Bakery/, /Dairy/]);
  await expect.poll(() => listStoredNames(store)).toEqual(['Drinks', 'Bakery', 'Dairy']);
});

test('dragging a category by its handle moves it to where it is dropped', async ({ page, store }) => {
  // The handle has no role, because screen readers use the menu. It covers the start of the row.
  const { x, y, height } = (await getCategoryRow(page, 'Drinks').locator('../..').boundingBox())!;
  await page.mouse.move(x + 20, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 20, y + 2.5 * height, { steps: 10 });
  await page.mouse.up();

  await expect(getCategoryRows(page)).toHaveText([/Dairy/, /Bakery/, /Drinks/]);
  await expect.poll(() => listStoredNames(store)).toEqual(['Dairy', 'Bakery', 'Drinks']);
});

test("a renamed category shows in the catalog's chips", async ({ page }) => {
  await chooseCategoryAction(page, 'Dairy', 'Rename');
  await getField(page, 'Category name').fill('Cheese');
  await saveSheet(page);
  await getButton(page, 'Back').click();

  await expect(page.getByRole('radio')).toHaveText(['All', 'Drinks', 'Cheese', 'Bakery']);
});

test('a name that differs only in case is refused as a duplicate', async ({ page }) => {
  await getButton(page, 'Add category').click();
  await getField(page, 'Category name').fill('DRINKS');
  await getButton(page, 'Save').click();

  await expect(getText(page, 'You already have a category with this name')).toBeVisible();
});

test('an empty category is deleted after confirmation', async ({ page }) => {
  await chooseCategoryAction(page, 'Dairy', 'Delete');
  await answerDialog(page, 'Delete');

  await expect(getCategoryRows(page)).toHaveText([/Drinks/, /Bakery/]);
});

test('a category with products cannot be deleted', async ({ page }) => {
  await chooseCategoryAction(page, 'Drinks', 'Delete');

  await expect(getHeading(page, "“Drinks” can't be deleted yet")).toBeVisible();
  await expect(getText(page, /^1 product uses it/)).toBeVisible();
});
