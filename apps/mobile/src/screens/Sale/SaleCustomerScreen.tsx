import { Avatar, Icon, ListRow } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cart } from './cart';
import { useCart } from './CartProvider';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import type { ScreenProps } from '../../navigation/routes';
import { useCustomerNames } from '../../queries/orders';
import { EmptyCustomers } from '../Customers/components/EmptyCustomers';

export const SaleCustomerScreen = ({ navigation }: ScreenProps<'SaleCustomer'>) => {
  const { t } = useTranslation();
  const { cart, dispatch } = useCart();
  const [search, setSearch] = useState('');
  const customers = useCustomerNames(search);

  const handleChoice = (customer: Cart['customer']) => {
    dispatch({ type: 'setCustomer', customer });
    navigation.popTo('Sale');
  };

  const renderChoice = (customer: Cart['customer']) => (
    <ListRow
      hasDivider={customer !== null}
      leading={customer ? <Avatar name={customer.full_name} /> : <Avatar icon="walk" tone="neutral" />}
      title={customer?.full_name ?? t('sale.walkIn')}
      subtitle={customer ? customer.city || undefined : t('sale.walkInDescription')}
      trailing={customer?.id === cart.customer?.id && <Icon name="check" color="primary" />}
      onPress={() => handleChoice(customer)}
    />
  );

  return (
    <Screen
      title={t('sale.chooseCustomer')}
      dataUpdatedAt={customers.dataUpdatedAt}
      filters={<SearchBox placeholder={t('sale.customerSearchHint')} search={search} onSearchChange={setSearch} />}
    >
      <PagedList
        list={customers}
        skeleton="avatar"
        filterKey={search}
        header={search ? undefined : renderChoice(null)}
        emptyState={<EmptyCustomers search={search} onClear={() => setSearch('')} />}
        renderRow={renderChoice}
      />
    </Screen>
  );
};
