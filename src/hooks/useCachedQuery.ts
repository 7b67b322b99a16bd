import { useQuery } from '@tanstack/react-query';

import { logStorageError, type StoredValue } from '../services/storage/storedValue';
import { MINUTE_MS } from '../utils/dates';

const REFRESH_INTERVAL_MS = 30 * MINUTE_MS;
const RETRY_INTERVAL_MS = 5 * MINUTE_MS;

interface CachedQueryOptions<T> {
  queryKey: readonly unknown[];
  fetchValue: () => Promise<T>;
  cache: StoredValue<T>;
  enabled?: boolean;
}

export interface CachedQuery<T> {
  data: T | null;
  /** True until there is a value to show or the first request has ended. */
  isLoading: boolean;
  /** Whether the latest request failed. */
  hasFailed: boolean;
  refetch: () => Promise<unknown>;
}

/** Fetches a value every 30 minutes and stores it on the device. The stored value is the fallback. */
export function useCachedQuery<T>({
  queryKey,
  fetchValue,
  cache,
  enabled = true,
}: CachedQueryOptions<T>): CachedQuery<T> {
  const fetched = useQuery({
    queryKey,
    enabled,
    queryFn: async () => {
      const value = await fetchValue();
      await cache.save(value).catch(logStorageError);
      return value;
    },
    refetchInterval: ({ state }) => (state.status === 'error' ? RETRY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });
  const stored = useQuery({ queryKey: ['deviceCache', ...queryKey], enabled, queryFn: cache.load });

  const data = fetched.data ?? stored.data ?? null;
  return {
    data,
    isLoading: enabled && data === null && !(fetched.isFetched && stored.isFetched),
    // A query without data leaves the error status while it is fetched again.
    hasFailed: fetched.isError || (fetched.isPending && fetched.errorUpdateCount > 0),
    refetch: fetched.refetch,
  };
}
