import { type QueryKey, useQueryClient } from '@tanstack/react-query';
import { connectLiveSocket, type LiveEvent, type Order } from '@tendero/api';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

import { useLatestOrdersPolling } from './useLatestOrdersPolling';
import { useStockNotifier } from './useStockNotifier';
import { useSession } from '../auth/SessionProvider';
import { useAdapters } from '../device/adapters';
import { useForegroundEffect } from '../hooks/useForegroundEffect';
import { useIsOffline } from '../offline/connectivity';
import { refreshQueries } from '../queries/cachePatches';
import { applyOrderChange, invalidateOrderTotals } from '../queries/orders';
import { applyProductChange, invalidateCatalog, invalidateStockTotals } from '../queries/products';

const REFETCH_DELAY_MS = 400;
const REFETCH_OPTIONS = { maxWait: 10_000 };
const HAPTIC_INTERVAL_MS = 1000;
const ALL_QUERIES_KEY: QueryKey = [];

/** Vibrates once for a customer's order, also when its event is delivered twice. */
const useNewOrderHaptic = (): ((order: Order) => void) => {
  const { haptics } = useAdapters();
  const playHaptic = useThrottledCallback(haptics.signalNewOrder, HAPTIC_INTERVAL_MS, { trailing: false });
  const latestNumber = useRef(0);
  return ({ channel, number }) => {
    if (channel !== 'storefront' || number <= latestNumber.current) return;
    latestNumber.current = number;
    playHaptic();
  };
};

/** Keeps the query cache current: events patch rows at once, and derived totals are refetched once per burst. */
export const useLiveUpdates = (): void => {
  const queryClient = useQueryClient();
  const { network } = useAdapters();
  const { apiUrl, session, setMembership, refreshMembership } = useSession();
  const isOffline = useIsOffline();
  const stockNotifier = useStockNotifier();
  const signalNewOrder = useNewOrderHaptic();
  const token = session?.token;

  const refetchOrderTotals = useDebouncedCallback(invalidateOrderTotals, REFETCH_DELAY_MS, REFETCH_OPTIONS);
  const refetchStockTotals = useDebouncedCallback(invalidateStockTotals, REFETCH_DELAY_MS, REFETCH_OPTIONS);
  const refetchCatalog = useDebouncedCallback(invalidateCatalog, REFETCH_DELAY_MS, REFETCH_OPTIONS);

  const handleEvent = useEffectEvent((event: LiveEvent) => {
    switch (event.type) {
      case 'order.created':
      case 'order.updated':
        applyOrderChange(queryClient, event.row);
        refetchOrderTotals(queryClient);
        if (event.type === 'order.created') signalNewOrder(event.row);
        break;
      case 'stock.changed':
        applyProductChange(queryClient, event.row);
        refetchStockTotals(queryClient);
        stockNotifier?.handleStockChange(event.row);
        break;
      case 'catalog.changed':
        refetchCatalog(queryClient);
        break;
      case 'member.updated':
        setMembership(event.row);
        break;
    }
  });

  const handleOpen = useEffectEvent(() => {
    void refreshMembership();
    refreshQueries(queryClient, ALL_QUERIES_KEY);
  });

  useEffect(() => {
    if (isOffline || !token) return;
    return connectLiveSocket({
      baseUrl: apiUrl,
      token,
      createSocket: network.createSocket,
      onOpen: handleOpen,
      onEvent: handleEvent,
      onClose: refreshMembership,
    });
  }, [apiUrl, isOffline, network, refreshMembership, token]);

  useLatestOrdersPolling();
  useForegroundEffect(refreshMembership);
};
