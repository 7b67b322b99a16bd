import { fireEvent, screen } from '@testing-library/react-native';

import { createStudent } from '../../../../dev/testing/apiRecords';
import { renderWithProviders } from '../../../../dev/testing/render';
import { startTestSession, stubApi } from '../../../../dev/testing/session';
import type { BalanceSample } from '../../../services/api/schema';
import { shiftByDays } from '../../../utils/calendarDates';
import { DAY_MS } from '../../../utils/dates';
import { StudentDetail } from './StudentDetail';

const student = createStudent({ pointsTotal: 7 });
const weeks = Array.from({ length: 12 }, (_, index) => ({
  weekStart: shiftByDays('2026-10-26', 7 * index),
  arrivalCount: index % 3,
}));

function stubActivity(balances: BalanceSample[] = []) {
  return stubApi(({ path }) => ({
    status: 200,
    data: path.endsWith('/history')
      ? { items: [], nextCursor: null }
      : { weeks, balances, arrivedTodayAt: null },
  }));
}

beforeEach(() => startTestSession({ students: [student] }));

test('a negative balance is drawn on an axis that extends below zero', async () => {
  stubActivity([{ at: new Date(Date.now() - DAY_MS).toISOString(), balance: -30 }]);
  await renderWithProviders(<StudentDetail student={student} />);
  const chart = await screen.findByRole('img', { name: /^Cumulative points: -30 pt/ });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
  const labels = chart.queryAll(({ type }) => type === 'RNSVGTSpan').map(({ props }) => props.content);
  expect(labels).toEqual(expect.arrayContaining(['-30', '0']));
});

test('offline, the balance comes from the roster and the history can be retried', async () => {
  await renderWithProviders(<StudentDetail student={student} />);
  await screen.findByText("Couldn't load the history");
  expect(screen.getByLabelText('Points: 7')).toBeOnTheScreen();
  stubActivity();
  for (const button of screen.getAllByRole('button', { name: 'Try again' })) await fireEvent.press(button);
  expect(await screen.findByText('No history yet')).toBeOnTheScreen();
});

test('a student who is still in the queue causes no request', async () => {
  const requests = stubActivity();
  await renderWithProviders(<StudentDetail student={createStudent()} />);
  expect(screen.getByText(/waiting to be sent/)).toBeOnTheScreen();
  expect(requests).toEqual([]);
});
