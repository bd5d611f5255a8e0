import { Button, Chip, Fill, Row, SelectField, WrappingChips } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TitledSheet } from './TitledSheet';
import { useAdapters } from '../device/adapters';
import { DATE_PRESETS, type DateRange, type DateSelection, resolveDateRange } from '../format/days';
import { useFormats } from '../format/FormatsProvider';

interface DateRangeSheetProps {
  selection: DateSelection | undefined;
  onSelect: (selection: DateSelection) => void;
  onClose: () => void;
}

const CustomRangeForm = ({ selection = 'thisMonth', onSelect }: Omit<DateRangeSheetProps, 'onClose'>) => {
  const { t } = useTranslation();
  const { DatePicker } = useAdapters();
  const { getToday, formatFullDate } = useFormats();
  const [range, setRange] = useState(() => resolveDateRange(selection, getToday()));
  const [activeField, setActiveField] = useState<keyof DateRange>();

  const handleDayChange = (field: keyof DateRange, day: string) => {
    const newRange = { ...range, [field]: day };
    setRange(newRange.date_from <= newRange.date_to ? newRange : { date_from: day, date_to: day });
    setActiveField(undefined);
  };

  return (
    <>
      <Row>
        {(['date_from', 'date_to'] as const).map((field) => (
          <Fill key={field}>
            <SelectField
              label={t(`dates.${field}`)}
              value={formatFullDate(range[field])}
              isActive={field === activeField}
              onPress={() => setActiveField(field === activeField ? undefined : field)}
            />
          </Fill>
        ))}
      </Row>
      {activeField && (
        <DatePicker
          key={activeField}
          label={t(`dates.${activeField}`)}
          day={range[activeField]}
          maxDay={getToday()}
          onChange={(day) => handleDayChange(activeField, day)}
          onDismiss={() => setActiveField(undefined)}
        />
      )}
      <Button label={t('dates.apply')} onPress={() => onSelect(range)} />
    </>
  );
};

export const DateRangeSheet = ({ selection, onSelect, onClose }: DateRangeSheetProps) => {
  const { t } = useTranslation();

  const handleSelect = (newSelection: DateSelection) => {
    onSelect(newSelection);
    onClose();
  };

  return (
    <TitledSheet title={t('dates.title')} onClose={onClose}>
      <WrappingChips>
        {DATE_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={t(`dates.${preset}`)}
            isSelected={preset === selection}
            onPress={() => handleSelect(preset)}
          />
        ))}
      </WrappingChips>
      <CustomRangeForm selection={selection} onSelect={handleSelect} />
    </TitledSheet>
  );
};
