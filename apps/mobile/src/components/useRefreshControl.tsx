import { useColors } from '@tendero/ui';
import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useFeedback } from '../hooks/useFeedback';
import { useIsOffline } from '../offline/connectivity';

const hasError = (result: unknown): result is { error: Error } =>
  result instanceof Object && 'error' in result && result.error !== null;

/** The spinner follows the user's pull only, not refetches in the background. */
export const useRefreshControl = (
  refetch: (() => Promise<unknown>) | undefined,
): ReactElement<RefreshControlProps> | undefined => {
  const colors = useColors();
  const isOffline = useIsOffline();
  const { showError } = useFeedback();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!refetch) return undefined;

  const handleRefresh = async () => {
    setIsRefreshing(true);
    const failure = [await refetch()].flat().find(hasError);
    setIsRefreshing(false);
    if (failure) showError(failure.error);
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
