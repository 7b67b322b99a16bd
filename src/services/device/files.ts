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

/** Deletes the previous shared file first, because exports contain personal data. */
function prepareSharedFile(fileName: string): File {
  const directory = new Directory(Paths.cache, 'shared');
  if (directory.exists) directory.delete();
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
    await shareCsvFile(await File.downloadFileAsync(url, prepareSharedFile(fileName), { headers, signal }));
  },

  async openBundledPdf({ fileName, assetModule }) {
    const asset = await Asset.fromModule(assetModule).downloadAsync();
    const file = prepareSharedFile(fileName);
    await new File(asset.localUri ?? asset.uri).copy(file);
    if (await file.canPreview()) await file.preview();
    else await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
