import { useIsRestoring } from '@tanstack/react-query';
import { Button, EmptyState, SkeletonCards, type SkeletonLeading, SkeletonRows } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../i18n/errorText';
import { useIsOffline } from '../offline/connectivity';

interface QueryFallbackProps {
  query: { error: Error | null; refetch: () => Promise<unknown> };
  /** The leading shape of list rows, or the heights of cards. */
  skeleton: SkeletonLeading | number[];
}

/** Stands in for data that a query does not have: it is loading, it failed, or it is not cached while offline. */
export const QueryFallback = ({ query, skeleton }: QueryFallbackProps) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isRestoringCache = useIsRestoring();

  if (isOffline && !isRestoringCache) {
    return <EmptyState icon="cloud-off-outline" title={t('offline.emptyTitle')} message={t('offline.emptyMessage')} />;
  }
  if (query.error) {
    return (
      <EmptyState tone="error" icon="alert-outline" title={t('common.loadFailed')} message={getErrorText(query.error)}>
        <Button icon="refresh" label={t('common.retry')} onPress={() => query.refetch()} />
      </EmptyState>
    );
  }
  if (Array.isArray(skeleton)) return <SkeletonCards label={t('common.loading')} heights={skeleton} />;
  return <SkeletonRows label={t('common.loading')} leading={skeleton} />;
};
