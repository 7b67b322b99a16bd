/* global afterEach, jest */
import { cleanup, configure } from '@testing-library/react-native';

import { dismissOverlays } from '../../src/components/ui/overlayStore';

// With an empty cache, a test's first render also transpiles the modules that React Native loads lazily.
configure({ asyncUtilTimeout: 60_000 });

// Replaces native libraries that cannot run on Node. The app's own modules are never mocked.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list', () => {
  const { createElement } = require('react');
  const { FlatList } = require('react-native');
  // Without this handler, FlatList's scrollToIndex throws for a row that has not been measured.
  const onScrollToIndexFailed = () => undefined;
  return { FlashList: (props) => createElement(FlatList, { onScrollToIndexFailed, ...props }) };
});
jest.mock('expo-audio', () => {
  const player = { play: jest.fn(), seekTo: jest.fn(async () => undefined), remove: jest.fn() };
  return {
    useAudioPlayer: () => player,
    createAudioPlayer: () => player,
    setAudioModeAsync: jest.fn(async () => undefined),
  };
});
jest.mock('expo-crypto', () => {
  const { createHash, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (algorithm, text) => createHash(algorithm).update(text).digest('hex'),
  };
});

afterEach(async () => {
  await cleanup();
  dismissOverlays();
});
