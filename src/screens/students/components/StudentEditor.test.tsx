import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createStudent } from '../../../../dev/testing/apiRecords';
import { pressButton, renderWithProviders } from '../../../../dev/testing/render';
import {
  createErrorResponse,
  startTestSession,
  stubApi,
  type StubResponse,
} from '../../../../dev/testing/session';
import { StudentEditor } from './StudentEditor';

const guardian = {
  id: 'guardian',
  name: '',
  email: 'hina@example.jp',
  relation: 'self',
  notify: true,
  bouncedAt: null,
};
const student = createStudent({
  grade: '小5',
  guardians: [guardian],
  expectedDays: [{ weekday: 1, startTime: '17:00' }],
});

const enterText = (label: string, text: string) => fireEvent.changeText(screen.getByLabelText(label), text);

async function renderEditor(response: StubResponse = { status: 200, data: student }) {
  await startTestSession({ students: [student] });
  const requests = stubApi(() => response);
  const { navigation } = await renderWithProviders(<StudentEditor student={student} />);
  const waitUntilClosed = () => waitFor(() => expect(navigation.getCurrentRoute()?.name).toBe('Previous'));
  return { requests, waitUntilClosed };
}

test('an edit sends only the changed fields', async () => {
  const { requests, waitUntilClosed } = await renderEditor();
  await enterText('Grade', '');
  await pressButton('Save');
  await waitUntilClosed();
  expect(requests.map(({ method, body }) => [method, body])).toEqual([['PATCH', { grade: null }]]);
});

test('saving without a change sends nothing', async () => {
  const { requests, waitUntilClosed } = await renderEditor();
  await pressButton('Save');
  await waitUntilClosed();
  expect(requests).toEqual([]);
});

test("a corrected address keeps the guardian's id and the relation self", async () => {
  const { requests, waitUntilClosed } = await renderEditor();
  expect(screen.getByLabelText('Relation')).toHaveDisplayValue('Self');
  await enterText('Email', 'taro..y@docomo.ne.jp');
  await pressButton('Save');
  await waitUntilClosed();
  expect(requests[0]?.body).toMatchObject({
    guardians: [{ id: guardian.id, email: 'taro..y@docomo.ne.jp', relation: 'self' }],
  });
});

test('a malformed address is refused before any request', async () => {
  const { requests } = await renderEditor();
  await enterText('Email', 'hina.example.jp');
  await pressButton('Save');
  expect(await screen.findByText('Enter a valid email address')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test("the server's refusal of an address is shown on that field", async () => {
  await renderEditor(createErrorResponse(422, 'invalid_email', 'guardians.0.email'));
  await enterText('Email', 'hina..a@example.jp');
  await pressButton('Save');
  const { children: message } = (await screen.findByRole('alert')).props;
  expect(screen.getByLabelText('Email')).toHaveProp('accessibilityHint', message);
});

test('a test mail is not offered for an address that is not saved', async () => {
  await renderEditor();
  expect(screen.getByRole('button', { name: 'Send test mail' })).toBeOnTheScreen();
  await enterText('Email', 'other@example.jp');
  expect(screen.queryByRole('button', { name: 'Send test mail' })).toBeNull();
});
