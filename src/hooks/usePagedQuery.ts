import { useInfiniteQuery, type QueryKey } from '@tanstack/react-query';
import { useMemo } from 'react';

import { usePullToRefresh } from './usePullToRefresh';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface PagedQuery<Item> {
  items: Item[];
  isPending: boolean;
  error: Error | null;
  refetch: () => void;
  /** Spread on the list, to load the next page at its end and to refresh on a pull. */
  listProps: ReturnType<typeof usePullToRefresh> & { onEndReached: () => void };
}

/** Fetches a cursor-paged list, and joins the pages that are loaded. */
export function usePagedQuery<Item>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | null) => Promise<Page<Item>>,
): PagedQuery<Item> {
  const { data, isPending, error, refetch, hasNextPage, fetchNextPage } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  const refreshProps = usePullToRefresh(refetch);

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }

  return {
    items,
    isPending,
    error,
    refetch: () => void refetch(),
    listProps: { ...refreshProps, onEndReached: loadNextPage },
  };
}
