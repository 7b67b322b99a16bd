import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createScheduleItem } from '../../../../dev/testing/apiRecords';
import { pressButton, renderWithProviders } from '../../../../dev/testing/render';
import {
  createErrorResponse,
  startTestSession,
  stubApi,
  type StubResponse,
} from '../../../../dev/testing/session';
import { ScheduleItemEditScreen } from './ScheduleItemEditScreen';

async function renderEditor(routeParams: object, writeResponse: StubResponse = { status: 200 }) {
  await startTestSession();
  const requests = stubApi(({ method }) =>
    method === 'GET' ? { status: 200, data: { items: [] } } : writeResponse,
  );
  const { navigation } = await renderWithProviders(<ScheduleItemEditScreen />, { routeParams });
  return {
    getWrites: () => requests.filter(({ method }) => method !== 'GET'),
    waitForClose: () => waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous')),
  };
}

test('an all-day closure is sent with its date at midnight', async () => {
  const { getWrites, waitForClose } = await renderEditor({ start: '2027-01-12T17:00' });
  await fireEvent.changeText(screen.getByLabelText('Title'), 'Snow day');
  await fireEvent.press(screen.getByRole('switch', { name: 'All day' }));
  await fireEvent.press(screen.getByRole('switch', { name: 'School is closed' }));
  await pressButton('Save');
  await waitForClose();
  expect(getWrites()).toMatchObject([
    { body: { start: '2027-01-12T00:00', end: '2027-01-12T00:00', allDay: true, closed: true } },
  ]);
});

test('saving an unchanged item sends nothing', async () => {
  const { getWrites, waitForClose } = await renderEditor({
    item: createScheduleItem({ seriesId: 'series' }),
  });
  await pressButton('Save');
  await waitForClose();
  expect(getWrites()).toEqual([]);
});

test('a change to a series is sent with the chosen scope', async () => {
  const item = createScheduleItem({ seriesId: 'series' });
  const { getWrites, waitForClose } = await renderEditor({ item });
  await fireEvent.press(screen.getByRole('checkbox', { name: 'Test' }));
  await pressButton('Save');
  await fireEvent.press(await screen.findByRole('button', { name: 'This and following' }));
  await waitForClose();
  expect(getWrites()).toMatchObject([
    { path: `/schedule/${item.id}?scope=following`, body: { category: 'Test' } },
  ]);
});

test('a refused save shows its cause and keeps the typed text', async () => {
  await renderEditor({ item: createScheduleItem() }, createErrorResponse(404, 'not_found'));
  await fireEvent.changeText(screen.getByLabelText('Title'), 'English');
  await pressButton('Save');
  expect(await screen.findByText(/deleted/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('English');
});
