import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { Stepper } from './Stepper';

async function renderStepper(value: number) {
  const onChange = jest.fn();
  await renderWithProviders(
    <Stepper label="Delay" min={1} max={180} step={5} value={value} onChange={onChange} />,
  );
  return onChange;
}

async function typeValue(text: string) {
  await pressButton(/^Delay:/);
  await fireEvent.changeText(screen.getByLabelText('Delay'), text);
  await fireEvent(screen.getByLabelText('Delay'), 'blur');
}

test.each([
  [15, 'Increase Delay', 20],
  [1, 'Increase Delay', 5],
  [12, 'Decrease Delay', 10],
  [5, 'Decrease Delay', 1],
])('from %i, "%s" gives %i', async (value, name, expected) => {
  const onChange = await renderStepper(value);
  await pressButton(name);
  expect(onChange).toHaveBeenCalledWith(expected);
});

test('the increase button is disabled at the maximum', async () => {
  await renderStepper(180);
  expect(screen.getByRole('button', { name: 'Increase Delay' })).toBeDisabled();
});

test.each(['42', '４２'])('the typed value %s is committed on blur', async (text) => {
  const onChange = await renderStepper(15);
  await typeValue(text);
  expect(onChange).toHaveBeenCalledWith(42);
});

test.each(['181', '0', '1.5', 'abc'])(
  'the typed value %s shows the range and is not committed',
  async (text) => {
    const onChange = await renderStepper(15);
    await typeValue(text);
    expect(screen.getByText('Enter a whole number from 1 to 180')).toBeOnTheScreen();
    expect(onChange).not.toHaveBeenCalled();
  },
);

test('a typed value is committed when the screen closes without a blur', async () => {
  const onChange = await renderStepper(15);
  await pressButton(/^Delay:/);
  await fireEvent.changeText(screen.getByLabelText('Delay'), '42');
  await screen.unmount();
  expect(onChange.mock.calls).toEqual([[42]]);
});
