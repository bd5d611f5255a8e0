import { OptionList, SelectField } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledSheet } from '../../../components/TitledSheet';
import { WriteButton } from '../../../components/WriteButton';
import { useCategories } from '../../../queries/categories';
import { CategoryNameSheet } from '../../Catalog/components/CategoryNameSheet';

interface CategoryFieldProps {
  categoryId: string | null;
  error: string | undefined;
  onChange: (categoryId: string | null) => void;
}

export const CategoryField = ({ categoryId, error, onChange }: CategoryFieldProps) => {
  const { t } = useTranslation();
  const categories = useCategories().data ?? [];
  const [openSheet, setOpenSheet] = useState<'choice' | 'newCategory'>();
  const options = [
    { value: null, label: t('categories.none') },
    ...categories.map(({ id, name }) => ({ value: id, label: name })),
  ];

  const handleClose = () => setOpenSheet(undefined);

  const handleChoice = (chosenId: string | null) => {
    onChange(chosenId);
    handleClose();
  };

  const newCategoryButton = (
    <WriteButton
      isCompact
      variant="tonal"
      icon="plus"
      label={t('categories.new')}
      onPress={() => setOpenSheet('newCategory')}
    />
  );

  return (
    <>
      <SelectField
        icon="chevron-down"
        label={t('productFields.category')}
        value={options.find((option) => option.value === categoryId)?.label ?? '…'}
        error={error}
        onPress={() => setOpenSheet('choice')}
      />
      {openSheet === 'choice' && (
        <TitledSheet title={t('productFields.category')} action={newCategoryButton} onClose={handleClose}>
          <OptionList options={options} value={categoryId} onChange={handleChoice} />
        </TitledSheet>
      )}
      {openSheet === 'newCategory' && <CategoryNameSheet onSaved={({ id }) => onChange(id)} onClose={handleClose} />}
    </>
  );
};
