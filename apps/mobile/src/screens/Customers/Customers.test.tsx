import { screen } from '@testing-library/react-native';

import { buildCustomer, buildOrder, buildOrderDetail, buildPage, buildStaff } from '../../testing/builders';
import { advanceTime, enterText, getButton, getHeading, pressButton, queryButton } from '../../testing/interactions';
import { launchApp } from '../../testing/testApp';

const launchWithCustomer = (customer = buildCustomer(), member = buildStaff('customers')) =>
  launchApp(
    {
      'GET /customers': buildPage([customer]),
      'GET /customers/customer-1': { ...customer, order_count: 12, total_spent: '240.50' },
      'GET /orders': buildPage([buildOrder()]),
      'GET /orders/order-1': buildOrderDetail(),
    },
    member,
  );

const openCustomer = () => pressButton(/Bogotá/);

describe('Customers', () => {
  it('explains how customers join when there are none', async () => {
    await launchApp({}, buildStaff('customers'));
    expect(getHeading('Customers appear when they join with your invitation code')).toBeOnTheScreen();
  });

  it('shows the name, city and phone', async () => {
    await launchWithCustomer();
    expect(getButton(/Bogotá/)).toHaveTextContent(/María Pérez.*Bogotá · \+57 300 1234567/);
  });

  it('shows a customer who joins while the list is open', async () => {
    const { server } = await launchApp({}, buildStaff('customers'));
    server.setResponses({ 'GET /customers': buildPage([buildCustomer()]) });
    await advanceTime(30_000);
    expect(screen.getByText('María Pérez')).toBeOnTheScreen();
  });

  it('searches for the trimmed text', async () => {
    const { server } = await launchWithCustomer();
    await enterText('Name, ID number, phone or city', ' +57 300 ');
    expect(server.getLastQuery('GET /customers')).toEqual({ search: '+57 300' });
  });

  it('opens a WhatsApp chat in one tap', async () => {
    const { adapters } = await launchWithCustomer();
    await pressButton('WhatsApp María Pérez');
    expect(adapters.linking.openURL).toHaveBeenCalledWith('https://wa.me/573001234567');
  });

  it('offers to copy the number when WhatsApp is not installed', async () => {
    const { adapters } = await launchWithCustomer();
    adapters.linking.canOpenURL.mockImplementation(async (url) => url.startsWith('https:'));
    await pressButton('WhatsApp María Pérez');
    expect(getHeading('WhatsApp is not available')).toBeOnTheScreen();
    await pressButton('Copy number');
    expect(adapters.sharing.copyText).toHaveBeenCalledWith('+573001234567');
  });
});

describe('Customer detail', () => {
  it('shows every profile field, the totals and the orders', async () => {
    await launchWithCustomer();
    await openCustomer();
    for (const text of [
      '52.123.456',
      '+57 300 1234567',
      'maria@example.test',
      'Calle 10 # 4-21, Bogotá',
      '12',
      '$240.50',
      '#1',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('calls the customer', async () => {
    const { adapters } = await launchWithCustomer();
    await openCustomer();
    await pressButton('Call');
    expect(adapters.linking.openURL).toHaveBeenCalledWith('tel:+573001234567');
  });

  it('disables WhatsApp and Call without a phone', async () => {
    await launchWithCustomer(buildCustomer({ phone: '', formatted_phone: '' }));
    await openCustomer();
    expect(getButton('WhatsApp')).toBeDisabled();
    expect(getButton('Call')).toBeDisabled();
  });

  it('does not open an order without the orders permission', async () => {
    await launchWithCustomer();
    await openCustomer();
    expect(screen.getByText('#1')).toBeOnTheScreen();
    expect(queryButton(/#1/)).toBeNull();
  });

  it('opens from Order detail', async () => {
    await launchWithCustomer(buildCustomer(), buildStaff('orders', 'customers'));
    await pressButton(/#1 /);
    await pressButton(/María Pérez/);
    expect(screen.getByText('$240.50')).toBeOnTheScreen();
  });
});
