import { useLockStore } from '../../store/lockStore';
import { useQueueStore } from '../../store/queueStore';
import { useSchoolStore } from '../../store/schoolStore';
import { apiClient } from '../api/client';
import { listWaitingEntries } from './queueEntry';

/** Tells the server that a locked kiosk has sent all of its taps, so that staff can trust today's list. */
export async function reportKioskContact(): Promise<void> {
  const isKiosk = useSchoolStore.getState().school !== null && useLockStore.getState().mode !== 'unlocked';
  const hasWaitingTap = listWaitingEntries(useQueueStore.getState().entries, 'event').length > 0;
  // The report describes this moment, so a failed one is not queued.
  if (isKiosk && !hasWaitingTap) await apiClient.post('/today/kiosk-contact').catch(() => undefined);
}
