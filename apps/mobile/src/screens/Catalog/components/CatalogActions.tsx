import { useNavigation } from '@react-navigation/native';
import { IconButton, useActionMenu, useSnackbar } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../format/FormatsProvider';
import { useFeedback } from '../../../hooks/useFeedback';
import { useLanguage } from '../../../i18n/language';
import { useIsOffline } from '../../../offline/connectivity';
import { useExportProducts } from '../../../queries/spreadsheets';

export const CatalogActions = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const language = useLanguage();
  const isOffline = useIsOffline();
  const { getToday } = useFormats();
  const showActionMenu = useActionMenu();
  const showSnackbar = useSnackbar();
  const { showError } = useFeedback();
  const exportProducts = useExportProducts();

  const handleExportPress = () => {
    const fileName = t('catalog.exportFileName', { day: getToday() });
    showSnackbar(t('common.preparingSpreadsheet'));
    exportProducts.mutate({ language, fileName }, { onError: showError });
  };

  const handleMenuPress = () =>
    showActionMenu({
      cancelLabel: t('common.cancel'),
      actions: [
        {
          label: t('import.title'),
          icon: 'tray-arrow-up',
          isDisabled: isOffline,
          onPress: () => navigation.navigate('Import'),
        },
        {
          label: t('catalog.export'),
          icon: 'tray-arrow-down',
          isDisabled: isOffline || exportProducts.isPending,
          onPress: handleExportPress,
        },
      ],
    });

  return (
    <>
      <IconButton
        icon="shape-outline"
        label={t('categories.title')}
        onPress={() => navigation.navigate('Categories')}
      />
      <IconButton icon="dots-vertical" label={t('catalog.importOrExport')} onPress={handleMenuPress} />
    </>
  );
};
