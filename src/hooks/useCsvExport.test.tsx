import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../dev/testing/render';
import { Button } from '../components/ui';
import { useCsvExport } from './useCsvExport';

function ExportButton() {
  return <Button label="Export" onPress={useCsvExport('students').exportCsv} />;
}

test('closing the screen aborts the download, so that no share sheet opens over the kiosk', async () => {
  const { adapters } = await renderWithProviders(<ExportButton />);
  const shareCsvDownload = jest
    .mocked(adapters.files.shareCsvDownload)
    .mockReturnValue(new Promise(() => undefined));
  await pressButton('Export');

  await screen.unmount();

  expect(shareCsvDownload.mock.lastCall?.[0].signal.aborted).toBe(true);
});
