import { useNavigation } from '@react-navigation/native';
import type { StockMovement } from '@tendero/api';
import { Avatar, type IconName, ListRow, SecondaryText, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useHasPermission } from '../../../auth/membership';
import { useFormats } from '../../../format/FormatsProvider';
import { joinDetails } from '../../../format/text';
import { translateStockNote } from '../stockReasons';

const REASON_ICONS: Record<StockMovement['reason'], IconName> = {
  manual: 'package-variant-closed',
  order: 'receipt-text-outline',
  cancel: 'arrow-u-left-top',
};

export const MovementRow = ({ movement, hasDivider }: { movement: StockMovement; hasDivider: boolean }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatSignedNumber, formatTime } = useFormats();
  const canOpenOrder = useHasPermission('orders');
  const { reason, order_id: orderId, order_number: number } = movement;
  const isIncrease = movement.delta > 0;

  return (
    <ListRow
      hasDivider={hasDivider}
      onPress={orderId && canOpenOrder ? () => navigation.navigate('OrderDetail', { orderId }) : undefined}
      leading={<Avatar icon={REASON_ICONS[reason]} tone={isIncrease ? 'success' : 'neutral'} />}
      title={reason === 'manual' ? translateStockNote(movement.note) : t(`stockHistory.${reason}`, { number })}
      subtitle={joinDetails(formatTime(movement.created_at), movement.member_name ?? t('stockHistory.customerApp'))}
      trailing={
        <>
          <Text weight="semibold" color={isIncrease ? 'success' : 'onSurface'}>
            {formatSignedNumber(movement.delta)}
          </Text>
          <SecondaryText variant="caption">
            {t('stockHistory.balance', { stock: formatNumber(movement.stock_after) })}
          </SecondaryText>
        </>
      }
    />
  );
};
