import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { DownloadTask, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { files } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

afterEach(() => {
  jest.mocked(shareAsync).mockClear();
  jest.restoreAllMocks();
});

const getSharedFile = (callIndex: number) => new File(jest.mocked(shareAsync).mock.calls[callIndex]![0]);

test('a cancelled picker gives null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await files.pickCsvFile()).toBeNull();
});

test('a picked file is appended to a multipart body by its URI', async () => {
  const asset = { uri: 'file:///cache/a.csv', name: '名簿.csv', size: 12, lastModified: 0 };
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [asset] });
  const append = jest.fn();

  (await files.pickCsvFile())?.appendTo({ append } as unknown as FormData, 'file');

  expect(append).toHaveBeenCalledWith('file', { uri: asset.uri, name: '名簿.csv', type: 'text/csv' });
});

test('shared text is written to a file with the given name', async () => {
  await files.shareCsvText({ fileName: 'students.csv', text: 'name\r\n髙橋\r\n' });
  expect(getSharedFile(0).name).toBe('students.csv');
  expect(await getSharedFile(0).text()).toBe('name\r\n髙橋\r\n');
});

test('sharing a file deletes the previously shared one', async () => {
  await files.shareCsvText({ fileName: 'first.csv', text: 'a' });
  await files.shareCsvText({ fileName: 'second.csv', text: 'b' });
  expect(getSharedFile(0).exists).toBe(false);
});

const download = {
  fileName: 'points.csv',
  url: 'https://api.test/export/points',
  headers: { Authorization: 'Bearer t' },
  signal: new AbortController().signal,
};

test('a download sends the headers and shares the saved file', async () => {
  const createTask = jest.spyOn(File, 'createDownloadTask');
  await files.shareCsvDownload(download);
  expect(createTask).toHaveBeenCalledWith(download.url, expect.any(File), {
    headers: download.headers,
    signal: download.signal,
    sessionType: 'foreground',
  });
  expect(getSharedFile(0).name).toBe('points.csv');
});

test('a failed download shares nothing', async () => {
  jest.spyOn(DownloadTask.prototype, 'downloadAsync').mockRejectedValue(new Error('status 401'));
  await expect(files.shareCsvDownload(download)).rejects.toThrow('status 401');
  expect(shareAsync).not.toHaveBeenCalled();
});

async function writeCacheFile(...pathSegments: string[]) {
  const file = new File(Paths.cache, ...pathSegments);
  file.create({ intermediates: true, overwrite: true });
  await file.write('content');
  return file;
}

async function openPdf(canPreview: boolean) {
  const { uri } = await writeCacheFile('ExponentAsset-1.pdf');
  const asset = { downloadAsync: async () => ({ localUri: uri }) } as Asset;
  jest.spyOn(Asset, 'fromModule').mockReturnValue(asset);
  jest.spyOn(File.prototype, 'canPreview').mockResolvedValue(canPreview);
  const preview = jest.spyOn(File.prototype, 'preview').mockResolvedValue();
  await files.openBundledPdf({ fileName: 'manual.pdf', assetModule: 1 });
  return preview;
}

test('a bundled PDF is previewed under the given name', async () => {
  const preview = await openPdf(true);
  expect(preview.mock.contexts.map((file) => file.name)).toEqual(['manual.pdf']);
  expect(shareAsync).not.toHaveBeenCalled();
});

test('a bundled PDF is shared when the device has no viewer', async () => {
  await openPdf(false);
  expect(await getSharedFile(0).text()).toBe('content');
});

test('deleteCachedFiles deletes picked and shared files', async () => {
  const pickedFile = await writeCacheFile('DocumentPicker', 'roster.csv');
  await files.shareCsvText({ fileName: 'students.csv', text: 'name' });
  await files.deleteCachedFiles();
  expect([pickedFile.exists, getSharedFile(0).exists]).toEqual([false, false]);
});
