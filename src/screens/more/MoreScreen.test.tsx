import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../dev/testing/render';
import { startTestSession } from '../../../dev/testing/session';
import type { Language } from '../../i18n';
import type { TabScreenProps } from '../../navigation/types';
import { MoreScreen } from './MoreScreen';

async function renderMore(language: Language = 'en') {
  await startTestSession();
  const { adapters } = await renderWithProviders(<MoreScreen {...({} as TabScreenProps<'More'>)} />, {
    language,
  });
  return jest.mocked(adapters.files.openBundledPdf);
}

test.each([
  ['ja', 'マニュアル'],
  ['en', 'Manual'],
] as const)('the Manual entry opens the PDF for the language %s', async (language, title) => {
  const openBundledPdf = await renderMore(language);

  await fireEvent.press(screen.getByText(title));

  expect(openBundledPdf).toHaveBeenCalledWith(
    expect.objectContaining({ fileName: `kitayo-manual-${language}.pdf` }),
  );
});

test('a manual that fails to open shows a toast and can be opened again', async () => {
  const openBundledPdf = await renderMore();
  openBundledPdf.mockRejectedValueOnce(new Error('No space left on device.'));

  await fireEvent.press(screen.getByText('Manual'));
  expect(await screen.findByText("Couldn't open the manual. Try again.")).toBeOnTheScreen();

  await fireEvent.press(screen.getByText('Manual'));
  expect(openBundledPdf).toHaveBeenCalledTimes(2);
});

test('a second press while the manual is opening is ignored', async () => {
  const openBundledPdf = await renderMore();
  const opening = Promise.withResolvers<void>();
  openBundledPdf.mockReturnValueOnce(opening.promise);

  await fireEvent.press(screen.getByText('Manual'));
  await fireEvent.press(screen.getByText('Manual'));
  opening.resolve();

  expect(openBundledPdf).toHaveBeenCalledTimes(1);
});
