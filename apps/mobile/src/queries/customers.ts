import { useIsFocused } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Api, Customer, Schemas } from '@tendero/api';

import { createPagedOptions, getCachedRows, usePagedRows } from './pagedRows';
import { getListPollIntervalMs, LIVE_DATA_POLL_INTERVAL_MS } from './polling';
import { useApi } from '../auth/SessionProvider';
import { compareNames, matchesSearch } from '../format/text';

/** The totals are absent while only the customer's list row is cached. */
export type CustomerProfile = Customer & Partial<Schemas['CustomerDetail']>;

export const customerKeys = {
  all: ['customers'],
  lists: ['customers', 'list'],
  list: (search: string) => ['customers', 'list', { search: search || undefined }],
  detail: (id: string) => ['customers', 'detail', id],
  orders: (id: string) => ['customers', 'orders', id],
  summary: ['customers', 'summary'],
};

const removePunctuation = (text: string): string => text.replace(/[-+.,()'´‘’/]/g, '').replace(/(\d)\s+(?=\d)/g, '$1');

/** Approximates the server's search, for offline use. A national phone number usually starts with 0. */
const matchesCustomer = (customer: Customer, search: string): boolean => {
  const nationalPhone = customer.formatted_phone.replace(/^\+\d+ /, '0');
  const values = [customer.full_name, customer.city, customer.national_id, customer.phone, nationalPhone];
  return matchesSearch(values.map(removePunctuation).join(' '), removePunctuation(search));
};

export const getCustomerListOptions = (api: Api, search: string) =>
  createPagedOptions(customerKeys.list(search), (pageUrl) => api.customers.listCustomers({ search }, pageUrl));

/** No live event announces a customer who joins, so the tab refetches on each visit and polls while it is open. */
export const useCustomers = (search: string) =>
  usePagedRows<Customer>(
    {
      ...getCustomerListOptions(useApi(), search),
      staleTime: 0,
      refetchInterval: getListPollIntervalMs,
      subscribed: useIsFocused(),
    },
    {
      listsKey: customerKeys.lists,
      unfilteredListKey: customerKeys.list(''),
      matchesRow: (customer) => matchesCustomer(customer, search),
      compareRows: (left, right) => compareNames(left.full_name, right.full_name),
    },
  );

export const useCustomerSummary = () =>
  useQuery({
    queryKey: customerKeys.summary,
    queryFn: useApi().customers.getSummary,
    staleTime: 0,
    refetchInterval: LIVE_DATA_POLL_INTERVAL_MS,
    subscribed: useIsFocused(),
  });

export const useCustomer = (id: string) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useQuery<CustomerProfile>({
    queryKey: customerKeys.detail(id),
    queryFn: () => api.customers.getCustomer(id),
    placeholderData: () => getCachedRows<Customer>(queryClient, customerKeys.lists).find((row) => row.id === id),
  });
};

export const useCustomerOrders = (id: string) => {
  const api = useApi();
  return usePagedRows(
    createPagedOptions(customerKeys.orders(id), (pageUrl) => api.orders.listOrders({ customer_id: id }, pageUrl)),
  );
};
