import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileAdapter } from './types';

// Android's document providers report a CSV file under any of these types.
const CSV_MIME_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
];

const SHARED_DIRECTORY_NAME = 'shared';
// expo-document-picker copies each picked file here and never deletes it.
const PICKED_DIRECTORY_NAME = 'DocumentPicker';

function deleteCacheDirectory(name: string): void {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/** Deletes the previous shared file first, because exports contain personal data. */
function prepareSharedFile(fileName: string): File {
  deleteCacheDirectory(SHARED_DIRECTORY_NAME);
  const directory = new Directory(Paths.cache, SHARED_DIRECTORY_NAME);
  directory.create();
  return new File(directory, fileName);
}

function shareCsvFile(file: File): Promise<void> {
  return shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
}

export const files: FileAdapter = {
  async pickCsvFile() {
    const result = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
    const document = result.assets?.[0];
    if (!document) return null;
    // React Native's XMLHttpRequest reads a multipart part from its `uri`; the DOM types do not declare this form.
    const part = { uri: document.uri, name: document.name, type: 'text/csv' } as unknown as Blob;
    return {
      name: document.name,
      size: document.size ?? null,
      appendTo: (formData, fieldName) => formData.append(fieldName, part),
    };
  },

  async shareCsvText({ fileName, text }) {
    const file = prepareSharedFile(fileName);
    file.create();
    await file.write(text);
    await shareCsvFile(file);
  },

  async shareCsvDownload({ fileName, url, headers, signal }) {
    const file = prepareSharedFile(fileName);
    // The server sends nothing until the export is complete. A task's read timeout is 60 seconds;
    // File.downloadFileAsync's is 10 on Android. An iOS background session would wait offline instead of failing.
    await File.createDownloadTask(url, file, { headers, signal, sessionType: 'foreground' }).downloadAsync();
    await shareCsvFile(file);
  },

  async openBundledPdf({ fileName, assetModule }) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    const file = prepareSharedFile(fileName);
    await new File(asset.localUri ?? asset.uri).copy(file);
    if (await file.canPreview()) await file.preview();
    else await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async deleteCachedFiles() {
    deleteCacheDirectory(SHARED_DIRECTORY_NAME);
    deleteCacheDirectory(PICKED_DIRECTORY_NAME);
  },
};
