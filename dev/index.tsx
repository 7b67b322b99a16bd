import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { App } from '../src/App';
import { nativeAdapters } from '../src/services/device/nativeAdapters';
import { createPushGateway } from '../src/services/device/pushGateway';
import { browserAdapters } from './browser/browserAdapters';

const API_PORT = 8000;
const isBrowser = Platform.OS === 'web';

/** The dev server runs on the same host as Metro. In a browser, the page's `api` parameter overrides it. */
function getApiUrl(): string {
  const metroUrl = new URL(isBrowser ? location.href : `http://${Constants.expoConfig?.hostUri}`);
  return metroUrl.searchParams.get('api') ?? `http://${metroUrl.hostname}:${API_PORT}`;
}

const config = { apiUrl: getApiUrl(), supportAddress: 'support@kitayo.example' };
const adapters = isBrowser ? browserAdapters : nativeAdapters;
const pushGateway = createPushGateway();

registerRootComponent(() => <App config={config} adapters={adapters} pushGateway={pushGateway} />);
