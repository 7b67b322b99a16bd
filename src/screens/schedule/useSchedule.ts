import { type QueryClient, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { fetchSchedule, RANGE_QUERY_KEY } from '../../services/api/schedule';
import type { ScheduleResponse } from '../../services/api/schema';
import { applyScheduleRequest, type ScheduleItem } from '../../services/sync/pendingSchedule';
import { listWaitingEntries } from '../../services/sync/queueEntry';
import { useQueueStore } from '../../store/queueStore';
import {
  type CalendarDate,
  type DateRange,
  getMonthGridRange,
  getMonthStart,
} from '../../utils/calendarDates';
import { DAY_MS } from '../../utils/dates';
import { intersectsRange } from '../../utils/scheduleItems';
import { useStoredSchedule } from './useStoredSchedule';

export interface Schedule {
  /** The server's items with the waiting edits applied. */
  items: ScheduleItem[];
  holidayNames: ReadonlyMap<CalendarDate, string>;
  /** `loaded` also covers cached items whose refetch failed. */
  status: 'loading' | 'failed' | 'loaded';
  error: Error | null;
  refetch: () => Promise<unknown>;
}

function getRangeQuery(range: DateRange): UseQueryOptions<ScheduleResponse> {
  // The long retention keeps visited months available while the device is offline.
  return { queryKey: [...RANGE_QUERY_KEY, range], queryFn: () => fetchSchedule(range), gcTime: DAY_MS };
}

/** A waiting edit can move an item into `range`, or start at an occurrence outside it. */
function getCachedItemsOutside(queryClient: QueryClient, range: DateRange): ScheduleItem[] {
  return queryClient
    .getQueriesData<ScheduleResponse>({ queryKey: RANGE_QUERY_KEY })
    .flatMap(([, data]) => data?.items ?? [])
    .filter((item) => !intersectsRange(item, range));
}

export function useSchedule({ from, to }: DateRange): Schedule {
  const { language } = useTranslation().i18n;
  const queryClient = useQueryClient();
  const entries = useQueueStore((state) => state.entries);
  const { data: fetchedData, error, refetch } = useQuery(getRangeQuery({ from, to }));
  const storedData = useStoredSchedule({ from, to });
  const data = fetchedData ?? (error ? storedData : undefined);

  const items = useMemo(() => {
    const savedItems: ScheduleItem[] = data?.items ?? [];
    const requests = listWaitingEntries(entries, 'schedule').map((entry) => entry.request);
    if (requests.length === 0) return savedItems;
    const knownItems = [...getCachedItemsOutside(queryClient, { from, to }), ...savedItems];
    const uniqueItems = [...new Map(knownItems.map((item) => [item.id, item])).values()];
    return requests
      .reduce(applyScheduleRequest, uniqueItems)
      .filter((item) => intersectsRange(item, { from, to }));
  }, [data, entries, from, to, queryClient]);

  return useMemo(() => {
    const holidayNames = new Map(
      data?.holidays.map(({ date, name }) => [date, language === 'ja' ? name.ja : name.en]),
    );
    const statusWithoutData = error ? 'failed' : 'loading';
    return { items, holidayNames, status: data ? 'loaded' : statusWithoutData, error, refetch };
  }, [data, error, items, language, refetch]);
}

/** Loads the months before and after that of `date`, so that paging shows their items at once. */
export function usePrefetchAdjacentMonths(date: CalendarDate): void {
  const queryClient = useQueryClient();
  const monthStart = getMonthStart(date);
  useEffect(() => {
    for (const monthOffset of [-1, 1]) {
      void queryClient.prefetchQuery(
        getRangeQuery(getMonthGridRange(getMonthStart(monthStart, monthOffset))),
      );
    }
  }, [monthStart, queryClient]);
}
