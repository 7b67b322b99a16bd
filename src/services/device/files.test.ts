import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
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
  const downloadFile = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => file as File);
  await files.shareCsvDownload(download);
  expect(downloadFile).toHaveBeenCalledWith(download.url, expect.any(File), {
    headers: download.headers,
    signal: download.signal,
  });
  expect(getSharedFile(0).name).toBe('points.csv');
});

test('a failed download shares nothing', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('status 401'));
  await expect(files.shareCsvDownload(download)).rejects.toThrow('status 401');
  expect(shareAsync).not.toHaveBeenCalled();
});
