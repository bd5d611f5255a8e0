import type { OrderDetail } from '@tendero/api';
import { t } from 'i18next';

import type { Formats } from '../../format/FormatsProvider';
import { joinDetails } from '../../format/text';

export const buildReceiptText = (order: OrderDetail, businessName: string, formats: Formats): string => {
  const { formatMoney, formatFullDate, formatTime } = formats;
  const heading = [
    businessName,
    joinDetails(t('order.title', { number: order.number }), t(`orderStatus.${order.status}`)),
    `${formatFullDate(order.created_at)}, ${formatTime(order.created_at)}`,
    order.customer_name,
    order.delivery_address,
  ];
  const lines = order.items.map(
    (item) => `${item.qty} × ${item.name_snapshot} (${formatMoney(item.unit_price)}): ${formatMoney(item.line_total)}`,
  );
  const total = `${t('order.total')}: ${formatMoney(order.total)}`;
  return [heading.filter(Boolean).join('\n'), lines.join('\n'), total].join('\n\n');
};
