import { refreshSchool } from '../../store/schoolStore';
import { queryClient } from '../api/queryClient';
import type { Topic } from './queueEntry';
import { refreshRoster } from './rosterSync';

/** Refetches what a change to `topic` affects. For `students`, `ids` limits the roster request; null means all. */
export function refreshTopic(topic: Topic, ids: string[] | null = null): void {
  if (topic === 'school') void refreshSchool();
  if (topic === 'students') void refreshRoster(ids);
  void queryClient.invalidateQueries({
    predicate: ({ queryKey, meta }) => queryKey[0] === topic || meta?.topics?.includes(topic) === true,
  });
}

export async function refreshAllTopics(): Promise<void> {
  await Promise.all([refreshSchool(), refreshRoster(), queryClient.invalidateQueries()]);
}
