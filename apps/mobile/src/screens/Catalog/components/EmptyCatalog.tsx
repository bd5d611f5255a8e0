import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../../auth/membership';
import { WriteButton } from '../../../components/WriteButton';

export const EmptyCatalog = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (!useHasPermission('catalog')) {
    return (
      <EmptyState icon="tag-outline" title={t('catalog.noProductsTitle')} message={t('catalog.noProductsMessage')} />
    );
  }
  return (
    <EmptyState icon="tag-outline" title={t('catalog.emptyTitle')} message={t('catalog.emptyMessage')}>
      <WriteButton icon="plus" label={t('product.newTitle')} onPress={() => navigation.navigate('ProductForm', {})} />
      <WriteButton
        variant="outlined"
        icon="tray-arrow-up"
        label={t('import.title')}
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
};
