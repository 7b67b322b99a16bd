import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement } from 'react';

import { App } from './src/App';
import { appConfigSchema } from './src/config';
import { nativeAdapters } from './src/services/device/nativeAdapters';
import { createPushGateway } from './src/services/device/pushGateway';

const config = appConfigSchema.parse(Constants.expoConfig?.extra);
const pushGateway = createPushGateway();

registerRootComponent(() => createElement(App, { config, adapters: nativeAdapters, pushGateway }));
