import { act, fireEvent, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { Sheet, showToast, Text } from '.';

async function renderSheet(isDirty: boolean) {
  const onClose = jest.fn();
  await renderWithProviders(
    <Sheet title="Add points" isDirty={isDirty} onClose={onClose}>
      <Text>Form</Text>
    </Sheet>,
  );
  return onClose;
}

test('a sheet without changes closes at once', async () => {
  const onClose = await renderSheet(false);
  await pressButton('Close');
  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet with changes stays open when the user keeps editing', async () => {
  const onClose = await renderSheet(true);
  await pressButton('Close');
  await pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
});

test('a sheet with changes closes when the user discards them', async () => {
  const onClose = await renderSheet(true);
  await pressButton('Close');
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalledTimes(1);
});

const getNativeModals = () => screen.container.queryAll(({ type }) => type === 'Modal');

test('a confirmation over a sheet opens no second native modal', async () => {
  await renderSheet(true);
  await pressButton('Close');
  expect(getNativeModals().length).toBe(1);
});

test('a confirmation hides the sheet from screen readers', async () => {
  await renderSheet(true);
  await pressButton('Close');
  expect(screen.queryByText('Form')).toBeNull();
});

test("Android's back button closes the confirmation and keeps the sheet", async () => {
  const onClose = await renderSheet(true);
  await pressButton('Close');
  await fireEvent(getNativeModals()[0]!, 'requestClose');
  expect(screen.getByText('Form')).toBeOnTheScreen();
  expect(onClose).not.toHaveBeenCalled();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismiss = jest.spyOn(Keyboard, 'dismiss').mockClear();
  await renderSheet(false);
  expect(dismiss).toHaveBeenCalledTimes(1);
});

test('a toast is rendered once while a sheet is open', async () => {
  await renderSheet(false);
  await act(() => showToast({ message: 'Saved' }));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test.each([
  [100, 1],
  [10, 0],
])('a downward swipe of %i points on the title calls onClose %i times', async (distance, expectedCount) => {
  const onClose = await renderSheet(false);
  const title = screen.getByRole('heading', { name: 'Add points' });
  await fireEvent(title, 'responderGrant', { nativeEvent: { pageY: 400 } });
  await fireEvent(title, 'responderRelease', { nativeEvent: { pageY: 400 + distance } });
  expect(onClose).toHaveBeenCalledTimes(expectedCount);
});
