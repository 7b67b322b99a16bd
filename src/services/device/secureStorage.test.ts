import * as SecureStore from 'expo-secure-store';

import { secureStorage } from './secureStorage';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const options = { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' };

test('a value is stored for this device only, readable while the screen is locked', async () => {
  await secureStorage.setItem('accessToken', 'token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('accessToken', 'token', options);
});

test('a stored value is returned', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue('token');
  expect(await secureStorage.getItem('accessToken')).toBe('token');
});

test('a read failure is not reported as an absent value', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValue(new Error('User interaction is not allowed.'));
  await expect(secureStorage.getItem('accessToken')).rejects.toThrow('User interaction is not allowed.');
});

test('a value is deleted by its key', async () => {
  await secureStorage.deleteItem('accessToken');
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('accessToken', options);
});
