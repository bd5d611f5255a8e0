import { useIsFocused } from '@react-navigation/native';
import { noop, type QueryClient, queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { type Api, hasErrorCode, type Order, type OrderDetail, type Query, type Schemas } from '@tendero/api';

import { findNewestRow, findRow, isOlderVersion, patchQueries, refreshQueries, replaceRow } from './cachePatches';
import { customerKeys } from './customers';
import { useIdempotentMutation } from './idempotency';
import { createPagedOptions, type Pages, usePagedRows } from './pagedRows';
import { LIVE_DATA_POLL_INTERVAL_MS } from './polling';
import { invalidateCatalog } from './products';
import { reportKeys } from './reports';
import { useApi } from '../auth/SessionProvider';
import { matchesSearch } from '../format/text';

export type OrderFilter = Omit<Query<'/orders'>, 'customer_id'>;

export const orderKeys = {
  all: ['orders'],
  lists: ['orders', 'list'],
  list: (filter: OrderFilter) => ['orders', 'list', filter],
  detail: (id: string) => ['orders', 'detail', id],
  summary: ['orders', 'summary'],
  customerNames: (search: string) => ['orders', 'customerNames', { search }],
};

/** Mirrors the server's filter, for live events and for offline use. */
const matchesFilter = (order: Order, { status, date_from, date_to, search = '' }: OrderFilter): boolean => {
  const day = order.created_at.slice(0, 10);
  const searchedNumber = /^#?\s*(\d{1,9})$/.exec(search)?.[1];
  const matchesText = searchedNumber
    ? order.number === Number(searchedNumber)
    : matchesSearch(order.customer_name ?? '', search);
  return (
    matchesText && order.status === (status ?? order.status) && day >= (date_from ?? day) && day <= (date_to ?? day)
  );
};

const compareNewestFirst = (left: Order, right: Order): number => right.number - left.number;

/** An order older than every loaded row is left for the page that has it. */
const insertOrder = (data: Pages<Order>, order: Order): Pages<Order> => {
  const targetPage = data.pages.find((page) => !page.next || page.results.some((row) => row.number < order.number));
  if (!targetPage) return data;
  const results = [...targetPage.results, order].sort(compareNewestFirst);
  return { ...data, pages: data.pages.map((page) => (page === targetPage ? { ...page, results } : page)) };
};

/** Inserts, replaces or removes `order` in every cached list, according to that list's filter. */
const patchOrderLists = (queryClient: QueryClient, order: Order): void =>
  patchQueries<Pages<Order>>(queryClient, orderKeys.lists, (data, [, , filter]) => {
    const cachedOrder = findRow(data, order.id);
    const belongsInList = matchesFilter(order, filter as OrderFilter);
    if (!cachedOrder) return belongsInList ? insertOrder(data, order) : data;
    return isOlderVersion(cachedOrder, order) ? replaceRow(data, order.id, belongsInList ? [order] : []) : data;
  });

export const applyOrderChange = (queryClient: QueryClient, order: Order): void => {
  const detailKey = orderKeys.detail(order.id);
  const cachedDetail = queryClient.getQueryData<OrderDetail>(detailKey);
  const listRow = findNewestRow<Order>(queryClient, orderKeys.lists, order.id);
  // A list that the order has left has no row to compare with, so every cached copy is checked.
  if ([cachedDetail, listRow].some((cachedOrder) => cachedOrder && isOlderVersion(order, cachedOrder))) return;

  patchOrderLists(queryClient, order);
  // A row has no timeline, so an outdated detail is refetched instead of patched.
  if (!cachedDetail || isOlderVersion(cachedDetail, order)) refreshQueries(queryClient, detailKey);
};

/** Refetches the counts and sums that the server derives from orders. */
export const invalidateOrderTotals = (queryClient: QueryClient): void =>
  refreshQueries(queryClient, orderKeys.summary, customerKeys.all, reportKeys.sales);

const storeWrittenOrder = (queryClient: QueryClient, order: OrderDetail): void => {
  queryClient.setQueryData<OrderDetail>(orderKeys.detail(order.id), (cachedOrder) =>
    cachedOrder && isOlderVersion(order, cachedOrder) ? cachedOrder : order,
  );
  applyOrderChange(queryClient, order);
  invalidateOrderTotals(queryClient);
};

export const useOrders = (filter: OrderFilter) => {
  const api = useApi();
  return usePagedRows(
    createPagedOptions(orderKeys.list(filter), (pageUrl) => api.orders.listOrders(filter, pageUrl)),
    {
      listsKey: orderKeys.lists,
      unfilteredListKey: orderKeys.list({}),
      matchesRow: (order) => matchesFilter(order, filter),
      compareRows: compareNewestFirst,
    },
  );
};

const getOrderOptions = (api: Api, id: string) =>
  queryOptions({ queryKey: orderKeys.detail(id), queryFn: () => api.orders.getOrder(id) });

export const useOrder = (id: string) => useQuery(getOrderOptions(useApi(), id));

/** Loads the detail of `order` unless this version is cached. Never rejects. */
export const prefetchOrderDetail = async (queryClient: QueryClient, api: Api, order: Order): Promise<void> => {
  const options = getOrderOptions(api, order.id);
  const cachedDetail = queryClient.getQueryData(options.queryKey);
  if (!cachedDetail || isOlderVersion(cachedDetail, order)) await queryClient.query(options).catch(noop);
};

export const useOrderSummary = () =>
  useQuery({
    queryKey: orderKeys.summary,
    queryFn: useApi().orders.getSummary,
    subscribed: useIsFocused(),
    refetchInterval: LIVE_DATA_POLL_INTERVAL_MS,
  });

export const useChangeOrderStatus = (id: string) => {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (change: Schemas['StatusChangeInputRequest']) => api.orders.changeStatus(id, change),
    onSuccess: (order) => {
      storeWrittenOrder(queryClient, order);
      if (order.status === 'cancelled') invalidateCatalog(queryClient);
    },
    onError: (error) => {
      if (hasErrorCode(error, 'order_conflict')) refreshQueries(queryClient, orderKeys.all);
    },
  });
};

export const useRecordSale = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().orders.recordSale, {
    onSuccess: (order) => storeWrittenOrder(queryClient, order),
    onSettled: () => invalidateCatalog(queryClient),
  });
};

/** The customers that a sale can be recorded for; this needs only the orders permission. */
export const useCustomerNames = (search: string) => {
  const api = useApi();
  return usePagedRows(
    createPagedOptions(orderKeys.customerNames(search), (pageUrl) =>
      api.customers.listCustomerNames({ search }, pageUrl),
    ),
  );
};
