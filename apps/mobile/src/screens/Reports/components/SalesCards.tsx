import type { Schemas } from '@tendero/api';
import { Badge, Card, Row, spacing, StatTiles, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FigureLine } from './FigureLine';
import { SalesChart } from './SalesChart';
import { useFormats } from '../../../format/FormatsProvider';
import { parseAmount } from '../../../format/numbers';

const ChangeBadge = ({ period }: { period: Schemas['PreviousPeriod'] }) => {
  const { t } = useTranslation();
  const { formatSignedNumber, formatDateSelection } = useFormats();
  if (period.change_percent === null) return null;
  const change = Math.round(period.change_percent) || 0;
  const label = t('reports.change', { change: formatSignedNumber(change), period: formatDateSelection(period) });
  return <Badge tone={change < 0 ? 'error' : 'success'} label={label} />;
};

export const SalesCards = ({ report }: { report: Schemas['SalesReport'] }) => {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormats();
  const sales = parseAmount(report.total_sales);

  return (
    <>
      <Card variant="highlight" style={styles.salesCard}>
        <Text variant="secondary" color="onHighlightVariant">
          {t('reports.totalSales')}
        </Text>
        <Row isSpread style={styles.total}>
          <Text variant="display" color="onHighlight" numberOfLines={1} adjustsFontSizeToFit>
            {formatMoney(report.total_sales)}
          </Text>
          <ChangeBadge period={report.previous_period} />
        </Row>
        {report.order_count === 0 && (
          <Text variant="secondary" color="onHighlightVariant">
            {t('reports.noSales')}
          </Text>
        )}
        {sales > 0 && report.daily_sales.length > 1 && <SalesChart dailySales={report.daily_sales} />}
      </Card>
      <StatTiles
        stats={[
          { label: t('tabs.Orders'), value: formatNumber(report.order_count) },
          { label: t('tabs.Customers'), value: formatNumber(report.customer_count) },
          { label: t('reports.products'), value: formatNumber(report.product_count) },
        ]}
      />
      <Card>
        <FigureLine
          label={t('reports.profit')}
          amount={report.profit}
          percent={sales > 0 ? (100 * parseAmount(report.profit)) / sales : undefined}
        />
      </Card>
    </>
  );
};

const styles = StyleSheet.create({
  salesCard: { gap: 0 },
  total: { marginBottom: spacing.xs },
});
