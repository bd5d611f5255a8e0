import type { Schemas } from '@tendero/api';
import { Card, Notice, spacing, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FigureLine } from './FigureLine';

export const InventoryCard = ({ report }: { report: Schemas['InventoryReport'] }) => {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Text role="heading" weight="semibold">
        {t('reports.inventory')}
      </Text>
      <FigureLine label={t('reports.costValue')} amount={report.cost_value} />
      <FigureLine label={t('reports.saleValue')} amount={report.sale_value} />
      <FigureLine label={t('reports.margin')} amount={report.margin} percent={report.margin_percent} />
      {report.zero_cost_count > 0 && (
        <Notice tone="warning" message={t('reports.zeroCost', { count: report.zero_cost_count })} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
