import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createStudent } from '../../../dev/testing/apiRecords';
import { renderWithProviders } from '../../../dev/testing/render';
import { createErrorResponse, startTestSession, stubApi } from '../../../dev/testing/session';
import { buildCheckInRequest } from '../../services/api/events';
import { buildSendMessageRequest } from '../../services/api/messages';
import { flushQueue } from '../../services/sync/queueSender';
import { addEntry, loadQueue, selectFailedCount, useQueueStore } from '../../store/queueStore';
import { UnsentEntriesScreen } from './UnsentEntriesScreen';

const student = createStudent({ name: 'Aoki' });

async function press(name: string) {
  // A confirmation dialog renders after the screen, so its button is the last match.
  await fireEvent.press(screen.getAllByRole('button', { name }).at(-1)!);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(async () => {
  jest.useFakeTimers();
  await startTestSession({ students: [student] });
  stubApi(() => createErrorResponse(422, 'time_in_future'));
  await addEntry(buildCheckInRequest(student, 'leave', new Date('2027-01-12T19:05:00+09:00')));
  await flushQueue();
  await renderWithProviders(<UnsentEntriesScreen />);
});

test('a refused tap shows the student, the time of the tap and the reason', () => {
  expect(screen.getByText('Aoki')).toBeOnTheScreen();
  expect(screen.getByText('Departure ・ Jan 12 19:05')).toBeOnTheScreen();
  expect(screen.getByText(/^The time is in the future/)).toBeOnTheScreen();
});

test('a resent entry leaves the list once it is saved', async () => {
  stubApi(() => ({ status: 201, data: { student } }));
  await press('Resend');
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test('an entry is discarded only after a confirmation', async () => {
  await press('Discard');
  await press('Cancel');
  expect(screen.getByText('Aoki')).toBeOnTheScreen();

  await press('Discard');
  await press('Discard');
  expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
});

test("a refused broadcast's text can be read and copied", async () => {
  const message = { id: 'a', kind: 'broadcast', subject: 'Closed', body: 'Closed for snow' } as const;
  await act(() => addEntry(buildSendMessageRequest({ ...message, audience: { type: 'all' } })));
  await act(flushQueue);
  expect(screen.getByText('Closed for snow')).toHaveProp('selectable', true);
});

describe('an unreadable row', () => {
  beforeEach(async () => {
    await AsyncStorage.clear();
    await AsyncStorage.setItem('queue/operator/corrupt', '{"version":1,"da');
    await act(() => loadQueue('operator'));
  });

  test('counts as an entry that needs staff', () => {
    expect(selectFailedCount(useQueueStore.getState())).toBe(1);
    expect(screen.getByText(/^1 entry on this device is unreadable/)).toBeOnTheScreen();
  });

  test('is deleted when staff discard it', async () => {
    await press('Discard');
    await press('Discard');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
    expect(screen.getByText('Everything is sent')).toBeOnTheScreen();
  });
});
