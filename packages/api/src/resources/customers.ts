import type { Http } from '../http';
import type { Customer, Query, Schemas } from '../types';

export const createCustomersApi = (http: Http) => ({
  listCustomers: (query: Query<'/customers'>, pageUrl: string | null) =>
    http.getPage<Customer>('/customers', query, pageUrl),
  listCustomerNames: (query: Query<'/customers/names'>, pageUrl: string | null) =>
    http.getPage<Schemas['CustomerName']>('/customers/names', query, pageUrl),
  getCustomer: (id: string) => http.get<Schemas['CustomerDetail']>(`/customers/${id}`),
  getSummary: () => http.get<Schemas['CustomerSummary']>('/customers/summary'),
});
