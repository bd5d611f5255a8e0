import { useQueryClient } from '@tanstack/react-query';
import { Button, EmptyState, Fill, useColors } from '@tendero/ui';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

export const CrashScreen = ({ resetErrorBoundary }: FallbackProps) => {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // Cached data may be the cause, and would crash the screen again.
  const handleRetryPress = () => {
    queryClient.clear();
    resetErrorBoundary();
  };

  return (
    <Fill style={{ backgroundColor: useColors().surface }}>
      <EmptyState tone="error" icon="alert-outline" title={t('crash.title')} message={t('crash.message')}>
        <Button icon="refresh" label={t('common.retry')} onPress={handleRetryPress} />
      </EmptyState>
    </Fill>
  );
};
