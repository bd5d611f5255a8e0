import { withholdResponse } from '@tendero/api/testing/cannedServer';
import { ListRow } from '@tendero/ui';
import { fireEvent, screen } from '@testing-library/react-native';

import { PagedList } from '../components/PagedList';
import { CACHE_MAX_AGE_MS } from '../offline/persistedCache';
import {
  buildOrder,
  buildOrderDetail,
  buildOrderEvent,
  buildPage,
  buildProduct,
  buildStockEvent,
  NOW,
} from '../testing/builders';
import { advanceTime, enterText, getButton, getTexts, openTab, pressButton } from '../testing/interactions';
import { launchApp, type TestApp } from '../testing/testApp';

// Both components run unchanged; the mock functions count their renders.
jest.mock('@tendero/ui', () => {
  const actual = jest.requireActual('@tendero/ui');
  return { ...actual, ListRow: jest.fn(actual.ListRow) };
});
jest.mock('../components/PagedList', () => ({
  PagedList: jest.fn(jest.requireActual('../components/PagedList').PagedList),
}));

const orders = [3, 2, 1].map((number) => buildOrder({ number, customer_name: `Customer ${number}` }));
const products = ['Cola', 'Milk', 'Rice'].map((name) => buildProduct({ id: name, name }));

const launchStore = async () => {
  const app = await launchApp({
    'GET /orders': buildPage(orders),
    'GET /products': buildPage(products),
    'GET /products/Cola': buildProduct({ id: 'Cola' }),
  });
  await app.acceptSocket();
  return app;
};

const getOrdersTab = () => screen.getByRole('tab', { name: /^Orders/ });

describe('a new order', () => {
  const newOrder = { number: 4, customer_name: 'Customer 4', created_at: NOW };

  it('appears at the top with a badge and a haptic', async () => {
    const app = await launchStore();
    await app.emitEvents(buildOrderEvent('order.created', newOrder));
    expect(getTexts(/^(Customer \d|New)$/)).toEqual(['Customer 4', 'New', 'Customer 3', 'Customer 2', 'Customer 1']);
    expect(getOrdersTab()).toHaveAccessibleName('Orders, 1 new');
    expect(app.adapters.haptics.signalNewOrder).toHaveBeenCalledTimes(1);
  });

  it('gives no second haptic when its event is delivered again', async () => {
    const app = await launchStore();
    await app.emitEvents(buildOrderEvent('order.created', newOrder));
    await advanceTime(2000);
    await app.emitEvents(buildOrderEvent('order.created', newOrder));
    expect(app.adapters.haptics.signalNewOrder).toHaveBeenCalledTimes(1);
  });

  it('is in the pending count when it arrived while another tab was open', async () => {
    const app = await launchStore();
    await openTab('More');
    app.server.setResponses({ 'GET /orders/summary': { pending_count: 4, in_transit_count: 0 } });
    await app.emitEvents(buildOrderEvent('order.created', newOrder));
    await openTab('Orders');
    expect(screen.getByRole('radio', { name: 'Pending · 4' })).toBeOnTheScreen();
  });

  it('loses its badge once it is opened', async () => {
    const app = await launchStore();
    app.server.setResponses({ 'GET /orders/order-4': buildOrderDetail(newOrder) });
    await app.emitEvents(buildOrderEvent('order.created', newOrder));
    await pressButton(/#4 /);
    await pressButton('Back');
    expect(screen.queryByText('New')).toBeNull();
    expect(getOrdersTab()).toHaveAccessibleName('Orders');
  });

  it('has no badge or haptic when a member recorded it', async () => {
    const app = await launchStore();
    await app.emitEvents(buildOrderEvent('order.created', { ...newOrder, channel: 'staff' }));
    expect(getButton(/#4 /)).not.toHaveTextContent(/New/);
    expect(app.adapters.haptics.signalNewOrder).not.toHaveBeenCalled();
  });

  it('is found by the poll when its event was lost', async () => {
    const { server } = await launchStore();
    server.setResponses({ 'GET /orders': buildPage([buildOrder(newOrder), ...orders]) });
    await advanceTime(30_000);
    expect(getButton(/#4 /)).toHaveTextContent(/New/);
  });

  it('is found when the app returns to the foreground', async () => {
    const app = await launchStore();
    await app.setAppState('background');
    app.server.setResponses({ 'GET /orders': buildPage([buildOrder(newOrder), ...orders]) });
    await app.setAppState('active');
    expect(getButton(/#4 /)).toHaveTextContent(/New/);
  });

  it('has its badge when it arrived while the app was closed', async () => {
    const app = await launchStore();
    await app.terminate();
    app.server.setResponses({ 'GET /orders': buildPage([buildOrder(newOrder), ...orders]) });
    await app.launch();
    expect(getOrdersTab()).toHaveAccessibleName('Orders, 1 new');
  });

  it('has its badge when the network disconnected before the first orders loaded', async () => {
    const app = await launchApp({ 'GET /orders': withholdResponse });
    await app.setConnected(false);
    app.server.setResponses({ 'GET /orders': buildPage([buildOrder(newOrder), ...orders]) });
    await app.setConnected(true);
    await app.acceptSocket();
    expect(getOrdersTab()).toHaveAccessibleName('Orders, 1 new');
  });

  it('has its badge when the persisted cache has expired', async () => {
    const app = await launchStore();
    await app.terminate();
    jest.setSystemTime(Date.now() + CACHE_MAX_AGE_MS);
    app.server.setResponses({ 'GET /orders': buildPage([buildOrder(newOrder), ...orders]) });
    await app.launch();
    expect(getOrdersTab()).toHaveAccessibleName('Orders, 1 new');
  });
});

describe('after the socket reconnects', () => {
  it('each of 3 missed orders shows once, the badge says 3 and stock is current', async () => {
    const app = await launchStore();
    const missedOrders = [6, 5, 4].map((number) =>
      buildOrder({ number, customer_name: `Missed ${number}`, created_at: NOW }),
    );
    await app.dropSocket();
    app.server.setResponses({
      'GET /orders': buildPage([...missedOrders, ...orders]),
      'GET /products': buildPage([buildProduct({ id: 'Cola', stock: 7, updated_at: NOW })]),
    });

    await app.acceptSocket();
    await app.emitEvents(buildOrderEvent('order.created', { number: 6, customer_name: 'Missed 6' }));

    expect(getTexts(/^Missed/)).toEqual(['Missed 6', 'Missed 5', 'Missed 4']);
    expect(getOrdersTab()).toHaveAccessibleName('Orders, 3 new');
    await openTab('Catalog');
    expect(getButton(/Cola/)).toHaveTextContent(/7 in stock/);
  });
});

describe('the catalog', () => {
  it('shows a stock change without a refetch', async () => {
    const app = await launchStore();
    await openTab('Catalog');
    app.server.setResponses({ 'GET /products': withholdResponse });
    await app.emitEvents(buildStockEvent({ id: 'Cola', stock: 7 }));
    expect(getButton(/Cola/)).toHaveTextContent(/7 in stock/);
  });

  it('is refetched when another member changes it', async () => {
    const app = await launchStore();
    await openTab('Catalog');
    app.server.setResponses({ 'GET /products': buildPage([buildProduct({ name: 'Bread' })]) });
    await app.emitEvents({ type: 'catalog.changed' });
    expect(getButton(/Bread/)).toBeOnTheScreen();
  });
});

describe('rendering', () => {
  it('after an order event covers only its row', async () => {
    const app = await launchStore();
    jest.mocked(ListRow).mockClear();
    await app.emitEvents(buildOrderEvent('order.updated', { number: 2, status: 'in_transit' }));
    expect(ListRow).toHaveBeenCalledTimes(1);
  });

  it('after a new order covers its row and the former first row, which gains a divider', async () => {
    const app = await launchStore();
    jest.mocked(ListRow).mockClear();
    await app.emitEvents(buildOrderEvent('order.created', { number: 4 }));
    expect(ListRow).toHaveBeenCalledTimes(2);
  });

  it('after a stock event covers only its row', async () => {
    const app = await launchStore();
    await openTab('Catalog');
    jest.mocked(ListRow).mockClear();
    await app.emitEvents(buildStockEvent({ id: 'Milk', name: 'Milk', stock: 7 }));
    expect(ListRow).toHaveBeenCalledTimes(1);
  });

  it('while typing a search covers no list', async () => {
    await launchStore();
    await openTab('Catalog');
    jest.mocked(PagedList).mockClear();
    for (const text of ['m', 'mi', 'mil', 'milk']) {
      await fireEvent.changeText(screen.getByLabelText('Search products'), text);
      await advanceTime(100);
    }
    expect(PagedList).toHaveBeenCalledTimes(0);
  });

  it('while typing in a form covers no list', async () => {
    await launchStore();
    await openTab('Catalog');
    await pressButton(/Cola/);
    jest.mocked(PagedList).mockClear();
    await enterText('Name', 'Cola Zero');
    expect(PagedList).toHaveBeenCalledTimes(0);
  });
});

describe('a burst of 100 orders with their stock events', () => {
  /** Emits 10 orders every 250 ms. */
  const emitBurst = async ({ sockets }: TestApp) => {
    for (let index = 1; index <= 100; index += 1) {
      sockets.getLatestSocket().emitEvent(buildOrderEvent('order.created', { number: orders.length + index }));
      sockets.getLatestSocket().emitEvent(buildStockEvent({ id: 'Cola', stock: 1000 - index }));
      if (index % 10 === 0) await advanceTime(250);
    }
    await advanceTime();
  };

  it.each(['Orders', 'Catalog', 'Customers', 'Reports'])('causes at most 3 refetches on %s', async (shownTab) => {
    const app = await launchStore();
    for (const title of ['Catalog', 'Customers', 'Reports', 'More', shownTab]) await openTab(title);
    app.server.clearRequests();
    await emitBurst(app);
    expect(getOrdersTab()).toHaveAccessibleName('Orders, 100 new');
    expect(app.server.getRequests().length).toBeLessThanOrEqual(3);
  });
});
