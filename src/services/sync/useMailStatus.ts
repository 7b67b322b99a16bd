import { useQuery } from '@tanstack/react-query';

import { apiClient } from '../api/client';

async function fetchMailStatus(): Promise<{ failedCount: number }> {
  return (await apiClient.get<{ failedCount: number }>('/messages/status')).data;
}

/** Returns the number of failed or bounced mails that need staff. */
export function useMailBadgeCount(): number {
  return useQuery({ queryKey: ['messages', 'status'], queryFn: fetchMailStatus }).data?.failedCount ?? 0;
}
