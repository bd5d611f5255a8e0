import { EmptyState } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { BelowCostRow } from './components/BelowCostRow';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { useBelowCostProducts } from '../../queries/reports';

export const BelowCostScreen = () => {
  const { t } = useTranslation();
  const products = useBelowCostProducts();
  return (
    <Screen title={t('reports.belowCost')} dataUpdatedAt={products.dataUpdatedAt}>
      <PagedList
        list={products}
        skeleton="thumbnail"
        emptyState={
          <EmptyState
            tone="success"
            icon="check"
            title={t('reports.belowCostEmptyTitle')}
            message={t('reports.belowCostEmptyMessage')}
          />
        }
        renderRow={(product, hasDivider) => <BelowCostRow product={product} hasDivider={hasDivider} />}
      />
    </Screen>
  );
};
