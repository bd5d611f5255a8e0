import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { StockAlert } from '@tendero/api';

import { useIdempotentMutation } from './idempotency';
import { createPagedOptions, usePagedRows } from './pagedRows';
import { invalidateCatalog, productKeys } from './products';
import { useApi } from '../auth/SessionProvider';

const stockKeys = {
  alerts: [...productKeys.stockLists, 'alerts'],
  movements: (productId: string) => [...productKeys.stockLists, 'movements', productId],
};

export const useStockAlerts = () =>
  usePagedRows({ ...createPagedOptions(stockKeys.alerts, useApi().stock.listAlerts), subscribed: useIsFocused() });

export const useStockMovements = (productId: string) => {
  const api = useApi();
  return usePagedRows(
    createPagedOptions(stockKeys.movements(productId), (pageUrl) =>
      api.stock.listMovements({ product_id: productId }, pageUrl),
    ),
  );
};

export const useAdjustStock = () => {
  const queryClient = useQueryClient();
  return useIdempotentMutation(useApi().stock.adjustStock, { onSuccess: () => invalidateCatalog(queryClient) });
};

/** Loads every page of alerts, for the reorder list. */
export const useLoadAllStockAlerts = () => {
  const api = useApi();
  const loadAlertsFrom = async (pageUrl: string | null): Promise<StockAlert[]> => {
    const { results, next } = await api.stock.listAlerts(pageUrl);
    return next ? [...results, ...(await loadAlertsFrom(next))] : results;
  };
  return useMutation({ mutationFn: () => loadAlertsFrom(null) });
};
