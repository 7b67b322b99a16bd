import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { useAuthStore } from '../../store/authStore';
import { setOffline, useConnectionStore } from '../../store/connectionStore';
import { loadLock, useLockStore } from '../../store/lockStore';
import { loadPreferences } from '../../store/preferencesStore';
import { expirePresence } from '../../store/rosterStore';
import { useSchoolStore } from '../../store/schoolStore';
import { MINUTE_MS } from '../../utils/dates';
import { apiClient } from '../api/client';
import type { PushGateway } from '../device/pushGateway';
import type { SecureStorage } from '../device/types';
import { setSecureStorage } from '../storage/secrets';
import { reportKioskContact } from './kioskContact';
import { cancelRetry, flushQueue } from './queueSender';
import { refreshRoster } from './rosterSync';
import { renewTokenIfDue, restoreSession } from './session';
import { refreshAllTopics } from './topics';

interface AppOptions {
  apiUrl: string;
  secureStorage: SecureStorage;
  pushGateway: PushGateway;
}

/** Loads the stores from the device and starts synchronizing. Never waits for the network. Returns `stop`. */
export async function startApp({ apiUrl, secureStorage, pushGateway }: AppOptions): Promise<() => void> {
  apiClient.defaults.baseURL = apiUrl.replace(/\/+$/, '');
  setSecureStorage(secureStorage);
  // By default NetInfo polls a third-party URL. The API's own responses show whether it is reachable.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  await Promise.all([loadPreferences(), loadLock(), restoreSession()]);

  let stopSync: (() => void) | undefined;
  const restartSync = (): void => {
    stopSync?.();
    const { token } = useAuthStore.getState();
    stopSync = token ? startSync(token, pushGateway) : undefined;
  };
  restartSync();
  const unsubscribe = useAuthStore.subscribe(restartSync);

  return () => {
    unsubscribe();
    stopSync?.();
  };
}

function startSync(token: string, pushGateway: PushGateway): () => void {
  // The server accepts a subscription only once the account has a school.
  const register = (): (() => void) | undefined =>
    useSchoolStore.getState().school ? pushGateway.register(token) : undefined;
  let unregister = register();

  const maintenanceTimer = setInterval(() => {
    if (useConnectionStore.getState().isOffline) synchronize();
    else runMaintenance();
  }, MINUTE_MS);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') synchronize();
  });
  const unsubscribers = [
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) setOffline(true);
      else if (useConnectionStore.getState().isOffline) synchronize();
    }),
    useConnectionStore.subscribe(({ isOffline }, previous) => {
      if (previous.isOffline && !isOffline) void flushQueue();
    }),
    useSchoolStore.subscribe(({ school }, previous) => {
      if (!school || previous.school) return;
      unregister ??= register();
      void refreshRoster();
      void reportKioskContact();
    }),
    useLockStore.subscribe((_, previous) => {
      if (previous.mode === 'unlocked') void reportKioskContact();
    }),
  ];
  synchronize();

  return () => {
    unregister?.();
    clearInterval(maintenanceTimer);
    appStateSubscription.remove();
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    cancelRetry();
  };
}

function synchronize(): void {
  void flushQueue();
  void refreshAllTopics();
  runMaintenance();
}

function runMaintenance(): void {
  expirePresence();
  void renewTokenIfDue();
  void reportKioskContact();
  // An empty list fetches only what an earlier failure left stale.
  void refreshRoster([]);
}
