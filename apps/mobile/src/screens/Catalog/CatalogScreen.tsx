import { useNavigation } from '@react-navigation/native';
import type { Product } from '@tendero/api';
import { FloatingButton, IconButton } from '@tendero/ui';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogActions } from './components/CatalogActions';
import { type CatalogSection, CategoryChips } from './components/CategoryChips';
import { EmptyCatalog } from './components/EmptyCatalog';
import { ProductRow } from './components/ProductRow';
import { StockAlertBanner } from './components/StockAlertBanner';
import { useHasPermission } from '../../auth/membership';
import { NoMatchState } from '../../components/NoMatchState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useIsOffline } from '../../offline/connectivity';
import { useCategories } from '../../queries/categories';
import { DEFAULT_PRODUCT_FILTER, useProducts } from '../../queries/products';
import { AdjustStockSheet } from '../Stock/components/AdjustStockSheet';

export const CatalogScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const canEdit = useHasPermission('catalog');
  const canAdjustStock = useHasPermission('stock');
  const [search, setSearch] = useState('');
  const [chosenSection, setChosenSection] = useState<CatalogSection>(DEFAULT_PRODUCT_FILTER);
  const [adjustedProduct, setAdjustedProduct] = useState<Product>();

  const categories = useCategories().data ?? [];
  const findCategory = (id: string | null | undefined) => categories.find((category) => category.id === id);
  // The chosen category may have been deleted since.
  const section = { ...chosenSection, category_id: findCategory(chosenSection.category_id)?.id };
  const filter = { ...section, search: search || undefined };
  const isFiltered = Boolean(search || section.category_id || !section.active);
  const products = useProducts(filter);

  const openProductForm = useCallback(
    (product: Product) => navigation.navigate('ProductForm', { productId: product.id }),
    [navigation],
  );

  const handleScanPress = () => navigation.navigate('Scanner', { purpose: canEdit ? 'openProduct' : 'adjustStock' });

  const handleFiltersClear = () => {
    setSearch('');
    setChosenSection(DEFAULT_PRODUCT_FILTER);
  };

  return (
    <Screen
      title={t('tabs.Catalog')}
      dataUpdatedAt={products.dataUpdatedAt}
      actions={canEdit && <CatalogActions />}
      filters={
        <>
          <SearchBox
            placeholder={t('catalog.searchHint')}
            search={search}
            onSearchChange={setSearch}
            action={<IconButton icon="barcode-scan" label={t('scanner.title')} onPress={handleScanPress} />}
          />
          <CategoryChips categories={categories} section={section} onSectionChange={setChosenSection} />
        </>
      }
    >
      <PagedList
        list={products}
        skeleton="thumbnail"
        hasFloatingButton={canEdit}
        filterKey={JSON.stringify(filter)}
        header={canAdjustStock && !isFiltered ? <StockAlertBanner /> : undefined}
        emptyState={
          isFiltered ? <NoMatchState title={t('catalog.noMatch')} onClear={handleFiltersClear} /> : <EmptyCatalog />
        }
        renderRow={(product, hasDivider) => (
          <ProductRow
            product={product}
            categoryName={findCategory(product.category_id)?.name}
            hasDivider={hasDivider}
            onPress={canEdit ? openProductForm : setAdjustedProduct}
            onLongPress={canAdjustStock ? setAdjustedProduct : undefined}
          />
        )}
      />
      {canEdit && (
        <FloatingButton
          icon="plus"
          label={t('catalog.addProduct')}
          isDisabled={isOffline}
          onPress={() => navigation.navigate('ProductForm', { categoryId: section.category_id })}
        />
      )}
      {adjustedProduct && <AdjustStockSheet product={adjustedProduct} onClose={() => setAdjustedProduct(undefined)} />}
    </Screen>
  );
};
