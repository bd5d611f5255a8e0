import { defineTour } from './capture';
import { getButton, openApp, openTab } from '../support/fixtures';
import { trackRequests } from '../support/network';
import { createStore } from '../support/server';

const LONG_PRODUCT_NAME = 'Refrigeradora de acero inoxidable con dispensador de agua y hielo, 2 puertas XXL';
const LONG_PERSON_NAME = 'María de los Ángeles Fernández de la Torre Villavicencio';

defineTour('empty store', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore('emptyOwner');
  for (const tab of ['Orders', 'Customers', 'Reports', 'Catalog'] as const) {
    await openTab(page, texts.tabs[tab]);
    await capture(`empty-${tab.toLowerCase()}`);
  }
  await pressButton(texts.categories.title);
  await capture('empty-categories');
  await pressButton(texts.common.back);
  await openTab(page, texts.tabs.More);
  await pressButton(texts.promotions.title);
  await capture('empty-promotions');
  await pressButton(texts.common.back);
  await pressButton(texts.stockAlerts.title);
  await capture('empty-stock-alerts');
});

defineTour('loading and errors', async ({ page, texts, capture, openDemoStore }) => {
  await page.route(/\/(orders|reports\/[a-z-]+)(\?|$)/, () => undefined);
  await openDemoStore();
  await capture('loading-orders');
  await page.reload();
  await openTab(page, texts.tabs.Reports);
  await capture('loading-reports');

  await page.route('**/orders', (route) => route.fulfill({ status: 500, json: { code: 'server_error', detail: '' } }));
  await page.reload();
  await page.getByText(texts.common.loadFailed).waitFor();
  await capture('error');
  await page.route('**/reports/sales*', (route) => route.fulfill({ json: {} }));
  await openTab(page, texts.tabs.Reports);
  await capture('crash');
});

defineTour('offline', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  const waitUntilIdle = trackRequests(page);
  await openDemoStore();
  await openTab(page, texts.tabs.Catalog);
  await getButton(page, /^Avocado/).waitFor();
  await waitUntilIdle();
  await page.context().setOffline(true);
  await capture('offline-catalog');
  await pressButton(/^Avocado/);
  await capture('offline-product');
  await pressButton(texts.common.back);
  await openTab(page, texts.tabs.Orders);
  await page.getByRole('radio', { name: texts.orderStatus.in_transit }).click();
  await capture('offline-filtered');
  await pressButton(new RegExp(texts.orderStatus.in_transit));
  await capture('offline-order');
  await pressButton(texts.common.back);
  await openTab(page, texts.tabs.Reports);
  await capture('offline-not-cached');
});

defineTour('long names and large amounts', async ({ page, texts, capture, pressButton }) => {
  const business = { name: 'Distribuidora Comercial de Electrodomésticos del Valle', currency: 'COP', country: 'CO' };
  const store = await createStore(business, LONG_PERSON_NAME);
  const category = await store.api.post('/categories', {
    name: 'Electrodomésticos grandes y línea blanca para el hogar',
  });
  const product = await store.addProduct({
    name: LONG_PRODUCT_NAME,
    category_id: category.id,
    cost_price: '1300000',
    sale_price: '1250000.50',
    stock: 1200,
    low_stock_threshold: 2000,
  });
  for (const name of ['Estufa', 'Horno', 'Lavadora'])
    await store.addProduct({ name, cost_price: '990000', sale_price: '850000' });
  await store.addProduct({ name: 'Bolsa', cost_price: '0', sale_price: '200' });
  const customer = await store.addCustomer({
    full_name: LONG_PERSON_NAME,
    city: 'San Andrés de Sotavento',
    email: 'maria.de.los.angeles.fernandez@example.com',
  });
  const order = await customer.placeOrder(product, 12, { notes: 'Llamar antes de llegar. '.repeat(4) });
  await store.api.post(`/orders/${order.id}/status`, { expected_status: 'pending', status: 'in_transit' });

  await openApp(page, store.session);
  await capture('long-orders');
  await pressButton(/^María/);
  await capture('long-order');
  await pressButton(/^María/);
  await capture('long-customer');
  await page.reload();
  await pressButton(texts.sale.title);
  await pressButton(/^Refrigeradora/);
  await page.getByRole('radio', { name: texts.sale.cart }).click();
  await capture('long-sale');
  await page.reload();
  await openTab(page, texts.tabs.Catalog);
  await page.getByRole('radio', { name: category.name }).click();
  await capture('long-catalog');
  await pressButton(/^Refrigeradora/);
  await capture('long-product');
  await pressButton(texts.common.back);
  await openTab(page, texts.tabs.Reports);
  await capture('long-reports');
  await pressButton(texts.common.seeAll);
  await capture('long-below-cost');
  await pressButton(texts.common.back);
  await openTab(page, texts.tabs.More);
  await capture('long-more');
  await pressButton(new RegExp(`^${texts.stockAlerts.title}`));
  await capture('long-stock-alerts');
});
