import type { ReactElement } from 'react';

import type { DeviceAdapters, WebViewProps } from '../../src/services/device/types';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { browserFiles } from './files';

const SECURE_KEY_PREFIX = 'secure/';

function BrowserWebView({ url, title, onLoad, onError }: WebViewProps): ReactElement {
  return (
    <iframe
      src={url}
      title={title}
      sandbox=""
      onLoad={() => (navigator.onLine ? onLoad() : onError())}
      style={{ flex: 1, border: 'none' }}
    />
  );
}

export const browserAdapters: DeviceAdapters = {
  secureStorage: {
    getItem: async (key) => localStorage.getItem(SECURE_KEY_PREFIX + key),
    setItem: async (key, value) => localStorage.setItem(SECURE_KEY_PREFIX + key, value),
    deleteItem: async (key) => localStorage.removeItem(SECURE_KEY_PREFIX + key),
  },
  files: browserFiles,
  // The preview behaves like a device without a mail app.
  mailComposer: { compose: async () => 'unavailable' },
  DateTimeInput: BrowserDateTimeInput,
  WebView: BrowserWebView,
};
