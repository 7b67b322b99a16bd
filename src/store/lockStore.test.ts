import { TEST_PIN } from '../../dev/testing/apiRecords';
import { startTestSession } from '../../dev/testing/session';
import { MINUTE_MS } from '../utils/dates';
import { loadLock, openSignageCheckIn, unlock, useLockStore, verifyPin } from './lockStore';

async function enterWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index += 1) await verifyPin('0000');
}

async function restart() {
  await jest.advanceTimersByTimeAsync(0);
  useLockStore.setState(useLockStore.getInitialState());
  await loadLock();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestSession();
});

test('the correct PIN is accepted after four wrong ones', async () => {
  await enterWrongPins(4);
  expect(await verifyPin(TEST_PIN)).toBe(true);
});

test('five wrong PINs block the correct one, also after a restart', async () => {
  await enterWrongPins(5);
  await restart();
  expect(await verifyPin(TEST_PIN)).toBe(false);
});

test('the first lockout ends after a minute', async () => {
  await enterWrongPins(5);
  jest.advanceTimersByTime(MINUTE_MS);
  expect(await verifyPin(TEST_PIN)).toBe(true);
});

test('a wrong PIN after a lockout doubles it', async () => {
  await enterWrongPins(5);
  jest.advanceTimersByTime(MINUTE_MS);
  await enterWrongPins(1);
  expect(useLockStore.getState().lockedOutUntil).toBe(Date.now() + 2 * MINUTE_MS);
});

test.each([
  ['unlocked', unlock, 'kiosk'],
  ['signageCheckIn', openSignageCheckIn, 'signage'],
])('a restart in %s mode opens locked', async (_, enterMode, expectedMode) => {
  enterMode();
  await restart();
  expect(useLockStore.getState().mode).toBe(expectedMode);
});
