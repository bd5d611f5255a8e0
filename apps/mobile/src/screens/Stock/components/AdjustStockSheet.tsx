import { useNavigation, useRoute } from '@react-navigation/native';
import type { Product } from '@tendero/api';
import { IconButton } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { AdjustStockForm } from './AdjustStockForm';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { TitledSheet } from '../../../components/TitledSheet';
import { useProduct } from '../../../queries/products';

interface AdjustStockSheetProps {
  product: Product;
  onAdjusted?: () => void;
  onClose: () => void;
}

export const AdjustStockSheet = ({ product: initialProduct, onAdjusted, onClose }: AdjustStockSheetProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnHistoryScreen = useRoute().name === 'StockHistory';
  const product = useProduct(initialProduct.id).data ?? initialProduct;

  const handleHistoryPress = () => {
    onClose();
    navigation.navigate('StockHistory', { productId: product.id });
  };

  const handleSaved = () => {
    onAdjusted?.();
    onClose();
  };

  return (
    <TitledSheet
      title={t('adjustStock.title')}
      subtitle={product.name}
      leading={<ProductThumbnail url={product.photos[0]?.thumbnail_url} />}
      action={
        !isOnHistoryScreen && <IconButton icon="history" label={t('stockHistory.title')} onPress={handleHistoryPress} />
      }
      onClose={onClose}
    >
      <AdjustStockForm product={product} onSaved={handleSaved} />
    </TitledSheet>
  );
};
