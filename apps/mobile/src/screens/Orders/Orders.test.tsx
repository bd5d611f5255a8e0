import type { OrderDetail } from '@tendero/api';
import { buildErrorResponse, delayResponse, withholdResponse } from '@tendero/api/testing/cannedServer';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildOrder,
  buildOrderDetail,
  buildOrderEvent,
  buildOwner,
  buildPage,
  buildStaff,
  NOW,
} from '../../testing/builders';
import {
  advanceTime,
  chooseOption,
  enterText,
  getButton,
  getHeading,
  getTexts,
  pressButton,
  pullToRefresh,
  queryButton,
} from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const STATUS_ROUTE = 'POST /orders/order-1/status';

const openOrder = async (fields: Partial<OrderDetail> = {}, member = buildOwner()) => {
  const order = buildOrderDetail(fields);
  const app = await launchApp({ 'GET /orders': buildPage([order]), 'GET /orders/order-1': order }, member);
  await pressButton(/#1 /);
  return app;
};

describe('Orders', () => {
  it('shows a skeleton while loading', async () => {
    await launchApp({ 'GET /orders': withholdResponse });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('offers to share the invitation code when there are no orders', async () => {
    const { adapters } = await launchApp();
    expect(getHeading('No orders yet')).toBeOnTheScreen();
    await pressButton('Share invitation code');
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(expect.stringContaining('ABCD2345'));
  });

  it('loads on Retry after a server error', async () => {
    const { server } = await launchApp({ 'GET /orders': buildErrorResponse(500, 'server_error') });
    server.setResponses({ 'GET /orders': buildPage([buildOrder()]) });
    await pressButton('Retry');
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });

  it('shows the customer, number, time, total and status of an order', async () => {
    await launchApp({ 'GET /orders': buildPage([buildOrder({ number: 42, total: '59.97', status: 'delivered' })]) });
    expect(getButton(/#42 /)).toHaveTextContent(/María Pérez.*#42.*9:30 AM.*\$59\.97.*Delivered/);
  });

  it("lists an order of 2026-04-01T02:30Z under the business's March 31", async () => {
    jest.setSystemTime(new Date('2026-04-10T12:00:00Z'));
    await launchApp({ 'GET /orders': buildPage([buildOrder({ created_at: '2026-03-31T21:30:00-05:00' })]) });
    expect(screen.getByText('Tue, Mar 31')).toBeOnTheScreen();
  });

  it('filters with the Pending chip, which shows its count', async () => {
    await launchApp({
      'GET /orders/summary': { pending_count: 1, in_transit_count: 0 },
      'GET /orders': ({ query }) => buildPage([buildOrder({ customer_name: query.status ? 'Rosa' : 'Hugo' })]),
    });
    await chooseOption('Pending · 1');
    expect(getTexts(/Rosa|Hugo/)).toEqual(['Rosa']);
  });

  it("shows a skeleton, not the previous filter's empty state, while a filter loads", async () => {
    const { server } = await launchApp();
    server.setResponses({ 'GET /orders': withholdResponse });
    await chooseOption('Delivered');
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('filters by a preset date range', async () => {
    const { server } = await launchApp();
    await pressButton('Date range');
    await chooseOption('Last month');
    expect(server.getLastQuery('GET /orders')).toEqual({ date_from: '2026-02-01', date_to: '2026-02-28' });
  });

  it('never sends a custom range that ends before it starts', async () => {
    const { server } = await launchApp();
    await pressButton('Date range');
    await pressButton(/^To: /);
    await enterText('Date picker', '2026-02-10');
    await pressButton('Apply');
    expect(server.getLastQuery('GET /orders')).toEqual({ date_from: '2026-02-10', date_to: '2026-02-10' });
  });

  it('offers Show all when a search has no match', async () => {
    await launchApp({ 'GET /orders': ({ query }) => buildPage(query.search ? [] : [buildOrder()]) });
    await pressButton('Search orders');
    await enterText('Order number or customer', '#99');
    expect(getHeading('No orders match')).toBeOnTheScreen();
    await pressButton('Show all');
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });

  it('loads the next page when the end of the list is in view', async () => {
    const firstPage = buildPage([buildOrder({ number: 2, customer_name: 'Rosa' })], '/orders?cursor=2');
    const lastPage = buildPage([buildOrder({ number: 1, customer_name: 'Hugo' })]);
    await launchApp({ 'GET /orders': ({ query }) => (query.cursor ? lastPage : firstPage) });
    await advanceTime();
    expect(getTexts(/Rosa|Hugo/)).toEqual(['Rosa', 'Hugo']);
  });

  it('reports a pull that fails', async () => {
    const { server } = await launchApp({ 'GET /orders': buildPage([buildOrder()]) });
    server.setResponses({ 'GET /orders': buildErrorResponse(500, 'server_error') });
    await pullToRefresh();
    expect(screen.getByText('Something went wrong. Try again.')).toBeOnTheScreen();
  });

  it('refreshes on a pull', async () => {
    const { server } = await launchApp();
    server.setResponses({ 'GET /orders': buildPage([buildOrder()]) });
    await pullToRefresh();
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });
});

describe('Order detail', () => {
  it('shows the items, contact, address, notes and who changed the status', async () => {
    const change = {
      id: 'change-1',
      from: 'pending',
      to: 'in_transit',
      member_id: 'member-2',
      member_name: 'Luis Vega',
      at: NOW,
    } as const;
    await openOrder({ status: 'in_transit', notes: 'Ring twice', status_changes: [change] });
    for (const text of ['Cola', '2 × $3.50', '+57 300 1234567', 'Calle 10 # 4-21', 'Ring twice', /Luis Vega/]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('changes the status once for a double tap on a slow network', async () => {
    const { server } = await openOrder({ status: 'pending' });
    server.setResponses({
      [STATUS_ROUTE]: delayResponse(buildOrderDetail({ status: 'in_transit', updated_at: NOW }), 2000),
    });
    await fireEvent.press(getButton('Advance status'));
    await fireEvent.press(getButton('Advance status'));
    await advanceTime(3000);
    expect(server.getBodies(STATUS_ROUTE)).toEqual([{ expected_status: 'pending', status: 'in_transit' }]);
    expect(screen.getByText('Order #1 is in transit')).toBeOnTheScreen();
  });

  it('has no status button once delivery is confirmed', async () => {
    const { server } = await openOrder({ status: 'in_transit' });
    server.setResponses({ [STATUS_ROUTE]: buildOrderDetail({ status: 'delivered', updated_at: NOW }) });
    await pressButton('Advance status');
    await pressButton('Mark as delivered');
    expect(getHeading('Order #1')).toBeOnTheScreen();
    expect(queryButton(/Advance status|Cancel|Void/)).toBeNull();
  });

  it('shows a confirmed cancellation in the list', async () => {
    const { server } = await openOrder();
    server.setResponses({ [STATUS_ROUTE]: buildOrderDetail({ status: 'cancelled', updated_at: NOW }) });
    await pressButton('Cancel');
    await pressButton('Cancel order');
    await pressButton('Back');
    expect(getButton(/#1 /)).toHaveTextContent(/Cancelled/);
  });

  it('sends nothing when the cancellation is declined', async () => {
    const { server } = await openOrder();
    await pressButton('Cancel');
    await pressButton('Keep order');
    expect(server.getRequests(STATUS_ROUTE)).toEqual([]);
  });

  it('refreshes an order that another member already changed', async () => {
    const { server } = await openOrder();
    server.setResponses({
      [STATUS_ROUTE]: buildErrorResponse(409, 'order_conflict'),
      'GET /orders/order-1': buildOrderDetail({ status: 'cancelled', updated_at: NOW }),
    });
    await pressButton('Advance status');
    expect(screen.getByText('Order was updated — refreshed')).toBeOnTheScreen();
    expect(queryButton('Advance status')).toBeNull();
  });

  it("follows another member's change live", async () => {
    const app = await openOrder();
    app.server.setResponses({ 'GET /orders/order-1': buildOrderDetail({ status: 'cancelled', updated_at: NOW }) });
    await app.emitEvents(buildOrderEvent('order.updated', { status: 'cancelled' }));
    expect(getHeading('Order #1')).toBeOnTheScreen();
    expect(queryButton('Advance status')).toBeNull();
  });

  it('shares a text receipt', async () => {
    const { adapters } = await openOrder();
    await pressButton('Share receipt');
    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringContaining('2 × Cola ($3.50): $7.00\n\nTotal: $7.00'),
    );
  });

  it('opens WhatsApp with a message about the order', async () => {
    const { adapters } = await openOrder();
    await pressButton('WhatsApp');
    const message = 'Hello María, this is La Esquina. We received your order #1 ($7.00).';
    expect(adapters.linking.openURL).toHaveBeenCalledWith(
      `https://wa.me/573001234567?text=${encodeURIComponent(message)}`,
    );
  });

  it('calls the customer with only the orders permission', async () => {
    const { adapters } = await openOrder({}, buildStaff('orders'));
    await pressButton('Call');
    expect(adapters.linking.openURL).toHaveBeenCalledWith('tel:+573001234567');
  });

  it('lets an owner void a counter sale', async () => {
    const { server } = await openOrder({ channel: 'counter', status: 'delivered' });
    server.setResponses({ [STATUS_ROUTE]: buildOrderDetail({ status: 'cancelled', updated_at: NOW }) });
    await pressButton('Void sale');
    await pressButton('Void sale');
    expect(server.getBodies(STATUS_ROUTE)).toEqual([{ expected_status: 'delivered', status: 'cancelled' }]);
  });

  it('hides Void sale from staff', async () => {
    await openOrder({ channel: 'counter', status: 'delivered' }, buildStaff('orders'));
    expect(getHeading('Order #1')).toBeOnTheScreen();
    expect(queryButton('Void sale')).toBeNull();
  });
});
