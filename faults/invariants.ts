/** Compares the database with what the clients were told. */
import { readFileSync } from 'node:fs';
import { isDeepStrictEqual } from 'node:util';

import { reportCheck } from './checks';
import type { LiveClient } from './LiveClient';
import { firstServer, postgres, pushGateway, secondServer } from './services';
import { OPENING_STOCK, type Store } from './store';
import type { Workload } from './Workload';

const MIN_ORDER_COUNT = 2_000;

const hasRows = async (sql: string, expectedRows: string[]): Promise<boolean> =>
  isDeepStrictEqual((await postgres.queryRows(sql)).sort(), [...expectedRows].sort());

const hasOrders = (orders: { id: string; status: string }[]): Promise<boolean> =>
  hasRows(
    'SELECT id, status FROM orders_order',
    orders.map(({ id, status }) => `${id}|${status}`),
  );

const hasProducts = (products: { id: string; stock: number }[]): Promise<boolean> =>
  hasRows(
    'SELECT id, stock FROM catalog_product',
    products.map(({ id, stock }) => `${id}|${stock}`),
  );

export const isLiveClientCurrent = async ({ orders, products }: LiveClient): Promise<boolean> =>
  (await hasOrders([...orders.values()])) && hasProducts([...products.values()]);

const computeExpectedStock = ({ orders, adjustments }: Workload, productId: string): number => {
  const soldItems = orders.filter((order) => order.status !== 'cancelled').flatMap((order) => order.items);
  return [...adjustments, ...soldItems.map((item) => ({ product_id: item.product_id, delta: -item.qty }))]
    .filter((change) => change.product_id === productId)
    .reduce((stock, change) => stock + change.delta, OPENING_STOCK);
};

const checkOrders = async ({ orders, retryCount }: Workload): Promise<void> => {
  const expectedNumbers = orders.map((_, index) => `${index + 1}`);
  reportCheck(`${orders.length} orders were placed, with ${retryCount} retries`, orders.length >= MIN_ORDER_COUNT);
  reportCheck('every acknowledged order exists exactly once, with its status', await hasOrders(orders));
  reportCheck('order numbers have no gaps', await hasRows('SELECT number FROM orders_order', expectedNumbers));
};

const checkStock = async (store: Store, workload: Workload): Promise<void> => {
  const movementSums = await postgres.queryRows('SELECT product_id, sum(delta) FROM catalog_stockmovement GROUP BY 1');
  const expectedProducts = store.productIds.map((id) => ({ id, stock: computeExpectedStock(workload, id) }));
  reportCheck('stock equals its movements', await hasRows('SELECT id, stock FROM catalog_product', movementSums));
  reportCheck('stock reflects each acknowledged write exactly once', await hasProducts(expectedProducts));
};

const checkPromotions = async (): Promise<void> => {
  const pushes = pushGateway.batches.flatMap(({ tokens, body }) => tokens.map((token) => `${token}|${body}`));
  const queuedIds = await postgres.queryRows("SELECT id FROM promotions_promotion WHERE status = 'queued'");
  reportCheck(`none of ${pushes.length} pushes was sent twice`, new Set(pushes).size === pushes.length);
  reportCheck('no promotion is left queued', queuedIds.length === 0);
};

export const checkInvariants = async (store: Store, workload: Workload): Promise<void> => {
  await checkOrders(workload);
  await checkStock(store, workload);
  await checkPromotions();
  const serverLogs = [firstServer, secondServer].map((server) => readFileSync(server.process.logPath, 'utf8'));
  reportCheck('Daphne logged no traceback', !serverLogs.some((log) => log.includes('Traceback')));
};
