import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStudent } from '../../../dev/testing/apiRecords';
import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { startTestSession } from '../../../dev/testing/session';
import type { EventCreate, StudentResponse } from '../../services/api/schema';
import { openSignageCheckIn, useLockStore } from '../../store/lockStore';
import { updatePreferences } from '../../store/preferencesStore';
import { useQueueStore } from '../../store/queueStore';
import { SECOND_MS } from '../../utils/dates';
import { KioskScreen } from './KioskScreen';

const aoki = createStudent({ name: 'Aoki', reading: 'あおき' });
const goto = createStudent({ name: 'Goto', reading: 'ごとう' });

const advanceSeconds = (count: number) => act(() => jest.advanceTimersByTimeAsync(count * SECOND_MS));
const getTiles = () => screen.getAllByRole('button', { name: /, (In|Out)/ });
const getTileLabels = () => getTiles().map(({ props }) => props.accessibilityLabel);
const getQueuedTypes = () =>
  useQueueStore.getState().entries.map(({ request }) => (request.body as EventCreate).type);

async function renderKiosk(students: StudentResponse[] = [aoki, goto]) {
  await startTestSession({ students });
  await renderWithProviders(<KioskScreen />);
  await advanceSeconds(0);
}

async function checkIn(name: RegExp = /^Aoki/) {
  await pressButton(name);
  await pressButton("I'm here!");
  await advanceSeconds(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date('2027-01-12T08:30:00+09:00') });
  await updatePreferences({ oneTapCheckIn: false });
});

test('a confirmed tap shows the toast and the new state without the network', async () => {
  await renderKiosk();
  await checkIn();
  expect(screen.getByText('Arrived at 08:30')).toBeOnTheScreen();
  expect(screen.getByText('Offline – 1 messages waiting')).toBeOnTheScreen();
  expect(getTileLabels()).toEqual(['Aoki, In 08:30', 'Goto, Out']);
});

test('a confirmation that times out records nothing and says so', async () => {
  await renderKiosk();
  await pressButton(/^Aoki/);
  await advanceSeconds(3);
  expect(screen.getByText(/^Not recorded/)).toBeOnTheScreen();
  expect(getQueuedTypes()).toEqual([]);
});

test('in one-tap mode the countdown confirms', async () => {
  await updatePreferences({ oneTapCheckIn: true });
  await renderKiosk();
  await pressButton(/^Aoki/);
  await advanceSeconds(3);
  expect(getQueuedTypes()).toEqual(['arrive']);
});

test('the link to the other type restarts the countdown and records that type', async () => {
  await renderKiosk();
  await pressButton(/^Aoki/);
  await advanceSeconds(2);
  await pressButton("I'm leaving");
  await advanceSeconds(2);
  await pressButton('Goodbye!');
  expect(getQueuedTypes()).toEqual(['leave']);
});

test('a second press and the countdown add nothing while a slow write is running', async () => {
  await renderKiosk();
  jest
    .mocked(AsyncStorage.setItem)
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 4 * SECOND_MS)));
  await pressButton(/^Aoki/);
  await pressButton("I'm here!");
  await pressButton("I'm here!");
  await advanceSeconds(4);
  expect(getQueuedTypes()).toEqual(['arrive']);
  expect(screen.getByText('Arrived at 08:30')).toBeOnTheScreen();
});

test('a second tap within the duplicate window is ignored', async () => {
  await renderKiosk();
  await checkIn();
  await advanceSeconds(119);
  await pressButton(/^Aoki/);
  expect(screen.getByText('Already recorded')).toBeOnTheScreen();
  expect(getQueuedTypes()).toEqual(['arrive']);
});

test('a tap that cannot be stored shows an error and no success', async () => {
  await renderKiosk();
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk full'));
  await checkIn();
  expect(screen.getByText(/^Couldn't record this/)).toBeOnTheScreen();
  expect(getTileLabels()).toEqual(['Aoki, Out', 'Goto, Out']);
});

test('the filter resets after a check-in', async () => {
  await renderKiosk();
  await fireEvent.press(screen.getByRole('tab', { name: 'か' }));
  expect(getTileLabels()).toEqual(['Goto, Out']);
  await checkIn(/^Goto/);
  expect(getTiles()).toHaveLength(2);
});

test('the filter resets when idle', async () => {
  await renderKiosk();
  await fireEvent.press(screen.getByRole('tab', { name: 'か' }));
  await advanceSeconds(20);
  expect(getTiles()).toHaveLength(2);
});

test('students who share a name show their numbers', async () => {
  await renderKiosk([
    createStudent({ name: '佐藤 葵', reading: 'さとう あおい', studentNo: '7' }),
    createStudent({ name: '佐藤葵', reading: 'さとう まもる', studentNo: '8' }),
    createStudent({ name: '田中', reading: 'たなか', studentNo: '9' }),
  ]);
  expect(getTileLabels()).toEqual(['佐藤 葵, No. 7, Out', '佐藤葵, No. 8, Out', '田中, Out']);
});

test('a roster with only inactive students shows the empty state', async () => {
  await renderKiosk([createStudent({ active: false })]);
  expect(screen.getByText('Add students in Students')).toBeOnTheScreen();
});

test('the grid opened from Signage returns there after a check-in', async () => {
  await renderKiosk();
  await act(openSignageCheckIn);
  await checkIn();
  await advanceSeconds(3);
  expect(useLockStore.getState().mode).toBe('signage');
});

test('the grid opened from Signage returns there when idle', async () => {
  await renderKiosk();
  await act(openSignageCheckIn);
  await advanceSeconds(20);
  expect(useLockStore.getState().mode).toBe('signage');
});

test('with 5,000 students, a tap re-renders only the tapped tile', async () => {
  await renderKiosk(Array.from({ length: 5000 }, (_, index) => createStudent({ name: `S${1000 + index}` })));
  await checkIn(/^S1000/);
  // React creates a new props object for a host element whenever the component around it renders.
  const propsBefore = getTiles().map(({ props }) => props);

  await checkIn(/^S1001/);

  const rerenderedTiles = getTiles().filter(
    ({ props }, index) => propsBefore[index] && props !== propsBefore[index],
  );
  expect(propsBefore.length).toBeGreaterThan(2);
  expect(rerenderedTiles.map(({ props }) => props.accessibilityLabel)).toEqual(['S1001, In 08:30']);
});
