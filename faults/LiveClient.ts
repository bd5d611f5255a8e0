import { setTimeout as sleep } from 'node:timers/promises';

import { connectLiveSocket, isOutageError, type LiveEvent, type Order, type Page, type Product } from '@tendero/api';
import { WebSocket as NodeWebSocket } from 'ws';

import { firstServer } from './services';
import type { Store } from './store';

const REFETCH_RETRY_DELAY_MS = 1_000;

const createSocket = (url: string, token: string): WebSocket => {
  const socket = new NodeWebSocket(url, { headers: { Authorization: `Bearer ${token}` } });
  // Node throws an error event that has no listener. A close event follows, which connectLiveSocket handles.
  socket.on('error', () => {});
  return socket as unknown as WebSocket;
};

/** The store's time zone has one UTC offset, so its timestamps sort as text. */
const mergeRow = <Row extends Order | Product>(rows: Map<string, Row>, row: Row): void => {
  if (row.updated_at >= (rows.get(row.id)?.updated_at ?? '')) rows.set(row.id, row);
};

const mergePages = async <Row extends Order | Product>(
  rows: Map<string, Row>,
  fetchPage: (pageUrl: string | null) => Promise<Page<Row>>,
): Promise<void> => {
  let pageUrl: string | null = null;
  do {
    const page: Page<Row> = await fetchPage(pageUrl);
    page.results.forEach((row) => mergeRow(rows, row));
    pageUrl = page.next;
  } while (pageUrl);
};

/** Caches orders and products as an open app does: it applies events, and refetches whenever its socket opens. */
export class LiveClient {
  readonly orders = new Map<string, Order>();
  readonly products = new Map<string, Product>();
  orderEventCount = 0;

  constructor(private readonly store: Store) {
    connectLiveSocket({
      baseUrl: firstServer.url,
      token: store.ownerToken,
      createSocket,
      onOpen: () => void this.refetchRows(),
      onEvent: (event) => this.applyEvent(event),
      onClose: () => {},
    });
  }

  private applyEvent(event: LiveEvent): void {
    if (event.type === 'stock.changed') mergeRow(this.products, event.row);
    if (event.type === 'order.created' || event.type === 'order.updated') {
      mergeRow(this.orders, event.row);
      this.orderEventCount += 1;
    }
  }

  private async refetchRows(): Promise<void> {
    const { orders, products } = this.store.ownerApi;
    try {
      await mergePages(this.orders, (pageUrl) => orders.listOrders({}, pageUrl));
      await mergePages(this.products, (pageUrl) => products.listProducts({}, pageUrl));
    } catch (error) {
      if (!isOutageError(error)) throw error;
      await sleep(REFETCH_RETRY_DELAY_MS);
      await this.refetchRows();
    }
  }
}
