import type { Product, StockAlert } from '@tendero/api';
import { EmptyState, Footer, IconButton, Button } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustStockSheet } from './components/AdjustStockSheet';
import { NotificationPrompt } from './components/NotificationPrompt';
import { StockAlertRow } from './components/StockAlertRow';
import { useMembership } from '../../auth/membership';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useAdapters } from '../../device/adapters';
import { useFeedback } from '../../hooks/useFeedback';
import type { ScreenProps } from '../../navigation/routes';
import { useProductSummary } from '../../queries/products';
import { useLoadAllStockAlerts, useStockAlerts } from '../../queries/stock';

export const StockAlertsScreen = ({ navigation }: ScreenProps<'StockAlerts'>) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { business } = useMembership();
  const { showError } = useFeedback();
  const alerts = useStockAlerts();
  const summary = useProductSummary().data;
  const loadAllAlerts = useLoadAllStockAlerts();
  const [adjustedProduct, setAdjustedProduct] = useState<Product>();
  const loadedAlerts = alerts.rows ?? [];

  const shareReorderList = (allAlerts: StockAlert[]) => {
    const lines = allAlerts.map((alert) => `${alert.reorder_quantity} × ${alert.name}`);
    return sharing.shareText([t('stockAlerts.reorderTitle', { business: business.name }), '', ...lines].join('\n'));
  };

  const handleSharePress = () =>
    alerts.isPartial ? loadAllAlerts.mutateAsync().then(shareReorderList, showError) : shareReorderList(loadedAlerts);

  const handleScanPress = () => navigation.navigate('Scanner', { purpose: 'adjustStock' });

  return (
    <Screen
      title={t('stockAlerts.title')}
      dataUpdatedAt={alerts.dataUpdatedAt}
      actions={<IconButton icon="barcode-scan" label={t('scanner.title')} onPress={handleScanPress} />}
    >
      <PagedList
        list={alerts}
        skeleton="thumbnail"
        header={<NotificationPrompt />}
        emptyState={
          <EmptyState
            tone="success"
            icon="check"
            title={t('stockAlerts.emptyTitle')}
            message={t('stockAlerts.emptyMessage')}
          />
        }
        getSection={(alert) =>
          alert.stock_state === 'out'
            ? { title: t('stockAlerts.outSection'), detail: summary?.out_count }
            : { title: t('stockAlerts.lowSection'), detail: summary?.low_count }
        }
        renderRow={(alert, hasDivider) => (
          <StockAlertRow alert={alert} hasDivider={hasDivider} onAdjustPress={() => setAdjustedProduct(alert)} />
        )}
      />
      {loadedAlerts.length > 0 && (
        <Footer>
          <Button
            icon="share-variant-outline"
            label={t('stockAlerts.shareReorder')}
            isLoading={loadAllAlerts.isPending}
            onPress={handleSharePress}
          />
        </Footer>
      )}
      {adjustedProduct && <AdjustStockSheet product={adjustedProduct} onClose={() => setAdjustedProduct(undefined)} />}
    </Screen>
  );
};
