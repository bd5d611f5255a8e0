import type { Http } from '../http';
import type { Query, Schemas } from '../types';

export const createReportsApi = (http: Http) => ({
  getSales: (query: Query<'/reports/sales'>) => http.get<Schemas['SalesReport']>('/reports/sales', query),
  getTopProducts: (query: Query<'/reports/top-products'>) =>
    http.get<Schemas['TopProducts']>('/reports/top-products', query),
  getInventory: () => http.get<Schemas['InventoryReport']>('/reports/inventory'),
  listBelowCostProducts: (pageUrl: string | null) =>
    http.getPage<Schemas['BelowCostProduct']>('/reports/below-cost', {}, pageUrl),
  requestExport: (body: Schemas['NewReportExportRequest']) =>
    http.post<Schemas['ReportExport']>('/reports/exports', body),
  getExport: (id: string) => http.get<Schemas['ReportExport']>(`/reports/exports/${id}`),
  buildExportDownload: (id: string) => http.buildDownloadRequest(`/reports/exports/${id}/file`),
});
