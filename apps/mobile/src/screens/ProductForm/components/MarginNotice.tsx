import { Notice, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../format/FormatsProvider';
import { parsePriceInput } from '../../../format/numberInput';
import { joinDetails } from '../../../format/text';

export const MarginNotice = ({ costText, priceText }: { costText: string; priceText: string }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const cost = parsePriceInput(costText, formats).hundredths;
  const price = parsePriceInput(priceText, formats).hundredths;

  if (cost === undefined || price === undefined) {
    const placeholder = <Text color="onSurfaceVariant">—</Text>;
    return <Notice tone="neutral" icon="trending-up" message={t('product.margin')} trailing={placeholder} />;
  }

  const margin = price - cost;
  const isBelowCost = margin < 0;
  const tone = isBelowCost ? 'error' : 'success';
  const percentText = !isBelowCost && price > 0 && formats.formatPercent((100 * margin) / price);

  return (
    <Notice
      tone={tone}
      icon={isBelowCost ? 'trending-down' : 'trending-up'}
      message={isBelowCost ? t('product.belowCost') : t('product.margin')}
      trailing={
        <Text weight="semibold" color={tone} align="right">
          {joinDetails(formats.formatHundredths(margin), percentText)}
        </Text>
      }
    />
  );
};
