import { fireEvent, screen } from '@testing-library/react-native';

import { createScheduleItem } from '../../../dev/testing/apiRecords';
import { renderWithProviders } from '../../../dev/testing/render';
import { createErrorResponse, startTestSession, stubApi } from '../../../dev/testing/session';
import { buildCreateItemRequest } from '../../services/api/schedule';
import { addEntry } from '../../store/queueStore';
import { ScheduleScreen } from './ScheduleScreen';

const holidays = [{ date: '2027-01-11', name: { ja: '成人の日', en: 'Coming of Age Day' } }];

function stubSchedule(items = [createScheduleItem()]) {
  return stubApi(() => ({ status: 200, data: { items, holidays } }));
}

beforeEach(async () => {
  // 08:30 on 12 January in Tokyo, which is still 11 January in UTC.
  jest.useFakeTimers({ now: new Date('2027-01-11T23:30:00Z'), advanceTimers: true });
  await startTestSession();
});

afterEach(() => jest.useRealTimers());

test("the month opens on the school's today and lists its items", async () => {
  stubSchedule();
  await renderWithProviders(<ScheduleScreen />);
  expect(await screen.findByRole('button', { name: 'Tue, Jan 12, Today, 1 item' })).toBeSelected();
  expect(screen.getByRole('button', { name: /^Maths, Tue, Jan 12, 17:00 – 18:20/ })).toBeOnTheScreen();
});

test.each([
  ['en', 'Coming of Age Day'],
  ['ja', '成人の日'],
] as const)('a selected holiday is named in the language %s', async (language, name) => {
  stubSchedule();
  await renderWithProviders(<ScheduleScreen />, { language });
  await fireEvent.press(await screen.findByRole('button', { name: new RegExp(name) }));
  expect(screen.getByText(name)).toBeOnTheScreen();
});

test("the hour view marks the current time in the school's zone", async () => {
  stubSchedule();
  await renderWithProviders(<ScheduleScreen />);
  await fireEvent.press(screen.getByRole('tab', { name: 'Hour' }));
  expect(await screen.findByLabelText('Current time 08:30')).toBeOnTheScreen();
});

test('the upcoming view requests the next 90 days and offers the next action when they are empty', async () => {
  const requests = stubSchedule([]);
  await renderWithProviders(<ScheduleScreen />);
  await fireEvent.press(screen.getByRole('tab', { name: 'Upcoming' }));
  expect(await screen.findByRole('button', { name: 'Add a lesson or event' })).toBeOnTheScreen();
  expect(requests.at(-1)?.params).toEqual({ from: '2027-01-12', to: '2027-04-12' });
});

test('a failed load is not shown as an empty day, and can be retried', async () => {
  stubApi(() => createErrorResponse(500, 'internal_error'));
  await renderWithProviders(<ScheduleScreen />);
  const retryButton = await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByText('Nothing scheduled')).toBeNull();
  stubSchedule();
  await fireEvent.press(retryButton);
  expect(await screen.findByRole('button', { name: /^Maths/ })).toBeOnTheScreen();
});

test('the schedule is shown after a restart while offline', async () => {
  stubSchedule();
  await renderWithProviders(<ScheduleScreen />);
  await screen.findByRole('button', { name: /^Maths/ });
  await screen.unmount();
  stubApi(() => 'offline');

  await renderWithProviders(<ScheduleScreen />);

  expect(await screen.findByRole('button', { name: /^Maths/ })).toBeOnTheScreen();
});

test('an item in the queue is shown as waiting while the schedule cannot be loaded', async () => {
  await addEntry(
    buildCreateItemRequest({ title: 'Mock exam', start: '2027-01-12T13:00', end: '2027-01-12T15:00' }),
  );
  await renderWithProviders(<ScheduleScreen />);
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.getByRole('button', { name: /^Mock exam.*Waiting$/ })).toBeOnTheScreen();
});
