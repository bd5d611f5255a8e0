import type { Http } from '../http';
import type { Order, OrderDetail, Query, Schemas } from '../types';

export const createOrdersApi = (http: Http) => ({
  listOrders: (query: Query<'/orders'>, pageUrl: string | null) => http.getPage<Order>('/orders', query, pageUrl),
  getOrder: (id: string) => http.get<OrderDetail>(`/orders/${id}`),
  getSummary: () => http.get<Schemas['OrderSummary']>('/orders/summary'),
  changeStatus: (id: string, body: Schemas['StatusChangeInputRequest']) =>
    http.post<OrderDetail>(`/orders/${id}/status`, body),
  recordSale: (body: Schemas['SaleRequest'], idempotencyKey: string) =>
    http.post<OrderDetail>('/orders', body, idempotencyKey),
});
