import { defineTour } from './capture';
import accounts from '../../dev/accounts.json';
import { getButton, getField } from '../support/fixtures';
import { createClient, createSession } from '../support/server';

defineTour('orders', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await getButton(page, new RegExp(texts.orderStatus.in_transit)).waitFor();
  const api = createClient((await createSession(accounts.owner)).token);
  const { token } = await createClient().post('/storefront/join', {
    ...(await api.get('/business/invite-code')),
    full_name: 'Inés Carrión',
    city: 'Quito',
    phone: '0995550211',
  });
  const [product] = (await api.get('/products?search=avocado')).results;
  const order = await createClient(token).post('/storefront/orders', { items: [{ product_id: product.id, qty: 6 }] });
  await capture('orders');

  await pressButton(new RegExp(texts.orderStatus.in_transit));
  await capture('order-in-transit');
  await pressButton(texts.order.advanceStatus);
  await capture('order-deliver-dialog');
  await pressButton(texts.order.actions.delivered.dismiss);
  await pressButton(texts.common.back);

  await pressButton(new RegExp(`#${order.number} `));
  await pressButton(texts.common.cancel);
  await capture('order-cancel-dialog');
  await pressButton(texts.order.actions.cancelled.confirm);
  await capture('order-cancelled');
  await pressButton(texts.common.back);

  await pressButton(texts.dates.title);
  await capture('orders-date-sheet');
  await page.getByRole('radio', { name: texts.dates.lastMonth }).click();
  await pressButton(texts.orders.search);
  await page.getByRole('searchbox').fill('zzz');
  await capture('orders-no-match');
});

defineTour('sale', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  const scanBarcode = (barcode: string) => page.evaluate((code) => window.simulatedDevice.scanBarcode(code), barcode);
  await openDemoStore();
  await pressButton(texts.sale.title);
  await pressButton(/^Avocado/);
  await pressButton(/^Avocado/);
  await pressButton(/^Baguette/);
  await capture('sale');
  await pressButton(texts.sale.walkIn);
  await capture('sale-customer');
  await pressButton(texts.common.back);

  await pressButton(texts.scanner.title);
  await page.getByTestId('viewfinder').waitFor();
  await scanBarcode('7861000100434');
  await capture('scanner');
  await pressButton(texts.scanner.typeCode);
  await getField(page, texts.productFields.barcode).fill('4006381333931');
  await capture('scanner-manual-entry');
  await pressButton(texts.scanner.useCode);
  await capture('scanner-unknown');
  await pressButton(texts.scanner.scanAgain);
  await pressButton(texts.common.done);
  await capture('sale-cart');
  await pressButton(texts.sale.confirm);
  await page
    .getByRole('button', { name: new RegExp(`^${texts.sale.walkIn} #`) })
    .first()
    .click();
  await capture('order-counter-sale');
});

defineTour('delivery sale', async ({ page, texts, capture, pressButton, openDemoStore }) => {
  await openDemoStore();
  await pressButton(texts.sale.title);
  await pressButton(/^Avocado/);
  await page.getByRole('radio', { name: texts.sale.forDelivery }).click();
  await pressButton(texts.sale.chooseCustomer);
  await pressButton(/^Andrés Molina/);
  await capture('sale-delivery');
  await pressButton(new RegExp(`^${texts.sale.deliveryDetails}`));
  await capture('sale-delivery-sheet');
});
