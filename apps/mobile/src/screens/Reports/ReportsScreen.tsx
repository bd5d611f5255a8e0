import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BelowCostCard } from './components/BelowCostCard';
import { ExportButton } from './components/ExportButton';
import { InventoryCard } from './components/InventoryCard';
import { RangeChips } from './components/RangeChips';
import { SalesCards } from './components/SalesCards';
import { TopProductsCard } from './components/TopProductsCard';
import { ErrorNotice } from '../../components/ErrorNotice';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { type DateSelection, resolveDateRange } from '../../format/days';
import { useFormats } from '../../format/FormatsProvider';
import { useBelowCostProducts, useInventoryReport, useSalesReport, useTopProducts } from '../../queries/reports';

export const ReportsScreen = () => {
  const { t } = useTranslation();
  const [selection, setSelection] = useState<DateSelection>('thisMonth');
  const range = resolveDateRange(selection, useFormats().getToday());
  const sales = useSalesReport(range);
  const topProducts = useTopProducts(range);
  const inventory = useInventoryReport();
  const belowCost = useBelowCostProducts();

  const refetchAll = () => Promise.all([sales, topProducts, inventory, belowCost].map((query) => query.refetch()));

  return (
    <Screen
      title={t('tabs.Reports')}
      dataUpdatedAt={sales.dataUpdatedAt}
      actions={<ExportButton range={range} />}
      filters={<RangeChips selection={selection} onSelect={setSelection} />}
    >
      <ScrollingContent onRefresh={refetchAll}>
        {sales.data ? (
          <>
            <ErrorNotice
              error={sales.error ?? inventory.error ?? belowCost.error ?? topProducts.error}
              onRetry={refetchAll}
            />
            <SalesCards report={sales.data} />
          </>
        ) : (
          <QueryFallback query={{ error: sales.error, refetch: refetchAll }} skeleton={[240, 62, 52]} />
        )}
        {inventory.data && <InventoryCard report={inventory.data} />}
        {inventory.data && belowCost.rows && (
          <BelowCostCard products={belowCost.rows} count={inventory.data.below_cost_count} />
        )}
        {topProducts.data && <TopProductsCard report={topProducts.data} />}
      </ScrollingContent>
    </Screen>
  );
};
