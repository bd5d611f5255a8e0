import { expectDeviceRecord } from '../support/device';
import { expect, getButton, getLabeledGroup, getText, openApp, test } from '../support/fixtures';
import { getOrderRow } from '../support/steps';

test.beforeEach(async ({ page, store }) => {
  await store.addOrder(3, { notes: 'Ring twice', delivery_address: 'Calle Larga 7' });
  await openApp(page, store.session);
  await getOrderRow(page, 1).click();
});

test('an order shows its items, total, contact, address and notes', async ({ page }) => {
  await expect(getLabeledGroup(page, 'Apple juice')).toContainText('3 × $3.50');
  await expect(getLabeledGroup(page, /^Total/)).toContainText('$10.50');
  await expect(getButton(page, /^José Muñoz/)).toContainText('+593 99 555 0142');
  await expect(getText(page, 'Calle Larga 7')).toBeVisible();
  await expect(getText(page, 'Ring twice')).toBeVisible();
});

test("an order leads to its customer's detail", async ({ page }) => {
  await getButton(page, /^José Muñoz \+593/).click();

  await expect(getLabeledGroup(page, 'Total spent')).toContainText('$10.50');
});

test('WhatsApp opens with a message about the order', async ({ page }) => {
  const message = 'Hello José, this is Corner Shop. We received your order #1 ($10.50).';

  await getButton(page, 'WhatsApp').click();

  await expectDeviceRecord(page, 'openedUrls').toEqual([
    `https://wa.me/593995550142?text=${encodeURIComponent(message)}`,
  ]);
});

test("Call dials the customer's number", async ({ page }) => {
  await getButton(page, 'Call').click();

  await expectDeviceRecord(page, 'openedUrls').toEqual(['tel:+593995550142']);
});

test('an order is shared as a text receipt', async ({ page }) => {
  await getButton(page, 'Share receipt').click();

  await expectDeviceRecord(page, 'sharedTexts').toEqual([
    expect.stringMatching(/^Corner Shop\nOrder #1 .*3 × Apple juice \(\$3\.50\): \$10\.50\n\nTotal: \$10\.50$/s),
  ]);
});
