import { createToken } from '../../../dev/testing/apiRecords';
import { createErrorResponse, startTestSession, stubApi } from '../../../dev/testing/session';
import { replaceToken, useAuthStore } from '../../store/authStore';
import { useConnectionStore } from '../../store/connectionStore';
import { MINUTE_MS } from '../../utils/dates';
import { apiClient } from './client';

beforeEach(() => startTestSession());

test('an API refusal rejects with its code and field', async () => {
  stubApi(() => createErrorResponse(422, 'invalid_email', 'guardians.0.email'));
  await expect(apiClient.get('/x')).rejects.toMatchObject({
    code: 'invalid_email',
    field: 'guardians.0.email',
  });
});

test('a 401 from the API returns to sign-in', async () => {
  stubApi(() => createErrorResponse(401, 'unauthorized'));
  await expect(apiClient.get('/x')).rejects.toThrow();
  expect(useAuthStore.getState().token).toBeNull();
});

test('a 401 from a proxy keeps the session', async () => {
  stubApi(() => ({ status: 401, data: 'Unauthorized' }));
  await expect(apiClient.get('/x')).rejects.toMatchObject({ code: 'network_error' });
  expect(useAuthStore.getState().token).not.toBeNull();
});

test('a 401 for a token that was since replaced keeps the session', async () => {
  const newToken = createToken('operator');
  stubApi(async () => {
    await replaceToken(newToken);
    return createErrorResponse(401, 'unauthorized');
  });
  await expect(apiClient.get('/x')).rejects.toThrow();
  expect(useAuthStore.getState().token).toBe(newToken);
});

test.each([
  [1, false],
  [-3, true],
  [3, true],
])('a server clock %i minutes away sets isClockSkewed to %s', async (minuteCount, expected) => {
  stubApi(() => ({
    status: 204,
    headers: { date: new Date(Date.now() + minuteCount * MINUTE_MS).toUTCString() },
  }));
  await apiClient.get('/x');
  expect(useConnectionStore.getState().isClockSkewed).toBe(expected);
});
