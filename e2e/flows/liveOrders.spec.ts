import { expectDeviceRecord } from '../support/device';
import {
  expect,
  getButton,
  getLabeledGroup,
  getRadio,
  getText,
  openApp,
  openConnectedApp,
  openTab,
  test,
} from '../support/fixtures';
import { holdRequests, interceptSocket } from '../support/network';
import { answerDialog, getOrderRow, getOrderRows, getProductRow } from '../support/steps';

test('a new order is announced with a New badge, a tab badge and a haptic', async ({ page, store }) => {
  await openConnectedApp(page, store.session);

  await store.addOrder();

  await expect(getOrderRow(page, 1)).toContainText('New');
  await expect(page.getByRole('tab', { name: 'Orders, 1 new' })).toBeVisible();
  await expect(getRadio(page, 'Pending · 1')).toBeVisible();
  await expectDeviceRecord(page, 'newOrderHapticCount').toBe(1);
});

test('opening a new order clears its badges', async ({ page, store }) => {
  await openConnectedApp(page, store.session);
  await store.addOrder();
  await expect(getOrderRow(page, 1)).toContainText('New');

  await getOrderRow(page, 1).click();
  await expect(getButton(page, 'Advance status')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getOrderRow(page, 1)).not.toContainText('New');
  await expect(page.getByRole('tab', { name: 'Orders', exact: true })).toBeVisible();
});

test.describe('in a list longer than the screen, a new order', () => {
  test.beforeEach(async ({ page, store }) => {
    const product = await store.addProduct({ stock: 100 });
    const customer = await store.addCustomer();
    await Promise.all(Array.from({ length: 20 }, () => customer.placeOrder(product)));
    await page.clock.install();
    await openConnectedApp(page, store.session);
  });

  test('comes into view when the list is at its top', async ({ page, store }) => {
    await store.addOrder();

    await expect(getOrderRow(page, 21)).toBeInViewport({ ratio: 1 });
  });

  test('does not move the rows when the list is scrolled', async ({ page, store }) => {
    await getOrderRow(page, 18).hover();
    await page.mouse.wheel(0, 500);
    await expect(getOrderRow(page, 20)).not.toBeInViewport();
    // FlashList chooses the row to hold still on a timer, once the scroll has ended.
    await page.clock.runFor(1000);
    const expectedBox = await getOrderRow(page, 10).boundingBox();

    await store.addOrder();

    await expect(getRadio(page, 'Pending · 21')).toBeVisible();
    expect(await getOrderRow(page, 10).boundingBox()).toEqual(expectedBox);
  });
});

test('orders placed while the socket is closed show once each after it reconnects', async ({ page, store }) => {
  const product = await store.addProduct({ stock: 10 });
  const customer = await store.addCustomer();
  const socket = await interceptSocket(page);
  await openConnectedApp(page, store.session);

  await socket.disconnect();
  for (let index = 0; index < 3; index += 1) await customer.placeOrder(product);
  await expect(getOrderRows(page)).toHaveCount(0);
  socket.allowConnections();

  await expect(getOrderRows(page)).toHaveCount(3);
  await expect(page.getByRole('tab', { name: 'Orders, 3 new' })).toBeVisible();
  await openTab(page, 'Catalog');
  await expect(getProductRow(page, 'Apple juice')).toContainText('7 in stock');
});

test("an open order follows another member's status change", async ({ page, secondPage, store }) => {
  await store.addOrder();
  const staff = await store.addStaff(['orders'], 'Saúl Prado');
  await openConnectedApp(page, store.session);
  await getOrderRow(page, 1).click();
  await expect(getLabeledGroup(page, 'In transit')).toContainText('Not yet');

  await openApp(secondPage, staff.session);
  await getOrderRow(secondPage, 1).click();
  await getButton(secondPage, 'Advance status').click();

  await expect(getLabeledGroup(page, 'In transit')).toContainText('Saúl Prado');
});

test('changing an order that another member just changed is refused and refreshes it', async ({ page, store }) => {
  const order = await store.addOrder();
  const staff = await store.addStaff(['orders']);
  await openApp(page, staff.session);
  await getOrderRow(page, 1).click();
  await getButton(page, 'Cancel').click();

  await store.changeOrderStatus(order, 'in_transit');
  await answerDialog(page, 'Cancel order');

  await expect(getText(page, 'Order was updated — refreshed')).toBeVisible();
  await expect(getLabeledGroup(page, 'In transit')).toContainText('Olga Mena');
  expect(await store.api.get(`/orders/${order.id}`)).toMatchObject({ status: 'in_transit' });
});

test('a double tap on Advance status on a slow network makes one change', async ({ page, store }) => {
  const order = await store.addOrder();
  const releaseRequests = await holdRequests(page, '**/status');
  await openApp(page, store.session);
  await getOrderRow(page, 1).click();

  await getButton(page, 'Advance status').dblclick();
  releaseRequests();

  await expect(getText(page, 'Order #1 is in transit')).toBeVisible();
  await expect(page.getByRole('alertdialog')).toBeHidden();
  expect((await store.api.get(`/orders/${order.id}`)).status_changes).toHaveLength(1);
});
