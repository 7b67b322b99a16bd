import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, within } from '@testing-library/react-native';

import { createForecast, createNews } from '../../../dev/testing/feedRecords';
import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { startTestSession, stubApi } from '../../../dev/testing/session';
import { useLockStore } from '../../store/lockStore';
import { MINUTE_MS, SECOND_MS } from '../../utils/dates';
import { SignageScreen } from './SignageScreen';

const NOW = new Date('2027-01-12T17:02:00+09:00');

function createItem(title: string, start: string, end: string) {
  const times = { start: `2027-01-${start}:00+09:00`, end: `2027-01-${end}:00+09:00` };
  return { id: title, title, ...times, allDay: false, category: '', notes: 'Private note' };
}

const ITEMS = [createItem('Maths', '12T16:30', '12T17:50'), createItem('English', '13T18:00', '13T19:00')];

function stubFeeds(items = ITEMS) {
  const dataByPath: Record<string, unknown> = {
    '/weather': createForecast('2027-01-12', NOW),
    '/news': createNews(NOW),
    '/schedule': { items, holidays: [] },
  };
  return stubApi(({ path }) => (dataByPath[path] ? { status: 200, data: dataByPath[path] } : 'offline'));
}

async function advanceTime(durationMs: number) {
  await act(async () => jest.advanceTimersByTime(durationMs));
  // Lets the requests that the timers started complete.
  await act(() => jest.advanceTimersByTimeAsync(10));
}

async function renderSignage() {
  const view = await renderWithProviders(<SignageScreen />);
  await advanceTime(100);
  return view;
}

const getPanel = (title: string) => within(screen.getByLabelText(title));

beforeEach(async () => {
  await startTestSession({ school: { prefecture: '東京都' } });
  jest.useFakeTimers({ now: NOW });
});

afterEach(() => jest.useRealTimers());

test("it shows the time, today's forecast, two days of items and three headlines", async () => {
  stubFeeds();
  await renderSignage();

  expect(screen.getByText('17:02')).toBeOnTheScreen();
  expect(screen.getByLabelText('Today in Tokyo')).toHaveTextContent(/Sunny, cloudy at times.*11°.*0°.*10%/);
  expect(screen.getByLabelText("Today's schedule")).toHaveTextContent(/16:30MathsNow$/);
  expect(screen.getByLabelText("Tomorrow's schedule")).toHaveTextContent(/18:00English$/);
  expect(screen.getAllByText(/^Headline/)).toHaveLength(3);
});

test('schedule notes are neither shown nor stored', async () => {
  stubFeeds();
  await renderSignage();

  const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(storedText).toContain('Maths');
  expect(storedText).not.toContain('Private note');
  expect(screen.queryByText(/Private note/)).toBeNull();
});

test.each([
  ['every 30 minutes', NOW, 30],
  ['at midnight', new Date('2027-01-12T23:58:00+09:00'), 2],
])('it refreshes %s', async (_, startTime, minuteCount) => {
  jest.setSystemTime(startTime);
  const requests = stubFeeds();
  await renderSignage();
  const countRequests = () =>
    ['/weather', '/news', '/schedule'].map(
      (path) => requests.filter((request) => request.path === path).length,
    );

  await advanceTime((minuteCount - 1) * MINUTE_MS);
  expect(countRequests()).toEqual([1, 1, 1]);
  await advanceTime(MINUTE_MS + SECOND_MS);
  expect(countRequests()).toEqual([2, 2, 2]);
});

test("started offline on the next day, it shows that day's cached forecast and items", async () => {
  stubFeeds();
  await (await renderSignage()).unmount();
  stubApi(() => 'offline');
  jest.setSystemTime(new Date('2027-01-13T09:02:00+09:00'));
  await renderSignage();

  expect(screen.getByLabelText('Today in Tokyo')).toHaveTextContent(/Cloudy.*12°.*Updated 16 hours ago/);
  expect(getPanel("Today's schedule").getByText('English')).toBeOnTheScreen();
  expect(screen.getByText('Headline 1')).toBeOnTheScreen();
});

test('a cache that does not cover today is not shown as an empty day', async () => {
  stubFeeds();
  await (await renderSignage()).unmount();
  stubApi(() => 'offline');
  jest.setSystemTime(new Date('2027-01-25T09:00:00+09:00'));
  await renderSignage();

  expect(screen.getAllByText('Schedule unavailable')).toHaveLength(2);
  expect(screen.getByText('Weather unavailable')).toBeOnTheScreen();
});

test('items that do not fit appear on the next page', async () => {
  stubFeeds(
    [18, 19, 20, 21, 22].map((hour) => createItem(`Class ${hour}`, `12T${hour}:00`, `12T${hour}:50`)),
  );
  await renderSignage();
  expect(screen.queryByText('Class 22')).toBeNull();

  await advanceTime(10 * SECOND_MS);
  expect(screen.getByLabelText("Today's schedule")).toHaveTextContent(/2 \/ 222:00Class 22$/);
});

test('an item that began yesterday shows its end time', async () => {
  stubFeeds([createItem('Camp', '12T15:00', '13T10:00')]);
  await renderSignage();
  expect(screen.getByLabelText("Tomorrow's schedule")).toHaveTextContent(/–10:00Camp$/);
});

test('"Check in" opens the grid without unlocking', async () => {
  await renderSignage();
  await pressButton('Check in');
  expect(useLockStore.getState().mode).toBe('signageCheckIn');
});
