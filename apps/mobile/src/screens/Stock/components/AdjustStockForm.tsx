import type { Product } from '@tendero/api';
import { Chip, QuantityStepper, SegmentedControl, Text, WrappingChips } from '@tendero/ui';
import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { ErrorNotice } from '../../../components/ErrorNotice';
import { WriteButton } from '../../../components/WriteButton';
import { useFormats } from '../../../format/FormatsProvider';
import { parseIntegerInput } from '../../../format/numberInput';
import { FormTextField } from '../../../forms/FormTextField';
import { createTextSchema } from '../../../forms/schemas';
import { useForm } from '../../../forms/useForm';
import { useFeedback } from '../../../hooks/useFeedback';
import { useAdjustStock } from '../../../queries/stock';
import { STOCK_REASONS, type StockReason } from '../stockReasons';
import { ResultingStock } from './ResultingStock';

const QUANTITY_RANGE = { min: 1, max: 1_000_000 };
const MAX_NOTE_LENGTH = 200;
const DEFAULT_REASONS = { add: 'restock', remove: 'recount' } as const;

export const AdjustStockForm = ({ product, onSaved }: { product: Product; onSaved: () => void }) => {
  const { t } = useTranslation();
  const formats = useFormats();
  const { showSuccess } = useFeedback();
  const adjustStock = useAdjustStock();
  const [direction, setDirection] = useState<'add' | 'remove'>('add');
  const [quantityText, setQuantityText] = useState('1');
  const [chosenReason, setChosenReason] = useState<StockReason>();
  const reason = chosenReason ?? DEFAULT_REASONS[direction];
  const quantity = parseIntegerInput(quantityText, formats, QUANTITY_RANGE) ?? 0;
  const delta = direction === 'add' ? quantity : -quantity;

  const form = useForm({
    initialValues: { note: '' },
    schema: object(reason === 'other' ? { note: createTextSchema(MAX_NOTE_LENGTH) } : {}),
    onSubmit: async (values) => {
      const note = (reason === 'other' && values.note.trim()) || reason;
      const movement = await adjustStock.mutateAsync({ product_id: product.id, delta, note });
      showSuccess(t('adjustStock.saved', { name: product.name, stock: formats.formatNumber(movement.stock_after) }));
      onSaved();
    },
  });

  return (
    <FormikProvider value={form}>
      <SegmentedControl
        value={direction}
        onChange={setDirection}
        options={[
          { value: 'add', label: t('adjustStock.add'), icon: 'plus' },
          { value: 'remove', label: t('adjustStock.remove'), icon: 'minus' },
        ]}
      />
      <QuantityStepper
        value={quantityText}
        onChangeText={setQuantityText}
        onStep={(step) => setQuantityText(String(Math.max(quantity + step, QUANTITY_RANGE.min)))}
        labels={{
          input: t('adjustStock.quantity'),
          decrease: t('adjustStock.decrease'),
          increase: t('adjustStock.increase'),
        }}
      />
      {quantity > 0 ? (
        <ResultingStock product={product} delta={delta} />
      ) : (
        <Text variant="secondary" color="error" align="center">
          {t('validation.quantity', { max: formats.formatNumber(QUANTITY_RANGE.max) })}
        </Text>
      )}
      <Text variant="secondary" weight="semibold">
        {t('adjustStock.reason')}
      </Text>
      <WrappingChips>
        {STOCK_REASONS.map((option) => (
          <Chip
            key={option}
            label={t(`stockReasons.${option}`)}
            isSelected={option === reason}
            onPress={() => setChosenReason(option)}
          />
        ))}
      </WrappingChips>
      {reason === 'other' && <FormTextField name="note" label={t('adjustStock.note')} enterKeyHint="done" />}
      <ErrorNotice error={form.submitError} />
      <WriteButton
        label={t('common.save')}
        isDisabled={quantity === 0}
        // The sheet stays touchable while it closes.
        isLoading={form.isSubmitting || adjustStock.isSuccess}
        onPress={form.submitForm}
      />
    </FormikProvider>
  );
};
