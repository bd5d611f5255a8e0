import type { Http, UploadOptions } from '../http';
import type { Product, Query, Schemas } from '../types';

export const createProductsApi = (http: Http) => ({
  listProducts: (query: Query<'/products'>, pageUrl: string | null) =>
    http.getPage<Product>('/products', query, pageUrl),
  getProduct: (id: string) => http.get<Product>(`/products/${id}`),
  getSummary: () => http.get<Schemas['ProductSummary']>('/products/summary'),
  createProduct: (body: Schemas['ProductInputRequest'], idempotencyKey: string) =>
    http.post<Product>('/products', body, idempotencyKey),
  updateProduct: (id: string, body: Schemas['PatchedProductInputRequest']) =>
    http.patch<Product>(`/products/${id}`, body),
  deleteProduct: (id: string) => http.delete<Schemas['ProductDeletion']>(`/products/${id}`),
  uploadPhoto: (id: string, photo: Blob, options: UploadOptions) =>
    http.uploadFile<Product>(`/products/${id}/photos`, 'photo', photo, options),
  removePhoto: (id: string, path: string) => http.delete<Product>(`/products/${id}/photos`, { path }),
  setCoverPhoto: (id: string, path: string) => http.post<Product>(`/products/${id}/cover`, { path }),
});
