import type { DatePickerProps } from '@tendero/mobile/src/device/adapters';

const MIN_DAY = '1900-01-01';

export const BrowserDatePicker = ({ label, day, maxDay, onChange }: DatePickerProps) => (
  <input
    type="date"
    required
    aria-label={label}
    defaultValue={day}
    min={MIN_DAY}
    max={maxDay}
    onChange={({ target }) => target.validity.valid && onChange(target.value)}
    style={{
      padding: 14,
      border: '1px solid gray',
      borderRadius: 10,
      font: '16px Inter_400Regular',
      colorScheme: 'light dark',
    }}
  />
);
