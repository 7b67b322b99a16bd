import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { FakePushGateway } from '../../../dev/FakePushGateway';
import { createStudent } from '../../../dev/testing/apiRecords';
import { startTestSession, stubApi } from '../../../dev/testing/session';
import { useAuthStore } from '../../store/authStore';
import { addEntry, useQueueStore } from '../../store/queueStore';
import { MINUTE_MS } from '../../utils/dates';
import { buildCheckInRequest } from '../api/events';
import { getSecureStorage } from '../storage/secrets';
import { startApp } from './lifecycle';

const student = createStudent();
let pushGateway: FakePushGateway;
let stopApp: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestSession({ students: [student] });
  await addEntry(buildCheckInRequest(student, 'arrive', new Date()));
  pushGateway = new FakePushGateway();
  stopApp = await startApp({ apiUrl: 'http://api.test', secureStorage: getSecureStorage(), pushGateway });
  await jest.advanceTimersByTimeAsync(0);
});

afterEach(() => stopApp());

test('a stored session registers its token with the push gateway', () => {
  expect(pushGateway.registeredTokens).toEqual([useAuthStore.getState().token]);
});

test.each([
  ['foregrounding', () => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')],
  [
    'a reconnect',
    () => jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected: true } as NetInfoState),
  ],
])('%s flushes the queue without waiting for the backoff', async (_, triggerFlush) => {
  stubApi(({ path }) => (path === '/events' ? { status: 201, data: { student } } : 'offline'));
  triggerFlush();
  await jest.advanceTimersByTimeAsync(0);
  expect(useQueueStore.getState().entries).toEqual([]);
});

test('a kiosk with a waiting tap does not report contact', async () => {
  const requests = stubApi(() => 'offline');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
  expect(requests.map(({ path }) => path)).toContain('/events');
  expect(requests.map(({ path }) => path)).not.toContain('/today/kiosk-contact');
});
