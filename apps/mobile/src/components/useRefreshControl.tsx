import { useColors } from '@tendero/ui';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useIsOffline } from '../offline/connectivity';

/** The spinner follows the user's pull only, not refetches in the background. */
export const useRefreshControl = (
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined => {
  const colors = useColors();
  const isOffline = useIsOffline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  const handleRefresh = () => {
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };

  return (
    <RefreshControl
      refreshing={isRefreshing && !isOffline}
      onRefresh={handleRefresh}
      colors={[colors.primary]}
      tintColor={colors.primary}
      progressBackgroundColor={colors.surface}
    />
  );
};
