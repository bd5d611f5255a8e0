import { Chip, ScrollingChips } from '@tendero/ui';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateRangeSheet } from '../../../components/DateRangeSheet';
import type { DatePreset, DateSelection } from '../../../format/days';
import { useFormats } from '../../../format/FormatsProvider';

const QUICK_PRESETS: DatePreset[] = ['today', 'last7Days', 'thisMonth'];

interface RangeChipsProps {
  selection: DateSelection;
  onSelect: (selection: DateSelection) => void;
}

export const RangeChips = ({ selection, onSelect }: RangeChipsProps) => {
  const { t } = useTranslation();
  const { formatDateSelection } = useFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isCustom = !QUICK_PRESETS.some((preset) => preset === selection);

  const customChip = (
    <Chip
      icon="calendar-range"
      label={isCustom ? formatDateSelection(selection) : t('dates.custom')}
      isSelected={isCustom}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  return (
    <>
      <ScrollingChips key={String(isCustom)}>
        {/* A chosen range comes first, so that its dates are in view. */}
        {isCustom && customChip}
        {QUICK_PRESETS.map((preset) => (
          <Chip
            key={preset}
            label={formatDateSelection(preset)}
            isSelected={preset === selection}
            onPress={() => onSelect(preset)}
          />
        ))}
        {!isCustom && customChip}
      </ScrollingChips>
      {isSheetOpen && (
        <DateRangeSheet selection={selection} onSelect={onSelect} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
