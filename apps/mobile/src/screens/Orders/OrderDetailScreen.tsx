import type { OrderDetail } from '@tendero/api';
import { Card, Footer, IconButton, ListRow, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { ContactCard } from './components/ContactCard';
import { StatusActions } from './components/StatusActions';
import { StatusTimeline } from './components/StatusTimeline';
import { TotalLine } from './components/TotalLine';
import { buildReceiptText } from './receipt';
import { useMembership } from '../../auth/membership';
import { ProductThumbnail } from '../../components/ProductThumbnail';
import { QueryFallback } from '../../components/QueryFallback';
import { Screen } from '../../components/Screen';
import { ScrollingContent } from '../../components/ScrollingContent';
import { useAdapters } from '../../device/adapters';
import { useFormats } from '../../format/FormatsProvider';
import type { ScreenProps } from '../../navigation/routes';
import { useMarkOrderOpened } from '../../queries/newOrders';
import { useOrder } from '../../queries/orders';

const OrderCards = ({ order }: { order: OrderDetail }) => {
  const { formatMoney, formatNumber } = useFormats();
  useMarkOrderOpened(order.number);

  return (
    <>
      <ContactCard order={order} />
      <StatusTimeline order={order} />
      <Card variant="rows">
        {order.items.map((item, index) => (
          <ListRow
            key={item.id}
            isCompact
            hasDivider={index > 0}
            leading={<ProductThumbnail url={item.thumbnail_url} size={40} />}
            title={<Text weight="semibold">{item.name_snapshot}</Text>}
            subtitle={`${formatNumber(item.qty)} × ${formatMoney(item.unit_price)}`}
            trailing={<Text weight="semibold">{formatMoney(item.line_total)}</Text>}
          />
        ))}
      </Card>
    </>
  );
};

export const OrderDetailScreen = ({ route }: ScreenProps<'OrderDetail'>) => {
  const { t } = useTranslation();
  const { sharing } = useAdapters();
  const { business } = useMembership();
  const formats = useFormats();
  const query = useOrder(route.params.orderId);
  const order = query.data;

  const shareButton = order && (
    <IconButton
      icon="share-variant-outline"
      label={t('order.shareReceipt')}
      onPress={() => sharing.shareText(buildReceiptText(order, business.name, formats))}
    />
  );

  return (
    <Screen
      title={order ? t('order.title', { number: order.number }) : t('order.fallbackTitle')}
      dataUpdatedAt={query.dataUpdatedAt}
      actions={shareButton}
    >
      <ScrollingContent onRefresh={query.refetch}>
        {order ? <OrderCards order={order} /> : <QueryFallback query={query} skeleton={[148, 102, 234]} />}
      </ScrollingContent>
      {order && (
        <Footer>
          <TotalLine itemCount={order.item_count} total={formats.formatMoney(order.total)} />
          <StatusActions order={order} />
        </Footer>
      )}
    </Screen>
  );
};
