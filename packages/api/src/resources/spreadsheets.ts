import { type Http, LONG_REQUEST_TIMEOUT_MS } from '../http';
import type { Query, Schemas } from '../types';

export const createSpreadsheetsApi = (http: Http) => ({
  uploadImport: (file: Blob) => http.uploadFile<Schemas['ImportPreview']>('/product-imports', 'file', file),
  updateImport: (id: string, data: Schemas['PatchedImportOptionsRequest']) =>
    http.sendRequest<Schemas['ImportPreview']>({
      method: 'patch',
      url: `/product-imports/${id}`,
      data,
      timeout: LONG_REQUEST_TIMEOUT_MS,
    }),
  confirmImport: (id: string) =>
    http.sendRequest<Schemas['ProductImport']>({
      method: 'post',
      url: `/product-imports/${id}/confirm`,
      timeout: LONG_REQUEST_TIMEOUT_MS,
    }),
  getImport: (id: string) => http.get<Schemas['ProductImport']>(`/product-imports/${id}`),
  listImportProblems: (id: string, pageUrl: string | null) =>
    http.getPage<Schemas['ImportProblem']>(`/product-imports/${id}/problems`, {}, pageUrl),
  buildExportDownload: (query: Query<'/product-export'>) => http.buildDownloadRequest('/product-export', query),
});
