import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeDatePicker } from './NativeDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('@tendero/ui', () => ({ useColors: () => ({}) }));
jest.mock('../../i18n/language', () => ({ useLanguage: () => 'es' }));

const { default: DateTimePicker, DateTimePickerAndroid } = jest.requireMock('@react-native-community/datetimepicker');

const createPicker = (props = {}) => (
  <NativeDatePicker
    label="From"
    day="2027-01-05"
    maxDay="2027-01-09"
    onChange={jest.fn()}
    onDismiss={jest.fn()}
    {...props}
  />
);

beforeEach(() => jest.clearAllMocks());

describe.each([
  ['ios', DateTimePicker],
  ['android', DateTimePickerAndroid.open],
] as const)('on %s', (platform, nativePicker) => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', platform));

  it("passes the days in the phone's time zone", async () => {
    await render(createPicker());
    expect(nativePicker.mock.lastCall[0]).toMatchObject({
      value: new Date(2027, 0, 5),
      maximumDate: new Date(2027, 0, 9),
    });
  });

  it('reports the picked day, not its UTC date', async () => {
    const onChange = jest.fn();
    await render(createPicker({ onChange }));
    nativePicker.mock.lastCall[0].onValueChange({}, new Date(2027, 0, 1));
    expect(onChange).toHaveBeenCalledWith('2027-01-01');
  });
});

describe('the Android dialog', () => {
  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  it('does not open again when its screen re-renders', async () => {
    await render(createPicker());
    await screen.rerender(createPicker());
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  it('reports a cancellation', async () => {
    const onDismiss = jest.fn();
    await render(createPicker({ onDismiss }));
    DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();
    expect(onDismiss).toHaveBeenCalled();
  });

  it('closes on unmount', async () => {
    await render(createPicker());
    await screen.unmount();
    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});
