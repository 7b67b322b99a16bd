import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStudent, createToken } from '../../../dev/testing/apiRecords';
import { startTestSession, stubApi } from '../../../dev/testing/session';
import { expireToken, getAccountId, replaceToken, useAuthStore } from '../../store/authStore';
import { useRosterStore } from '../../store/rosterStore';
import { useSchoolStore } from '../../store/schoolStore';
import { DAY_MS } from '../../utils/dates';
import { renewTokenIfDue, restoreSession, signOut, startSession } from './session';

async function readStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

beforeEach(() => startTestSession({ students: [createStudent({ name: '青木' })] }));

test('an expired token still opens the kiosk offline', async () => {
  await replaceToken(createToken('operator', Date.now() - 90 * DAY_MS));
  await restoreSession();
  expect(getAccountId()).toBe('operator');
});

test('a token that the keychain kept across a reinstall opens no session', async () => {
  await AsyncStorage.clear();
  await restoreSession();
  expect(getAccountId()).toBeNull();
});

test('the PIN hash is kept out of AsyncStorage', async () => {
  expect(await readStorage()).not.toContain(useSchoolStore.getState().school!.kioskPinHash);
});

test('sign-out clears the cached roster and school', async () => {
  await signOut();
  expect(await readStorage()).not.toMatch(/青木|さくら/);
  expect(useRosterStore.getState().students).toEqual([]);
});

test("another account that signs in after a 401 sees none of the previous account's data", async () => {
  await expireToken();
  await startSession(createToken('other'));
  expect(useRosterStore.getState().students).toEqual([]);
  expect(useSchoolStore.getState().school).toBeNull();
});

test.each([
  [0, 0],
  [2, 1],
])('a token that is %i days old causes %i renewals', async (dayCount, expectedCount) => {
  await replaceToken(createToken('operator', Date.now() - dayCount * DAY_MS));
  const requests = stubApi(() => ({ status: 200, data: { accessToken: createToken('operator') } }));
  await renewTokenIfDue();
  expect(requests).toHaveLength(expectedCount);
});

test('a device whose clock is days ahead does not renew in a loop', async () => {
  const createOldToken = () => createToken('operator', Date.now() - 5 * DAY_MS);
  const accessToken = createOldToken();
  await replaceToken(createOldToken());
  const requests = stubApi(() => ({ status: 200, data: { accessToken } }));
  await renewTokenIfDue();
  await renewTokenIfDue();
  expect(requests).toHaveLength(1);
  expect(useAuthStore.getState().token).toBe(accessToken);
});
