import type { StockAlert } from '@tendero/api';
import { type CannedResponses, dropConnection } from '@tendero/api/testing/cannedServer';
import { screen } from '@testing-library/react-native';

import {
  buildMovement,
  buildPage,
  buildProduct,
  buildProductSummary,
  buildRecentAlerts,
  buildStaff,
  buildStockEvent,
  createBuilder,
  NOW,
} from '../../testing/builders';
import { chooseOption, enterText, getButton, getHeading, pressButton } from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const ADJUST_ROUTE = 'POST /stock-movements';

const lowProduct = buildProduct({ stock: 4, stock_state: 'low', alert_started_at: NOW, updated_at: NOW });
const buildAlert = createBuilder<StockAlert>({ ...lowProduct, daily_sales: 1.5, days_left: 2, reorder_quantity: 17 });

const launchAsStockClerk = (responses: CannedResponses = {}, member = buildStaff('stock')) =>
  launchApp(
    {
      'GET /products': buildPage([buildProduct({ stock: 10 })]),
      'GET /products/product-1': buildProduct({ stock: 10 }),
      'GET /products/summary': buildProductSummary({ low_count: 1 }),
      [ADJUST_ROUTE]: buildMovement({ delta: -6, stock_after: 4 }),
      ...responses,
    },
    member,
  );

describe('Adjust stock', () => {
  const enterRemoval = async (quantity: string, responses?: CannedResponses) => {
    const app = await launchAsStockClerk(responses);
    await pressButton(/Cola/);
    await chooseOption('Remove');
    await enterText('Quantity', quantity);
    return app;
  };

  it('previews the resulting stock, which may be negative', async () => {
    await enterRemoval('13');
    expect(screen.getByText('−3')).toBeOnTheScreen();
  });

  it('sends the delta with the typed reason', async () => {
    const { server } = await enterRemoval('6');
    await chooseOption('Other');
    await enterText('What happened?', ' Donated ');
    await pressButton('Save');
    expect(server.getBodies(ADJUST_ROUTE)).toEqual([{ product_id: 'product-1', delta: -6, note: 'Donated' }]);
  });

  it('shows the new stock in the catalog', async () => {
    const { server } = await enterRemoval('6');
    server.setResponses({ 'GET /products': buildPage([lowProduct]) });
    await pressButton('Save');
    expect(getButton(/Cola/)).toHaveTextContent(/Low · 4 left/);
  });

  it('refuses a quantity that is not a whole number', async () => {
    await enterRemoval('2.5');
    expect(screen.getByText('Enter a whole number from 1 to 1,000,000')).toBeOnTheScreen();
    expect(getButton('Save')).toBeDisabled();
  });

  it('reuses its idempotency key after a lost response', async () => {
    const { server } = await enterRemoval('6', { [ADJUST_ROUTE]: dropConnection });
    await pressButton('Save');
    await pressButton('Save');
    const [firstKey, ...retryKeys] = server.getIdempotencyKeys(ADJUST_ROUTE);
    expect(retryKeys).toEqual([firstKey]);
  });

  it('uses a new idempotency key once the quantity changes', async () => {
    const { server } = await enterRemoval('6', { [ADJUST_ROUTE]: dropConnection });
    await pressButton('Save');
    await pressButton('One more');
    await pressButton('Save');
    expect(new Set(server.getIdempotencyKeys(ADJUST_ROUTE)).size).toBe(2);
  });
});

describe('Stock alerts', () => {
  const openAlerts = () => pressButton(/1 running low/);

  it('says so when nothing is low', async () => {
    await launchAsStockClerk();
    await openAlerts();
    expect(getHeading('Everything is in stock')).toBeOnTheScreen();
  });

  it('shows how fast a product sells and how long it lasts', async () => {
    await launchAsStockClerk({ 'GET /stock-alerts': buildPage([buildAlert()]) });
    await openAlerts();
    for (const text of [/4 left/, /Lasts 2 days/, /Sells 1\.5 a day/]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('opens the form of a tapped product with the catalog permission', async () => {
    await launchAsStockClerk({ 'GET /stock-alerts': buildPage([buildAlert()]) }, buildStaff('stock', 'catalog'));
    await openAlerts();
    await pressButton(/4 left/);
    expect(getHeading('Edit product')).toBeOnTheScreen();
  });

  it('drops a product that is restocked from its row', async () => {
    const { server } = await launchAsStockClerk({ 'GET /stock-alerts': buildPage([buildAlert()]) });
    await openAlerts();
    await pressButton('Adjust Cola');
    server.setResponses({ 'GET /stock-alerts': buildPage([]) });
    await pressButton('Save');
    expect(getHeading('Everything is in stock')).toBeOnTheScreen();
  });

  it('shares a reorder list that includes pages not scrolled to', async () => {
    const firstPage = buildPage(
      Array.from({ length: 50 }, (_, index) => buildAlert({ id: String(index) })),
      '/stock-alerts?cursor=2',
    );
    const lastPage = buildPage([buildAlert({ name: 'Rice', reorder_quantity: 3 })]);
    const { adapters } = await launchAsStockClerk({
      'GET /stock-alerts': ({ query }) => (query.cursor ? lastPage : firstPage),
    });
    await openAlerts();
    await pressButton('Share reorder list');
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringMatching(/17 × Cola\n3 × Rice$/));
  });

  it('links to settings when notifications are refused', async () => {
    const { adapters } = await launchAsStockClerk();
    adapters.notifications.permission.getStatus.mockResolvedValue('denied');
    await openAlerts();
    await pressButton('Open settings');
    expect(adapters.linking.openSettings).toHaveBeenCalled();
  });
});

describe('Stock history', () => {
  it('shows the reason, author and balance of each movement', async () => {
    const movements = [
      buildMovement({ id: '2', note: 'damaged', member_name: 'Ana Torres', stock_after: 4 }),
      buildMovement({ id: '1', reason: 'order', order_number: 12, member_name: null, stock_after: 10 }),
    ];
    await launchAsStockClerk({ 'GET /stock-movements': buildPage(movements) });
    await pressButton(/Cola/);
    await pressButton('Stock history');
    for (const text of ['Damaged', '9:30 AM · Ana Torres', 'Balance 4', 'Order #12', '9:30 AM · Customer app']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });
});

describe('stock notifications', () => {
  it('fire when an event takes a product into the low state', async () => {
    const app = await launchAsStockClerk();
    await app.emitEvents(buildStockEvent(lowProduct));
    expect(app.adapters.notifications.showStockAlert.mock.calls).toEqual([
      [{ title: 'Running low', body: 'Cola: 4 left' }],
    ]);
  });

  it('do not fire without the stock permission', async () => {
    const app = await launchApp({}, buildStaff('catalog'));
    await app.emitEvents(buildStockEvent(lowProduct));
    expect(app.adapters.notifications.showStockAlert).not.toHaveBeenCalled();
  });

  it('summarize at the next launch what was missed, without what was already shown', async () => {
    const app = await launchAsStockClerk();
    await app.emitEvents(buildStockEvent(lowProduct));
    await app.terminate();
    const missedProducts = ['Milk', 'Rice'].map((name) => ({ ...lowProduct, id: name, name }));
    app.server.setResponses({ 'GET /stock-alerts/recent': buildRecentAlerts([...missedProducts, lowProduct]) });
    app.adapters.notifications.showStockAlert.mockClear();

    await app.launch();
    await app.acceptSocket();

    expect(app.server.getLastQuery('GET /stock-alerts/recent')).toEqual({ since: NOW });
    expect(app.adapters.notifications.showStockAlert.mock.calls).toMatchObject([[{ body: 'Milk, Rice' }]]);
  });

  it('open Stock alerts when tapped', async () => {
    const app = await launchAsStockClerk();
    await app.tapNotification();
    expect(getHeading('Stock alerts')).toBeOnTheScreen();
  });
});
