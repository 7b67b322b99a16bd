import { useTranslation } from 'react-i18next';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../utils/dates';
import type { CachedQuery } from './useCachedQuery';
import { useNow } from './useNow';

/** The server's cache and the app's each add up to 30 minutes in normal operation. */
const MAX_NORMAL_AGE_MS = 90 * MINUTE_MS;

/** Returns the data's age as text if a refresh failed or the data is old, and otherwise null. */
export function useCacheAge({ data, hasFailed }: CachedQuery<{ fetchedAt: string | null }>): string | null {
  const { t } = useTranslation('feeds');
  const now = useNow();
  if (!data?.fetchedAt) return null;

  const ageMs = now - Date.parse(data.fetchedAt);
  if (!hasFailed && ageMs <= MAX_NORMAL_AGE_MS) return null;
  if (ageMs >= DAY_MS) return t('age.days', { count: Math.floor(ageMs / DAY_MS) });
  if (ageMs >= HOUR_MS) return t('age.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('age.minutes', { count: Math.max(1, Math.ceil(ageMs / MINUTE_MS)) });
}
