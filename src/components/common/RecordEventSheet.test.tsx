import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStudent } from '../../../dev/testing/apiRecords';
import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { startTestSession, stubApi } from '../../../dev/testing/session';
import type { SchoolResponse } from '../../services/api/schema';
import { RecordEventSheet } from './RecordEventSheet';

const NOW = new Date('2027-01-12T16:42:30+09:00');
const student = createStudent({
  guardians: [
    { id: 'guardian', name: '', email: 'a@example.jp', relation: null, notify: true, bouncedAt: null },
  ],
});

const pressSave = () => pressButton('Save');

async function renderSheet(school: Partial<SchoolResponse> = {}) {
  await startTestSession({ school, students: [student] });
  const requests = stubApi(() => ({ status: 201, data: { student } }));
  const onClose = jest.fn();
  await renderWithProviders(<RecordEventSheet student={student} onClose={onClose} />);
  async function saveEvent() {
    await pressSave();
    await waitFor(() => expect(onClose).toHaveBeenCalled());
    return requests[0]?.body;
  }
  return { requests, saveEvent };
}

beforeEach(() => jest.useFakeTimers({ now: NOW }));

test('by default an absent student arrives now, to the second, with mail', async () => {
  const { saveEvent } = await renderSheet();
  expect(await saveEvent()).toMatchObject({
    type: 'arrive',
    at: NOW.toISOString(),
    source: 'manual',
    sendMail: true,
  });
});

test("a chosen time is read in the school's zone", async () => {
  const { saveEvent } = await renderSheet({ timeZone: 'Europe/London' });
  await fireEvent.changeText(screen.getByLabelText('When time'), '06:15');
  expect(await saveEvent()).toMatchObject({ at: '2027-01-12T06:15:00.000Z' });
});

test('a time in the future is refused on its field', async () => {
  const { requests } = await renderSheet();
  await fireEvent.changeText(screen.getByLabelText('When time'), '16:43');
  await pressSave();
  expect(screen.getByText("Choose a time that isn't in the future")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('mail that the school has turned off cannot be requested', async () => {
  const { saveEvent } = await renderSheet({ notifyArrive: false });
  expect(screen.getByRole('switch', { name: 'Mail the guardians' })).toBeDisabled();
  expect(await saveEvent()).toMatchObject({ sendMail: false });
});
