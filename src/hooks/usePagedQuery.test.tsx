import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing/render';
import { Text } from '../components/ui';
import { usePagedQuery } from './usePagedQuery';

test('a list under another screen is refetched only when it is shown again', async () => {
  const queryClient = new QueryClient({
    defaultOptions: { queries: { staleTime: Infinity, gcTime: Infinity } },
  });
  let requestCount = 0;
  const fetchPage = async () => ({ items: [`Response ${++requestCount}`], nextCursor: null });
  function List() {
    return <Text>{usePagedQuery({ queryKey: ['messages'], fetchPage }).items.join()}</Text>;
  }
  const { navigation } = await renderWithProviders(<List />, { queryClient });
  await screen.findByText('Response 1');

  await act(async () => navigation.navigate('Previous'));
  await act(() => queryClient.invalidateQueries());
  expect(requestCount).toBe(1);

  await act(async () => navigation.goBack());
  expect(await screen.findByText('Response 2')).toBeOnTheScreen();
});
