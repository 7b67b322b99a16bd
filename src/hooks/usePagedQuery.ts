import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Topic } from '../services/sync/queueEntry';

interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | null) => Promise<{ items: Item[]; nextCursor: string | null }>;
  /** Further topics whose changes refetch the list. */
  topics?: Topic[];
  enabled?: boolean;
}

export interface PagedQuery<Item> {
  items: Item[];
  isPending: boolean;
  error: Error | null;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  refetch: () => Promise<unknown>;
  loadNextPage: () => Promise<void>;
}

/** Fetches a cursor-paged list, and joins the pages that are loaded. It is not refetched while its screen is hidden. */
export function usePagedQuery<Item>({
  queryKey,
  fetchPage,
  topics,
  enabled = true,
}: PagedQueryOptions<Item>): PagedQuery<Item> {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery({
    queryKey,
    meta: { topics },
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: enabled && isFocused,
  });
  const {
    data,
    isPending,
    error,
    hasNextPage,
    isRefetching,
    isFetchingNextPage,
    isFetchNextPageError,
    refetch,
  } = query;
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);

  async function loadNextPage(): Promise<void> {
    if (!hasNextPage || isFetchingNextPage) return;
    await query.fetchNextPage();
    // fetchNextPage cancels a running refetch.
    if (isRefetching) await refetch();
  }

  return { items, isPending, error, isFetchingNextPage, isFetchNextPageError, refetch, loadNextPage };
}
