import type { Schemas } from '@tendero/api';
import { Badge, Card, ListRow, SecondaryText } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../format/FormatsProvider';
import { joinDetails } from '../../../format/text';

type Values = Schemas['ImportValues'];

export const SampleRows = ({ rows }: { rows: Schemas['ImportSampleRow'][] }) => {
  const { t } = useTranslation();
  const { formatMoney, formatNumber } = useFormats();
  if (rows.length === 0) return null;

  const formatValue = (values: Values, fieldName: keyof Values): string => {
    if (fieldName === 'cost_price' || fieldName === 'sale_price') return formatMoney(values[fieldName]);
    if (fieldName === 'active') return values.active ? t('common.yes') : t('common.no');
    return String(values[fieldName]) || '—';
  };

  const describeChanges = (oldValues: Values, newValues: Values): string =>
    (Object.keys(newValues) as (keyof Values)[])
      .filter((name) => oldValues[name] !== newValues[name])
      .map((name) => `${t(`productFields.${name}`)}: ${formatValue(oldValues, name)} → ${formatValue(newValues, name)}`)
      .join('\n');

  const describeNewProduct = ({ sale_price: price, stock, category }: Values): string =>
    joinDetails(formatMoney(price), t('stockState.ok', { stock: formatNumber(stock) }), category);

  return (
    <>
      <SecondaryText role="heading" weight="semibold">
        {t('import.samples')}
      </SecondaryText>
      <Card variant="rows">
        {rows.map(({ row_number: rowNumber, old_values: oldValues, new_values: newValues }, index) => (
          <ListRow
            key={rowNumber}
            isCompact
            hasDivider={index > 0}
            title={newValues.name}
            subtitle={
              <SecondaryText>
                {oldValues ? describeChanges(oldValues, newValues) : describeNewProduct(newValues)}
              </SecondaryText>
            }
            trailing={
              oldValues ? (
                <Badge tone="info" label={t('import.changedBadge')} />
              ) : (
                <Badge tone="success" label={t('import.newBadge')} />
              )
            }
          />
        ))}
      </Card>
    </>
  );
};
