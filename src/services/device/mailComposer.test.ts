import { composeAsync, isAvailableAsync, MailComposerStatus } from 'expo-mail-composer';

import { mailComposer } from './mailComposer';

jest.mock('expo-mail-composer', () => ({
  ...jest.requireActual('expo-mail-composer'),
  composeAsync: jest.fn(),
  isAvailableAsync: jest.fn(),
}));

const mail = { to: 'support@kitayo.test', subject: 'Question', body: 'Hello' };

test('a device without a mail app gives unavailable', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);
  expect(await mailComposer.compose(mail)).toBe('unavailable');
});

test.each([
  [MailComposerStatus.SENT, 'opened'],
  [MailComposerStatus.UNDETERMINED, 'opened'],
  [MailComposerStatus.CANCELLED, 'cancelled'],
])('composer status %s gives %s', async (status, expected) => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(composeAsync).mockResolvedValue({ status });
  expect(await mailComposer.compose(mail)).toBe(expected);
  expect(composeAsync).toHaveBeenLastCalledWith({
    recipients: [mail.to],
    subject: 'Question',
    body: 'Hello',
  });
});
