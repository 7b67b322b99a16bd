import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { Button, DateTimeField, Select, SwitchRow, TextField } from '.';

const createOptions = (count: number) =>
  Array.from({ length: count }, (_, index) => ({ value: index, label: `Room ${index}` }));

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" loading onPress={onPress} />);
  await pressButton('Save');
  expect(onPress).not.toHaveBeenCalled();
});

test("a field's error replaces its hint", async () => {
  await renderWithProviders(<TextField label="Name" hint="As on the roster" error="Fill in this field" />);
  expect(screen.getByText('Fill in this field')).toBeOnTheScreen();
  expect(screen.queryByText('As on the roster')).toBeNull();
});

test('a password is masked until the user reveals it', async () => {
  await renderWithProviders(<TextField label="Password" kind="password" />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressButton('Show characters');
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('pressing a switch row reports the opposite value', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<SwitchRow label="Notify" value onChange={onChange} />);
  await fireEvent.press(screen.getByRole('switch', { name: 'Notify', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('choosing an option reports its value and closes the sheet', async () => {
  const onChange = jest.fn();
  await renderWithProviders(<Select label="Room" options={createOptions(3)} onChange={onChange} />);
  await fireEvent.press(screen.getByRole('combobox', { name: 'Room' }));
  await fireEvent.press(screen.getByRole('radio', { name: 'Room 2' }));
  expect(onChange).toHaveBeenCalledWith(2);
  expect(screen.queryByRole('radio')).toBeNull();
});

test('a long option list is filtered by the search text', async () => {
  await renderWithProviders(<Select label="Room" options={createOptions(47)} onChange={jest.fn()} />);
  await fireEvent.press(screen.getByRole('combobox', { name: 'Room' }));
  await fireEvent.changeText(screen.getByLabelText('Search'), 'room 46');
  expect(screen.getByRole('radio')).toHaveAccessibleName('Room 46');
});

test.each([
  ['Start date', '2027-02-01', '2027-02-01T16:30'],
  ['Start time', '09:05', '2027-01-12T09:05'],
])('changing "%s" keeps the other part of the value', async (label, text, expected) => {
  const onChange = jest.fn();
  await renderWithProviders(
    <DateTimeField label="Start" mode="datetime" value="2027-01-12T16:30" onChange={onChange} />,
  );
  await fireEvent.changeText(screen.getByLabelText(label), text);
  expect(onChange).toHaveBeenCalledWith(expected);
});
