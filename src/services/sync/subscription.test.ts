import { FakePushGateway } from '../../../dev/FakePushGateway';
import { createToken } from '../../../dev/testing/apiRecords';
import { startTestSession, stubApi } from '../../../dev/testing/session';
import { i18n } from '../../i18n';
import { unlock } from '../../store/lockStore';
import { SECOND_MS } from '../../utils/dates';
import { subscribeToServer } from './subscription';

class FakeWebSocket {
  static OPEN = 1;
  static instances: FakeWebSocket[] = [];
  readyState = FakeWebSocket.OPEN;
  sentFrames: object[] = [];
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  constructor() {
    FakeWebSocket.instances.push(this);
  }
  send(text: string) {
    this.sentFrames.push(JSON.parse(text));
  }
  close() {}
  receive(frame: object) {
    this.onmessage?.({ data: JSON.stringify(frame) });
  }
}

const ALERT = { type: 'alert', id: 'a', code: 'mail_failed', count: 2, studentNames: ['Aoki'] };
const token = createToken('operator');
let gateway: FakePushGateway;
let socket: FakeWebSocket;
let unsubscribe: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
  FakeWebSocket.instances = [];
  await i18n.changeLanguage('en');
  await startTestSession();
  gateway = new FakePushGateway();
  unsubscribe = subscribeToServer(token, (userId, text) => gateway.notify(userId, text));
  socket = FakeWebSocket.instances[0]!;
  socket.onopen?.();
});

afterEach(() => unsubscribe());

test('the first frame authenticates', () => {
  expect(socket.sentFrames).toEqual([{ type: 'authenticate', token }]);
});

test('a student change fetches only those students', () => {
  const requests = stubApi(() => ({ status: 200, data: { items: [] } }));
  socket.receive({ type: 'change', topic: 'students', ids: ['a', 'b'] });
  expect(requests).toMatchObject([{ path: '/students', params: { ids: 'a,b' } }]);
});

test('a new connection refetches what it may have missed', () => {
  const requests = stubApi(() => 'offline');
  socket.receive({ type: 'ready' });
  expect(requests.map(({ path }) => path)).toEqual(['/school', '/students']);
});

test('a closed socket reconnects', async () => {
  socket.onclose?.();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

test.each([
  [true, 1],
  [false, 2],
])('with a ping answered: %s, %i connections are opened', async (isAnswered, expectedCount) => {
  socket.receive({ type: 'ready' });
  await jest.advanceTimersByTimeAsync(25 * SECOND_MS);
  if (isAnswered) socket.receive({ type: 'pong' });
  await jest.advanceTimersByTimeAsync(30 * SECOND_MS);
  expect(FakeWebSocket.instances).toHaveLength(expectedCount);
});

test('an alert is neither shown nor acknowledged while the kiosk is locked', () => {
  socket.receive(ALERT);
  expect(gateway.notifications).toEqual([]);
  expect(socket.sentFrames).toHaveLength(1);
});

test('unlocking shows the latest version of a held alert and acknowledges it', () => {
  socket.receive({ ...ALERT, count: 1 });
  socket.receive(ALERT);
  unlock();
  expect(gateway.notifications).toEqual([{ userId: 'operator', text: '2 emails could not be sent (Aoki)' }]);
  expect(socket.sentFrames.at(-1)).toEqual({ type: 'acknowledge', id: 'a', count: 2 });
});
