import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useColors } from '@tendero/ui';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { formatIsoDay } from '../../format/days';
import { useLanguage } from '../../i18n/language';
import type { DatePickerProps } from '../adapters';

/** Opens once: the library's component resets the user's selection whenever a callback prop changes identity. */
const AndroidDateDialog = ({ day, maxDay, onChange, onDismiss }: DatePickerProps) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(day),
      maximumDate: parseISO(maxDay),
      onValueChange: (_, date) => onChange(formatIsoDay(date)),
      onDismiss,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss('date');
  }, []);

  return null;
};

const IosInlineCalendar = ({ label, day, maxDay, onChange }: DatePickerProps) => (
  <DateTimePicker
    accessibilityLabel={label}
    mode="date"
    display="inline"
    locale={useLanguage()}
    accentColor={useColors().primary}
    value={parseISO(day)}
    maximumDate={parseISO(maxDay)}
    onValueChange={(_, date) => onChange(formatIsoDay(date))}
  />
);

export const NativeDatePicker = (props: DatePickerProps) =>
  Platform.OS === 'android' ? <AndroidDateDialog {...props} /> : <IosInlineCalendar {...props} />;
