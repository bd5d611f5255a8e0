import { Chip, EmptyState, IconButton, ScrollingChips } from '@tendero/ui';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findQuantity } from './cart';
import { useCart } from './CartProvider';
import { SaleFooter } from './components/SaleFooter';
import { SaleProductRow } from './components/SaleProductRow';
import { NoMatchState } from '../../components/NoMatchState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { joinDetails } from '../../format/text';
import type { ScreenProps } from '../../navigation/routes';
import { useProducts } from '../../queries/products';
import { EmptyCatalog } from '../Catalog/components/EmptyCatalog';

export const SaleScreen = ({ navigation }: ScreenProps<'Sale'>) => {
  const { t } = useTranslation();
  const { cart, dispatch } = useCart();
  const [search, setSearch] = useState('');
  const products = useProducts({ active: true, search: search || undefined });
  const cartProducts = { ...products, rows: cart.lines.map((line) => line.product), isPartial: false };
  const hasLines = cart.lines.length > 0;

  useEffect(() => () => dispatch({ type: 'clear' }), [dispatch]);

  const setIsReviewing = (isReviewing: boolean) => dispatch({ type: 'setReviewing', isReviewing });

  const handleSearchChange = (newSearch: string) => {
    setSearch(newSearch);
    setIsReviewing(false);
  };

  const handleScanPress = () => navigation.navigate('Scanner', { purpose: 'addToSale' });

  const filters = (
    <>
      <SearchBox
        placeholder={t('catalog.searchHint')}
        search={search}
        onSearchChange={handleSearchChange}
        action={<IconButton icon="barcode-scan" label={t('scanner.title')} onPress={handleScanPress} />}
      />
      <ScrollingChips>
        <Chip label={t('sale.products')} isSelected={!cart.isReviewing} onPress={() => setIsReviewing(false)} />
        <Chip
          label={joinDetails(t('sale.cart'), hasLines && String(cart.lines.length))}
          isSelected={cart.isReviewing}
          onPress={() => setIsReviewing(true)}
        />
        <Chip
          icon="account-edit-outline"
          label={cart.customer?.full_name ?? t('sale.walkIn')}
          onPress={() => navigation.navigate('SaleCustomer')}
        />
      </ScrollingChips>
    </>
  );

  const renderEmptyState = () => {
    if (cart.isReviewing) {
      return <EmptyState icon="cart-outline" title={t('sale.emptyCartTitle')} message={t('sale.emptyCartMessage')} />;
    }
    return search ? <NoMatchState title={t('catalog.noMatch')} onClear={() => setSearch('')} /> : <EmptyCatalog />;
  };

  return (
    <Screen title={t('sale.title')} filters={filters}>
      <PagedList
        list={cart.isReviewing ? cartProducts : products}
        skeleton="thumbnail"
        filterKey={`${cart.isReviewing}:${search}`}
        emptyState={renderEmptyState()}
        renderRow={(product, hasDivider) => (
          <SaleProductRow
            product={product}
            quantity={findQuantity(cart, product.id)}
            hasDivider={hasDivider}
            dispatch={dispatch}
          />
        )}
      />
      <SaleFooter />
    </Screen>
  );
};
