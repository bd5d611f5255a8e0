import { useNavigation } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { createStockNotifier } from './stockNotifier';
import { useHasPermission } from '../auth/membership';
import { useApi } from '../auth/SessionProvider';
import { useAdapters } from '../device/adapters';
import { LIVE_DATA_POLL_INTERVAL_MS } from '../queries/polling';

const SHOWN_ALERTS_KEY = ['stock', 'shownAlerts'];
const LAST_CHECK_KEY = ['stock', 'lastAlertCheck'];

/** Notifies about stock alerts, including those that no event reported. Returns null without the stock permission. */
export const useStockNotifier = () => {
  const api = useApi();
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  const { notifications } = useAdapters();
  const isEnabled = useHasPermission('stock');

  const notifier = useMemo(
    () =>
      createStockNotifier(notifications, {
        readAlertKeys: () => queryClient.getQueryData(SHOWN_ALERTS_KEY) ?? [],
        writeAlertKeys: (alertKeys) => queryClient.setQueryData(SHOWN_ALERTS_KEY, alertKeys),
      }),
    [notifications, queryClient],
  );
  useEffect(() => notifier.clearBatch, [notifier]);

  // The observer keeps the history from being garbage-collected.
  useQuery({ queryKey: SHOWN_ALERTS_KEY, queryFn: skipToken, notifyOnChangeProps: [] });
  useQuery({
    queryKey: LAST_CHECK_KEY,
    queryFn: async ({ signal }): Promise<string> => {
      const alerts = await api.stock.getRecentAlerts({ since: queryClient.getQueryData(LAST_CHECK_KEY) });
      // The member may have signed out while the request was in flight.
      if (!signal.aborted) notifier.handleRecentAlerts(alerts);
      return alerts.next_since;
    },
    enabled: isEnabled,
    refetchInterval: LIVE_DATA_POLL_INTERVAL_MS,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    if (!isEnabled) return;
    return notifications.subscribeToTaps(() => navigation.navigate('StockAlerts'));
  }, [isEnabled, navigation, notifications]);

  return isEnabled ? notifier : null;
};
