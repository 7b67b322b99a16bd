import { useMemo } from 'react';
import { z } from 'zod';

import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useToday } from '../../hooks/useToday';
import { fetchSchedule } from '../../services/api/schedule';
import type { ScheduleResponse } from '../../services/api/schema';
import { CACHE_KEY_PREFIX, createStoredValue } from '../../services/storage/storedValue';
import { getMonthGridRange, getMonthStart, type DateRange } from '../../utils/calendarDates';
import { intersectsRange } from '../../utils/scheduleItems';

// The upcoming view's 90 days stay covered for a month after the last request.
const FUTURE_MONTH_COUNT = 5;

const storedScheduleSchema: z.ZodType<ScheduleResponse & DateRange> = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  items: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      start: z.string(),
      end: z.string(),
      allDay: z.boolean(),
      category: z.string(),
      notes: z.string(),
      closed: z.boolean(),
      seriesId: z.string().nullable(),
      seriesIndex: z.number(),
    }),
  ),
  holidays: z.array(z.object({ date: z.iso.date(), name: z.object({ ja: z.string(), en: z.string() }) })),
});

const cache = createStoredValue(`${CACHE_KEY_PREFIX}schedule`, storedScheduleSchema);

/** Keeps the coming months on the device, for a restart while offline. Returns undefined outside those months. */
export function useStoredSchedule({ from, to }: DateRange): ScheduleResponse | undefined {
  const today = useToday();
  const storedRange = {
    from: getMonthGridRange(today).from,
    to: getMonthGridRange(getMonthStart(today, FUTURE_MONTH_COUNT)).to,
  };
  const { data } = useCachedQuery({
    queryKey: ['schedule', 'stored', storedRange],
    fetchValue: async () => ({ ...storedRange, ...(await fetchSchedule(storedRange)) }),
    cache,
  });
  return useMemo(() => {
    if (!data || from < data.from || to > data.to) return undefined;
    return {
      holidays: data.holidays,
      items: data.items.filter((item) => intersectsRange(item, { from, to })),
    };
  }, [data, from, to]);
}
