import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders, testConfig } from '../../../dev/testing/render';
import { startTestSession } from '../../../dev/testing/session';
import { InquiryScreen } from './InquiryScreen';

async function sendInquiry(message: string, compose = jest.fn().mockResolvedValue('opened')) {
  await startTestSession({ school: { name: 'Sakura' } });
  await renderWithProviders(<InquiryScreen />, { adapters: { mailComposer: { compose } } });
  await fireEvent.press(screen.getByLabelText('Fault'));
  await fireEvent.changeText(screen.getByLabelText('Message'), message);
  await pressButton('Send with mail app');
  return compose;
}

test('sending opens the composer addressed to the support address', async () => {
  const compose = await sendInquiry('The tablet restarts.');

  expect(await screen.findByText(/Your mail app was opened/)).toBeOnTheScreen();
  expect(compose).toHaveBeenCalledWith({
    to: testConfig.supportAddress,
    subject: '[Kitayo] Fault',
    body: expect.stringMatching(/^The tablet restarts\.\n\n--\nSakura\nKitayo /),
  });
});

test('a blank message is refused', async () => {
  const compose = await sendInquiry('  ');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
  expect(compose).not.toHaveBeenCalled();
});

test('a cancelled composer keeps the message and reports no success', async () => {
  await sendInquiry('Draft', jest.fn().mockResolvedValue('cancelled'));

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Draft');
  expect(screen.queryByText(/Your mail app was opened/)).toBeNull();
});

test.each([
  ['is missing', jest.fn().mockResolvedValue('unavailable')],
  ['fails to open', jest.fn().mockRejectedValue(new Error('No activity found'))],
])('the support address is shown when the mail app %s', async (_, compose) => {
  await sendInquiry('Hello', compose);
  expect(await screen.findByText(testConfig.supportAddress)).toBeOnTheScreen();
});
