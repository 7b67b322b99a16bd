import { QueryClient } from '@tanstack/react-query';

import { SECOND_MS } from '../../utils/dates';
import type { Topic } from '../sync/queueEntry';
import { toApiError } from './errors';

declare module '@tanstack/react-query' {
  interface Register {
    /** `topics` lists further topics whose changes invalidate the query. */
    queryMeta: { topics?: Topic[] };
  }
}

/** A query key starts with its realtime topic, which is what change notifications invalidate. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND_MS,
      // An offline query fails instead of pausing, so that the screen shows its error state and not a skeleton.
      networkMode: 'always',
      retry: (failureCount, error) => failureCount < 1 && toApiError(error).isRetryable,
    },
    mutations: { networkMode: 'always' },
  },
});
