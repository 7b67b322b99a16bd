import type { Query } from '@tanstack/react-query';

import { refreshSchool } from '../../store/schoolStore';
import { queryClient } from '../api/queryClient';
import type { Topic } from './queueEntry';
import { refreshRoster } from './rosterSync';

/** The queries whose running request started before a change. Each is invalidated when that request ends. */
const outdatedQueries = new WeakSet<Query>();

/** Refetches what a change to `topic` affects. For `students`, `ids` limits the roster request; null means all. */
export function refreshTopic(topic: Topic, ids: string[] | null = null): void {
  if (topic === 'school') void refreshSchool();
  if (topic === 'students') void refreshRoster(ids);
  const queries = queryClient.getQueryCache().findAll({
    predicate: ({ queryKey, meta }) => queryKey[0] === topic || meta?.topics?.includes(topic) === true,
  });
  for (const query of queries) void invalidateQuery(query);
}

export async function refreshAllTopics(): Promise<void> {
  await Promise.all([refreshSchool(), refreshRoster(), queryClient.invalidateQueries()]);
}

/** Lets a running request finish first. If each change restarted it, none would finish during a broadcast. */
async function invalidateQuery(query: Query): Promise<void> {
  if (outdatedQueries.has(query)) return;
  if (query.state.fetchStatus !== 'idle') {
    outdatedQueries.add(query);
    await waitUntilIdle(query);
    outdatedQueries.delete(query);
  }
  await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
}

function waitUntilIdle(query: Query): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = queryClient.getQueryCache().subscribe((event) => {
      if (event.query !== query || (event.type !== 'removed' && query.state.fetchStatus !== 'idle')) return;
      unsubscribe();
      resolve();
    });
  });
}
