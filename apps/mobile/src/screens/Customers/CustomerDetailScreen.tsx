import { EmptyState } from '@tendero/ui';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { CustomerCards } from './components/CustomerCards';
import { useHasPermission } from '../../auth/membership';
import { PagedList } from '../../components/PagedList';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import type { ScreenProps } from '../../navigation/routes';
import { useCustomer, useCustomerOrders } from '../../queries/customers';
import { OrderRow } from '../Orders/components/OrderRow';

export const CustomerDetailScreen = ({ navigation, route }: ScreenProps<'CustomerDetail'>) => {
  const { t } = useTranslation();
  const canOpenOrders = useHasPermission('orders');
  const query = useCustomer(route.params.customerId);
  const orders = useCustomerOrders(route.params.customerId);

  const openOrder = useCallback((orderId: string) => navigation.push('OrderDetail', { orderId }), [navigation]);

  return (
    <Screen title={t('customers.detailTitle')} dataUpdatedAt={query.dataUpdatedAt}>
      {query.data ? (
        <PagedList
          list={{ ...orders, refetch: () => Promise.all([query.refetch(), orders.refetch()]) }}
          skeleton="avatar"
          header={<CustomerCards customer={query.data} />}
          emptyState={
            <EmptyState
              icon="receipt-text-outline"
              title={t('orders.emptyTitle')}
              message={t('customers.noOrdersMessage')}
            />
          }
          getSection={() => ({ title: t('customers.orderHistory') })}
          renderRow={(order, hasDivider) => (
            <OrderRow
              isInCustomerList
              order={order}
              hasDivider={hasDivider}
              onPress={canOpenOrders ? openOrder : undefined}
            />
          )}
        />
      ) : (
        <ScrollingContent>
          <QueryFallback query={query} skeleton={[144, 62, 226]} />
        </ScrollingContent>
      )}
    </Screen>
  );
};
