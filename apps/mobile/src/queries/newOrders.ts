/**
 * An order is new while it is pending, came from a customer after this phone first loaded orders, and has not been
 * opened on this phone. The marks live in the query cache, so they are persisted and erased with it.
 */
import { CancelledError, skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import type { Order } from '@tendero/api';
import { useCallback, useEffect } from 'react';

import { applyOrderChange, prefetchOrderDetail, useOrders } from './orders';
import { LIVE_DATA_POLL_INTERVAL_MS } from './polling';
import { useApi } from '../auth/SessionProvider';

const MAX_OPENED_NUMBER_COUNT = 500;
const READ_MARKS_KEY = ['orders', 'readMarks'];
const LATEST_ORDERS_KEY = ['orders', 'latest'];

interface ReadMarks {
  baselineNumber: number;
  openedNumbers: number[];
}

export const useIsNewOrder = (): ((order: Order) => boolean) => {
  const { data: marks } = useQuery<ReadMarks>({ queryKey: READ_MARKS_KEY, queryFn: skipToken });
  return useCallback(
    ({ status, channel, number }) =>
      marks !== undefined &&
      status === 'pending' &&
      channel === 'storefront' &&
      number > marks.baselineNumber &&
      !marks.openedNumbers.includes(number),
    [marks],
  );
};

/** `isLowerBound` is true when pending orders that are not loaded may be new too. */
export const useNewOrderCount = (): { count: number; isLowerBound: boolean } => {
  const { rows = [], isPartial } = useOrders({ status: 'pending' });
  const newOrders = rows.filter(useIsNewOrder());
  return { count: newOrders.length, isLowerBound: isPartial && newOrders.at(-1) === rows.at(-1) };
};

export const useMarkOrderOpened = (orderNumber: number): void => {
  const queryClient = useQueryClient();
  useEffect(() => {
    queryClient.setQueryData<ReadMarks>(READ_MARKS_KEY, (marks) => {
      if (!marks || marks.openedNumbers.includes(orderNumber)) return marks;
      return { ...marks, openedNumbers: [orderNumber, ...marks.openedNumbers].slice(0, MAX_OPENED_NUMBER_COUNT) };
    });
  }, [orderNumber, queryClient]);
};

/** Polls the first page of orders and applies its rows as live events are, however far the lists are scrolled. */
export const useLatestOrdersPolling = ({ isEnabled }: { isEnabled: boolean }): void => {
  const api = useApi();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: LATEST_ORDERS_KEY,
    queryFn: async ({ signal }) => {
      const { results } = await api.orders.listOrders({}, null);
      // The member may have lost the permission while the request was in flight.
      if (signal.aborted) throw new CancelledError();
      const latestNumber = results[0]?.number ?? 0;
      queryClient.setQueryData<ReadMarks>(
        READ_MARKS_KEY,
        (marks) => marks ?? { baselineNumber: latestNumber, openedNumbers: [] },
      );
      for (const order of results) applyOrderChange(queryClient, order);
      // A driver who loses the signal still needs the address and phone of each delivery.
      for (const order of results.filter(({ status }) => status === 'in_transit')) {
        if (!signal.aborted) await prefetchOrderDetail(queryClient, api, order);
      }
      return latestNumber;
    },
    enabled: isEnabled,
    refetchInterval: LIVE_DATA_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
};
