import type { Category } from '@tendero/api';
import { Card, EmptyState, Footer, SecondaryText } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CategoryNameSheet } from './components/CategoryNameSheet';
import { CategoryRow } from './components/CategoryRow';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { WriteButton } from '../../components/WriteButton';
import { useFeedback } from '../../hooks/useFeedback';
import { useCategories, useReorderCategories } from '../../queries/categories';

interface CategoryListProps {
  storedCategories: Category[];
  onRename: (category: Category) => void;
}

const CategoryList = ({ storedCategories, onRename }: CategoryListProps) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const reorder = useReorderCategories();
  const categories = reorder.isPending ? reorder.variables : storedCategories;

  const moveCategory = (category: Category, targetIndex: number) => {
    const newOrder = categories.filter(({ id }) => id !== category.id);
    newOrder.splice(Math.max(targetIndex, 0), 0, category);
    reorder.mutate(newOrder, { onError: showError });
  };

  if (categories.length === 0) {
    return (
      <EmptyState icon="shape-outline" title={t('categories.emptyTitle')} message={t('categories.emptyMessage')} />
    );
  }
  return (
    <>
      <Card variant="rows">
        {categories.map((category, index) => (
          <CategoryRow
            key={category.id}
            category={category}
            isFirst={index === 0}
            isLast={index === categories.length - 1}
            onMove={(rowOffset) => moveCategory(category, index + rowOffset)}
            onRename={() => onRename(category)}
          />
        ))}
      </Card>
      <SecondaryText align="center">{t('categories.orderHint')}</SecondaryText>
    </>
  );
};

export const CategoriesScreen = () => {
  const { t } = useTranslation();
  const query = useCategories();
  const [nameSheet, setNameSheet] = useState<{ category?: Category }>();

  return (
    <Screen title={t('categories.title')} dataUpdatedAt={query.dataUpdatedAt}>
      <ScrollingContent onRefresh={query.refetch}>
        {query.data ? (
          <CategoryList storedCategories={query.data} onRename={(category) => setNameSheet({ category })} />
        ) : (
          <QueryFallback query={query} skeleton={[360]} />
        )}
      </ScrollingContent>
      <Footer>
        <WriteButton icon="plus" label={t('categories.add')} onPress={() => setNameSheet({})} />
      </Footer>
      {nameSheet && <CategoryNameSheet category={nameSheet.category} onClose={() => setNameSheet(undefined)} />}
    </Screen>
  );
};
