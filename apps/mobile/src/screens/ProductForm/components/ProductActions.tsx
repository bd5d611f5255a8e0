import { useNavigation } from '@react-navigation/native';
import type { Product } from '@tendero/api';
import { IconButton, useConfirmation } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../../auth/membership';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOffline } from '../../../offline/connectivity';
import { useDeleteProduct } from '../../../queries/products';

export const ProductActions = ({ product, onDeleted }: { product: Product; onDeleted: (message: string) => void }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const canSeeHistory = useHasPermission('stock');
  const requestConfirmation = useConfirmation();
  const { showError } = useFeedback();
  const deleteProduct = useDeleteProduct();

  const handleHistoryPress = () => navigation.navigate('StockHistory', { productId: product.id });

  const handleDeletePress = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name: product.name }),
      message: t('product.deleteMessage'),
      confirmLabel: t('common.delete'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteProduct.mutateAsync(product.id).then(({ outcome }) => onDeleted(t(`product.${outcome}`)), showError);
  };

  return (
    <>
      {canSeeHistory && <IconButton icon="history" label={t('stockHistory.title')} onPress={handleHistoryPress} />}
      <IconButton
        icon="trash-can-outline"
        label={t('product.delete')}
        isDisabled={isOffline}
        onPress={handleDeletePress}
      />
    </>
  );
};
