import { CancelledError, useQuery, useQueryClient } from '@tanstack/react-query';

import { useHasPermission } from '../auth/membership';
import { useApi } from '../auth/SessionProvider';
import { applyOrderChange, prefetchOrderDetail } from '../queries/orders';
import { LIVE_DATA_POLL_INTERVAL_MS } from '../queries/polling';

const LATEST_ORDERS_KEY = ['orders', 'latest'];

/** Polls the first page of orders and applies its rows as live events are, however far the lists are scrolled. */
export const useLatestOrdersPolling = (): void => {
  const api = useApi();
  const queryClient = useQueryClient();
  useQuery({
    queryKey: LATEST_ORDERS_KEY,
    queryFn: async ({ signal }) => {
      const { results } = await api.orders.listOrders({}, null);
      // The member may have lost the permission while the request was in flight.
      if (signal.aborted) throw new CancelledError();
      for (const order of results) applyOrderChange(queryClient, order);
      // A driver who loses the signal still needs the address and phone of each delivery.
      for (const order of results.filter(({ status }) => status === 'in_transit')) {
        if (!signal.aborted) await prefetchOrderDetail(queryClient, api, order);
      }
      return null;
    },
    enabled: useHasPermission('orders'),
    refetchInterval: LIVE_DATA_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });
};
