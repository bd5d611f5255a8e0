import type { Product } from '@tendero/api';
import { IconButton, ListRow, QuantityStepper, Row, Text, useIsNarrowScreen } from '@tendero/ui';
import { type Dispatch, memo } from 'react';
import { useTranslation } from 'react-i18next';

import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { StockLabel } from '../../../components/StockLabel';
import { useFormats } from '../../../format/FormatsProvider';
import type { CartAction } from '../cart';

interface SaleProductRowProps {
  product: Product;
  /** Undefined when the product is not in the cart. */
  quantity: number | undefined;
  hasDivider: boolean;
  dispatch: Dispatch<CartAction>;
}

export const SaleProductRow = memo(function SaleProductRow(props: SaleProductRowProps) {
  const { product, quantity, hasDivider, dispatch } = props;
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const isNarrow = useIsNarrowScreen();
  const { name } = product;
  const labels = {
    input: t('sale.quantityOf', { name }),
    decrease: t('sale.removeOne', { name }),
    increase: t('sale.addOne', { name }),
  };

  const handleStep = (step: number) => dispatch({ type: 'step', product, step });

  const handleChangeText = (text: string) => {
    if (/^\d*$/.test(text)) dispatch({ type: 'setQuantity', product, quantity: Number(text) });
  };

  return (
    <ListRow
      hasDivider={hasDivider}
      onPress={() => handleStep(1)}
      leading={!isNarrow && <ProductThumbnail url={product.photos[0]?.thumbnail_url} size={44} />}
      title={name}
      subtitle={
        <Row gap="sm" isWrapping>
          <Text variant="secondary" weight="medium">
            {formatMoney(product.sale_price)}
          </Text>
          <StockLabel product={product} />
        </Row>
      }
      action={
        quantity === undefined ? (
          <IconButton icon="plus" label={labels.increase} background="surfaceVariant" onPress={() => handleStep(1)} />
        ) : (
          <QuantityStepper
            isCompact
            value={quantity === 0 ? '' : String(quantity)}
            labels={labels}
            onStep={handleStep}
            onChangeText={handleChangeText}
          />
        )
      }
    />
  );
});
