import DateTimePicker from '@react-native-community/datetimepicker';
import { useColors } from '@tendero/ui';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { formatIsoDay } from '../../format/days';
import type { DatePickerProps } from '../adapters';

/** A dialog on Android and an inline calendar on iOS. */
export const NativeDatePicker = ({ label, day, maxDay, onChange, onDismiss }: DatePickerProps) => (
  <DateTimePicker
    aria-label={label}
    mode="date"
    display={Platform.OS === 'ios' ? 'inline' : 'default'}
    locale={useTranslation().i18n.language}
    accentColor={useColors().primary}
    value={parseISO(day)}
    maximumDate={parseISO(maxDay)}
    onValueChange={(_, date) => onChange(formatIsoDay(date))}
    onDismiss={onDismiss}
  />
);
