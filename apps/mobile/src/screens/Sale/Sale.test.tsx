import type { Product } from '@tendero/api';
import { buildFieldErrorResponse, delayResponse, dropConnection } from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import { buildCustomer, buildOrderDetail, buildPage, buildProduct, NOW } from '../../testing/builders';
import { advanceTime, chooseOption, enterText, getButton, getHeading, pressButton } from '../../testing/interactions';
import { launchApp, type TestApp } from '../../testing/testApp';

const coffee = buildProduct({ id: 'coffee', name: 'Coffee', sale_price: '19.99', barcode: '111' });
const milk = buildProduct({ id: 'milk', name: 'Milk', barcode: '222' });
const rice = buildProduct({ id: 'rice', name: 'Rice', barcode: '333' });
const recordedSale = buildOrderDetail({ number: 8, channel: 'counter', status: 'delivered', customer_name: null });

const openSale = async () => {
  const app = await launchApp({
    'GET /products': buildPage([coffee]),
    'GET /products/coffee': coffee,
    'GET /products/milk': milk,
    'GET /products/rice': rice,
    'GET /customers/names': buildPage([buildCustomer()]),
    'POST /orders': recordedSale,
  });
  await pressButton('New sale');
  return app;
};

const scanBarcode = async ({ server }: TestApp, barcode: string, matches: Product[]) => {
  server.setResponses({ 'GET /products': buildPage(matches) });
  await enterText('Viewfinder', barcode);
};

describe('New sale', () => {
  it('cannot be confirmed while empty', async () => {
    await openSale();
    expect(getButton('Confirm sale')).toBeDisabled();
  });

  it('totals a typed quantity', async () => {
    await openSale();
    await pressButton('Add one Coffee');
    await enterText('Quantity of Coffee', '3');
    expect(screen.getByText('$59.97')).toBeOnTheScreen();
  });

  it('lists a confirmed sale without a customer as Walk-in', async () => {
    await openSale();
    await pressButton('Add one Coffee');
    await pressButton('Confirm sale');
    expect(getButton(/#8 /)).toHaveTextContent(/Walk-in.*Delivered/);
  });

  it('follows a price that another member changes', async () => {
    const app = await openSale();
    await pressButton('Add one Coffee');
    await pressButton('Add one Coffee');
    app.server.setResponses({ 'GET /products/coffee': { ...coffee, sale_price: '25.00', updated_at: NOW } });
    await app.emitEvents({ type: 'catalog.changed' });
    expect(screen.getByText('$50.00')).toBeOnTheScreen();
  });

  it('keeps the cart when the server refuses the sale', async () => {
    const { server } = await openSale();
    server.setResponses({ 'POST /orders': buildFieldErrorResponse('items', 'product_unavailable') });
    await pressButton('Add one Coffee');
    await pressButton('Confirm sale');
    expect(screen.getByText(/no longer active/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Quantity of Coffee')).toHaveDisplayValue('1');
  });

  it('reuses its idempotency key after a lost response', async () => {
    const { server } = await openSale();
    server.setResponses({ 'POST /orders': dropConnection });
    await pressButton('Add one Coffee');
    await pressButton('Confirm sale');
    await pressButton('Confirm sale');
    const [firstKey, ...retryKeys] = server.getIdempotencyKeys('POST /orders');
    expect(retryKeys).toEqual([firstKey]);
  });

  it('starts empty after a discarded sale', async () => {
    await openSale();
    await pressButton('Add one Coffee');
    await pressButton('Back');
    await pressButton('Discard');
    await pressButton('New sale');
    expect(getButton('Confirm sale')).toBeDisabled();
  });
});

describe('a sale for delivery', () => {
  const openDeliverySale = async () => {
    const app = await openSale();
    await pressButton('Add one Coffee');
    await chooseOption('For delivery');
    await pressButton('Choose customer');
    await pressButton(/María Pérez/);
    return app;
  };

  const enterDeliveryDetails = async () => {
    await pressButton(/^Address and notes/);
    await enterText('Delivery address', 'Carrera 7 # 12-30');
    await enterText('Notes', 'Ring twice');
    await pressButton('Done');
  };

  it('is a pending order of the chosen customer', async () => {
    const { server } = await openDeliverySale();
    await pressButton('Confirm sale');
    expect(server.getBodies('POST /orders')).toMatchObject([{ status: 'pending', customer_id: 'customer-1' }]);
  });

  it('sends the typed address and notes', async () => {
    const { server } = await openDeliverySale();
    await enterDeliveryDetails();
    await pressButton('Confirm sale');
    expect(server.getBodies('POST /orders')).toMatchObject([
      { delivery_address: 'Carrera 7 # 12-30', notes: 'Ring twice' },
    ]);
  });

  it('sends no address once it is handed over instead', async () => {
    const { server } = await openDeliverySale();
    await enterDeliveryDetails();
    await chooseOption('Handed over now');
    await pressButton('Confirm sale');
    expect(server.getBodies('POST /orders')[0]).not.toHaveProperty('delivery_address');
  });
});

describe('scanning into a sale', () => {
  it('records three products in four taps from Orders', async () => {
    const app = await openSale();
    await pressButton('Scan barcode');
    for (const product of [coffee, milk, rice]) await scanBarcode(app, product.barcode, [product]);
    await pressButton('Done');
    await pressButton('Confirm sale');
    const items = ['coffee', 'milk', 'rice'].map((id) => ({ product_id: id, qty: 1 }));
    expect(app.server.getBodies('POST /orders')).toEqual([{ status: 'delivered', items }]);
  });

  it('counts a barcode again only after it left the view', async () => {
    const app = await openSale();
    await pressButton('Scan barcode');
    await scanBarcode(app, '111', [coffee]);
    await scanBarcode(app, '111', [coffee]);
    expect(screen.getByText('1 × $19.99')).toBeOnTheScreen();
    await advanceTime(2000);
    await scanBarcode(app, '111', [coffee]);
    expect(screen.getByText('2 × $19.99')).toBeOnTheScreen();
  });

  it('offers a choice when products share the barcode', async () => {
    const app = await openSale();
    await pressButton('Scan barcode');
    await scanBarcode(app, '111', [coffee, milk]);
    expect(getHeading('Which product?')).toBeOnTheScreen();
    await pressButton(/Milk/);
    expect(screen.getByText('1 × $3.50')).toBeOnTheScreen();
  });

  it('adds a product that is created for an unknown barcode', async () => {
    const app = await openSale();
    await pressButton('Scan barcode');
    await scanBarcode(app, milk.barcode, []);
    await pressButton('Create product');
    await enterText('Name', 'Milk');
    await enterText('Selling price', '3.50');
    app.server.setResponses({ 'POST /products': milk, 'GET /products': buildPage([milk]) });
    await pressButton('Save');
    expect(screen.getByText('1 × $3.50')).toBeOnTheScreen();
  });

  it('keeps an unknown barcode open when a later scan finds its product', async () => {
    const { server } = await openSale();
    await pressButton('Scan barcode');
    server.setResponses({ 'GET /products': delayResponse(buildPage([]), 2000) });
    await enterText('Viewfinder', '888');
    server.setResponses({ 'GET /products': delayResponse(buildPage([coffee]), 2000) });
    await enterText('Viewfinder', '111');
    await advanceTime(3000);
    expect(screen.getByText(/888/)).toBeOnTheScreen();
  });

  it('reports each unknown barcode of overlapping lookups', async () => {
    const { server } = await openSale();
    await pressButton('Scan barcode');
    server.setResponses({ 'GET /products': delayResponse(buildPage([]), 2000) });
    await enterText('Viewfinder', '888');
    await enterText('Viewfinder', '999');
    await advanceTime(3000);
    await pressButton('Scan again');
    expect(screen.getByText(/999/)).toBeOnTheScreen();
  });

  it('reports an unknown barcode that is typed', async () => {
    const { server } = await openSale();
    await pressButton('Scan barcode');
    server.setResponses({ 'GET /products': buildPage([]) });
    await pressButton('Type code');
    await enterText('Barcode', '888');
    await pressButton('Use code');
    expect(getButton('Create product')).toBeOnTheScreen();
  });

  it('explains why an inactive product is not added', async () => {
    const app = await openSale();
    await pressButton('Scan barcode');
    await scanBarcode(app, '111', [{ ...coffee, active: false }]);
    expect(screen.getByText(/This product is inactive/)).toBeOnTheScreen();
  });
});
