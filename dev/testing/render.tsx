import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, type RenderResult, screen } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { OverlayHost } from '../../src/components/ui';
import { AppConfigContext, type AppConfig } from '../../src/config';
import { i18n, type Language } from '../../src/i18n';
import { DeviceContext } from '../../src/services/device/DeviceContext';
import type { DeviceAdapters } from '../../src/services/device/types';
import { createMemoryAdapters } from './memoryAdapters';

export const testConfig: AppConfig = { apiUrl: 'http://api.test', supportAddress: 'support@kitayo.test' };

const Stack = createNativeStackNavigator();

interface RenderOptions {
  language?: Language;
  adapters?: Partial<DeviceAdapters>;
  /** The params that `useRoute()` returns. */
  routeParams?: object;
  queryClient?: QueryClient;
}

type Rendered = RenderResult & {
  adapters: DeviceAdapters;
  navigation: ReturnType<typeof createNavigationContainerRef<ParamListBase>>;
};

/** Renders `element` as a screen pushed on a stack, with the app's providers and in-memory device adapters. */
export async function renderWithProviders(
  element: ReactElement,
  options: RenderOptions = {},
): Promise<Rendered> {
  const adapters = { ...createMemoryAdapters(), ...options.adapters };
  const queryClient =
    options.queryClient ??
    new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  const navigation = createNavigationContainerRef<ParamListBase>();
  const initialState = { routes: [{ name: 'Previous' }, { name: 'Current', params: options.routeParams }] };
  await i18n.changeLanguage(options.language ?? 'en');

  function Providers({ children }: { children: ReactNode }): ReactElement {
    return (
      <SafeAreaProvider>
        <AppConfigContext value={testConfig}>
          <DeviceContext value={adapters}>
            <QueryClientProvider client={queryClient}>
              <NavigationContainer ref={navigation} initialState={initialState}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                  <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                  <Stack.Screen name="Current">{() => children}</Stack.Screen>
                </Stack.Navigator>
              </NavigationContainer>
              <OverlayHost />
            </QueryClientProvider>
          </DeviceContext>
        </AppConfigContext>
      </SafeAreaProvider>
    );
  }

  return { ...(await render(element, { wrapper: Providers })), adapters, navigation };
}

export function pressButton(name: string | RegExp): Promise<void> {
  return fireEvent.press(screen.getByRole('button', { name }));
}
