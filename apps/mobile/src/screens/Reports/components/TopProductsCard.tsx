import type { Schemas } from '@tendero/api';
import { Card, ListRow, SegmentedControl, spacing, Text } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProductThumbnail } from '../../../components/ProductThumbnail';
import { useFormats } from '../../../format/FormatsProvider';

export const TopProductsCard = ({ report }: { report: Schemas['TopProducts'] }) => {
  const { t } = useTranslation();
  const { formatMoney } = useFormats();
  const [measure, setMeasure] = useState<'sales' | 'profit'>('sales');
  if (report.by_sales.length === 0) return null;

  return (
    <Card variant="rows">
      <View style={styles.heading}>
        <Text role="heading" weight="semibold">
          {t('reports.topProducts')}
        </Text>
        <SegmentedControl
          value={measure}
          onChange={setMeasure}
          options={[
            { value: 'sales', label: t('reports.bySales') },
            { value: 'profit', label: t('reports.byProfit') },
          ]}
        />
      </View>
      {report[`by_${measure}`].map((product, index) => (
        <ListRow
          key={product.product_id}
          isCompact
          hasDivider={index > 0}
          leading={<ProductThumbnail url={product.thumbnail_url} size={40} />}
          title={product.name}
          subtitle={t('reports.unitsSold', { count: product.quantity })}
          trailing={<Text weight="semibold">{formatMoney(product[measure])}</Text>}
        />
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: 14, paddingBottom: spacing.sm },
});
