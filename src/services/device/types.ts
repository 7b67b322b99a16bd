import type { ComponentType } from 'react';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}

export interface PickedFile {
  name: string;
  /** The size in bytes, or null when the document provider does not report it. */
  size: number | null;
  /** Adds the file's bytes to a multipart body, which axios can upload. */
  appendTo(formData: FormData, fieldName: string): void;
}

export interface FileAdapter {
  /** Resolves to null when the user cancels. */
  pickCsvFile(): Promise<PickedFile | null>;
  shareCsvText(file: { fileName: string; text: string }): Promise<void>;
  /** Streams `url` to a file and shares it. Rejects on a network error, a non-2xx status or an abort. */
  shareCsvDownload(download: {
    fileName: string;
    url: string;
    headers: Record<string, string>;
    signal: AbortSignal;
  }): Promise<void>;
  /** `assetModule` is the value of an imported `.pdf` file. */
  openBundledPdf(document: { fileName: string; assetModule: number }): Promise<void>;
  /** Deletes the app's copies of picked and shared files. */
  deleteCachedFiles(): Promise<void>;
}

export interface MailComposer {
  /** Resolves to `unavailable` when the device has no mail app. `opened` does not imply that a mail was sent. */
  compose(mail: {
    to: string;
    subject: string;
    body: string;
  }): Promise<'opened' | 'cancelled' | 'unavailable'>;
}

export interface DateTimeInputProps {
  mode: 'date' | 'time';
  /** A wall-clock value without a time zone: `yyyy-MM-dd` for a date, `HH:mm` for a time. */
  value: string;
  onChange: (value: string) => void;
  accessibilityLabel: string;
}

export interface WebViewProps {
  url: string;
  title: string;
  onLoad: () => void;
  onError: () => void;
}

/** The device features whose libraries work only on iOS and Android. The entry point supplies them. */
export interface DeviceAdapters {
  secureStorage: SecureStorage;
  files: FileAdapter;
  mailComposer: MailComposer;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  WebView: ComponentType<WebViewProps>;
}
