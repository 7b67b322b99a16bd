import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStudent } from '../../../dev/testing/apiRecords';
import {
  createErrorResponse,
  startTestSession,
  stubApi,
  type StubResponse,
} from '../../../dev/testing/session';
import { addEntry, useQueueStore } from '../../store/queueStore';
import { MINUTE_MS, SECOND_MS } from '../../utils/dates';
import { buildCheckInRequest } from '../api/events';
import { discardEntry, enqueueRequest, reassignEntry, resendEntry, submitRequest } from './queue';
import type { QueueRequest } from './queueEntry';
import { flushQueue } from './queueSender';
import { restoreSession } from './session';

const SAVED = { status: 201, data: { id: 'saved' } };
const REFUSED = createErrorResponse(422, 'invalid_value', 'title');

function createRequest(path: string, overrides: Partial<QueueRequest> = {}): QueueRequest {
  return { kind: 'schedule', method: 'POST', path, body: {}, label: path, topics: [], ...overrides };
}

const getEntries = () => useQueueStore.getState().entries;
const getFailureCodes = () => getEntries().map(({ failureCode }) => failureCode);
const advanceMinutes = (minuteCount: number) => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);

async function sendWithResponse(request: QueueRequest, response: StubResponse) {
  stubApi(() => response);
  await addEntry(request);
  await flushQueue();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestSession();
});

describe('submitRequest', () => {
  test('resolves as saved with the response body', async () => {
    stubApi(() => SAVED);
    expect(await submitRequest(createRequest('/a'))).toEqual({ status: 'saved', data: SAVED.data });
    expect(getEntries()).toEqual([]);
  });

  test('resolves as waiting when the server is unreachable', async () => {
    expect(await submitRequest(createRequest('/a'))).toEqual({ status: 'waiting' });
    expect(getFailureCodes()).toEqual([null]);
  });

  test('a refusal that the form shows stays out of the staff list', async () => {
    stubApi(() => REFUSED);
    expect(await submitRequest(createRequest('/a'))).toMatchObject({
      status: 'refused',
      error: { field: 'title' },
    });
    expect(getEntries()).toEqual([]);
  });

  test('a refusal after the form has closed goes to the staff list', async () => {
    stubApi(() => REFUSED);
    await submitRequest(createRequest('/a'), () => false);
    expect(getFailureCodes()).toEqual(['invalid_value']);
  });

  test('a refusal after the 15-second wait goes to the staff list', async () => {
    stubApi(() => new Promise((resolve) => setTimeout(resolve, 20 * SECOND_MS, REFUSED)));
    const result = submitRequest(createRequest('/a'));
    await advanceMinutes(1);
    expect(await result).toEqual({ status: 'waiting' });
    expect(getFailureCodes()).toEqual(['invalid_value']);
  });

  test('a request that cannot be stored is refused and not sent', async () => {
    const requests = stubApi(() => SAVED);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
    expect(await submitRequest(createRequest('/a'))).toMatchObject({ error: { code: 'storage_error' } });
    expect(requests).toEqual([]);
  });
});

describe('retries', () => {
  test.each<[string, StubResponse]>([
    ['a network error', 'offline'],
    ['a 429', createErrorResponse(429, 'rate_limited')],
    ['a 503', createErrorResponse(503, 'service_unavailable')],
    ["a proxy's 404", { status: 404, data: 'Not Found' }],
    ["a captive portal's 200", { status: 200, data: '<html>', headers: { 'content-type': 'text/html' } }],
    ['a 500 while /health fails too', createErrorResponse(500, 'internal_error')],
  ])('an entry keeps waiting through %s', async (_, response) => {
    await sendWithResponse(createRequest('/a'), response);
    await advanceMinutes(10);
    expect(getFailureCodes()).toEqual([null]);

    stubApi(() => SAVED);
    await advanceMinutes(1);
    expect(getEntries()).toEqual([]);
  });

  test('the delay doubles up to 30 seconds', async () => {
    await sendWithResponse(createRequest('/resets-the-backoff'), SAVED);
    const times: number[] = [];
    const startedAt = Date.now();
    stubApi(() => {
      times.push((Date.now() - startedAt) / SECOND_MS);
      return 'offline';
    });
    await enqueueRequest(createRequest('/a'));
    await advanceMinutes(2);
    expect(times).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  test('an entry that keeps giving 500 on a healthy server goes to the staff list, and the queue goes on', async () => {
    stubApi(({ path }) => (path === '/failing' ? createErrorResponse(500, 'internal_error') : SAVED));
    await enqueueRequest(createRequest('/failing'));
    await enqueueRequest(createRequest('/next'));
    await advanceMinutes(5);
    expect(getEntries()).toMatchObject([{ request: { path: '/failing' }, failureCode: 'internal_error' }]);
  });

  test('a duplicate-window 409 completes the entry', async () => {
    const request = buildCheckInRequest(createStudent(), 'arrive', new Date());
    await sendWithResponse(request, createErrorResponse(409, 'duplicate_event'));
    expect(getEntries()).toEqual([]);
  });

  test('a 404 completes a delete', async () => {
    await sendWithResponse(createRequest('/a', { method: 'DELETE' }), createErrorResponse(404, 'not_found'));
    expect(getEntries()).toEqual([]);
  });
});

describe('expiry', () => {
  const broadcast = createRequest('/messages', { expiresAfterMs: 30 * MINUTE_MS });

  test('an expired entry goes to the staff list even behind a blocked entry', async () => {
    await enqueueRequest(createRequest('/a'));
    await enqueueRequest(broadcast);
    await advanceMinutes(31);
    expect(getFailureCodes()).toEqual([null, 'entry_expired']);
  });

  test('an entry that expired while the app was closed is not sent', async () => {
    await addEntry(broadcast);
    jest.setSystemTime(Date.now() + 31 * MINUTE_MS);
    const requests = stubApi(() => SAVED);
    await restoreSession();
    await flushQueue();
    expect(requests).toEqual([]);
  });

  test('staff can resend an expired entry', async () => {
    await enqueueRequest(broadcast);
    await advanceMinutes(31);
    const requests = stubApi(() => SAVED);
    await resendEntry(getEntries()[0]!);
    await advanceMinutes(1);
    expect(requests).toMatchObject([{ path: '/messages' }]);
  });
});

describe('staff actions', () => {
  test('a reassigned check-in keeps its time', async () => {
    const at = new Date('2027-01-12T08:00:00Z');
    const otherStudent = createStudent({ name: 'Test B' });
    await sendWithResponse(
      buildCheckInRequest(createStudent(), 'arrive', at),
      createErrorResponse(404, 'not_found'),
    );
    const requests = stubApi(() => ({ status: 201, data: { student: otherStudent } }));
    await reassignEntry(getEntries()[0]!, otherStudent);
    await advanceMinutes(1);
    expect(requests).toMatchObject([{ body: { studentId: otherStudent.id, at: at.toISOString() } }]);
  });

  test('a discarded entry does not return after a restart', async () => {
    await addEntry(createRequest('/a'));
    await discardEntry(getEntries()[0]!);
    await restoreSession();
    expect(getEntries()).toEqual([]);
  });

  test('an entry that is being sent cannot be discarded', async () => {
    stubApi(() => new Promise((resolve) => setTimeout(resolve, SECOND_MS, SAVED)));
    await enqueueRequest(createRequest('/a'));
    await advanceMinutes(0);
    expect(await discardEntry(getEntries()[0]!)).toBe(false);
    await advanceMinutes(1);
  });
});

test.each(['{"version":1,"da', '{"version":1,"data":{"id":5}}', '{"version":99,"data":{}}'])(
  'the unreadable row %s does not affect the other entries',
  async (text) => {
    await addEntry(createRequest('/a'));
    await AsyncStorage.setItem('queue/operator/unreadable', text);
    await restoreSession();
    expect(getEntries()).toMatchObject([{ request: { path: '/a' } }]);
  },
);

test('an entry in storage format 1 loads', async () => {
  const request =
    '{"kind":"event","method":"POST","path":"/events","body":{},"label":"A","topics":["attendance"]}';
  const entry = `{"id":"e","accountId":"operator","sequence":1,"createdAt":0,"expiresAt":null,"request":${request},"failureCode":null}`;
  await AsyncStorage.setItem('queue/operator/e', `{"version":1,"data":${entry}}`);
  await restoreSession();
  expect(getEntries()).toMatchObject([{ id: 'e' }]);
});
