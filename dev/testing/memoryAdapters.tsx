import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import type {
  DateTimeInputProps,
  DeviceAdapters,
  SecureStorage,
  WebViewProps,
} from '../../src/services/device/types';

export function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** A test sets the value with `fireEvent.changeText` on the field's label. */
function TextDateTimeInput({ value, onChange, accessibilityLabel }: DateTimeInputProps): ReactElement {
  return <TextInput aria-label={accessibilityLabel} value={value} onChangeText={onChange} />;
}

/** A test finds it by `title` and fires `load` or `error` on it. */
function BlankWebView({ title }: WebViewProps): ReactElement {
  return <View aria-label={title} />;
}

/** The file and mail functions are Jest mocks, so a test can assert their calls and set their results. */
export function createMemoryAdapters(): DeviceAdapters {
  return {
    secureStorage: createMemorySecureStorage(),
    files: {
      pickCsvFile: jest.fn().mockResolvedValue(null),
      shareCsvText: jest.fn().mockResolvedValue(undefined),
      shareCsvDownload: jest.fn().mockResolvedValue(undefined),
      deleteCachedFiles: jest.fn().mockResolvedValue(undefined),
      openBundledPdf: jest.fn().mockResolvedValue(undefined),
    },
    mailComposer: { compose: jest.fn().mockResolvedValue('opened') },
    DateTimeInput: TextDateTimeInput,
    WebView: BlankWebView,
  };
}
