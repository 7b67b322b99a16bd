import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { FakePushGateway } from '../dev/FakePushGateway';
import { createSchool, createToken } from '../dev/testing/apiRecords';
import { createMemoryAdapters } from '../dev/testing/memoryAdapters';
import { testConfig } from '../dev/testing/render';
import { stubApi } from '../dev/testing/session';
import { App } from './App';
import { askConfirmation, showToast } from './components/ui';
import { queryClient } from './services/api/queryClient';
import { signOut } from './services/sync/session';
import { unlock } from './store/lockStore';

const findButton = (name: string) => screen.findByRole('button', { name });

async function launchApp(adapters = createMemoryAdapters()) {
  await render(<App config={testConfig} adapters={adapters} pushGateway={new FakePushGateway()} />);
  return adapters;
}

async function signIn() {
  const button = await findButton('Sign in');
  await fireEvent.changeText(screen.getByLabelText('Email'), 'owner@example.jp');
  await fireEvent.changeText(screen.getByLabelText('Password'), 'correct-password');
  await fireEvent.press(button);
  await findButton('Exit kiosk');
}

beforeEach(async () => {
  await AsyncStorage.clear();
  // Without garbage collection no timer outlives a test.
  queryClient.setDefaultOptions({ queries: { retry: false, gcTime: Infinity } });
  const responses: Record<string, unknown> = {
    '/auth/signin': { accessToken: createToken('operator') },
    '/school': createSchool(),
  };
  stubApi(({ path }) => ({ status: 200, data: responses[path] ?? { items: [] } }));
});

afterEach(() => jest.restoreAllMocks());

test('the Kiosk tab unmounts the staff screens and their toast', async () => {
  await launchApp();
  await signIn();
  await act(async () => unlock());
  await act(async () => showToast({ message: 'Staff message' }));

  await fireEvent.press(screen.getByRole('tab', { name: 'Kiosk' }));

  expect(await findButton('Exit kiosk')).toBeOnTheScreen();
  expect(screen.queryByRole('tab', { name: 'More', includeHiddenElements: true })).toBeNull();
  expect(screen.queryByText('Staff message')).toBeNull();
});

test('a staff toast that arrives after the lock is not shown', async () => {
  await launchApp();
  await signIn();
  await act(async () => showToast({ message: 'Aoki was added' }));
  expect(screen.queryByText('Aoki was added')).toBeNull();
});

test('a staff question that arrives after the lock is declined', async () => {
  await launchApp();
  await signIn();
  expect(await askConfirmation({ title: 'Mail the guardians?', confirmLabel: 'Send' })).toBe(false);
});

test('an unlocked app restarts on the locked kiosk, also offline', async () => {
  const adapters = await launchApp();
  await signIn();
  await act(async () => unlock());
  await screen.unmount();
  stubApi(() => 'offline');

  await launchApp(adapters);

  expect(await findButton('Exit kiosk')).toBeOnTheScreen();
});

test('sign-out deletes the copies of imported and exported files', async () => {
  const { files } = await launchApp();
  await signIn();
  jest.mocked(files.deleteCachedFiles).mockClear();

  await act(signOut);

  expect(files.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('a failure to read secure storage at startup can be retried', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const adapters = createMemoryAdapters();
  jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('Keychain is unavailable.'));
  await launchApp(adapters);

  await fireEvent.press(await findButton('Try again'));

  expect(await findButton('Sign in')).toBeOnTheScreen();
});
