import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '@tendero/api';
import { ListRow, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../../auth/membership';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { useFormats } from '../../../format/FormatsProvider';
import { parseAmount } from '../../../format/numbers';

interface BelowCostRowProps {
  product: Schemas['BelowCostProduct'];
  hasDivider: boolean;
}

export const BelowCostRow = ({ product, hasDivider }: BelowCostRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatMoney, formatHundredths } = useFormats();
  const canEdit = useHasPermission('catalog');
  const { sale_price: price, cost_price: cost } = product;

  return (
    <ListRow
      hasDivider={hasDivider}
      onPress={canEdit ? () => navigation.navigate('ProductForm', { productId: product.id }) : undefined}
      leading={<ProductThumbnail url={product.thumbnail_url} size={40} />}
      title={product.name}
      subtitle={t('reports.belowCostDetail', { price: formatMoney(price), cost: formatMoney(cost) })}
      trailing={
        <Text weight="semibold" color="error">
          {formatHundredths(parseAmount(price) - parseAmount(cost))}
        </Text>
      }
    />
  );
};
