import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { selectTimeZone, useSchoolStore } from '../store/schoolStore';
import { type DateStyle, formatDateKey, formatTime, type Instant, toDateKey } from '../utils/dates';

export interface Dates {
  timeZone: string;
  toDateKey: (instant: Instant) => string;
  formatTime: (instant: Instant) => string;
  formatDate: (instant: Instant, style?: DateStyle) => string;
  formatDateTime: (instant: Instant, style?: DateStyle) => string;
  formatDateKey: (dateKey: string, style?: DateStyle) => string;
}

/** Returns the date formatters, bound to the school's time zone and the current language. */
export function useDates(): Dates {
  const timeZone = useSchoolStore(selectTimeZone);
  const { language } = useTranslation().i18n;

  return useMemo(() => {
    const formatDate: Dates['formatDate'] = (instant, style) =>
      formatDateKey(toDateKey(instant, timeZone), language, style);
    return {
      timeZone,
      toDateKey: (instant) => toDateKey(instant, timeZone),
      formatTime: (instant) => formatTime(instant, timeZone),
      formatDate,
      formatDateTime: (instant, style) => `${formatDate(instant, style)} ${formatTime(instant, timeZone)}`,
      formatDateKey: (dateKey, style) => formatDateKey(dateKey, language, style),
    };
  }, [timeZone, language]);
}
