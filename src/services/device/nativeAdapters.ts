import { files } from './files';
import { mailComposer } from './mailComposer';
import { NativeDateTimeInput } from './NativeDateTimeInput';
import { NativeWebView } from './NativeWebView';
import { secureStorage } from './secureStorage';
import type { DeviceAdapters } from './types';

export const nativeAdapters: DeviceAdapters = {
  secureStorage,
  files,
  mailComposer,
  DateTimeInput: NativeDateTimeInput,
  WebView: NativeWebView,
};
