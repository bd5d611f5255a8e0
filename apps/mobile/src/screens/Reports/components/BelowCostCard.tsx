import { useNavigation } from '@react-navigation/native';
import type { Schemas } from '@tendero/api';
import { Badge, Button, Card, Row, spacing, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BelowCostRow } from './BelowCostRow';

const MAX_SHOWN_COUNT = 3;

export const BelowCostCard = ({ products, count }: { products: Schemas['BelowCostProduct'][]; count: number }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card variant="rows">
      <Row isSpread style={[styles.heading, count > 0 && styles.aboveRows]}>
        <Text role="heading" weight="semibold">
          {t('reports.belowCost')}
        </Text>
        {count > 0 ? (
          <Badge tone="error" label={t('common.productCount', { count })} />
        ) : (
          <Badge tone="success" label={t('reports.noneBelowCost')} />
        )}
      </Row>
      {products.slice(0, MAX_SHOWN_COUNT).map((product, index) => (
        <BelowCostRow key={product.id} product={product} hasDivider={index > 0} />
      ))}
      {count > MAX_SHOWN_COUNT && (
        <Button variant="text" label={t('common.seeAll')} onPress={() => navigation.navigate('BelowCost')} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.lg, paddingVertical: 14 },
  aboveRows: { paddingBottom: 0 },
});
