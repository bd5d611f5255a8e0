import type { Product } from '@tendero/api';
import { AppState } from 'react-native';

import { createStockNotifier } from './stockNotifier';
import { initializeI18n } from '../i18n/language';
import { buildProduct, buildRecentAlerts, EARLIER, NOW } from '../testing/builders';
import { createStandInAdapters } from '../testing/standInAdapters';

const createNotifier = () => {
  const { notifications } = createStandInAdapters(jest.fn());
  let alertKeys: string[] = [];
  const notifier = createStockNotifier(notifications, {
    readAlertKeys: () => alertKeys,
    writeAlertKeys: (newKeys) => (alertKeys = newKeys),
  });
  const collectNotifications = async () => {
    await jest.runAllTimersAsync();
    return notifications.showStockAlert.mock.calls.map(([content]) => content);
  };
  return { notifier, notifications, collectNotifications };
};

const buildLowProduct = (name: string, fields: Partial<Product> = {}) =>
  buildProduct({ id: name, name, stock: 2, stock_state: 'low', alert_started_at: NOW, updated_at: NOW, ...fields });

beforeAll(async () => {
  await initializeI18n();
  jest.useFakeTimers();
});

beforeEach(() => {
  AppState.currentState = 'active';
});

it('notifies twice when stock goes 6, 5, 4, is renamed, then goes 0 and −1', async () => {
  const { notifier, collectNotifications } = createNotifier();
  const getTimestamp = (minute: number) => `2026-03-31T15:0${minute}:00-05:00`;
  const low = { stock_state: 'low', alert_started_at: getTimestamp(1) } as const;
  const out = { stock_state: 'out', alert_started_at: getTimestamp(4), name: 'Soda' } as const;
  const changes = [
    { stock: 6 },
    { ...low, stock: 5 },
    { ...low, stock: 4 },
    { ...low, stock: 4, name: 'Soda' },
    { ...out, stock: 0 },
    { ...out, stock: -1 },
  ];

  for (const [minute, change] of changes.entries()) {
    notifier.handleStockChange(buildProduct({ name: 'Cola', updated_at: getTimestamp(minute), ...change }));
    await jest.advanceTimersByTimeAsync(60_000);
  }

  expect(await collectNotifications()).toEqual([
    { title: 'Running low', body: 'Cola: 5 left' },
    { title: 'Out of stock', body: 'Soda is out of stock' },
  ]);
});

it('ignores a change to a product that was already low', async () => {
  const { notifier, collectNotifications } = createNotifier();
  notifier.handleStockChange(buildLowProduct('Cola', { alert_started_at: EARLIER }));
  expect(await collectNotifications()).toEqual([]);
});

it('summarizes the alerts of one order', async () => {
  const { notifier, collectNotifications } = createNotifier();
  notifier.handleStockChange(buildLowProduct('Cola'));
  notifier.handleStockChange(buildLowProduct('Milk'));
  expect(await collectNotifications()).toEqual([{ title: '2 products are low or out of stock', body: 'Cola, Milk' }]);
});

it('summarizes missed alerts, counting those that the server did not list', async () => {
  const { notifier, collectNotifications } = createNotifier();
  const products = ['A', 'B', 'C', 'D', 'E'].map((name) => buildLowProduct(name));
  notifier.handleRecentAlerts(buildRecentAlerts(products, 70));
  expect(await collectNotifications()).toEqual([{ title: '70 products are low or out of stock', body: 'A, B, C, D…' }]);
});

it('does not repeat a live alert when the poll reports it too', async () => {
  const { notifier, collectNotifications } = createNotifier();
  notifier.handleStockChange(buildLowProduct('Cola'));
  await collectNotifications();
  notifier.handleRecentAlerts(buildRecentAlerts([buildLowProduct('Cola')]));
  expect(await collectNotifications()).toHaveLength(1);
});

it('notifies without waiting for a timer in the background', async () => {
  const { notifier, notifications } = createNotifier();
  AppState.currentState = 'background';
  notifier.handleStockChange(buildLowProduct('Cola'));
  await jest.advanceTimersByTimeAsync(0);
  expect(notifications.showStockAlert).toHaveBeenCalledTimes(1);
});

it('requests the permission at the first alert', async () => {
  const { notifier, notifications, collectNotifications } = createNotifier();
  notifications.permission.getStatus.mockResolvedValue('undetermined');
  notifier.handleStockChange(buildLowProduct('Cola'));
  expect(await collectNotifications()).toHaveLength(1);
  expect(notifications.permission.requestAccess).toHaveBeenCalledTimes(1);
});

it('neither notifies nor asks again after a refusal', async () => {
  const { notifier, notifications, collectNotifications } = createNotifier();
  notifications.permission.getStatus.mockResolvedValue('denied');
  notifier.handleStockChange(buildLowProduct('Cola'));
  expect(await collectNotifications()).toEqual([]);
  expect(notifications.permission.requestAccess).not.toHaveBeenCalled();
});

it('discards a cancelled batch and notifies about the next alert', async () => {
  const { notifier, collectNotifications } = createNotifier();
  notifier.handleStockChange(buildLowProduct('Cola'));
  notifier.clearBatch();
  notifier.handleStockChange(buildLowProduct('Milk'));
  expect(await collectNotifications()).toEqual([{ title: 'Running low', body: 'Milk: 2 left' }]);
});
