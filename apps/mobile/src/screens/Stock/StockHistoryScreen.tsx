import { Divider, EmptyState, Footer, ListRow } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AdjustStockSheet } from './components/AdjustStockSheet';
import { MovementRow } from './components/MovementRow';
import { PagedList } from '../../components/PagedList';
import { ProductThumbnail } from '../../components/ProductThumbnail';
import { Screen } from '../../components/Screen';
import { StockLabel } from '../../components/StockLabel';
import { WriteButton } from '../../components/WriteButton';
import { useFormats } from '../../format/FormatsProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useProduct } from '../../queries/products';
import { useStockMovements } from '../../queries/stock';

export const StockHistoryScreen = ({ route }: ScreenProps<'StockHistory'>) => {
  const { t } = useTranslation();
  const { formatDayHeading } = useFormats();
  const product = useProduct(route.params.productId).data;
  const movements = useStockMovements(route.params.productId);
  const [isAdjusting, setIsAdjusting] = useState(false);

  return (
    <Screen title={t('stockHistory.title')} dataUpdatedAt={movements.dataUpdatedAt}>
      {product && (
        <>
          <ListRow
            leading={<ProductThumbnail url={product.photos[0]?.thumbnail_url} size={40} />}
            title={product.name}
            trailing={<StockLabel product={product} />}
          />
          <Divider />
        </>
      )}
      <PagedList
        list={movements}
        skeleton="avatar"
        emptyState={
          <EmptyState icon="history" title={t('stockHistory.emptyTitle')} message={t('stockHistory.emptyMessage')} />
        }
        getSection={(movement) => ({ title: formatDayHeading(movement.created_at) })}
        renderRow={(movement, hasDivider) => <MovementRow movement={movement} hasDivider={hasDivider} />}
      />
      <Footer>
        <WriteButton label={t('adjustStock.title')} isDisabled={!product} onPress={() => setIsAdjusting(true)} />
      </Footer>
      {product && isAdjusting && <AdjustStockSheet product={product} onClose={() => setIsAdjusting(false)} />}
    </Screen>
  );
};
