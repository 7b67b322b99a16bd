import { useQuery } from '@tanstack/react-query';

import { fetchMailStatus } from '../services/api/messages';
import type { MailStatus } from '../services/api/schema';

export function useMailStatus(): MailStatus | undefined {
  return useQuery({ queryKey: ['messages', 'status'], queryFn: fetchMailStatus }).data;
}

/** Returns the number of failed or bounced mails that need staff. */
export function useMailBadgeCount(): number {
  return useMailStatus()?.failedCount ?? 0;
}
