import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';

import type { WebViewProps } from './types';

export function NativeWebView({ url, title, onLoad, onError }: WebViewProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      onLoad={() => onLoad()}
      onError={() => onError()}
      onHttpError={() => onError()}
      setSupportMultipleWindows={false}
    />
  );
}
