import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ViewProps } from 'react-native';

import { Touchable } from '../../../components/ui';
import { useDates } from '../../../hooks/useDates';
import type { CalendarDate } from '../../../utils/calendarDates';
import { getItemsOnDate } from '../../../utils/scheduleItems';
import { useScheduleContext } from '../ScheduleContext';

interface DayButtonProps {
  date: CalendarDate;
  style: ViewProps['style'];
  children: ReactNode;
}

/** A calendar cell that selects its date. */
export function DayButton({ date, style, children }: DayButtonProps): ReactElement {
  const { t } = useTranslation('schedule');
  const { formatDateKey } = useDates();
  const { items, holidayNames, today, selectedDate, selectDate } = useScheduleContext();
  const itemCount = getItemsOnDate(items, date).length;
  const labelParts = [
    formatDateKey(date),
    date === today && t('today'),
    holidayNames.get(date),
    itemCount > 0 && t('itemCount', { count: itemCount }),
  ];
  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={date === selectedDate}
      onPress={() => selectDate(date)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
