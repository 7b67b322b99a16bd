import { screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../dev/testing/render';
import { MAX_IMPORT_BYTES } from '../../../services/api/datasets';
import { FileImport } from './FileImport';

test('a file over the size limit is refused without an upload', async () => {
  const file = { name: 'all.csv', size: MAX_IMPORT_BYTES + 1, appendTo: jest.fn() };

  await renderWithProviders(
    <FileImport dataset="attendance" file={file} onPickFile={jest.fn()} onDone={jest.fn()} />,
  );

  expect(await screen.findByText(/Split it/)).toBeOnTheScreen();
  expect(file.appendTo).not.toHaveBeenCalled();
});
