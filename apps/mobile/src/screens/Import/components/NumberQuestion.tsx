import type { Schemas } from '@tendero/api';
import { Card, Notice, OptionList } from '@tendero/ui';
import { useTranslation } from 'react-i18next';

import { useFormats } from '../../../format/FormatsProvider';

interface NumberQuestionProps {
  question: Schemas['NumberQuestion'];
  onAnswer: (decimalMark: Schemas['DecimalMark']) => void;
}

export const NumberQuestion = ({ question: { value, cell, readings }, onAnswer }: NumberQuestionProps) => {
  const { t } = useTranslation();
  const { formatPriceInput } = useFormats();
  const options = readings.map(({ decimal_mark: decimalMark, number }) => ({
    value: decimalMark,
    label: formatPriceInput(number),
    description: decimalMark === '.' ? t('import.decimalPoint') : t('import.decimalComma'),
  }));

  return (
    <Card>
      <Notice tone="warning" icon="help-circle-outline" message={t('import.numberQuestion', { value, cell })} />
      <OptionList options={options} value={undefined} onChange={onAnswer} />
    </Card>
  );
};
