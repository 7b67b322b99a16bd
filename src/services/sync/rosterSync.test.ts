import AsyncStorage from '@react-native-async-storage/async-storage';

import { createStudent } from '../../../dev/testing/apiRecords';
import {
  createErrorResponse,
  startTestSession,
  stubApi,
  type StubResponse,
} from '../../../dev/testing/session';
import { addEntry } from '../../store/queueStore';
import { expirePresence, findStudent, useRosterStore } from '../../store/rosterStore';
import { buildCheckInRequest } from '../api/events';
import type { QueueRequest } from './queueEntry';
import { flushQueue } from './queueSender';
import { refreshRoster } from './rosterSync';
import { restoreSession } from './session';

const aoki = createStudent({ name: '青木', reading: 'あおき' });
const sato = createStudent({ name: '佐藤', reading: 'さとう' });

const getNames = () => useRosterStore.getState().students.map(({ name }) => name);
const addArrival = () => addEntry(buildCheckInRequest(aoki, 'arrive', new Date()));

function addEdit(
  kind: QueueRequest['kind'],
  method: QueueRequest['method'],
  studentId: string,
  body?: object,
) {
  return addEntry({ kind, method, path: '/', body, studentId, label: '', topics: [] });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T17:00:00+09:00') });
  await startTestSession({ students: [sato, aoki] });
});

test('an offline restart shows the cached roster with waiting events applied', async () => {
  await addArrival();
  await restoreSession();
  expect(useRosterStore.getState().students).toMatchObject([
    { name: '青木', presence: 'in', pointsTotal: 1 },
    sato,
  ]);
});

test('a waiting arrival expires at 04:00', async () => {
  await addArrival();
  jest.setSystemTime(new Date('2027-01-12T04:00:00+09:00'));
  expirePresence();
  expect(findStudent(aoki.id)).toMatchObject({ presence: 'out', presenceSince: null });
});

test('a waiting arrival that the roster already includes adds no second point', async () => {
  await addArrival();
  const items = [findStudent(aoki.id)];
  stubApi(() => ({ status: 200, data: { items } }));
  await refreshRoster([aoki.id]);
  expect(findStudent(aoki.id)?.pointsTotal).toBe(1);
});

test('a refused arrival no longer marks the student as in', async () => {
  await addArrival();
  stubApi(() => createErrorResponse(422, 'time_in_future'));
  await flushQueue();
  expect(findStudent(aoki.id)?.presence).toBe('out');
});

test('a student added offline takes their kana position and can check in', async () => {
  await addEdit('student', 'POST', 'new', { id: 'new', name: '加藤', reading: 'カトウ' });
  await addEntry(buildCheckInRequest(findStudent('new')!, 'arrive', new Date()));
  expect(getNames()).toEqual(['青木', '加藤', '佐藤']);
  expect(findStudent('new')?.presence).toBe('in');
});

test('a waiting edit changes only its fields', async () => {
  await addEdit('student', 'PATCH', aoki.id, { grade: '小5' });
  expect(findStudent(aoki.id)).toEqual({ ...aoki, grade: '小5' });
});

test('a waiting delete hides the student', async () => {
  await addEdit('student', 'DELETE', aoki.id);
  expect(getNames()).toEqual(['佐藤']);
});

test('waiting points count in the total', async () => {
  await addEdit('points', 'POST', aoki.id, { amount: 5 });
  expect(findStudent(aoki.id)?.pointsTotal).toBe(5);
});

test('a requested student that the server omits is removed, also from the cache', async () => {
  stubApi(() => ({ status: 200, data: { items: [] } }));
  await refreshRoster([aoki.id]);
  await restoreSession();
  expect(getNames()).toEqual(['佐藤']);
});

test('a roster response that predates a saved tap does not undo it', async () => {
  await addArrival();
  const student = findStudent(aoki.id);
  const responses: StubResponse[] = [{ status: 200, data: { items: [aoki, sato] } }, 'offline'];
  stubApi(async ({ method }) => {
    if (method === 'POST') return { status: 201, data: { student } };
    await flushQueue();
    return responses.shift()!;
  });
  await refreshRoster();
  expect(findStudent(aoki.id)?.presence).toBe('in');
});

test("5,000 students with the longest notes fit Android's 2 MB row limit", async () => {
  const students = Array.from({ length: 5000 }, () => createStudent({ notes: 'あ'.repeat(2000) }));
  await startTestSession({ students });
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(Math.max(...rows.map(([, text]) => Buffer.byteLength(text!)))).toBeLessThan(2_000_000);
  await restoreSession();
  expect(getNames()).toHaveLength(5000);
});
