import { setTimeout as sleep } from 'node:timers/promises';

import { type Api, createApi, hasErrorCode, isOutageError, type Schemas } from '@tendero/api';
import { createHttp } from '@tendero/api/src/http';

import { waitUntil } from './checks';
import { firstServer, secondServer } from './services';
import type { Store } from './store';

const ORDER_DELAY_MS = 400;
const RETRY_DELAY_MS = 200;
// Each of these applies to every nth order.
const CANCELLATION_INTERVAL = 5;
const ADJUSTMENT_INTERVAL = 7;
const DUPLICATE_INTERVAL = 9;

interface AcknowledgedOrder {
  id: string;
  items: { product_id: string; qty: number }[];
  status: 'pending' | 'cancelled';
}

/** One client per customer places orders, and records each write that the server acknowledges. */
export class Workload {
  readonly orders: AcknowledgedOrder[] = [];
  readonly adjustments: { product_id: string; delta: number }[] = [];
  retryCount = 0;
  private nextOrderIndex = 0;
  private isRunning = false;

  constructor(private readonly store: Store) {}

  /** Keeps the clients running until `action` ends. Rejects on any error response other than an outage. */
  async runDuring(action: () => Promise<void>): Promise<void> {
    this.isRunning = true;
    const clients = this.store.customerTokens.map((token) => this.runClient(token));
    await Promise.all([...clients, action().finally(() => (this.isRunning = false))]);
  }

  waitForOrders(orderCount: number): Promise<void> {
    const expectedCount = this.orders.length + orderCount;
    return waitUntil(`${orderCount} more orders are acknowledged`, () => this.orders.length >= expectedCount);
  }

  private async runClient(token: string): Promise<void> {
    while (this.isRunning) {
      const index = this.nextOrderIndex++;
      const order = await this.placeOrder(token, index);
      this.orders.push(order);
      // The same request again, as after a lost response.
      if (index % DUPLICATE_INTERVAL === 0) await this.placeOrder(token, index);
      if (index % CANCELLATION_INTERVAL === 0) await this.cancelOrder(order, index);
      if (index % ADJUSTMENT_INTERVAL === 0) await this.adjustStock(index);
      await sleep(ORDER_DELAY_MS);
    }
  }

  private async placeOrder(token: string, index: number): Promise<AcknowledgedOrder> {
    const items = [
      { product_id: this.getProductId(index), qty: 1 + (index % 3) },
      { product_id: this.getProductId(index * 7 + 1), qty: 1 },
    ];
    const { id } = await this.sendWithRetries(index, (baseUrl) =>
      createHttp({ baseUrl, token }).post<Schemas['StorefrontOrder']>('/storefront/orders', { items }, `${index}`),
    );
    return { id, items, status: 'pending' };
  }

  private async cancelOrder(order: AcknowledgedOrder, index: number): Promise<void> {
    try {
      await this.sendWithRetries(index, (baseUrl) =>
        this.createOwnerApi(baseUrl).orders.changeStatus(order.id, { expected_status: 'pending', status: 'cancelled' }),
      );
    } catch (error) {
      // A conflict means that an attempt whose response was lost has already cancelled the order.
      if (!hasErrorCode(error, 'order_conflict')) throw error;
    }
    order.status = 'cancelled';
  }

  private async adjustStock(index: number): Promise<void> {
    const adjustment = { product_id: this.getProductId(index), delta: index % 2 === 0 ? 40 : -6 };
    await this.sendWithRetries(index, (baseUrl) =>
      this.createOwnerApi(baseUrl).stock.adjustStock(adjustment, `${index}`),
    );
    this.adjustments.push(adjustment);
  }

  /** Alternates between the two servers, as a load balancer would. */
  private async sendWithRetries<Result>(index: number, send: (baseUrl: string) => Promise<Result>): Promise<Result> {
    for (let attemptIndex = index; ; attemptIndex += 1) {
      try {
        return await send(attemptIndex % 2 === 0 ? firstServer.url : secondServer.url);
      } catch (error) {
        if (!isOutageError(error)) throw error;
        this.retryCount += 1;
        await sleep(RETRY_DELAY_MS);
      }
    }
  }

  private createOwnerApi(baseUrl: string): Api {
    return createApi({ baseUrl, token: this.store.ownerToken });
  }

  private getProductId(index: number): string {
    return this.store.productIds[index % this.store.productIds.length]!;
  }
}
