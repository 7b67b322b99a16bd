import { jwtDecode } from 'jwt-decode';
import { z } from 'zod';

import { clearAlerts } from '../../store/alertStore';
import { decodeAccount, expireToken, loadToken, replaceToken, useAuthStore } from '../../store/authStore';
import { lockKiosk, resetPinAttempts } from '../../store/lockStore';
import { loadQueue } from '../../store/queueStore';
import { loadSchool } from '../../store/schoolStore';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../utils/dates';
import { apiClient } from '../api/client';
import { queryClient } from '../api/queryClient';
import type { TokenResponse } from '../api/schema';
import { clearCachedPinHash } from '../storage/schoolCache';
import {
  CACHE_KEY_PREFIX,
  clearValuesByPrefix,
  createStoredValue,
  logStorageError,
} from '../storage/storedValue';
import { loadRoster } from './rosterSync';

const storedCacheOwner = createStoredValue(`${CACHE_KEY_PREFIX}accountId`, z.string());

// On a device whose clock is days ahead, a new token looks due at once. This limits its renewals.
const MIN_RENEWAL_INTERVAL_MS = HOUR_MS;
let lastRenewal: { token: string; time: number } | null = null;

async function clearCaches(): Promise<void> {
  queryClient.clear();
  clearAlerts();
  await Promise.all([clearValuesByPrefix(CACHE_KEY_PREFIX), clearCachedPinHash()]);
}

async function loadAccountData(accountId: string | null): Promise<void> {
  await loadSchool();
  await Promise.all([loadQueue(accountId), loadRoster()]);
}

async function openAccount(token: string): Promise<void> {
  const accountId = decodeAccount(token).id;
  if ((await storedCacheOwner.load()) !== accountId) {
    await clearCaches();
    await storedCacheOwner.save(accountId).catch(logStorageError);
  }
  await loadAccountData(accountId);
  await replaceToken(token);
}

/** Opens the stored session, if any, without using the network. */
export async function restoreSession(): Promise<void> {
  const token = await loadToken();
  // The iOS keychain outlives an uninstall, and AsyncStorage does not. A reinstalled app must start signed out.
  if (token && (await storedCacheOwner.load())) await openAccount(token);
  else await expireToken();
}

/** Opens the account after a sign-in, on the locked kiosk. Its unsent entries are sent again. */
export async function startSession(accessToken: string): Promise<void> {
  lockKiosk();
  await resetPinAttempts();
  await openAccount(accessToken);
}

/** Clears the token and the cached data. Unsent entries stay stored until the same account signs in again. */
export async function signOut(): Promise<void> {
  await expireToken();
  await clearCaches();
  await loadAccountData(null);
}

/** Renews a token that is a day old or past half of its lifetime. A failure is retried at the next call. */
export async function renewTokenIfDue(): Promise<void> {
  const { token } = useAuthStore.getState();
  if (!token) return;
  if (lastRenewal?.token === token && Date.now() < lastRenewal.time + MIN_RENEWAL_INTERVAL_MS) return;
  const { iat = 0, exp = 0 } = jwtDecode(token);
  if (Date.now() < iat * SECOND_MS + Math.min(DAY_MS, ((exp - iat) * SECOND_MS) / 2)) return;

  const response = await apiClient.post<TokenResponse>('/auth/refresh').catch(() => null);
  if (!response || token !== useAuthStore.getState().token) return;
  lastRenewal = { token: response.data.accessToken, time: Date.now() };
  await replaceToken(lastRenewal.token);
}
