import type { Product } from '@tendero/api';
import { ListRow, SecondaryText, Text } from '@tendero/ui';
import { memo } from 'react';

import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { StockLabel } from '../../../components/StockLabel';
import { useFormats } from '../../../format/FormatsProvider';

interface ProductRowProps {
  product: Product;
  categoryName?: string;
  hasDivider: boolean;
  onPress: (product: Product) => void;
  onLongPress?: (product: Product) => void;
}

export const ProductRow = memo(function ProductRow(props: ProductRowProps) {
  const { product, categoryName, hasDivider, onPress, onLongPress } = props;
  const { formatMoney } = useFormats();
  return (
    <ListRow
      hasDivider={hasDivider}
      onPress={() => onPress(product)}
      onLongPress={onLongPress && (() => onLongPress(product))}
      leading={<ProductThumbnail url={product.photos[0]?.thumbnail_url} />}
      title={product.name}
      subtitle={categoryName ? <SecondaryText numberOfLines={1}>{categoryName}</SecondaryText> : undefined}
      trailing={
        <>
          <Text weight="semibold">{formatMoney(product.sale_price)}</Text>
          <StockLabel product={product} />
        </>
      }
    />
  );
});
