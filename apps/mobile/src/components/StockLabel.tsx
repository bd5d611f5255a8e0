import type { Product, StockState } from '@tendero/api';
import { Badge, SecondaryText, type Tone } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../format/FormatsProvider';

export const STOCK_STATE_TONES: Record<StockState, Tone> = { ok: 'success', low: 'warning', out: 'error' };

export const StockLabel = ({ product }: { product: Product }) => {
  const { t } = useTranslation();
  const { stock, stock_state: stockState } = product;
  const label = t(`stockState.${stockState}`, { count: stock, stock: useFormats().formatNumber(stock) });
  if (!product.active) return <Badge tone="neutral" label={t('catalog.inactiveBadge')} />;
  if (stockState === 'ok') return <SecondaryText>{label}</SecondaryText>;
  return <Badge tone={STOCK_STATE_TONES[stockState]} label={label} />;
};
