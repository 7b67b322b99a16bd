import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { NativeDateTimeInput } from './NativeDateTimeInput';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

async function openPicker(mode: 'date' | 'time', value: string, onChange = jest.fn()) {
  await renderWithProviders(
    <NativeDateTimeInput mode={mode} value={value} onChange={onChange} accessibilityLabel="Start" />,
  );
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  await pressButton('Start');
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

test("the picker opens on the value's calendar day in the device's time zone", async () => {
  expect((await openPicker('date', '2027-01-12')).value).toEqual(new Date(2027, 0, 12));
});

test("the picker opens on the value's wall-clock time", async () => {
  const { value } = await openPicker('time', '02:30');
  expect([value.getHours(), value.getMinutes()]).toEqual([2, 30]);
});

test.each([
  ['date', '2027-01-12', '2027-03-04'],
  ['time', '16:30', '23:05'],
] as const)('a picked %s is reported as a wall-clock string', async (mode, value, expected) => {
  const onChange = jest.fn();
  const picker = await openPicker(mode, value, onChange);
  picker.onValueChange?.({ nativeEvent: { timestamp: 0, utcOffset: 0 } }, new Date(2027, 2, 4, 23, 5));
  expect(onChange).toHaveBeenCalledWith(expected);
});
