import type { Category } from '@tendero/api';
import { Chip, ScrollingChips } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useProductSummary } from '../../../queries/products';

export interface CatalogSection {
  active: boolean;
  category_id?: string;
}

interface CategoryChipsProps {
  categories: Category[];
  section: CatalogSection;
  onSectionChange: (section: CatalogSection) => void;
}

export const CategoryChips = ({ categories, section, onSectionChange }: CategoryChipsProps) => {
  const { t } = useTranslation();
  const hasInactiveChip = (useProductSummary().data?.inactive_count ?? 0) > 0 || !section.active;
  if (categories.length === 0 && !hasInactiveChip) return null;

  return (
    <ScrollingChips>
      <Chip
        label={t('common.all')}
        isSelected={section.active && !section.category_id}
        onPress={() => onSectionChange({ active: true })}
      />
      {categories.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          isSelected={id === section.category_id}
          onPress={() => onSectionChange({ active: true, category_id: id })}
        />
      ))}
      {hasInactiveChip && (
        <Chip
          icon="eye-off-outline"
          label={t('catalog.inactiveFilter')}
          isSelected={!section.active}
          onPress={() => onSectionChange({ active: false })}
        />
      )}
    </ScrollingChips>
  );
};
