import { useQuery } from '@tanstack/react-query';

import { fetchMailStatus } from '../api/messages';
import type { MailStatus } from '../api/schema';

export function useMailStatus(): MailStatus | undefined {
  return useQuery({ queryKey: ['messages', 'status'], queryFn: fetchMailStatus }).data;
}

/** Returns the number of failed or bounced mails that need staff. */
export function useMailBadgeCount(): number {
  return useMailStatus()?.failedCount ?? 0;
}
