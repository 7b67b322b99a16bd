import { z } from 'zod';

import { type CachedQuery, useCachedQuery } from '../../hooks/useCachedQuery';
import { fetchSchedule } from '../../services/api/schedule';
import { CACHE_KEY_PREFIX, createStoredValue } from '../../services/storage/storedValue';
import { useSchoolStore } from '../../store/schoolStore';
import { DAYS_PER_WEEK, shiftByDays } from '../../utils/calendarDates';

const signageScheduleSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  // Parsing removes every other field, so notes reach neither the screen nor the device's storage.
  items: z.array(
    z.object({
      id: z.string(),
      title: z.string(),
      start: z.string(),
      end: z.string(),
      allDay: z.boolean(),
      category: z.string(),
    }),
  ),
});

export type SignageSchedule = z.infer<typeof signageScheduleSchema>;
export type SignageItem = SignageSchedule['items'][number];

/** Fetches a week from `today`, so that a device that stays offline past midnight shows the right days. */
export function useSignageSchedule(today: string): CachedQuery<SignageSchedule> {
  const schoolId = useSchoolStore((state) => state.school?.id);
  const range = { from: today, to: shiftByDays(today, DAYS_PER_WEEK) };
  return useCachedQuery({
    queryKey: ['schedule', 'signage', today],
    fetchValue: async () =>
      signageScheduleSchema.parse({ ...range, items: (await fetchSchedule(range)).items }),
    cache: createStoredValue(`${CACHE_KEY_PREFIX}signageSchedule/${schoolId}`, signageScheduleSchema),
  });
}
