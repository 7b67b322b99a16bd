import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_700Bold } from '@expo-google-fonts/noto-sans-jp/700Bold';
import FontAwesome5 from '@expo/vector-icons/FontAwesome5';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { OverlayHost } from './components/ui';
import { AppConfigContext, type AppConfig } from './config';
import { useLanguagePreference } from './hooks/useLanguagePreference';
import { RootNavigator } from './navigation/RootNavigator';
import { queryClient } from './services/api/queryClient';
import { DeviceContext } from './services/device/DeviceContext';
import type { PushGateway } from './services/device/pushGateway';
import type { DeviceAdapters } from './services/device/types';
import { startApp } from './services/sync/lifecycle';
import { fonts } from './styles/theme';

void SplashScreen.preventAutoHideAsync();

const fontSources = {
  [fonts.regular]: NotoSansJP_400Regular,
  [fonts.bold]: NotoSansJP_700Bold,
  ...FontAwesome5.font,
};

interface AppProps {
  config: AppConfig;
  adapters: DeviceAdapters;
  pushGateway: PushGateway;
}

export function App(props: AppProps): ReactElement {
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <ErrorBoundary onError={SplashScreen.hide}>
        <AppContent {...props} />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
}

function AppContent(props: AppProps): ReactElement | null {
  // A font that fails to load falls back to the system font.
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  const isStarted = useStartup(props);
  const isReady = isStarted && (areFontsLoaded || fontError !== null);
  useLanguagePreference();
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AppConfigContext value={props.config}>
      <DeviceContext value={props.adapters}>
        <QueryClientProvider client={queryClient}>
          <RootNavigator />
          <OverlayHost />
        </QueryClientProvider>
      </DeviceContext>
    </AppConfigContext>
  );
}

/** Returns whether the stores are loaded. A failure is thrown to the ErrorBoundary, whose retry starts again. */
function useStartup({ config: { apiUrl }, adapters: { secureStorage }, pushGateway }: AppProps): boolean {
  const [result, setResult] = useState<{ error?: unknown } | null>(null);
  useEffect(() => {
    const startup = startApp({ apiUrl, secureStorage, pushGateway });
    startup.then(
      () => setResult({}),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      startup.then(
        (stop) => stop(),
        () => undefined,
      );
    };
  }, [apiUrl, secureStorage, pushGateway]);

  if (result?.error) throw result.error;
  return result !== null;
}
