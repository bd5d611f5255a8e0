import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  buildErrorResponse,
  type CannedResponses,
  dropConnection,
  withholdResponse,
} from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import {
  buildCategory,
  buildCustomer,
  buildOrder,
  buildOrderDetail,
  buildPage,
  buildProduct,
  buildStaff,
  NOW,
} from '../testing/builders';
import {
  advanceTime,
  chooseOption,
  enterText,
  getButton,
  getHeading,
  getTexts,
  openTab,
  pressButton,
  pressReturnKey,
  pullToRefresh,
} from '../testing/interactions';
import { launchApp, type TestApp } from '../testing/testApp';

const coffee = buildProduct({ id: 'coffee', name: 'Café', category_id: 'category-1', barcode: '0036000291452' });
const rice = buildProduct({ id: 'rice', name: 'Rice' });

const STORE_RESPONSES: CannedResponses = {
  'GET /orders': buildPage([buildOrder({ number: 2, customer_name: 'José Muñoz', status: 'delivered' }), buildOrder()]),
  'GET /orders/order-1': buildOrderDetail(),
  'GET /categories': [buildCategory({ name: 'Drinks' })],
  'GET /products': buildPage([coffee, rice]),
  'GET /customers': buildPage([
    buildCustomer({ id: '2', full_name: 'José Muñoz', city: 'Cali', national_id: '', phone: '', formatted_phone: '' }),
    buildCustomer(),
  ]),
};

const queryBanner = () => screen.queryByText('Offline');

const launchAndDisconnect = async (responses: CannedResponses = {}) => {
  const app = await launchApp({ ...STORE_RESPONSES, ...responses });
  await app.setConnected(false);
  return app;
};

describe('going offline', () => {
  it('keeps the list under a banner with the age of its data', async () => {
    await launchAndDisconnect();
    expect(screen.getByRole('alert')).toHaveTextContent(/Offline.*3:00 PM/);
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });

  it('happens when the server hangs although the phone has a network', async () => {
    const { server } = await launchApp(STORE_RESPONSES);
    server.startOutage(withholdResponse);
    await pullToRefresh();
    await advanceTime(10_000);
    expect(queryBanner()).toBeOnTheScreen();
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });

  it('does not flood a server that is healthy but fails one route', async () => {
    const app = await launchApp({ 'GET /orders/summary': buildErrorResponse(503, 'service_unavailable') });
    for (let index = 0; index < 8; index += 1) await app.acceptSocket();
    expect(app.server.getRequests('GET /health').length).toBeLessThanOrEqual(3);
  });
});

describe('a cold start', () => {
  it('without a network shows the cached catalog, though its tab was never opened', async () => {
    const app = await launchAndDisconnect();
    await app.terminate();
    await app.launch();
    await openTab('Catalog');
    expect(queryBanner()).toBeOnTheScreen();
    expect(getTexts(/Café|Rice/)).toEqual(['Café', 'Rice']);
  });

  it('with a hanging server shows the cached orders before any timeout', async () => {
    const app = await launchApp(STORE_RESPONSES);
    await app.terminate();
    app.server.startOutage(withholdResponse);
    await app.launch();
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });

  it('with a corrupt cache loads from the server', async () => {
    const app = await launchApp(STORE_RESPONSES);
    await app.terminate();
    const storedText = String(await AsyncStorage.getItem('query-cache'));
    await AsyncStorage.setItem('query-cache', storedText.replaceAll('"pages":', '"pages":7,"ignored":'));
    await app.launch();
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });
});

describe('reading offline', () => {
  it('searches cached products, ignoring case and accents', async () => {
    await launchAndDisconnect();
    await openTab('Catalog');
    await enterText('Search products', 'CAFE');
    expect(getTexts(/Café|Rice/)).toEqual(['Café']);
  });

  it('filters cached products by category', async () => {
    await launchAndDisconnect();
    await openTab('Catalog');
    await chooseOption('Drinks');
    expect(getTexts(/Café|Rice/)).toEqual(['Café']);
  });

  it('finds a cached product by another form of its barcode', async () => {
    await launchAndDisconnect();
    await openTab('Catalog');
    await pressButton('Scan barcode');
    await enterText('Viewfinder', '036000291452');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Café');
  });

  it('finds a cached product by a barcode that is typed as it is printed', async () => {
    await launchAndDisconnect();
    await openTab('Catalog');
    await enterText('Search products', '0 36000 29145 2');
    expect(getTexts(/Café|Rice/)).toEqual(['Café']);
  });

  it('filters cached orders by status', async () => {
    await launchAndDisconnect();
    await chooseOption('Delivered');
    expect(getTexts(/José|María/)).toEqual(['José Muñoz']);
  });

  it.each([
    ['munoz jose', 'José Muñoz'],
    ['52123456', 'María Pérez'],
    ['(300) 123-4567', 'María Pérez'],
  ])('searches cached customers for %j', async (search, expectedName) => {
    await launchAndDisconnect();
    await openTab('Customers');
    await enterText('Name, ID number, phone or city', search);
    expect(getTexts(/José|María/)).toEqual([expectedName]);
  });

  it('says when the searched rows are only part of the list', async () => {
    await launchAndDisconnect({ 'GET /customers': buildPage([buildCustomer()], '/customers?cursor=2') });
    await openTab('Customers');
    await enterText('Name, ID number, phone or city', 'maria');
    expect(screen.getByText(/only the part saved on this phone/)).toBeOnTheScreen();
  });

  it('has the address of an order in transit that was never opened', async () => {
    await launchAndDisconnect({ 'GET /orders': buildPage([buildOrder({ status: 'in_transit' })]) });
    await pressButton(/#1 /);
    expect(screen.getByText('Calle 10 # 4-21')).toBeOnTheScreen();
  });

  it('says when an order was never loaded', async () => {
    await launchAndDisconnect();
    await pressButton(/#1 /);
    expect(getHeading('Not saved on this phone')).toBeOnTheScreen();
  });
});

describe('a price that changed before going offline', () => {
  const changePriceAndDisconnect = async (app: TestApp) => {
    app.server.setResponses({ 'GET /products': buildPage([{ ...rice, sale_price: '4.00', updated_at: NOW }]) });
    await app.emitEvents({ type: 'catalog.changed' });
    await app.setConnected(false);
  };

  it('shows in a form that was opened before the change', async () => {
    const app = await launchApp({ ...STORE_RESPONSES, 'GET /products/rice': rice }, buildStaff('catalog'));
    await pressButton(/Rice/);
    await pressButton('Back');
    await changePriceAndDisconnect(app);
    await pressButton(/Rice/);
    expect(screen.getByLabelText('Selling price')).toHaveDisplayValue('4.00');
  });

  it('shows in a search that was made before the change', async () => {
    const app = await launchApp(STORE_RESPONSES, buildStaff('catalog'));
    await enterText('Search products', 'rice');
    await pressButton('Clear search');
    await changePriceAndDisconnect(app);
    await enterText('Search products', 'rice');
    expect(getButton(/Rice/)).toHaveTextContent(/\$4\.00/);
  });
});

describe('writing offline', () => {
  it('is disabled for orders', async () => {
    const app = await launchApp(STORE_RESPONSES);
    await pressButton(/#1 /);
    await app.setConnected(false);
    expect(getButton('Advance status')).toBeDisabled();
    expect(getButton('Cancel')).toBeDisabled();
    await pressButton('Back');
    expect(getButton('New sale')).toBeDisabled();
  });

  it('is disabled for products', async () => {
    await launchAndDisconnect();
    await openTab('Catalog');
    expect(getButton('Add product')).toBeDisabled();
    await pressButton(/Café/);
    expect(getButton('Save')).toBeDisabled();
    expect(getButton('Delete product')).toBeDisabled();
  });

  it("is disabled for the keyboard's return key too", async () => {
    const app = await launchApp(STORE_RESPONSES);
    await openTab('Catalog');
    await pressButton('Categories');
    await pressButton('Add category');
    await enterText('Category name', 'Dairy');
    await app.setConnected(false);
    await pressReturnKey('Category name');
    expect(app.server.getRequests('POST /categories')).toEqual([]);
  });

  it('never sends a failed write again after recovery', async () => {
    const { server } = await launchApp(STORE_RESPONSES);
    await pressButton(/#1 /);
    server.startOutage(dropConnection);
    await pressButton('Advance status');
    expect(screen.getByText(/^We can't reach the server/)).toBeOnTheScreen();
    server.endOutage();
    await advanceTime(6000);
    expect(getButton('Advance status')).toBeEnabled();
    expect(server.getRequests('POST /orders/order-1/status')).toHaveLength(1);
  });
});

describe('recovery', () => {
  it('removes the banner, reopens the socket and refetches', async () => {
    const app = await launchAndDisconnect();
    app.server.setResponses({ 'GET /orders': buildPage([buildOrder({ number: 3, customer_name: 'Rosa Díaz' })]) });
    await app.setConnected(true);
    await app.acceptSocket();
    expect(queryBanner()).toBeNull();
    expect(screen.getByText('Rosa Díaz')).toBeOnTheScreen();
  });

  it('waits for the server, not only for the network', async () => {
    const app = await launchAndDisconnect({ 'GET /health': dropConnection });
    await app.setConnected(true);
    expect(queryBanner()).toBeOnTheScreen();
  });

  it('loads a screen that was opened while offline', async () => {
    const app = await launchAndDisconnect();
    await pressButton(/#1 /);
    await app.setConnected(true);
    expect(screen.getByText('2 × $3.50')).toBeOnTheScreen();
  });
});
