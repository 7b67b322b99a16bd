import { jwtDecode } from 'jwt-decode';
import { create } from 'zustand';

import { getSecureStorage } from '../services/storage/secrets';
import { logStorageError } from '../services/storage/storedValue';

const TOKEN_KEY = 'accessToken';

export interface Account {
  id: string;
  email: string;
}

interface AuthState {
  token: string | null;
  account: Account | null;
}

const SIGNED_OUT: AuthState = { token: null, account: null };

export const useAuthStore = create<AuthState>(() => SIGNED_OUT);

export function decodeAccount(token: string): Account {
  const { sub, email } = jwtDecode<{ sub: string; email: string }>(token);
  return { id: sub, email };
}

/** Returns the stored token even if it has expired: the kiosk works offline until the server refuses it. */
export function loadToken(): Promise<string | null> {
  return getSecureStorage().getItem(TOKEN_KEY);
}

/** Stores a new token of the signed-in account. Use `startSession` after a sign-in. */
export async function replaceToken(token: string): Promise<void> {
  useAuthStore.setState({ token, account: decodeAccount(token) });
  await getSecureStorage().setItem(TOKEN_KEY, token).catch(logStorageError);
}

/** Returns the app to sign-in. The queue and the caches stay on the device. */
export async function expireToken(): Promise<void> {
  useAuthStore.setState(SIGNED_OUT);
  await getSecureStorage().deleteItem(TOKEN_KEY).catch(logStorageError);
}

export function getAccountId(): string | null {
  return useAuthStore.getState().account?.id ?? null;
}
