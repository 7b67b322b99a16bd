import { useTranslation } from 'react-i18next';

import { useDates } from '../../hooks/useDates';
import type { ScheduleItem } from '../../services/sync/pendingSchedule';
import { getClockTime, getDatePart } from '../../utils/calendarDates';
import { getItemRange } from '../../utils/scheduleItems';

interface ItemText {
  /** "All day" or the times, with dates for a multi-day item. */
  period: string;
  isMultiDay: boolean;
  accessibilityLabel: string;
}

export function useItemText(item: ScheduleItem): ItemText {
  const { t } = useTranslation('schedule');
  const { formatDateKey } = useDates();
  const { from, to } = getItemRange(item);
  const isMultiDay = from !== to;

  function formatBound(dateTime: string): string {
    const date = isMultiDay && formatDateKey(getDatePart(dateTime), 'monthDay');
    return [date, !item.allDay && getClockTime(dateTime)].filter(Boolean).join(' ');
  }

  const period =
    item.allDay && !isMultiDay
      ? t('allDay')
      : t('range', { start: formatBound(item.start), end: formatBound(item.end) });
  const labelParts = [
    item.title,
    !isMultiDay && formatDateKey(from),
    period,
    item.category,
    item.closed && t('closed'),
    item.isWaiting && t('waiting'),
  ];
  return { period, isMultiDay, accessibilityLabel: labelParts.filter(Boolean).join(', ') };
}
