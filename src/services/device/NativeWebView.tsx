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
      // The page is blank after the system ends its process: the first event is iOS's, the second Android's.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
      setSupportMultipleWindows={false}
    />
  );
}
