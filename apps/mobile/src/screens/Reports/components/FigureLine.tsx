import { Badge, Row, SecondaryText, Text } from '@tendero/ui';

import { useFormats } from '../../../format/FormatsProvider';

interface FigureLineProps {
  label: string;
  amount: string;
  /** Null is a percentage that cannot be calculated. */
  percent?: number | null;
}

export const FigureLine = ({ label, amount, percent }: FigureLineProps) => {
  const { formatMoney, formatPercent } = useFormats();
  return (
    <Row accessible isSpread>
      <SecondaryText>{label}</SecondaryText>
      <Row gap="sm">
        {percent === null && <Badge tone="neutral" label="—" />}
        {typeof percent === 'number' && (
          <Badge tone={percent < 0 ? 'error' : 'success'} label={formatPercent(percent)} />
        )}
        <Text weight="semibold">{formatMoney(amount)}</Text>
      </Row>
    </Row>
  );
};
