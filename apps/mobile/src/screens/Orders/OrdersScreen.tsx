import { useNavigation } from '@react-navigation/native';
import type { OrderStatus } from '@tendero/api';
import { EmptyState, FloatingButton, IconButton } from '@tendero/ui';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OrderFilterChips } from './components/OrderFilterChips';
import { OrderRow } from './components/OrderRow';
import { useIsOwner } from '../../auth/membership';
import { DateRangeSheet } from '../../components/DateRangeSheet';
import { NoMatchState } from '../../components/NoMatchState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { type DateSelection, resolveDateRange } from '../../format/days';
import { useFormats } from '../../format/FormatsProvider';
import { useIsOffline } from '../../offline/connectivity';
import { useIsNewOrder } from '../../queries/newOrders';
import { useOrders } from '../../queries/orders';
import { ShareInviteCodeButton } from '../More/components/ShareInviteCodeButton';

export const OrdersScreen = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getToday, formatDayHeading } = useFormats();
  const isOffline = useIsOffline();
  const isOwner = useIsOwner();
  const isNewOrder = useIsNewOrder();
  const [status, setStatus] = useState<OrderStatus>();
  const [search, setSearch] = useState('');
  const [dateSelection, setDateSelection] = useState<DateSelection>();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isDateSheetOpen, setIsDateSheetOpen] = useState(false);

  const dateRange = dateSelection && resolveDateRange(dateSelection, getToday());
  const filter = { status, search: search || undefined, ...dateRange };
  const orders = useOrders(filter);

  const openOrder = useCallback((orderId: string) => navigation.navigate('OrderDetail', { orderId }), [navigation]);

  const handleSearchToggle = () => {
    setIsSearchOpen(!isSearchOpen);
    setSearch('');
  };

  const handleFiltersClear = () => {
    setStatus(undefined);
    setSearch('');
    setDateSelection(undefined);
  };

  const emptyState = Object.values(filter).some(Boolean) ? (
    <NoMatchState title={t('orders.noMatch')} onClear={handleFiltersClear} />
  ) : (
    <EmptyState icon="receipt-text-outline" title={t('orders.emptyTitle')} message={t('orders.emptyMessage')}>
      {isOwner && <ShareInviteCodeButton />}
    </EmptyState>
  );

  return (
    <Screen
      title={t('tabs.Orders')}
      dataUpdatedAt={orders.dataUpdatedAt}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? 'close' : 'magnify'}
            label={isSearchOpen ? t('orders.closeSearch') : t('orders.search')}
            onPress={handleSearchToggle}
          />
          <IconButton icon="calendar-range" label={t('dates.title')} onPress={() => setIsDateSheetOpen(true)} />
        </>
      }
      filters={
        <>
          {isSearchOpen && (
            <SearchBox autoFocus placeholder={t('orders.searchHint')} search={search} onSearchChange={setSearch} />
          )}
          <OrderFilterChips
            status={status}
            dateSelection={dateSelection}
            onStatusChange={setStatus}
            onDatesClear={() => setDateSelection(undefined)}
          />
        </>
      }
    >
      <PagedList
        list={orders}
        skeleton="avatar"
        isAnchored
        hasFloatingButton
        filterKey={JSON.stringify(filter)}
        emptyState={emptyState}
        getSection={(order) => ({ title: formatDayHeading(order.created_at) })}
        renderRow={(order, hasDivider) => (
          <OrderRow order={order} hasDivider={hasDivider} isNew={isNewOrder(order)} onPress={openOrder} />
        )}
      />
      <FloatingButton
        icon="cart-plus"
        label={t('sale.title')}
        isLabelVisible
        isDisabled={isOffline}
        onPress={() => navigation.navigate('Sale')}
      />
      {isDateSheetOpen && (
        <DateRangeSheet
          selection={dateSelection}
          onSelect={setDateSelection}
          onClose={() => setIsDateSheetOpen(false)}
        />
      )}
    </Screen>
  );
};
