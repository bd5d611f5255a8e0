import { SectionHeader } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerRow } from './components/CustomerRow';
import { EmptyCustomers } from './components/EmptyCustomers';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { useCustomers, useCustomerSummary } from '../../queries/customers';

export const CustomersScreen = () => {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const customers = useCustomers(search);
  const count = useCustomerSummary().data?.customer_count ?? 0;

  return (
    <Screen
      title={t('tabs.Customers')}
      dataUpdatedAt={customers.dataUpdatedAt}
      filters={<SearchBox placeholder={t('customers.searchHint')} search={search} onSearchChange={setSearch} />}
    >
      <PagedList
        list={customers}
        skeleton="avatar"
        filterKey={search}
        header={count > 0 && !search ? <SectionHeader title={t('customers.count', { count })} /> : undefined}
        emptyState={<EmptyCustomers search={search} onClear={() => setSearch('')} />}
        renderRow={(customer, hasDivider) => <CustomerRow customer={customer} hasDivider={hasDivider} />}
      />
    </Screen>
  );
};
