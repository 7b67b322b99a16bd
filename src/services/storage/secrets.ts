import type { SecureStorage } from '../device/types';

let secureStorage: SecureStorage | null = null;

export function setSecureStorage(adapter: SecureStorage): void {
  secureStorage = adapter;
}

export function getSecureStorage(): SecureStorage {
  if (!secureStorage) throw new Error('secureStorage is not set: call startApp first');
  return secureStorage;
}
