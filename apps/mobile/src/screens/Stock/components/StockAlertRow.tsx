import { useNavigation } from '@react-navigation/native';
import type { StockAlert } from '@tendero/api';
import { Badge, ListRow, radius, Row, SecondaryText } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useHasPermission } from '../../../auth/membership';
import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { STOCK_STATE_TONES } from '../../../components/StockLabel';
import { WriteButton } from '../../../components/WriteButton';
import { useFormats } from '../../../format/FormatsProvider';

/** The smallest rate that does not round to 0 at one decimal. */
const MIN_SHOWN_DAILY_SALES = 0.1;

interface StockAlertRowProps {
  alert: StockAlert;
  hasDivider: boolean;
  onAdjustPress: () => void;
}

export const StockAlertRow = ({ alert, hasDivider, onAdjustPress }: StockAlertRowProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canEdit = useHasPermission('catalog');
  const { formatNumber } = useFormats();
  const { stock, days_left: daysLeft, daily_sales: dailySales } = alert;
  const rate = formatNumber(Math.max(dailySales, MIN_SHOWN_DAILY_SALES));
  const salesText = dailySales > 0 ? t('stockAlerts.dailySales', { rate }) : t('stockAlerts.noSales');
  const durationText = stock > 0 && daysLeft !== null && t('stockAlerts.daysLeft', { count: daysLeft });

  return (
    <ListRow
      hasDivider={hasDivider}
      onPress={canEdit ? () => navigation.navigate('ProductForm', { productId: alert.id }) : undefined}
      leading={<ProductThumbnail url={alert.photos[0]?.thumbnail_url} />}
      title={alert.name}
      subtitle={
        <Row gap="xs" isWrapping style={styles.details}>
          <Badge
            tone={STOCK_STATE_TONES[alert.stock_state]}
            label={t('stockAlerts.left', { count: stock, stock: formatNumber(stock) })}
          />
          {durationText && <SecondaryText>{durationText}</SecondaryText>}
          <SecondaryText style={durationText ? styles.secondLine : undefined}>{salesText}</SecondaryText>
        </Row>
      }
      action={
        <WriteButton
          isCompact
          variant="tonal"
          label={t('stockAlerts.adjust')}
          aria-label={`${t('stockAlerts.adjust')} ${alert.name}`}
          onPress={onAdjustPress}
          style={styles.button}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  details: { marginTop: 2 },
  secondLine: { width: '100%' },
  button: { borderRadius: radius.pill },
});
