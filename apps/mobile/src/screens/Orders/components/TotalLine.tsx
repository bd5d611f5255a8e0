import { Row, SecondaryText, Text } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { joinDetails } from '../../../format/text';

export const TotalLine = ({ itemCount, total }: { itemCount: number; total: string }) => {
  const { t } = useTranslation();
  return (
    <Row accessible isSpread>
      <SecondaryText>{joinDetails(t('order.total'), t('order.itemCount', { count: itemCount }))}</SecondaryText>
      <Text variant="headline">{total}</Text>
    </Row>
  );
};
