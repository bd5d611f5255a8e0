import type { Category } from '@tendero/api';
import { useTranslation } from 'react-i18next';

import { TitledSheet } from '../../../components/TitledSheet';
import { NameForm } from '../../../forms/NameForm';
import { useFeedback } from '../../../hooks/useFeedback';
import { useSaveCategory } from '../../../queries/categories';

interface CategoryNameSheetProps {
  /** Undefined for a new category. */
  category?: Category;
  onSaved?: (category: Category) => void;
  onClose: () => void;
}

export const CategoryNameSheet = ({ category, onSaved, onClose }: CategoryNameSheetProps) => {
  const { t } = useTranslation();
  const { showSuccess } = useFeedback();
  const saveCategory = useSaveCategory();

  const handleSave = async (name: string) => {
    const savedCategory = await saveCategory.mutateAsync({ id: category?.id, name });
    showSuccess(t('categories.saved'));
    onSaved?.(savedCategory);
    onClose();
  };

  return (
    <TitledSheet title={category ? t('categories.rename') : t('categories.new')} onClose={onClose}>
      <NameForm label={t('categories.name')} initialName={category?.name} onSave={handleSave} />
    </TitledSheet>
  );
};
