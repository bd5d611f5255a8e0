import type { Order } from '@tendero/api';
import { Avatar, Badge, ListRow, Row, Text, useIsNarrowScreen } from '@tendero/ui';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../format/FormatsProvider';
import { joinDetails } from '../../../format/text';
import { ORDER_STATUS_STYLES } from '../orderStatus';

interface OrderRowProps {
  order: Order;
  hasDivider: boolean;
  isNew?: boolean;
  /** In one customer's list, the row leads with the number and has the date, since there are no day headings. */
  isInCustomerList?: boolean;
  onPress?: (orderId: string) => void;
}

export const OrderRow = memo(function OrderRow({ order, hasDivider, isNew, isInCustomerList, onPress }: OrderRowProps) {
  const { t } = useTranslation();
  const { formatMoney, formatTime, formatDateTime } = useFormats();
  const { tone, icon } = ORDER_STATUS_STYLES[order.status];
  const number = `#${order.number}`;
  const customerName = order.customer_name ?? t('sale.walkIn');
  const itemCount = !useIsNarrowScreen() && t('order.itemCount', { count: order.item_count });
  const details = joinDetails(number, itemCount, formatTime(order.created_at));

  return (
    <ListRow
      hasDivider={hasDivider}
      onPress={onPress && (() => onPress(order.id))}
      leading={<Avatar icon={icon} tone={tone} />}
      title={
        <Row gap="sm">
          <Text weight="semibold" numberOfLines={1}>
            {isInCustomerList ? number : customerName}
          </Text>
          {isNew && <Badge tone="solid" label={t('orders.new')} />}
        </Row>
      }
      subtitle={isInCustomerList ? formatDateTime(order.created_at) : details}
      trailing={
        <>
          <Text weight="semibold">{formatMoney(order.total)}</Text>
          <Badge tone={tone} label={t(`orderStatus.${order.status}`)} />
        </>
      }
    />
  );
});
