import type { Product, StockState } from '@tendero/api';
import { Badge, Row, SecondaryText } from '@tendero/ui';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { STOCK_STATE_TONES } from '../../../components/StockLabel';
import { useFormats } from '../../../format/FormatsProvider';

const getStockState = (stock: number, threshold: number): StockState => {
  if (stock <= 0) return 'out';
  return stock <= threshold ? 'low' : 'ok';
};

export const ResultingStock = ({ product, delta }: { product: Product; delta: number }) => {
  const { t } = useTranslation();
  const { formatNumber } = useFormats();

  const renderStock = (stock: number) => (
    <Badge label={formatNumber(stock)} tone={STOCK_STATE_TONES[getStockState(stock, product.low_stock_threshold)]} />
  );

  return (
    <Row accessible isWrapping gap="sm" style={styles.sentence}>
      <SecondaryText>{t('adjustStock.goesFrom')}</SecondaryText>
      {renderStock(product.stock)}
      <SecondaryText>{t('adjustStock.goesTo')}</SecondaryText>
      {renderStock(product.stock + delta)}
    </Row>
  );
};

const styles = StyleSheet.create({
  sentence: { justifyContent: 'center' },
});
