import type { Category } from '@tendero/api';
import { Icon, ListRow, useActionMenu, useConfirmation } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { DraggableRow } from './DraggableRow';
import { useFeedback } from '../../../hooks/useFeedback';
import { useIsOffline } from '../../../offline/connectivity';
import { useDeleteCategory } from '../../../queries/categories';

interface CategoryRowProps {
  category: Category;
  isFirst: boolean;
  isLast: boolean;
  /** `rowOffset` is negative for a move upwards. */
  onMove: (rowOffset: number) => void;
  onRename: () => void;
}

export const CategoryRow = ({ category, isFirst, isLast, onMove, onRename }: CategoryRowProps) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const showActionMenu = useActionMenu();
  const { showSuccess, showError } = useFeedback();
  const deleteCategory = useDeleteCategory();
  const { name, product_count: count } = category;

  const explainBlockedDeletion = () =>
    requestConfirmation({
      title: t('categories.inUseTitle', { name }),
      message: t('categories.inUseMessage', { count }),
      confirmLabel: t('common.ok'),
    });

  const confirmAndDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('common.deleteTitle', { name }),
      message: t('categories.deleteMessage'),
      confirmLabel: t('common.delete'),
      dismissLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCategory.mutateAsync(category.id).then(() => showSuccess(t('categories.deleted')), showError);
  };

  const handlePress = () =>
    showActionMenu({
      title: name,
      cancelLabel: t('common.cancel'),
      actions: [
        { label: t('categories.rename'), icon: 'pencil-outline', onPress: onRename },
        { label: t('categories.moveUp'), icon: 'arrow-up', isDisabled: isFirst, onPress: () => onMove(-1) },
        { label: t('categories.moveDown'), icon: 'arrow-down', isDisabled: isLast, onPress: () => onMove(1) },
        {
          label: t('common.delete'),
          icon: 'trash-can-outline',
          isDestructive: true,
          onPress: count > 0 ? explainBlockedDeletion : confirmAndDelete,
        },
      ],
    });

  return (
    <DraggableRow isDisabled={isOffline} onDrop={onMove}>
      <ListRow
        hasDivider={!isFirst}
        title={name}
        subtitle={t('common.productCount', { count })}
        trailing={!isOffline && <Icon name="dots-vertical" color="onSurfaceVariant" />}
        disabled={isOffline}
        onPress={handlePress}
      />
    </DraggableRow>
  );
};
