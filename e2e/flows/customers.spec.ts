import type { Page } from '@playwright/test';

import { expectDeviceRecord } from '../support/device';
import {
  expect,
  getButton,
  getHeading,
  getLabeledGroup,
  getText,
  openConnectedApp,
  openTab,
  test,
} from '../support/fixtures';
import { getOrderRow, getOrderRows, openAppAtTab } from '../support/steps';

const getCustomerRows = (page: Page) => page.getByRole('button', { name: / · / });

test('customers are found by name, ID number, phone or city', async ({ page, store }) => {
  await store.addCustomer({ full_name: 'José Muñoz', phone: '0995550142' });
  await store.addCustomer({ full_name: 'Ana Vera', phone: '0985550777', national_id: '171234567-8', city: 'Cuenca' });
  const namesBySearch = { munoz: /José/, '1712345678': /Ana/, '099 555 0142': /José/, cuenca: /Ana/ };
  await openAppAtTab(page, store.session, 'Customers');

  for (const [search, expectedName] of Object.entries(namesBySearch)) {
    await expect(getCustomerRows(page)).toHaveCount(2);
    await page.getByRole('searchbox').fill(search);
    await expect(getCustomerRows(page)).toHaveText([expectedName]);
    await getButton(page, 'Clear search').click();
  }
});

test('a customer who joins while the app is open shows on returning to Customers', async ({ page, store }) => {
  await openConnectedApp(page, store.session);
  await openTab(page, 'Customers');
  await expect(getHeading(page, 'Customers appear when they join with your invitation code')).toBeVisible();
  await openTab(page, 'More');

  await store.addCustomer();
  await openTab(page, 'Customers');

  await expect(getCustomerRows(page)).toHaveText([/José Muñoz/]);
});

test("a customer's detail shows every profile field", async ({ page, store }) => {
  await store.addCustomer({ national_id: '1712345678', email: 'jose@example.com' });
  await openAppAtTab(page, store.session, 'Customers');

  await getCustomerRows(page).click();

  await expect(getLabeledGroup(page, 'ID number')).toContainText('1712345678');
  await expect(getLabeledGroup(page, 'Phone')).toContainText('+593 99 555 0142');
  await expect(getLabeledGroup(page, 'Email')).toContainText('jose@example.com');
  await expect(getLabeledGroup(page, 'Address and city')).toContainText('Av. Amazonas 24, Quito');
});

test("a cancelled order is listed and left out of the customer's totals", async ({ page, store }) => {
  const product = await store.addProduct();
  const customer = await store.addCustomer();
  await customer.placeOrder(product, 2);
  await store.changeOrderStatus(await customer.placeOrder(product), 'cancelled');
  await openAppAtTab(page, store.session, 'Customers');

  await getButton(page, /^José Muñoz Quito/).click();

  await expect(getOrderRows(page)).toHaveCount(2);
  await expect(getLabeledGroup(page, 'Orders')).toContainText('1');
  await expect(getLabeledGroup(page, 'Total spent')).toContainText('$7.00');
});

test("an order opens from its customer's history", async ({ page, store }) => {
  await store.addOrder();
  await openAppAtTab(page, store.session, 'Customers');
  await getButton(page, /^José Muñoz Quito/).click();

  await getOrderRow(page, 1).click();

  await expect(getHeading(page, 'Order #1')).toBeVisible();
});

test("WhatsApp opens with one tap on a customer's row", async ({ page, store }) => {
  await store.addCustomer();
  await openAppAtTab(page, store.session, 'Customers');

  await getButton(page, 'WhatsApp José Muñoz').click();

  await expectDeviceRecord(page, 'openedUrls').toEqual(['https://wa.me/593995550142']);
});

test('WhatsApp and Call are disabled for a customer without a phone', async ({ page, store }) => {
  await store.addCustomer({ phone: '' });
  await openAppAtTab(page, store.session, 'Customers');

  await getText(page, 'Quito · No phone').click();

  await expect(getButton(page, 'WhatsApp')).toBeDisabled();
  await expect(getButton(page, 'Call')).toBeDisabled();
});

test('the invitation code is copied and shared from More', async ({ page, store }) => {
  const { invite_code: inviteCode } = await store.api.get('/business/invite-code');
  await openAppAtTab(page, store.session, 'More');

  await getButton(page, 'Copy').click();
  await getButton(page, 'Share').click();

  await expectDeviceRecord(page, 'copiedTexts').toEqual([inviteCode]);
  await expectDeviceRecord(page, 'sharedTexts').toEqual([expect.stringContaining(inviteCode)]);
});
