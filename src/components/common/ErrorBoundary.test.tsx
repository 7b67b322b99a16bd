import { screen } from '@testing-library/react-native';

import { pressButton, renderWithProviders } from '../../../dev/testing/render';
import { Text } from '../ui';
import { ErrorBoundary } from './ErrorBoundary';

afterEach(() => jest.restoreAllMocks());

test('retry mounts a tree that threw again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Content() {
    if (shouldThrow) throw new Error('Render failed.');
    return <Text>Content</Text>;
  }
  await renderWithProviders(
    <ErrorBoundary onError={jest.fn()}>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  await pressButton('Try again');

  expect(screen.getByText('Content')).toBeOnTheScreen();
});
