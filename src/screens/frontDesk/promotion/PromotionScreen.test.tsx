import { QueryClient } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../../dev/testing/render';
import { startTestSession, stubApi } from '../../../../dev/testing/session';
import { PromotionScreen } from './PromotionScreen';

test('a reconnect does not replace the preview that the operator is reviewing', async () => {
  await startTestSession();
  const groups = [{ grade: '小5', nextGrade: '小6', suggestedAction: 'promote', studentIds: ['a'] }];
  const requests = stubApi(() => ({ status: 200, data: { groups, lastPromotedAt: null } }));
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  await renderWithProviders(<PromotionScreen />, { queryClient });
  await screen.findByText('小5 → 小6');

  await act(() => queryClient.invalidateQueries());

  expect(requests).toHaveLength(1);
});
