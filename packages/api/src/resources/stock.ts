import type { Http } from '../http';
import type { Query, Schemas, StockAlert, StockMovement } from '../types';

export const createStockApi = (http: Http) => ({
  listMovements: (query: Query<'/stock-movements'>, pageUrl: string | null) =>
    http.getPage<StockMovement>('/stock-movements', query, pageUrl),
  adjustStock: (body: Schemas['StockAdjustmentRequest'], idempotencyKey: string) =>
    http.post<StockMovement>('/stock-movements', body, idempotencyKey),
  listAlerts: (pageUrl: string | null) => http.getPage<StockAlert>('/stock-alerts', {}, pageUrl),
  getRecentAlerts: (query: Query<'/stock-alerts/recent'>) =>
    http.get<Schemas['RecentStockAlerts']>('/stock-alerts/recent', query),
});
