import { Asset } from 'expo-asset';

import type { FileAdapter, PickedFile } from '../../src/services/device/types';

function saveBlob(fileName: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

async function saveUrl(fileName: string, url: string, options?: RequestInit): Promise<void> {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}.`);
  saveBlob(fileName, await response.blob());
}

function toPickedFile(file: File): PickedFile {
  return {
    name: file.name,
    size: file.size,
    appendTo: (formData, fieldName) => formData.append(fieldName, file),
  };
}

/** Picks through a file input and shares as a browser download. */
export const browserFiles: FileAdapter = {
  pickCsvFile: () =>
    new Promise((resolve) => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = '.csv,.tsv,.txt';
      input.hidden = true;
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        resolve(file ? toPickedFile(file) : null);
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
  shareCsvText: async ({ fileName, text }) => saveBlob(fileName, new Blob([text], { type: 'text/csv' })),
  shareCsvDownload: ({ fileName, url, ...options }) => saveUrl(fileName, url, options),
  openBundledPdf: ({ fileName, assetModule }) => saveUrl(fileName, Asset.fromModule(assetModule).uri),
  // A browser keeps no copies.
  deleteCachedFiles: async () => undefined,
};
