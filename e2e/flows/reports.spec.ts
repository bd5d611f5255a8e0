import {
  downloadFile,
  expect,
  getButton,
  getField,
  getLabeledGroup,
  getRadio,
  openConnectedApp,
  openTab,
  test,
} from '../support/fixtures';
import { openAppAtTab, waitForSheetToClose } from '../support/steps';

test('an open report follows a new order', async ({ page, store }) => {
  await openConnectedApp(page, store.session);
  await openTab(page, 'Reports');
  await expect(getLabeledGroup(page, 'Total sales')).toContainText('$0.00');

  await store.addOrder(2);

  await expect(getLabeledGroup(page, 'Total sales')).toContainText('$7.00');
  await expect(getLabeledGroup(page, 'Profit earned')).toContainText('$3.00');
  await expect(getLabeledGroup(page, 'Value at cost')).toContainText('$16.00');
  await expect(getLabeledGroup(page, 'Apple juice')).toContainText('2 sold');
});

test("the range starts as this month, and last month leaves out today's sales", async ({ page, store }) => {
  await store.addOrder(2);
  await openAppAtTab(page, store.session, 'Reports');
  await expect(getRadio(page, 'This month')).toBeChecked();
  await expect(getLabeledGroup(page, 'Total sales')).toContainText('$7.00');

  await getRadio(page, 'Custom').click();
  await getRadio(page, 'Last month').click();

  await expect(getLabeledGroup(page, 'Total sales')).toHaveText(/^Total sales\$0\.00/);
});

test('the chart has a bar for each day of the range and names the best one', async ({ page, store }) => {
  await store.addOrder(2);
  await openAppAtTab(page, store.session, 'Reports');

  await getRadio(page, '7 days').click();

  await expect(page.getByRole('img', { name: /^Daily sales over 7 days\. Best day: .* \$7\.00$/ })).toBeVisible();
});

test('raising the price of a product from Below cost takes it off the list', async ({ page, store }) => {
  await store.addProduct({ name: 'Candles', cost_price: '2.00', sale_price: '1.50' });
  await openAppAtTab(page, store.session, 'Reports');

  await getButton(page, /^Candles/).click();
  await getField(page, 'Selling price').fill('2.50');
  await getButton(page, 'Save').click();

  await expect(getLabeledGroup(page, 'Below cost')).toContainText('None');
});

test('the export downloads a workbook named after the range', async ({ page, store }) => {
  await store.addOrder();
  await openAppAtTab(page, store.session, 'Reports');

  const workbook = await downloadFile(page, () => getButton(page, 'Export report').click());

  expect(workbook.name).toMatch(/\d{4}-\d\d-01.*\.xlsx$/);
  expect(workbook.buffer.includes('xl/workbook.xml')).toBe(true);
  await waitForSheetToClose(page);
});
