import type { Product, Schemas } from '@tendero/api';
import { t } from 'i18next';
import { AppState } from 'react-native';

import type { DeviceAdapters } from '../device/adapters';

/** The events of one order arrive within this window and become one notification. */
const BATCH_WINDOW_MS = 300;
const MAX_LISTED_NAME_COUNT = 4;
const MAX_REMEMBERED_ALERT_COUNT = 200;

/** Stores which alerts this phone has shown, across restarts. */
interface AlertHistory {
  readAlertKeys: () => string[];
  writeAlertKeys: (alertKeys: string[]) => void;
}

/** The server sets alert_started_at once per entry into low or out, so the key identifies that entry. */
const getAlertKey = (product: Product): string => `${product.id}:${product.alert_started_at}`;

const buildContent = (products: Product[], productCount: number) => {
  const [product] = products;
  if (product && productCount === 1) {
    return product.stock_state === 'out'
      ? { title: t('notifications.outTitle'), body: t('notifications.outBody', { name: product.name }) }
      : {
          title: t('notifications.lowTitle'),
          body: t('notifications.lowBody', { name: product.name, count: product.stock }),
        };
  }
  const names = products.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
  return {
    title: t('notifications.summaryTitle', { count: productCount }),
    body: names.join(', ') + (productCount > names.length ? '…' : ''),
  };
};

export const createStockNotifier = (notifications: DeviceAdapters['notifications'], history: AlertHistory) => {
  const batchedProducts = new Map<string, Product>();
  let unlistedCount = 0;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const clearBatch = (): void => {
    clearTimeout(timer);
    timer = undefined;
    batchedProducts.clear();
    unlistedCount = 0;
  };

  const showBatch = async (): Promise<void> => {
    const content = buildContent([...batchedProducts.values()], batchedProducts.size + unlistedCount);
    clearBatch();
    // The first alert is the moment at which the reason for the permission is plain.
    const status = await notifications.permission.getStatus();
    const finalStatus = status === 'undetermined' ? await notifications.permission.requestAccess() : status;
    if (finalStatus === 'granted') await notifications.showStockAlert(content);
  };

  const addAlert = (product: Product): void => {
    const shownKeys = history.readAlertKeys();
    if (product.alert_started_at === null || shownKeys.includes(getAlertKey(product))) return;
    history.writeAlertKeys([getAlertKey(product), ...shownKeys].slice(0, MAX_REMEMBERED_ALERT_COUNT));
    batchedProducts.set(product.id, product);
    timer ??= setTimeout(showBatch, BATCH_WINDOW_MS);
  };

  return {
    handleStockChange: (product: Product): void => {
      if (product.alert_started_at === product.updated_at) addAlert(product);
      // In the background, Android still delivers socket events but runs no timer.
      if (AppState.currentState === 'background' && batchedProducts.size > 0) void showBatch();
    },
    handleRecentAlerts: ({ latest_products: products, product_count: productCount }: Schemas['RecentStockAlerts']) => {
      products.forEach(addAlert);
      if (batchedProducts.size > 0) unlistedCount = productCount - products.length;
    },
    clearBatch,
  };
};
