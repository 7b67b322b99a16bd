import { useDates } from './useDates';
import { useNow } from './useNow';

/** Returns the current date in the school's time zone as `YYYY-MM-DD`, and renders again at midnight. */
export function useToday(): string {
  return useDates().toDateKey(useNow());
}
